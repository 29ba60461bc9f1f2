import { FASTEST_SPEED, LONGEST_VIDEO_MS, SHORTEST_SEGMENT_MS, SLOWEST_SPEED } from '../limits';
import type { Edit } from '../schema/edit';
import type { EditSegment } from '../schema/segment';
import type { PlanContext } from '../sources';
import { withSegments } from './arrange';
import type { Edge, Stretch } from './lanes';
import { keepTakesOnSong } from './lip-sync';
import { within } from './numbers';

type Sources = PlanContext['sources'];

function retimed(edit: Edit, id: string, change: (clip: EditSegment) => EditSegment): Edit {
  return withSegments(
    edit,
    edit.segments.map((clip) => (clip.id === id ? change(clip) : clip)),
  );
}

/** The footage that a clip can draw on. A photo lasts as long as it is asked to, either way. */
export function footageOf(clip: EditSegment, sources: Sources): Stretch {
  const facts = sources[clip.uri];
  return facts?.kind === 'photo'
    ? { startMs: -Infinity, endMs: Infinity }
    : { startMs: 0, endMs: Math.max(facts?.durationMs ?? 0, clip.endMs) };
}

/** The source times between which one edge of a clip can be dragged. */
export function trimReach(clip: EditSegment, edge: Edge, sources: Sources): Stretch {
  const footage = footageOf(clip, sources);
  const presentMs = clip.endMs - clip.startMs;
  const shortestMs = Math.min(presentMs, SHORTEST_SEGMENT_MS * clip.speed);
  const longestMs = Math.max(presentMs, LONGEST_VIDEO_MS * clip.speed);
  return edge === 'start'
    ? { startMs: Math.max(footage.startMs, clip.endMs - longestMs), endMs: clip.endMs - shortestMs }
    : {
        startMs: clip.startMs + shortestMs,
        endMs: Math.min(footage.endMs, clip.startMs + longestMs),
      };
}

/** One edge of a clip, moved as near to a source time as its footage allows. */
export function withEdgeAt(
  clip: EditSegment,
  edge: Edge,
  sourceMs: number,
  sources: Sources,
): EditSegment {
  const reach = trimReach(clip, edge, sources);
  const edgeMs = within(sourceMs, reach.startMs, reach.endMs);
  if (edge === 'end') return { ...clip, endMs: edgeMs };
  return { ...clip, startMs: Math.max(0, edgeMs), endMs: clip.endMs - Math.min(0, edgeMs) };
}

export function trimSegment(
  edit: Edit,
  id: string,
  edge: Edge,
  sourceMs: number,
  sources: Sources,
): Edit {
  const trimmed = retimed(edit, id, (clip) => withEdgeAt(clip, edge, sourceMs, sources));
  return keepTakesOnSong(edit, trimmed);
}

/** Shows another part of the file for the same length of time, so nothing else moves. */
export function slipSegment(edit: Edit, id: string, sourceMs: number, sources: Sources): Edit {
  const segments = edit.segments.map((clip) => {
    if (clip.id !== id) return clip;
    const lengthMs = clip.endMs - clip.startMs;
    const startMs = within(sourceMs, 0, footageOf(clip, sources).endMs - lengthMs);
    return { ...clip, startMs, endMs: startMs + lengthMs };
  });
  return { ...edit, segments };
}

/** The fastest that a clip can play and still last long enough to be seen. */
export const fastestSpeedOf = (clip: EditSegment): number =>
  within((clip.endMs - clip.startMs) / SHORTEST_SEGMENT_MS, clip.speed, FASTEST_SPEED);

export function setSegmentSpeed(edit: Edit, id: string, wantedSpeed: number): Edit {
  return retimed(edit, id, (clip) => {
    const speed = within(wantedSpeed, SLOWEST_SPEED, fastestSpeedOf(clip));
    const changed = { ...clip, speed };
    // At another speed, no placing of the song can match the take.
    if (speed !== clip.speed) delete changed.songMs;
    return changed;
  });
}
