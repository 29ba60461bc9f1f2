import { setImmediate } from 'node:timers/promises';

export const ANALYSIS_RATE = 12_000;
export const ONSET_STEP_MS = 5;

const STEP = (ANALYSIS_RATE * ONSET_STEP_MS) / 1000;
/** A step's loudness is compared with that of this many steps before it. */
const WINDOW_STEPS = 4;
/** The bass counts most, since cymbals and chords often play between the beats. */
const BANDS = [
  { hertz: 50, weight: 3 },
  { hertz: 100, weight: 1 },
  { hertz: 200, weight: 1.5 },
  { hertz: 450, weight: 1 },
  { hertz: 1100, weight: 1 },
  { hertz: 2600, weight: 1 },
];

/** The running total of one band's energy at each step. */
function bandEnergy(samples: Float32Array, hertz: number): Float64Array {
  const totals = new Float64Array(Math.floor(samples.length / STEP) + 1);
  const slope = Math.tan((Math.PI * hertz) / ANALYSIS_RATE);
  const scale = 1 / (1 + slope * (slope + 1));
  let [first, second, total] = [0, 0, 0];
  for (let step = 1; step < totals.length; step++) {
    for (let i = (step - 1) * STEP; i < step * STEP; i++) {
      const band = (first + slope * (samples[i]! - second)) * scale;
      first = 2 * band - first;
      second += 2 * slope * band;
      total += band * band;
    }
    totals[step] = total;
  }
  return totals;
}

/** How sharply the sound rises at each step, against its own average loudness. */
export async function onsetStrengths(samples: Float32Array): Promise<Float32Array> {
  const strengths = new Float32Array(Math.floor(samples.length / STEP));
  const power = samples.reduce((sum, value) => sum + value * value, 0) / samples.length;
  for (const { hertz, weight } of BANDS) {
    // This may run inside the server, whose requests must not wait for a whole track.
    await setImmediate();
    const totals = bandEnergy(samples, hertz);
    const usual = (totals.at(-1)! / totals.length + power * STEP * 0.01) * WINDOW_STEPS + 1e-12;
    const levelOf = (from: number, to: number) =>
      Math.log1p((totals[to]! - totals[Math.max(0, from)]!) / usual);
    for (let step = 0; step + WINDOW_STEPS < totals.length; step++) {
      const rise = levelOf(step, step + WINDOW_STEPS) - levelOf(step - WINDOW_STEPS, step);
      strengths[step]! += weight * Math.max(0, rise);
    }
  }
  return strengths;
}
