import { ImageFormat, Skia } from '@shopify/react-native-skia';
import { FRAME_HEIGHT, FRAME_WIDTH, framePlan } from '@svs/edit';

import { detailOf, paintFrame } from '../drawing/paint-frame';
import { overlayPainter } from '../drawing/painters';
import { standingMs } from '../engine/clip-wishes';
import { planContextOf, type PreviewDraft } from '../engine/scene';
import { StillShelf, type StillWish } from './still-shelf';

export interface EditedStillWish {
  draft: PreviewDraft;
  frame: number;
  widthPx: number;
}

type Waiting = EditedStillWish & { deliver: (dataUri: string | null) => void };

const SOURCES_KEPT = 6;
const JPEG_QUALITY = 90;
/** Sources come in a few sizes, so that stills of like size share them. */
const SOURCE_SIDES_PX = [320, 640, 1280];
const DECODER_KEPT_MS = 500;

const shelf = new StillShelf(SOURCES_KEPT);
const waiting = new Set<Waiting>();
let isWorking = false;
let restTimer: ReturnType<typeof setTimeout> | undefined;

/** Draws on the CPU, which needs no graphics context and no shader to be compiled. */
async function drawStill({ draft, frame, widthPx }: EditedStillWish): Promise<string | null> {
  const plan = framePlan(draft.edit, planContextOf(draft), frame);
  const scale = widthPx / FRAME_WIDTH;
  const wishes = plan.sources.map((source): StillWish => {
    const sidePx = detailOf(source, widthPx);
    return {
      uri: source.uri,
      facts: draft.sources[source.uri],
      fileMs: standingMs(draft, source),
      longestSidePx: SOURCE_SIDES_PX.find((side) => side >= sidePx) ?? FRAME_HEIGHT,
    };
  });
  for (const wish of wishes) await shelf.load(wish);
  await overlayPainter.prepare(plan.overlays.map((layer) => layer.overlay)).catch(() => {});

  const images = wishes.flatMap((wish) => shelf.find(wish)?.image ?? []);
  if (images.length < wishes.length) return null;
  const surface = Skia.Surface.Make(widthPx, Math.round(FRAME_HEIGHT * scale));
  if (!surface) return null;
  const canvas = surface.getCanvas();
  canvas.scale(scale, scale);
  paintFrame(
    canvas,
    plan,
    images.map((image) => ({ image })),
  );
  const snapshot = surface.makeImageSnapshot();
  const base64 = snapshot.encodeToBase64(ImageFormat.JPEG, JPEG_QUALITY);
  snapshot.dispose();
  surface.dispose();
  return `data:image/jpeg;base64,${base64}`;
}

async function work(): Promise<void> {
  isWorking = true;
  clearTimeout(restTimer);
  // A Set's iterator also meets the wishes that arrive meanwhile, and skips those withdrawn.
  for (const wish of waiting) {
    // One still between frames leaves room for touches and for the preview.
    await new Promise(requestAnimationFrame);
    if (!waiting.has(wish)) continue;
    const dataUri = await drawStill(wish).catch(() => null);
    waiting.delete(wish);
    wish.deliver(dataUri);
  }
  isWorking = false;
  restTimer = setTimeout(() => void shelf.rest(), DECODER_KEPT_MS);
}

/**
 * Delivers a JPEG of one edited frame, or null if its footage cannot be had. Returns how to withdraw
 * the wish. One already begun is still delivered, so that a dragged cover keeps up.
 */
export function wishForEditedStill(wish: EditedStillWish, deliver: Waiting['deliver']): () => void {
  const entry = { ...wish, deliver };
  waiting.add(entry);
  if (!isWorking) void work();
  return () => waiting.delete(entry);
}
