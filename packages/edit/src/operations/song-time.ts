import type { Edit } from '../schema/edit';
import { segmentSpans } from '../timeline';

type Scored = Pick<Edit, 'segments' | 'soundOffsetMs'>;

/** A stretch of the video through which the music plays without a jump. */
export interface SongPassage {
  atMs: number;
  songMs: number;
  lengthMs: number;
}

/** One passage, and one more for each place where the song skips to stay with a trimmed take. */
export function songPassages(edit: Scored): SongPassage[] {
  const passages: SongPassage[] = [];
  let leadMs = edit.soundOffsetMs;
  segmentSpans(edit).forEach((span, index) => {
    const skipMs = edit.segments[index]?.songSkipMs ?? 0;
    const current = passages.at(-1);
    leadMs += skipMs;
    if (current && skipMs === 0) {
      current.lengthMs = span.endMs - current.atMs;
    } else {
      const songMs = Math.max(0, leadMs + span.startMs);
      passages.push({ atMs: span.startMs, songMs, lengthMs: span.endMs - span.startMs });
    }
  });
  return passages;
}

/** The place in the song that is heard at a moment of the video, or would be after its end. */
export function songTimeMs(edit: Scored, videoMs: number): number {
  const passage = songPassages(edit)
    .filter(({ atMs }) => atMs <= videoMs)
    .at(-1);
  return passage ? passage.songMs + videoMs - passage.atMs : edit.soundOffsetMs + videoMs;
}

/** When the song's beats are heard in the video, in order, running on past the video's end. */
export function videoBeatsMs(edit: Scored, songBeatsMs: readonly number[]): number[] {
  return songPassages(edit).flatMap(({ atMs, songMs, lengthMs }, index, passages) => {
    const untilMs = index === passages.length - 1 ? Infinity : songMs + lengthMs;
    return songBeatsMs
      .filter((beatMs) => beatMs >= songMs && beatMs < untilMs)
      .map((beatMs) => atMs + beatMs - songMs);
  });
}
