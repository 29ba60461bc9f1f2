import {
  frameTimeMs,
  nearestFrame,
  segmentIndexAtFrame,
  segmentSpans,
  type PlanContext,
} from '@svs/edit';

import type { Draft } from '@/features/drafts';
import { musicOf } from '@/features/sounds';

import type { Editing } from './editing';
import type { Focus } from './focus';

/** What the editor's own parts share: the edit, and what the creator is working on. */
export interface Desk {
  editing: Editing;
  focus: Focus;
  setFocus(focus: Focus): void;
}

export const planContextOf = (draft: Draft): PlanContext => ({
  sources: draft.sources,
  songBeatsMs: musicOf(draft)?.beatsMs ?? [],
});

export const clipIndexAtPlayhead = ({ draft, player }: Editing): number =>
  segmentIndexAtFrame(segmentSpans(draft.edit), nearestFrame(player.timeMs.get()));

/** Selects a clip, and brings it under the playhead so that the preview shows it. */
export function focusClip({ editing, setFocus }: Desk, index: number, tool: Focus = {}): void {
  const { draft, player } = editing;
  const { firstFrame, endFrame } = segmentSpans(draft.edit)[index]!;
  const shownIndex = clipIndexAtPlayhead(editing);
  player.pause();
  if (shownIndex !== index)
    player.seek(frameTimeMs(shownIndex < index ? firstFrame : endFrame - 1));
  setFocus({ ...tool, selection: { kind: 'clip', id: draft.edit.segments[index]!.id } });
}

export function focusCut({ editing, setFocus }: Desk, index: number): void {
  editing.player.pause();
  editing.player.seek(segmentSpans(editing.draft.edit)[index]!.endMs);
  setFocus({ selection: { kind: 'cut', index }, tray: 'transition' });
}
