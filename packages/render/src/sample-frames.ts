import { FRAMES_PER_SECOND, segmentSpans, type Edit } from '@svs/edit';

import { rgbOfYuv } from './colour/yuv';
import type { YuvFrame } from './kernels';
import { SAMPLE_SIZE } from './render-job';

const FRAMES_BETWEEN_SAMPLES = FRAMES_PER_SECOND / 2;

/** The frames to sample: spread evenly over each segment, so that the briefest has one too. */
export function sampledFrames(edit: Edit): Map<number, { segmentIndex: number }> {
  const entries = segmentSpans(edit).flatMap(({ firstFrame, endFrame }, segmentIndex) => {
    const count = Math.ceil((endFrame - firstFrame) / FRAMES_BETWEEN_SAMPLES);
    return Array.from({ length: count }, (_, index) => {
      const frame = firstFrame + Math.floor(((index + 0.5) / count) * (endFrame - firstFrame));
      return [frame, { segmentIndex }] as const;
    });
  });
  return new Map(entries);
}

/** Squeezes a whole frame into a small RGB square, averaging the luma of each 2×2 block it meets. */
export function shrinkToSample({ width, height, data }: YuvFrame): Uint8Array {
  const rgb = new Uint8ClampedArray(SAMPLE_SIZE * SAMPLE_SIZE * 3);
  const lumaSamples = width * height;
  for (let pixel = 0; pixel < SAMPLE_SIZE * SAMPLE_SIZE; pixel++) {
    const column = Math.floor((((pixel % SAMPLE_SIZE) + 0.5) * width) / 2 / SAMPLE_SIZE);
    const row = Math.floor(((Math.floor(pixel / SAMPLE_SIZE) + 0.5) * height) / 2 / SAMPLE_SIZE);
    const at = 2 * (row * width + column);
    const y = (data[at]! + data[at + 1]! + data[at + width]! + data[at + width + 1]!) / 4;
    const chromaAt = lumaSamples + (row * width) / 2 + column;
    const colour = rgbOfYuv(y, data[chromaAt]!, data[chromaAt + lumaSamples / 4]!, 'bt709');
    for (let channel = 0; channel < 3; channel++) rgb[3 * pixel + channel] = 255 * colour[channel]!;
  }
  return new Uint8Array(rgb.buffer);
}
