import { editSchema } from '@svs/edit';

import { beginDraft, changeDraft, findDraft } from '@/features/drafts';

import { keepClip } from './footage';

/** A stored draft of the signed-in user's. Each segment is of `clip` unless it names a uri. */
export async function draftOf(
  { clip = undefined, segments = [{ startMs: 0, endMs: 4000 }], ...edit } = {},
  fields = {},
) {
  const { uri, facts } = clip ?? (await keepClip());
  const { id } = beginDraft();
  await changeDraft(id, (draft) => ({
    ...draft,
    edit: editSchema.parse({ segments: segments.map((segment) => ({ uri, ...segment })), ...edit }),
    sources: { [uri]: facts },
    ...fields,
  }));
  return findDraft(id);
}
