import type { Rgb } from '../primitives';

export const HUE_CENTRES = {
  red: 0,
  orange: 28,
  yellow: 58,
  green: 115,
  cyan: 180,
  blue: 222,
  magenta: 300,
} as const;

/** A turn of the hue in degrees, then changes of saturation and lightness from -1 to 1. */
export type HueChange = readonly [turn: number, saturation?: number, lightness?: number];

/** A colourist's controls, in the order that they apply. Unless noted, each runs from -1 to 1. */
export interface Grade {
  /** Towards amber or blue. */
  warmth?: number;
  /** Towards magenta or green. */
  tint?: number;
  exposure?: number;
  contrast?: number;
  shadows?: number;
  highlights?: number;
  /** Skin of every tone lies in `orange`. */
  hues?: Partial<Record<keyof typeof HUE_CENTRES, HueChange>>;
  saturation?: number;
  /** Saturation for muted colours only, sparing skin. */
  vibrance?: number;
  /** Turns the picture grey with these shares of red, green and blue, like a lens filter. */
  grey?: Rgb;
  /** Split toning: what to add to each channel, in 255ths. */
  shadowTone?: Rgb;
  midTone?: Rgb;
  highlightTone?: Rgb;
  /** Raises black by this much of white. */
  fade?: number;
  /** Lowers white by this much. */
  dim?: number;
  /** Repaints by brightness, dark to light, with these evenly spaced colours. */
  palette?: readonly `#${string}`[];
}
