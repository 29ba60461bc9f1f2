import { latestSongStartMs } from '@svs/edit';

import type { DraftMusic } from '../draft-sounds';

type Song = Pick<DraftMusic, 'durationMs' | 'beatsMs'>;

/** A track with no beat grid moves in steps of this. */
const STEP_MS = 100;

/** Where the music may start, in order: its very beginning, and then its beats. */
function startsOf(song: Song): number[] {
  const latestMs = latestSongStartMs(song.durationMs);
  if (song.beatsMs.length > 0) return [0, ...song.beatsMs.filter((ms) => ms > 0 && ms <= latestMs)];
  return Array.from({ length: Math.floor(latestMs / STEP_MS) + 1 }, (_, step) => step * STEP_MS);
}

export const nearestStart = (song: Song, ms: number): number =>
  startsOf(song).reduce((best, start) =>
    Math.abs(start - ms) < Math.abs(best - ms) ? start : best,
  );

export function nextStart(song: Song, fromMs: number, direction: 1 | -1): number {
  const beyond = startsOf(song).filter((start) => (start - fromMs) * direction > 0);
  return beyond.at(direction === 1 ? 0 : -1) ?? fromMs;
}
