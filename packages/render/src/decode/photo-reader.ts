import type { SegmentWindow } from '@svs/edit';

import { storedWindow, type Orientation } from '../probe/orientation';
import type { PhotoLayout, Source } from '../probe/source';
import { refusalOf } from '../render-refusal';
import { LONGEST_PROBE_MS } from '../source-limits';
import type { PassReader, ReaderTools } from './clip-reader';

function wholePixels(length: number, start: number, share: number): [number, number] {
  const size = Math.max(1, Math.round(length * share));
  return [Math.min(length - size, Math.round(length * start)), size];
}

function upright(rgba: Uint8Array, turn: Orientation, { width, height }: SegmentWindow) {
  const stored = new Uint32Array(new Uint8Array(rgba).buffer);
  const turned = new Uint32Array(width * height);
  for (let y = 0; y < height; y++) {
    const down = turn.flipY ? height - 1 - y : y;
    for (let x = 0; x < width; x++) {
      const across = turn.flipX ? width - 1 - x : x;
      turned[y * width + x] =
        stored[turn.transposed ? across * height + down : down * width + across]!;
    }
  }
  return new Uint8Array(turned.buffer);
}

/** Decodes a photo once, through its colour profile, and over black where it is transparent. */
export async function openPhotoReader(
  source: Source,
  photo: PhotoLayout,
  window: SegmentWindow,
  { openConverter }: ReaderTools,
): Promise<PassReader> {
  const { default: sharp } = await import('sharp');
  const { turn, crop, ...size } = storedWindow(photo.orientation, window);
  const [left, width] = wholePixels(photo.width, crop.x, crop.width);
  const [top, height] = wholePixels(photo.height, crop.y, crop.height);
  // Many phones write JPEGs that draw a warning and still decode whole.
  const rgba = await sharp(source.path, { limitInputPixels: false, failOn: 'truncated' })
    .extract({ left, top, width, height })
    .resize({ ...size, fit: 'fill' })
    .flatten({ background: 'black' })
    .toColourspace('srgb')
    .ensureAlpha()
    .timeout({ seconds: LONGEST_PROBE_MS / 1000 })
    .raw()
    .toBuffer()
    .catch((cause: unknown) => {
      throw refusalOf(source, 'is a damaged photo', cause);
    });
  const converter = await openConverter();
  const frame = converter.frameOf(upright(rgba, turn, window), window.width, window.height);
  return { frameAt: async () => frame, close() {} };
}
