import type { Edit } from '../schema/edit';
import { editLengthMs, segmentSpans } from '../timeline';
import { videoBeatsMs } from './song-time';

/** The moments that a dragged edge settles on: both ends of the video, its cuts and its beats. */
export function snapPointsMs(edit: Edit, songBeatsMs: readonly number[]): number[] {
  const videoMs = editLengthMs(edit);
  const beatsMs = videoBeatsMs(edit, songBeatsMs).filter((beatMs) => beatMs < videoMs);
  return [0, ...segmentSpans(edit).map(({ endMs }) => endMs), ...beatsMs];
}

/** The stop that a dragged edge settles on, or null when none is within reach. */
export function nearestStopMs(
  ms: number,
  stopsMs: readonly number[],
  reachMs: number,
): number | null {
  let nearest: number | null = null;
  for (const stopMs of stopsMs) {
    if (Math.abs(stopMs - ms) <= (nearest === null ? reachMs : Math.abs(nearest - ms)))
      nearest = stopMs;
  }
  return nearest;
}
