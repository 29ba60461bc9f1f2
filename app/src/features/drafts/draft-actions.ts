import { randomUUID } from 'expo-crypto';

import { NOTICE_WITH_ACTION_MS, showNotice } from '@/components/notice';

import { releaseFiles } from './clear-files';
import { filesOfDraft, type Draft } from './draft-format';
import { discardDraft, putDraft } from './draft-store';

export const draftTitle = ({ name, details }: Draft): string =>
  name ?? (details.caption.trim().split('\n')[0] || 'Untitled');

/** The copy shares the original's files, which no edit ever changes. */
export const duplicateDraft = (draft: Draft): Promise<void> =>
  putDraft({
    ...draft,
    id: randomUUID(),
    name: `${draftTitle(draft)} copy`,
    updatedAt: new Date().toISOString(),
    postedVideoId: null,
  });

export async function deleteWithUndo(draft: Draft): Promise<void> {
  await discardDraft(draft.id);
  showNotice('Draft deleted.', { label: 'Undo', onPress: () => void putDraft(draft) });
  // A draft that came back names its files again, so they stay.
  setTimeout(() => void releaseFiles(filesOfDraft(draft)), NOTICE_WITH_ACTION_MS + 1_000);
}
