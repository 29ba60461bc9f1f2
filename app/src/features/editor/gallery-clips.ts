import {
  appendSegments,
  editLengthMs,
  LONGEST_VIDEO_MS,
  MOST_SEGMENTS,
  playedLengthMs,
  replaceSegment,
} from '@svs/edit';

import { showNotice } from '@/components/notice';
import { pickClips } from '@/features/camera';
import { changeDraft } from '@/features/drafts';

import type { Editing } from './editing';

/** Adds clips at the end, or puts one in the place of `replacedId`, as one undo step. */
export async function importFromGallery(
  { draft, player, apply }: Editing,
  replacedId?: string,
): Promise<void> {
  const replaced = draft.edit.segments.find(({ id }) => id === replacedId);
  const videoMs = editLengthMs(draft.edit);
  const { clips, notices } = await pickClips(
    replaced
      ? { roomMs: playedLengthMs(replaced), roomSegments: 1 }
      : {
          roomMs: LONGEST_VIDEO_MS - videoMs,
          roomSegments: MOST_SEGMENTS - draft.edit.segments.length,
        },
  );
  if (notices.length > 0) showNotice(notices.join(' '));
  const segments = clips.map(({ segment }) => segment);
  const [first] = segments;
  if (!first) return;
  const facts = Object.fromEntries(clips.map((clip) => [clip.segment.uri, clip.facts]));
  void changeDraft(draft.id, (saved) => ({ ...saved, sources: { ...saved.sources, ...facts } }));
  if (replaced) {
    const { id, filterId, filterStrength, adjustments } = replaced;
    apply((edit) => replaceSegment(edit, id, { ...first, filterId, filterStrength, adjustments }));
  } else {
    apply((edit) => appendSegments(edit, segments));
    player.seek(videoMs);
  }
}
