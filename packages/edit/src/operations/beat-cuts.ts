import { LONGEST_VIDEO_MS, SHORTEST_VIDEO_MS } from '../limits';
import type { Edit } from '../schema/edit';
import type { EditSegment } from '../schema/segment';
import type { PlanContext } from '../sources';
import { editLengthMs, playedLengthMs, segmentSpans } from '../timeline';
import { withSegments } from './arrange';
import { takesOnSong } from './lip-sync';
import { SLACK_MS } from './numbers';
import { withEdgeAt } from './retime';
import { videoBeatsMs } from './song-time';

/** No cut moves further than this; beats are always closer, unless the music has ended. */
const FURTHEST_MOVE_MS = 1_500;

/** The clip with one edge moved by exactly this much of the video, or null without the footage. */
function nudged(clip: EditSegment, edge: 'start' | 'end', byMs: number, context: PlanContext) {
  const sourceMs = (edge === 'start' ? clip.startMs : clip.endMs) + byMs * clip.speed;
  const moved = withEdgeAt(clip, edge, sourceMs, context.sources);
  const grownMs = playedLengthMs(moved) - playedLengthMs(clip);
  return Math.abs(grownMs - (edge === 'end' ? byMs : -byMs)) < SLACK_MS / 10 ? moved : null;
}

/**
 * Moves each cut, and the end of the video, to the nearest beat that the footage allows. Where a
 * later take is sung to the music, the next clip gives or takes the time, so the take stays put.
 */
export function cutToBeats(edit: Edit, context: PlanContext): Edit {
  const beatsMs = videoBeatsMs(edit, context.songBeatsMs);
  const sung = new Set(takesOnSong(edit));
  const segments = [...edit.segments];
  for (let index = 0; index < segments.length; index += 1) {
    const cutMs = segmentSpans({ segments })[index]!.endMs;
    const videoMs = editLengthMs({ segments });
    const later = segments.slice(index + 1);
    const next = later.some(({ id }) => sung.has(id)) ? later[0] : undefined;
    // A skip in the song is tied to its cut, and would take the beats along.
    if (next?.songSkipMs) continue;
    const moves = beatsMs
      .map((beatMs) => beatMs - cutMs)
      .filter((byMs) => Math.abs(byMs) <= FURTHEST_MOVE_MS)
      .filter((byMs) => next || videoMs + byMs >= Math.min(videoMs, SHORTEST_VIDEO_MS))
      .filter((byMs) => next || videoMs + byMs <= Math.max(videoMs, LONGEST_VIDEO_MS))
      .sort((a, b) => Math.abs(a) - Math.abs(b));
    for (const byMs of moves) {
      if (Math.abs(byMs) < SLACK_MS) break;
      const outgoing = nudged(segments[index]!, 'end', byMs, context);
      const incoming = next && nudged(next, 'start', byMs, context);
      if (!outgoing || incoming === null) continue;
      segments[index] = outgoing;
      if (incoming) segments[index + 1] = incoming;
      break;
    }
  }
  const moved = segments.some((segment, index) => segment !== edit.segments[index]);
  return moved ? withSegments(edit, segments) : edit;
}
