import type { Edit } from '../schema/edit';
import { editLengthMs, segmentSpans } from '../timeline';
import { videoBeatsMs } from './song-time';

/** The moments that a dragged edge settles on: both ends of the video, its cuts and its beats. */
export function snapPointsMs(edit: Edit, songBeatsMs: readonly number[]): number[] {
  const videoMs = editLengthMs(edit);
  const beatsMs = videoBeatsMs(edit, songBeatsMs).filter((beatMs) => beatMs < videoMs);
  return [0, ...segmentSpans(edit).map(({ endMs }) => endMs), ...beatsMs];
}

/**
 * The smallest shift, within reach, that puts one of the dragged edges on a point.
 * Null when no point is near.
 */
export function snapShiftMs(
  edgesMs: readonly number[],
  pointsMs: readonly number[],
  reachMs: number,
): number | null {
  let best: number | null = null;
  for (const edgeMs of edgesMs) {
    for (const pointMs of pointsMs) {
      const shiftMs = pointMs - edgeMs;
      if (Math.abs(shiftMs) <= Math.abs(best ?? reachMs)) best = shiftMs;
    }
  }
  return best;
}
