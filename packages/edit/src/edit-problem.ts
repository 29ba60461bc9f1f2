import { lengthNotice } from './length-notice';
import { findEffect, findFilter, findTransition } from './picture';
import type { Edit } from './schema/edit';

function unknownLook(edit: Edit): string | null {
  const lanes = [
    { kind: 'filter', find: findFilter, ids: edit.segments.map((segment) => segment.filterId) },
    { kind: 'transition', find: findTransition, ids: edit.transitions.map(({ id }) => id) },
    { kind: 'effect', find: findEffect, ids: edit.effects.map(({ id }) => id) },
  ];
  for (const { kind, find, ids } of lanes) {
    const unknown = ids.find((id) => id !== null && !find(id));
    if (unknown) return `There is no ${kind} called ${JSON.stringify(unknown)}.`;
  }
  return null;
}

function backwardsRange(edit: Edit): string | null {
  if ((edit.musicEndMs ?? Infinity) < (edit.musicStartMs ?? 0)) {
    return 'The music ends before it starts.';
  }
  const lanes = {
    Effect: edit.effects,
    Overlay: edit.overlays,
    'Sound effect': edit.soundEffects,
    'Voice-over': edit.voiceOvers,
  };
  for (const [name, items] of Object.entries(lanes)) {
    const index = items.findIndex(({ startMs = 0, endMs = Infinity }) => endMs < startMs);
    if (index !== -1) return `${name} ${index + 1} ends before it starts.`;
  }
  return null;
}

/** Why a well-formed edit cannot be rendered, in words for its creator, or null. */
export const editProblem = (edit: Edit): string | null =>
  lengthNotice(edit) ?? unknownLook(edit) ?? backwardsRange(edit);
