import type { AlphaType, ColorType, SkRect } from '@shopify/react-native-skia';
import type { Overlay, OverlayLayer } from '@svs/edit';

import { readPaintAsset } from '../assets';
import { createOverlayPainter, type OverlayPainter } from './overlay-painter';
import type { OverlaySkia } from './sprite';

const RGBA_8888: ColorType = 4;
const PREMULTIPLIED: AlphaType = 2;

/** A part of the frame, with even edges. The pixels are premultiplied. */
export interface OverlayBitmap extends SkRect {
  rgba: Uint8Array;
}

export interface OverlayBitmaps {
  /** Null when the layer lies wholly outside the frame. */
  bitmap(layer: OverlayLayer): OverlayBitmap | null;
  dispose(): void;
}

/** An overlay painter that reads its fonts from disk. */
export const createDiskOverlayPainter = (Skia: OverlaySkia): OverlayPainter =>
  createOverlayPainter(Skia, async (file) =>
    Skia.Data.fromBytes(await readPaintAsset(`fonts/${file}.ttf`)),
  );

/** Draws an edit's texts and stickers for a renderer that has no Skia canvas of its own. */
export async function openOverlayBitmaps(
  Skia: OverlaySkia,
  overlays: readonly Overlay[],
): Promise<OverlayBitmaps> {
  const painter = createDiskOverlayPainter(Skia);
  await painter.prepare(overlays);

  function bitmap(layer: OverlayLayer): OverlayBitmap | null {
    const { x, y, width, height } = painter.bounds(layer);
    if (width === 0 || height === 0) return null;
    const surface = Skia.Surface.Make(width, height);
    if (!surface) throw new Error('There is no memory left to draw an overlay.');
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color('transparent'));
    canvas.translate(-x, -y);
    painter.draw(canvas, layer);
    const format = { width, height, colorType: RGBA_8888, alphaType: PREMULTIPLIED };
    const rgba = canvas.readPixels(0, 0, format);
    surface.dispose();
    if (!(rgba instanceof Uint8Array)) throw new Error('An overlay could not be read back.');
    return { x, y, width, height, rgba };
  }

  return { bitmap, dispose: painter.dispose };
}
