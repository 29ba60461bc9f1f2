import { FRAME_HEIGHT, FRAME_WIDTH } from '../limits';

export interface Point {
  x: number;
  y: number;
}

export interface Box extends Point {
  width: number;
  height: number;
}

/** Takes (x, y) to (a·x + c·y + e, b·x + d·y + f). */
export type Affine = readonly [a: number, b: number, c: number, d: number, e: number, f: number];

export const UNMOVED: Affine = [1, 0, 0, 1, 0, 0];
export const WHOLE_FRAME: Box = { x: 0, y: 0, width: FRAME_WIDTH, height: FRAME_HEIGHT };
export const FRAME_CENTRE: Point = { x: FRAME_WIDTH / 2, y: FRAME_HEIGHT / 2 };
/** From the centre of the frame to a corner. */
export const CORNER_REACH = Math.hypot(FRAME_CENTRE.x, FRAME_CENTRE.y);

/** Colour is stored once per 2×2 pixels, so hard edges and sizes fall on even numbers. */
export const nearestEven = (value: number): number => Math.round(value / 2) * 2;

export const shifted = (x: number, y: number): Affine => [1, 0, 0, 1, x, y];

export function scaled(x: number, y = x, about = FRAME_CENTRE): Affine {
  return [x, 0, 0, y, about.x * (1 - x), about.y * (1 - y)];
}

/** Clockwise, in radians. */
export function turned(angle: number, { x, y } = FRAME_CENTRE): Affine {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return [cos, sin, -sin, cos, x - cos * x + sin * y, y - sin * x - cos * y];
}

/** The moves one after another, first to last. */
export const inTurn = (...moves: Affine[]): Affine =>
  moves.reduce(([a, b, c, d, e, f], [g, h, i, j, k, l]) => [
    g * a + i * b,
    h * a + j * b,
    g * c + i * d,
    h * c + j * d,
    g * e + i * f + k,
    h * e + j * f + l,
  ]);

export function undone([a, b, c, d, e, f]: Affine): Affine {
  const area = a * d - b * c;
  return [d / area, -b / area, -c / area, a / area, (c * f - d * e) / area, (b * e - a * f) / area];
}

export const movedPoint = ([a, b, c, d, e, f]: Affine, { x, y }: Point): Point => ({
  x: a * x + c * y + e,
  y: b * x + d * y + f,
});

/** The move that lays one box exactly on another. */
export function boxOnto(from: Box, to: Box): Affine {
  const [x, y] = [to.width / from.width, to.height / from.height];
  return [x, 0, 0, y, to.x - from.x * x, to.y - from.y * y];
}

export const cornersOf = ({ x, y, width, height }: Box): Point[] => [
  { x, y },
  { x: x + width, y },
  { x: x + width, y: y + height },
  { x, y: y + height },
];
