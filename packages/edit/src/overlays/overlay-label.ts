import type { Overlay, StickerShape } from './overlay-schema';

export const STICKER_SHAPE_NAMES: Record<StickerShape, string> = {
  heart: 'Heart',
  star: 'Star',
  sparkle: 'Sparkle',
  burst: 'Burst',
  bolt: 'Lightning',
  bubble: 'Speech bubble',
  arrow: 'Arrow',
  swoop: 'Curved arrow',
  ring: 'Ring',
  frame: 'Frame',
  underline: 'Underline',
  tick: 'Tick',
  cross: 'Cross',
  pin: 'Pin',
  disc: 'Disc',
  bar: 'Bar',
};

/** One line that names an overlay on the timeline and to a screen reader. */
export function overlayLabel(overlay: Overlay): string {
  if (overlay.kind === 'text') return overlay.text.trim().replace(/\s+/g, ' ');
  return overlay.kind === 'emoji' ? overlay.emoji : STICKER_SHAPE_NAMES[overlay.shape];
}
