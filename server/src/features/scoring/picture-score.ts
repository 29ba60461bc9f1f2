import type { SampleFrame } from '@svs/render';

import { REMOVAL_SCORE, REVIEW_SCORE } from './verdict';

/** From 0 (harmless) to 1. */
export type FrameScorer = (rgb: Uint8Array) => Promise<number>;

/** The model costs as much as rendering several frames, so quiet stretches are sampled sparsely. */
const QUIET_STEP_MS = 1900;

/** The score that three frames agree on. Two that are sure are enough for review, but no more. */
export function agreedScore(frameScores: number[]): number {
  const [, second = 0, third = 0] = frameScores.toSorted((a, b) => b - a);
  return Math.max(third, second >= REMOVAL_SCORE ? REVIEW_SCORE : 0);
}

/**
 * Scores a video beside its render: every clip's first sample, one every two seconds, the last,
 * and all those around any that looks doubtful.
 */
export function createPictureScore(scoreFrame: FrameScorer) {
  const scores: number[] = [];
  let last: { sample: SampleFrame; score: number } | undefined;
  let passedOver: SampleFrame[] = [];
  let work = Promise.resolve();

  async function score(sample: SampleFrame): Promise<number> {
    const value = await scoreFrame(sample.rgb);
    if (!(value >= 0 && value <= 1)) throw new Error(`The scorer gave ${value}.`);
    scores.push(value);
    return value;
  }

  async function consider(sample: SampleFrame): Promise<void> {
    if (agreedScore(scores) >= REMOVAL_SCORE) return;
    const quiet =
      last?.sample.segmentIndex === sample.segmentIndex &&
      last.score < REVIEW_SCORE &&
      sample.videoMs - last.sample.videoMs < QUIET_STEP_MS;
    if (quiet) return void passedOver.push(sample);
    last = { sample, score: await score(sample) };
    if (last.score >= REVIEW_SCORE) for (const earlier of passedOver) await score(earlier);
    passedOver = [];
  }

  return {
    add(sample: SampleFrame): void {
      work = work.then(() => consider(sample));
      // A failure is reported once, by `result`.
      work.catch(() => {});
    },
    async result(): Promise<number> {
      await work;
      const closing = passedOver.at(-1);
      if (closing) await score(closing);
      if (scores.length === 0) throw new Error('The render gave no frames to score.');
      return agreedScore(scores);
    },
  };
}
