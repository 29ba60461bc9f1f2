import type { SegmentWindow } from '@svs/edit';

import { yuvOfRgb, type Triple } from '../colour/yuv';
import { frameBytes, type YuvFrame } from '../kernels/planes';
import { storedWindow, type Orientation } from '../probe/orientation';
import type { PhotoLayout, Source } from '../probe/source';
import { refusalOf } from '../render-refusal';
import { LONGEST_PROBE_MS } from '../source-limits';
import type { PassReader } from './clip-reader';

function wholePixels(length: number, start: number, share: number): [number, number] {
  const size = Math.max(1, Math.round(length * share));
  return [Math.min(length - size, Math.round(length * start)), size];
}

function uprightFrame(rgb: Uint8Array, turn: Orientation, { width, height }: SegmentWindow) {
  const data = new Uint8Array(frameBytes({ width, height }));
  const planes = new Uint8ClampedArray(data.buffer);
  const chromaSamples = (width * height) / 4;
  const colourAt = (x: number, y: number): Triple => {
    const across = turn.flipX ? width - 1 - x : x;
    const down = turn.flipY ? height - 1 - y : y;
    const at = 3 * (turn.transposed ? across * height + down : down * width + across);
    return yuvOfRgb([rgb[at]! / 255, rgb[at + 1]! / 255, rgb[at + 2]! / 255]);
  };
  for (let block = 0; block < chromaSamples; block++) {
    let [u, v] = [0, 0];
    for (let corner = 0; corner < 4; corner++) {
      const x = ((2 * block) % width) + (corner & 1);
      const y = 2 * Math.floor((2 * block) / width) + (corner >> 1);
      const colour = colourAt(x, y);
      planes[y * width + x] = colour[0];
      u += colour[1];
      v += colour[2];
    }
    planes[4 * chromaSamples + block] = u / 4;
    planes[5 * chromaSamples + block] = v / 4;
  }
  return { width, height, data } satisfies YuvFrame;
}

/** Decodes a photo once, through its colour profile, and over black where it is transparent. */
export async function openPhotoReader(
  source: Source,
  photo: PhotoLayout,
  window: SegmentWindow,
): Promise<PassReader> {
  const { default: sharp } = await import('sharp');
  const { turn, crop, ...size } = storedWindow(photo.orientation, window);
  const [left, width] = wholePixels(photo.width, crop.x, crop.width);
  const [top, height] = wholePixels(photo.height, crop.y, crop.height);
  // Many phones write JPEGs that draw a warning and still decode whole.
  const rgb = await sharp(source.path, { limitInputPixels: false, failOn: 'truncated' })
    .extract({ left, top, width, height })
    .resize({ ...size, fit: 'fill' })
    .flatten({ background: 'black' })
    .toColourspace('srgb')
    .timeout({ seconds: LONGEST_PROBE_MS / 1000 })
    .raw()
    .toBuffer()
    .catch((cause: unknown) => {
      throw refusalOf(source, 'is a damaged photo', cause);
    });
  const frame = uprightFrame(rgb, turn, window);
  return { frameAt: async () => frame, close() {} };
}
