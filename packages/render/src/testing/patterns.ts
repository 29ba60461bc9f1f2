import { readFileSync, writeFileSync } from 'node:fs';

import { rgbAt, type RgbFrame } from '../../testing';

/** Red, green, blue and white quarters, in reading order. */
export const quarters = (size: string) =>
  `color=s=2x2:r=30,format=gbrp,geq=r='255*eq(X,Y)':g='255*X':b='255*Y',scale=${size}:flags=neighbor`;

const LETTERS = { '100': 'R', '010': 'G', '001': 'B', '111': 'W', '000': 'K' };

export const colourLetter = (frame: RgbFrame, x: number, y: number): string =>
  LETTERS[
    rgbAt(frame, x, y)
      .map((value) => Number(value > 127))
      .join('')
  ] ?? '?';

/** The colours just around the centre, in reading order: `RGBW` for upright quarters. */
export const quarterLetters = (frame: RgbFrame): string =>
  [0.45, 0.55].flatMap((y) => [0.4, 0.6].map((x) => colourLetter(frame, x, y))).join('');

const CLOCK_BITS = 16;

/** Each frame shows its own time in milliseconds, as one stripe for each bit. */
export const clock = (fps: number | string = 30) =>
  `color=s=2x${CLOCK_BITS}:r=${fps},format=gray,geq='255*mod(floor(round(T*1000)/pow(2,Y)),2)',scale=72:128:flags=neighbor`;

export function clockMs(frame: RgbFrame): number {
  let ms = 0;
  for (let bit = 0; bit < CLOCK_BITS; bit++) {
    if (rgbAt(frame, 0.5, (bit + 0.5) / CLOCK_BITS)[1] > 127) ms += 2 ** bit;
  }
  return ms;
}

/** A 60 ms beep at each `firstMs + n × everyMs`. */
export const beeps = (everyMs: number, firstMs = 0) =>
  `aevalsrc='0.5*sin(2*PI*1000*t)*gte(t*1000,${firstMs})*lt(mod(t*1000-${firstMs},${everyMs}),60)':s=48000:c=stereo`;

/** Overwrites bytes of a file, `offset` after the last place that holds `marker`. */
export function patchFile(file: string, marker: string, offset: number, bytes: Buffer): void {
  const content = readFileSync(file);
  const at = content.lastIndexOf(marker);
  if (at === -1) throw new Error(`${file} has no ${marker}.`);
  bytes.copy(content, at + offset);
  writeFileSync(file, content);
}

/** Sets the display matrix of an MP4's only track. ffmpeg's options for it differ by version. */
export function setDisplayMatrix(file: string, [a, b, c, d]: number[]): void {
  const matrix = Buffer.alloc(20);
  [a, b, 0, c, d].forEach((value, index) => matrix.writeInt32BE(value * 65_536, 4 * index));
  patchFile(file, 'tkhd', 44, matrix);
}
