/** Beat tracking by dynamic programming, after Ellis (2007). */
import { setImmediate } from 'node:timers/promises';

import { ONSET_STEP_MS, onsetStrengths } from './onsets';

export interface BeatGrid {
  bpm: number | null;
  beatsMs: number[];
}

export const SLOWEST_BPM = 50;
export const FASTEST_BPM = 200;
/** Between a tempo and its half or double, listeners tap the one nearer to this. */
const USUAL_BPM = 108;
/** A true beat recurs at these multiples, and a 3+3+2 figure does not. */
const MULTIPLES = [0.5, 1, 2, 4, 8, 16];
/** Below this correlation, as in speech or drones, there is no steady beat. */
const LEAST_REGULARITY = 0.1;
const FEWEST_BEATS = 8;
/** What it costs to stray from the tempo. */
const STIFFNESS = 4000;
const TEMPO_STEPS = 24_000;

const periodOf = (bpm: number) => 60_000 / bpm / ONSET_STEP_MS;

function standardized(values: Float32Array): Float32Array {
  const mean = values.reduce((sum, value) => sum + value, 0) / values.length;
  const spread = Math.sqrt(
    values.reduce((sum, value) => sum + (value - mean) ** 2, 0) / values.length,
  );
  return values.map((value) => (value - mean) / (spread || 1));
}

/** The steps from one beat to the next, judged on the middle two minutes. */
async function findPeriod(all: Float32Array): Promise<number | null> {
  const first = Math.max(0, (all.length - TEMPO_STEPS) >> 1);
  const onsets = all.subarray(first, first + TEMPO_STEPS);
  const likeness = new Float32Array(periodOf(SLOWEST_BPM) * Math.max(...MULTIPLES) + 2);
  for (let lag = 0; lag < likeness.length; lag++) {
    if (lag % 256 === 0) await setImmediate();
    let sum = 0;
    for (let step = lag; step < onsets.length; step++) sum += onsets[step]! * onsets[step - lag]!;
    likeness[lag] = sum / onsets.length;
  }
  let best = { period: 0, regularity: 0, score: 0 };
  for (let bpm = SLOWEST_BPM; bpm <= FASTEST_BPM; bpm += 0.1) {
    const period = periodOf(bpm);
    const regularity =
      MULTIPLES.reduce((sum, times) => sum + likeness[Math.round(period * times)]!, 0) /
      MULTIPLES.length;
    const score = regularity * Math.exp(-(Math.log2(bpm / USUAL_BPM) ** 2));
    if (score > best.score) best = { period, regularity, score };
  }
  return best.regularity < LEAST_REGULARITY ? null : best.period;
}

/** The chain of steps, about a period apart, that lands on the most onsets. It follows a drifting tempo. */
function bestChain(onsets: Float32Array, period: number): number[] {
  const shortest = Math.floor(period * 0.85);
  const costs = Array.from(
    { length: Math.ceil(period * 0.33) },
    (_, extra) => STIFFNESS * Math.log((shortest + extra) / period) ** 2,
  );
  const totals = Float64Array.from(onsets);
  const before = new Int32Array(onsets.length).fill(-1);
  let last = 0;
  for (let step = 0; step < onsets.length; step++) {
    let best = 0;
    for (let extra = 0; extra < costs.length && step - shortest - extra >= 0; extra++) {
      const total = totals[step - shortest - extra]! - costs[extra]!;
      if (total <= best) continue;
      best = total;
      before[step] = step - shortest - extra;
    }
    totals[step]! += best;
    if (totals[step]! > totals[last]!) last = step;
  }
  const chain = [];
  for (let step = last; step >= 0; step = before[step]!) chain.push(step);
  return chain.reverse();
}

/** The beats of mono samples at `ANALYSIS_RATE`. A known tempo leaves only their places to find. */
export async function findBeats(samples: Float32Array, knownBpm?: number): Promise<BeatGrid> {
  const onsets = standardized(await onsetStrengths(samples));
  const period = knownBpm ? periodOf(knownBpm) : await findPeriod(onsets);
  const beatsMs = (period ? bestChain(onsets, period) : []).map((step) => step * ONSET_STEP_MS);
  if (beatsMs.length < FEWEST_BEATS) return { bpm: null, beatsMs: [] };
  const beatMs = (beatsMs.at(-1)! - beatsMs[0]!) / (beatsMs.length - 1);
  return { bpm: Math.round(600_000 / beatMs) / 10, beatsMs };
}
