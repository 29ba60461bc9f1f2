import { SAMPLE_SIZE } from '@svs/render';

const CHANNELS = [0, 1, 2];
const PIXELS = SAMPLE_SIZE ** 2;

/** The share of square cells whose brightness differs by `contrast` from their four neighbours'. */
function shareStandingOut(rgb: Uint8Array, cellSize: number, contrast: number): number {
  const side = SAMPLE_SIZE / cellSize;
  const cells = new Float32Array(side * side);
  for (let pixel = 0; pixel < PIXELS; pixel++) {
    const row = Math.floor(pixel / SAMPLE_SIZE / cellSize);
    const cell = row * side + Math.floor((pixel % SAMPLE_SIZE) / cellSize);
    const sum = (rgb[pixel * 3] ?? 0) + (rgb[pixel * 3 + 1] ?? 0) + (rgb[pixel * 3 + 2] ?? 0);
    cells[cell] = (cells[cell] ?? 0) + sum / 3 / cellSize ** 2;
  }

  const at = (cell: number) => cells[cell] ?? 0;
  let count = 0;
  for (let row = 1; row < side - 1; row++) {
    for (let cell = row * side + 1; cell < (row + 1) * side - 1; cell++) {
      const around = (at(cell - 1) + at(cell + 1) + at(cell - side) + at(cell + side)) / 4;
      if (Math.abs(at(cell) - around) >= contrast) count++;
    }
  }
  return count / (side - 2) ** 2;
}

/** A wall, the sky, the dark or a covered lens. Cells this large average out sensor noise. */
export const hasNoShapes = (rgb: Uint8Array): boolean => shareStandingOut(rgb, 16, 4) < 0.03;

export const isBlurred = (rgb: Uint8Array): boolean => shareStandingOut(rgb, 1, 4) < 0.01;

const BACKDROP_TOLERANCE = 12;
const LEAST_BACKDROP_SHARE = 0.75;

/** Takes the grain off a frame that is mostly one colour, such as a text card. Others are unchanged. */
export function withCleanBackdrop(rgb: Uint8Array): Uint8Array {
  const median = CHANNELS.map(
    (channel) => rgb.filter((_, index) => index % 3 === channel).sort()[PIXELS / 2] ?? 0,
  );
  const cleaned = Uint8Array.from(rgb);
  let count = 0;
  for (let start = 0; start < rgb.length; start += 3) {
    const isBackdrop = median.every(
      (level, channel) => Math.abs((rgb[start + channel] ?? 0) - level) <= BACKDROP_TOLERANCE,
    );
    if (!isBackdrop) continue;
    cleaned.set(median, start);
    count++;
  }
  return count >= LEAST_BACKDROP_SHARE * PIXELS ? cleaned : rgb;
}
