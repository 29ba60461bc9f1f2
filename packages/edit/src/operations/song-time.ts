import type { Edit } from '../schema/edit';
import { segmentSpans } from '../timeline';
import { SLACK_MS } from './numbers';

type Scored = Pick<Edit, 'segments' | 'soundOffsetMs' | 'musicStartMs' | 'musicEndMs'>;

/** A stretch of the video through which the music plays without a jump. */
export interface SongPassage {
  atMs: number;
  songMs: number;
  lengthMs: number;
}

/** How far the song is ahead of the video, before any skip. */
export const songLeadMs = (edit: Scored): number => edit.soundOffsetMs - (edit.musicStartMs ?? 0);

/** Covers the whole video, heard or not, so `songMs` is negative before the song begins. */
function songRuns(edit: Scored): SongPassage[] {
  const runs: SongPassage[] = [];
  let leadMs = songLeadMs(edit);
  segmentSpans(edit).forEach(({ startMs, endMs }, index) => {
    const skipMs = edit.segments[index]?.songSkipMs ?? 0;
    const current = runs.at(-1);
    leadMs += skipMs;
    if (current && skipMs === 0) current.lengthMs = endMs - current.atMs;
    else runs.push({ atMs: startMs, songMs: leadMs + startMs, lengthMs: endMs - startMs });
  });
  return runs;
}

/** What is heard: one passage, and one more wherever the song skips to stay with a trimmed take. */
export function songPassages(edit: Scored): SongPassage[] {
  const { musicStartMs = 0, musicEndMs = Infinity } = edit;
  return songRuns(edit)
    .map(({ atMs, songMs, lengthMs }) => {
      const waitMs = Math.max(0, musicStartMs - atMs, -songMs);
      const heardMs = Math.min(lengthMs, musicEndMs - atMs) - waitMs;
      return { atMs: atMs + waitMs, songMs: songMs + waitMs, lengthMs: heardMs };
    })
    .filter(({ lengthMs }) => lengthMs > 0);
}

/** The place in the song that belongs to a moment of the video, or would after its end. */
export function songTimeMs(edit: Scored, videoMs: number): number {
  const run = songRuns(edit)
    .filter(({ atMs }) => atMs <= videoMs)
    .at(-1);
  return Math.max(0, run ? run.songMs + videoMs - run.atMs : songLeadMs(edit) + videoMs);
}

/** When the song's beats are heard in the video, in order, running on past the video's end. */
export function videoBeatsMs(edit: Scored, songBeatsMs: readonly number[]): number[] {
  const { musicStartMs = 0, musicEndMs = Infinity } = edit;
  return songRuns(edit)
    .flatMap(({ atMs, songMs, lengthMs }, index, runs) => {
      const untilMs = index === runs.length - 1 ? Infinity : songMs + lengthMs;
      return songBeatsMs
        .filter((beatMs) => beatMs >= songMs && beatMs < untilMs)
        .map((beatMs) => atMs + beatMs - songMs);
    })
    .filter((ms) => ms >= musicStartMs - SLACK_MS && ms <= musicEndMs);
}
