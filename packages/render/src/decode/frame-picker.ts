import { FRAME_MS, FRAMES_PER_SECOND, LATE_FRAME_MS } from '@svs/edit';

/**
 * A frame may be later still, by this share of a step, if it directly follows the last one shown.
 * Uneven timestamps that hover around the wanted times would otherwise repeat and skip by turns.
 */
const STEADYING_SLACK = 0.4;
const SAME_STEP_MS = 1e-6;

interface Run {
  firstMs: number;
  stepMs: number;
  count: number;
}

/** Groups rising times into evenly spaced runs. */
function evenRuns(timesMs: readonly number[]): Run[] {
  const runs: Run[] = [];
  for (const time of timesMs) {
    const run = runs.at(-1);
    if (run?.count === 1) run.stepMs = time - run.firstMs;
    if (run && Math.abs(run.firstMs + run.count * run.stepMs - time) < SAME_STEP_MS) run.count++;
    else runs.push({ firstMs: time, stepMs: 1, count: 1 });
  }
  return runs;
}

/** Balanced, because ffmpeg limits the depth of an expression. */
function sumOf(terms: string[]): string {
  if (terms.length === 1) return terms[0]!;
  const half = terms.length >> 1;
  return `(${sumOf(terms.slice(0, half))}+${sumOf(terms.slice(half))})`;
}

/**
 * Filters that put out, for each of `timesMs`, the frame that a player shows at that time,
 * whatever the source's frame rate. Each frame is stamped with the number of wanted times before
 * it; `fps` then keeps the last frame of each number, and repeats it over numbers that are missing.
 */
export function framePicker(timesMs: readonly number[]): string[] {
  const runs = evenRuns(timesMs);
  const timesBefore = (slack: number) =>
    sumOf(
      runs.map(({ firstMs, stepMs, count }) => {
        const lateMs = LATE_FRAME_MS + (count > 1 ? slack * Math.min(stepMs, FRAME_MS) : 0);
        return `clip(ceil((T*1000-${firstMs + lateMs})/${stepMs}),0,${count})`;
      }),
    );
  const next = `floor(PREV_OUTT*${FRAMES_PER_SECOND})+1`;
  const number = `if(eq(${timesBefore(STEADYING_SLACK)},${next}),${next},${timesBefore(0)})`;
  return [
    'settb=AVTB',
    // The half makes the end of the file round up, so that its last frame is never dropped.
    `setpts='(${number}+0.5)/${FRAMES_PER_SECOND}/TB'`,
    `fps=${FRAMES_PER_SECOND}:start_time=0:round=down:eof_action=pass`,
  ];
}
