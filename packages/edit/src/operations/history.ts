import type { Edit } from '../schema/edit';

/** Edits share whatever did not change, so each step costs little. */
const MOST_UNDO_STEPS = 500;

export interface EditHistory {
  past: readonly Edit[];
  present: Edit;
  future: readonly Edit[];
}

export const startHistory = (present: Edit): EditHistory => ({ past: [], present, future: [] });

/** Adds one undo step, unless the edit is as it was. */
export function recordEdit(history: EditHistory, edit: Edit): EditHistory {
  if (edit === history.present) return history;
  if (JSON.stringify(edit) === JSON.stringify(history.present)) return history;
  const past = [...history.past, history.present].slice(-MOST_UNDO_STEPS);
  return { past, present: edit, future: [] };
}

export function undoEdit(history: EditHistory): EditHistory {
  const present = history.past.at(-1);
  if (!present) return history;
  return { past: history.past.slice(0, -1), present, future: [history.present, ...history.future] };
}

export function redoEdit(history: EditHistory): EditHistory {
  const [present, ...future] = history.future;
  if (!present) return history;
  return { past: [...history.past, history.present], present, future };
}
