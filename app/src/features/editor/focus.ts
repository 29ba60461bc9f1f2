import { segmentIndexOf, type Edit, type Lane } from '@svs/edit';

export interface ItemSelection {
  kind: 'item';
  lane: Lane;
  index: number;
}

export type Selection =
  { kind: 'clip'; id: string } | { kind: 'cut'; index: number } | { kind: 'music' } | ItemSelection;

/** Takes the timeline's place under the preview. */
export type TrayName =
  | 'styles'
  | 'music'
  | 'voiceOver'
  | 'soundEffect'
  | 'effect'
  | 'transition'
  | 'filter'
  | 'adjust'
  | 'speed'
  | 'volume'
  | 'crop'
  | 'trim'
  | 'length'
  | 'reorder';

/** Opens over the whole editor. */
export type CoverName = 'text' | 'stickers' | 'addClips' | 'replaceClip';

/** What the creator is working on, and with which tool. */
export interface Focus {
  selection?: Selection;
  tray?: TrayName;
  cover?: CoverName;
  /** The tray was opened from the selection's own tools, so closing it goes back to them. */
  keepsSelection?: boolean;
  /** The timeline scrolls to the newest item of this lane, which a tool has just been adding to. */
  shownLane?: Lane;
}

function isIn(edit: Edit, selection: Selection): boolean {
  if (selection.kind === 'clip') return segmentIndexOf(edit, selection.id) !== -1;
  if (selection.kind === 'music') return (edit.soundUri ?? edit.soundId) !== null;
  return selection.index < edit[selection.kind === 'cut' ? 'transitions' : selection.lane].length;
}

/** Undo can take away the very thing that is selected, and then its tool closes too. */
export function focusWithin(edit: Edit, focus: Focus): Focus {
  if (!focus.selection || isIn(edit, focus.selection)) return focus;
  const { tray } = focus;
  return tray === 'effect' || tray === 'reorder' || tray === 'music' ? { tray } : {};
}
