import { entriesIn } from './samples';

/** The two K-weighting filters of ITU-R BS.1770 at 48 kHz, as b0, b1, b2, a1, a2. */
const SHELF = [
  1.53512485958697, -2.69169618940638, 1.19839281085285, -1.69065929318241, 0.73248077421585,
] as const;
const HIGH_PASS = [1, -2, 1, -1.99004745483398, 0.99007225036621] as const;

const STEP_ENTRIES = entriesIn(100);
const STEPS_IN_BLOCK = 4;
const ABSOLUTE_GATE_LUFS = -70;
const RELATIVE_GATE_LU = -10;
/** Keeps the filters out of subnormal numbers in silence, where they run a hundred times slower. */
const FAINT_OFFSET = 1e-20;

const lufsOf = (power: number) => -0.691 + 10 * Math.log10(power);
const meanOf = (values: number[]) => values.reduce((sum, value) => sum + value, 0) / values.length;

/** The weighted power of each tenth of a second, both channels summed. */
function stepPowers(samples: Float32Array): number[] {
  const powers = new Float64Array(Math.floor(samples.length / STEP_ENTRIES));
  const [b0, b1, b2, a1, a2] = SHELF;
  const [highB0, highB1, highB2, highA1, highA2] = HIGH_PASS;
  for (const channel of [0, 1]) {
    let shelf1 = 0;
    let shelf2 = 0;
    let high1 = 0;
    let high2 = 0;
    for (let step = 0; step < powers.length; step++) {
      let energy = 0;
      for (let at = step * STEP_ENTRIES + channel; at < (step + 1) * STEP_ENTRIES; at += 2) {
        const input = samples[at]! + FAINT_OFFSET;
        const shelved = b0 * input + shelf1;
        shelf1 = b1 * input - a1 * shelved + shelf2;
        shelf2 = b2 * input - a2 * shelved;
        const weighted = highB0 * shelved + high1;
        high1 = highB1 * shelved - highA1 * weighted + high2;
        high2 = highB2 * shelved - highA2 * weighted + FAINT_OFFSET;
        energy += weighted * weighted;
      }
      powers[step]! += energy / (STEP_ENTRIES / 2);
    }
  }
  return [...powers];
}

/** Integrated loudness in LUFS (ITU-R BS.1770), or -Infinity for silence. */
export function loudnessOf(samples: Float32Array): number {
  const steps = stepPowers(samples);
  const blocks = steps
    .slice(STEPS_IN_BLOCK - 1)
    .map((_, first) => meanOf(steps.slice(first, first + STEPS_IN_BLOCK)))
    .filter((power) => lufsOf(power) > ABSOLUTE_GATE_LUFS);
  if (blocks.length === 0) return -Infinity;
  const gate = lufsOf(meanOf(blocks)) + RELATIVE_GATE_LU;
  return lufsOf(meanOf(blocks.filter((power) => lufsOf(power) > gate)));
}
