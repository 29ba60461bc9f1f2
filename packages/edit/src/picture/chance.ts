import { between, gently } from './easing';

/** A number from 0 up to 1 that depends only on its whole-number arguments, on every engine. */
export function chance(first: number, second = 0, third = 0): number {
  let bits = Math.imul(first + 1, 0x9e3779b1) ^ Math.imul(second + 1, 0x85ebca77);
  bits = Math.imul(bits ^ (bits >>> 15), 0x2c1b3c6d) ^ Math.imul(third + 1, 0xc2b2ae3d);
  bits = Math.imul(bits ^ (bits >>> 13), 0x297a2d39);
  bits = Math.imul(bits ^ (bits >>> 16), 0x7feb352d);
  return ((bits ^ (bits >>> 15)) >>> 0) / 2 ** 32;
}

/** Like `chance`, from -1 up to 1. */
export const signedChance = (first: number, second = 0, third = 0): number =>
  chance(first, second, third) * 2 - 1;

/** Like `chance`, but flowing smoothly between whole numbers of `x` and `y`. */
export function smoothChance(x: number, y: number, seed: number): number {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const across = gently(x - column);
  return between(
    between(chance(column, row, seed), chance(column + 1, row, seed), across),
    between(chance(column, row + 1, seed), chance(column + 1, row + 1, seed), across),
    gently(y - row),
  );
}
