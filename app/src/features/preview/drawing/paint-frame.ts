import { Skia, type SkCanvas, type SkPicture } from '@shopify/react-native-skia';
import { FRAME_HEIGHT, FRAME_WIDTH, type FramePlan, type PlanSource } from '@svs/edit';
import type { SourceImage } from '@svs/paint';

import { framePainter, overlayPainter } from './painters';

/** A text whose font is still loading is left out, and drawn when it arrives. */
export function paintOverlays(canvas: SkCanvas, plan: FramePlan): void {
  for (const layer of plan.overlays) {
    if (overlayPainter.isPrepared(layer.overlay)) overlayPainter.draw(canvas, layer);
  }
}

export function paintFrame(canvas: SkCanvas, plan: FramePlan, images: (SourceImage | null)[]) {
  framePainter.paint(canvas, plan, images);
  paintOverlays(canvas, plan);
}

/** The longest side that a source needs for each of its pixels to show in a picture this wide. */
export function detailOf({ window }: PlanSource, widthPx: number): number {
  const sidePx = Math.max(window.width / window.crop.width, window.height / window.crop.height);
  return Math.round((sidePx * widthPx) / FRAME_WIDTH);
}

export const heightFor = (width: number): number => (width * FRAME_HEIGHT) / FRAME_WIDTH;

/** Records a drawing in frame pixels as a picture `widthPx` wide. */
export function recordFrame(widthPx: number, paint: (canvas: SkCanvas) => void): SkPicture {
  const recorder = Skia.PictureRecorder();
  const canvas = recorder.beginRecording({
    x: 0,
    y: 0,
    width: widthPx,
    height: heightFor(widthPx),
  });
  canvas.scale(widthPx / FRAME_WIDTH, widthPx / FRAME_WIDTH);
  paint(canvas);
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}
