import type { SourceColour } from './source-colour';

export type Triple = [number, number, number];

/** The shares of red and blue in luma. */
const LUMA_SHARES = {
  bt709: [0.2126, 0.0722],
  bt601: [0.299, 0.114],
  bt2020: [0.2627, 0.0593],
} as const;

export function lumaOf([r, g, b]: Triple, matrix: SourceColour['matrix']): number {
  const [red, blue] = LUMA_SHARES[matrix];
  return red * r + (1 - red - blue) * g + blue * b;
}

/** From limited-range values on the 8-bit scale, to RGB that runs from 0 to 1 within the gamut. */
export function rgbOfYuv(y: number, u: number, v: number, matrix: SourceColour['matrix']): Triple {
  const [red, blue] = LUMA_SHARES[matrix];
  const luma = (y - 16) / 219;
  const r = luma + ((v - 128) / 112) * (1 - red);
  const b = luma + ((u - 128) / 112) * (1 - blue);
  return [r, (luma - red * r - blue * b) / (1 - red - blue), b];
}

/** To limited-range BT.709 on the 8-bit scale, unrounded. */
export function yuvOfRgb(rgb: Triple): Triple {
  const [red, blue] = LUMA_SHARES.bt709;
  const luma = lumaOf(rgb, 'bt709');
  return [
    16 + 219 * luma,
    128 + (112 * (rgb[2] - luma)) / (1 - blue),
    128 + (112 * (rgb[0] - luma)) / (1 - red),
  ];
}
