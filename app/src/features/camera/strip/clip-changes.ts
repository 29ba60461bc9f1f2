import {
  insertSegments,
  moveSegment,
  removeSegment,
  replaceSegment,
  segmentIndexOf,
  takesThrownOffSong,
  type Edit,
} from '@svs/edit';

import { askFirst } from '@/components/ask-first';
import { showNotice } from '@/components/notice';
import { changeDraft, findDraft } from '@/features/drafts';

const editOf = (draftId: string) => findDraft(draftId)?.edit;

const changeEdit = (draftId: string, change: (edit: Edit) => Edit) =>
  void changeDraft(draftId, (draft) => ({ ...draft, edit: change(draft.edit) }));

/** Offers to bring back a clip that `before` had, keeping anything recorded in the meantime. */
export function offerUndo(draftId: string, before: Edit, segmentId: string, message: string): void {
  const after = editOf(draftId);
  const index = segmentIndexOf(before, segmentId);
  const lost = before.segments[index];
  if (!after || !lost) return;
  const wasReplaced = segmentIndexOf(after, segmentId) !== -1;
  function restore(edit: Edit): Edit {
    if (edit === after) return before;
    return wasReplaced
      ? replaceSegment(edit, segmentId, lost!)
      : insertSegments(edit, index, [lost!]);
  }
  showNotice(message, { label: 'Undo', onPress: () => changeEdit(draftId, restore) });
}

export function deleteClip(draftId: string, segmentId: string): void {
  const before = editOf(draftId);
  if (!before) return;
  changeEdit(draftId, (edit) => removeSegment(edit, segmentId));
  offerUndo(draftId, before, segmentId, `Clip ${segmentIndexOf(before, segmentId) + 1} deleted.`);
}

/** Whether a change may go ahead. It asks first if lips would no longer match the music. */
export const mayBreakSync = async (before: Edit, after: Edit, agreeLabel: string) =>
  takesThrownOffSong(before, after).length === 0 ||
  askFirst({
    title: 'Lose the lip-sync?',
    message: 'Takes that you recorded to the music will no longer match it.',
    agreeLabel,
  });

/** Resolves to whether the clip moved. */
export async function moveClip(draftId: string, segmentId: string, toIndex: number) {
  const before = editOf(draftId);
  const move = (edit: Edit) => moveSegment(edit, segmentId, toIndex);
  if (!before || !(await mayBreakSync(before, move(before), 'Move anyway'))) return false;
  changeEdit(draftId, move);
  return true;
}
