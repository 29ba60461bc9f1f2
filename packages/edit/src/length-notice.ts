import { LONGEST_VIDEO_MS, SHORTEST_SEGMENT_MS, SHORTEST_VIDEO_MS } from './limits';
import type { Edit } from './schema/edit';
import { editFrameCount, editLengthMs, nearestFrame, playedLengthMs } from './timeline';

/** Dividing by a speed leaves errors far below this. */
const ROUNDING_SLACK_MS = 0.01;

/** Why an edit's length keeps it from being posted, in words for its creator, or null. */
export function lengthNotice(edit: Edit): string | null {
  const frames = editFrameCount(edit);
  const tenths = editLengthMs(edit) / 100;
  if (frames < nearestFrame(SHORTEST_VIDEO_MS)) {
    return `A video must be at least ${SHORTEST_VIDEO_MS / 1000} seconds long. This one is ${Math.floor(tenths) / 10}.`;
  }
  if (frames > nearestFrame(LONGEST_VIDEO_MS)) {
    return `A video can be at most ${LONGEST_VIDEO_MS / 1000} seconds long. This one is ${Math.ceil(tenths) / 10}.`;
  }
  const brief = edit.segments.findIndex(
    (segment) => playedLengthMs(segment) < SHORTEST_SEGMENT_MS - ROUNDING_SLACK_MS,
  );
  return brief === -1
    ? null
    : `Clip ${brief + 1} must last at least ${SHORTEST_SEGMENT_MS / 1000} seconds.`;
}
