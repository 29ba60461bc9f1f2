import {
  editLengthMs,
  FRAME_MS,
  laneItemStretch,
  moveLaneItem,
  playedLengthMs,
  resizeLaneItem,
  segmentSpans,
  snapPointsMs,
  trimReach,
  trimSegment,
  videoBeatsMs,
  type Edge,
  type Edit,
  type PlanContext,
} from '@svs/edit';

import type { ItemSelection } from '../focus';

/** What dragging one thing along the timeline does. Distances are in time, from where it began. */
export interface Drag {
  leastMs: number;
  mostMs: number;
  /** Distances at which an edge meets a cut, a beat or the playhead. */
  stopsMs: number[];
  editAt(byMs: number): Edit;
  /** The moment of the changed video that the preview shows meanwhile. */
  shownMs(byMs: number): number;
  /** A clip's start is fixed in time, so its handle follows the finger by moving the rest. */
  movesTimeline?: boolean;
}

export interface DragScene {
  edit: Edit;
  context: PlanContext;
  playheadMs: number;
}

export type DragMaker = (scene: DragScene) => Drag;

export const trimDrag =
  (index: number, edge: Edge): DragMaker =>
  ({ edit, context, playheadMs }) => {
    const clip = edit.segments[index]!;
    const span = segmentSpans(edit)[index]!;
    const reach = trimReach(clip, edge, context.sources);
    const sourceMs = edge === 'start' ? clip.startMs : clip.endMs;
    // Either handle moves the cut after the clip, and that is what should meet a beat.
    const toBeatsMs = videoBeatsMs(edit, context.songBeatsMs).map((beatMs) =>
      edge === 'end' ? beatMs - span.endMs : span.endMs - beatMs,
    );
    return {
      leastMs: (reach.startMs - sourceMs) / clip.speed,
      mostMs: (reach.endMs - sourceMs) / clip.speed,
      stopsMs: [playheadMs - (edge === 'start' ? span.startMs : span.endMs), ...toBeatsMs],
      editAt: (byMs) =>
        trimSegment(edit, clip.id, edge, sourceMs + byMs * clip.speed, context.sources),
      shownMs: (byMs) =>
        span.startMs + (edge === 'start' ? 0 : playedLengthMs(clip) + byMs - FRAME_MS),
      movesTimeline: edge === 'start',
    };
  };

/** Moves a lane item, or one of its ends. */
export const itemDrag =
  ({ lane, index }: ItemSelection, edge?: Edge): DragMaker =>
  ({ edit, context, playheadMs }) => {
    const item = edit[lane][index]!;
    const videoMs = editLengthMs(edit);
    const { startMs, endMs } = laneItemStretch(item, videoMs);
    const heldMs = edge === 'end' ? endMs : startMs;
    const fileMs = 'uri' in item ? context.sources[item.uri]?.durationMs : 0;
    const editAt = (byMs: number) =>
      edge
        ? resizeLaneItem(edit, lane, index, edge, heldMs + byMs, fileMs)
        : moveLaneItem(edit, lane, index, heldMs + byMs);
    const edgeAt = (byMs: number) =>
      laneItemStretch(editAt(byMs)[lane][index]!, videoMs)[edge === 'end' ? 'endMs' : 'startMs'];
    const pointsMs = [playheadMs, ...snapPointsMs(edit, context.songBeatsMs)];
    return {
      leastMs: edgeAt(-Infinity) - heldMs,
      mostMs: edgeAt(Infinity) - heldMs,
      stopsMs: (edge ? [heldMs] : [startMs, endMs]).flatMap((edgeMs) =>
        pointsMs.map((ms) => ms - edgeMs),
      ),
      editAt,
      shownMs: (byMs) => heldMs + byMs - (edge === 'end' ? FRAME_MS : 0),
    };
  };
