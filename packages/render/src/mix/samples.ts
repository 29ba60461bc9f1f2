/** All sound here is 32-bit float at this rate, with left and right interleaved. */
export const SAMPLE_RATE = 48_000;

/** The number of array entries, always whole pairs, that cover a length of time. */
export const entriesIn = (ms: number): number => 2 * Math.round((ms * SAMPLE_RATE) / 1000);

export const msOfEntries = (entries: number): number => (entries / 2 / SAMPLE_RATE) * 1000;

export const gainOfDecibels = (decibels: number): number => 10 ** (decibels / 20);

/** How alike `length` entries of two waves are: 1 for the same shape, -1 for its opposite. */
export function likeness(
  a: Float32Array,
  aAt: number,
  b: Float32Array,
  bAt: number,
  length: number,
) {
  let [product, aEnergy, bEnergy] = [0, 0, 0];
  for (let offset = 0; offset < length; offset++) {
    const x = a[aAt + offset]!;
    const y = b[bAt + offset]!;
    product += x * y;
    aEnergy += x * x;
    bEnergy += y * y;
  }
  return product / Math.sqrt(aEnergy * bEnergy) || 0;
}
