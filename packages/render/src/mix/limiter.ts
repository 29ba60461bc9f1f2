import { entriesIn, gainOfDecibels } from './samples';

/** Leaves room for the peaks that AAC adds. */
const CEILING = gainOfDecibels(-2.5);
const BLOCK_ENTRIES = entriesIn(1);
/** How fast the gain may move, as a ratio for each block. */
const ATTACK = gainOfDecibels(1);
const RELEASE = gainOfDecibels(0.04);

/** Applies `gain` in place, easing it down ahead of any peak that would pass the ceiling. */
export function amplifyWithinCeiling(samples: Float32Array, gain: number): void {
  const blocks = Math.ceil(samples.length / BLOCK_ENTRIES);
  const endOf = (block: number) => Math.min(samples.length, (block + 1) * BLOCK_ENTRIES);

  // The gain at each edge between blocks suits the blocks on both sides of it.
  const edges = new Float64Array(blocks + 1).fill(gain);
  for (let block = 0; block < blocks; block++) {
    let peak = 0;
    for (let at = block * BLOCK_ENTRIES, end = endOf(block); at < end; at++) {
      peak = Math.max(peak, Math.abs(samples[at]!));
    }
    edges[block] = Math.min(edges[block]!, CEILING / peak);
    edges[block + 1] = Math.min(gain, CEILING / peak, edges[block]! * RELEASE);
  }
  for (let edge = blocks - 1; edge >= 0; edge--) {
    edges[edge] = Math.min(edges[edge]!, edges[edge + 1]! * ATTACK);
  }

  for (let block = 0; block < blocks; block++) {
    let level = edges[block]!;
    const slope = (edges[block + 1]! - level) / BLOCK_ENTRIES;
    for (let at = block * BLOCK_ENTRIES, end = endOf(block); at < end; at++, level += slope) {
      samples[at]! *= level;
    }
  }
}
