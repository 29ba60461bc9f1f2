import {
  addLaneItem,
  appendSegments,
  keepTakesOnSong,
  replaceSegment,
  segmentIndexOf,
  urisOf,
} from '@svs/edit';
import type { Edit, SegmentInput } from '@svs/edit';

import { beginDraft, changeDraft, findDraft, type Draft } from '@/features/drafts';
import { draftFromText } from '@/features/drafts/draft-format';
import { putDraft } from '@/features/drafts/draft-store';
import { fileStore, readFacts, UnusableFileError } from '@/features/media';

import { keepTakeFile } from '../device/take-files';
import { segmentOfTake, type TakePlan } from './take-plan';
import { dropTakeNote, storeTakeNote, type TakeNote } from './unsaved-takes';

export type SaveOutcome =
  | { result: 'kept'; draftId: string }
  | { result: 'too-short' | 'unplayable' }
  /** The take is still on the device, and saving its note again may work. */
  | { result: 'not-stored'; note: TakeNote };

function draftFor(note: TakeNote): Draft {
  const open = findDraft(note.draftId);
  if (open) return open;
  const noted = note.emptyDraft === null ? null : draftFromText(note.emptyDraft);
  if (noted) void putDraft(noted);
  return noted ?? beginDraft();
}

function withTake({ edit, sounds }: Draft, segment: SegmentInput, plan: TakePlan): Edit {
  // An earlier try got this far, and failed only to store the draft or drop the note.
  if (urisOf(edit).includes(segment.uri)) return edit;
  const { replacesId, effectId: soundId, atMs } = plan;
  const placed =
    replacesId === null || segmentIndexOf(edit, replacesId) === -1
      ? appendSegments(edit, [segment])
      : keepTakesOnSong(edit, replaceSegment(edit, replacesId, segment));
  return soundId !== null && soundId in sounds
    ? addLaneItem(placed, 'soundEffects', { soundId, atMs, volume: 1 })
    : placed;
}

const factsIfPlayable = (uri: string) =>
  readFacts(uri, 'video').catch((error: unknown) => {
    if (error instanceof UnusableFileError) return null;
    throw error;
  });

/**
 * Puts whatever a take recorded into its draft. An interrupted take reports failure but usually
 * plays, so only its file decides. One that may yet be completed is left for the next launch.
 */
export async function saveTake(note: TakeNote, { mayYetClose = false } = {}): Promise<SaveOutcome> {
  try {
    const uri = note.uri ?? (await keepTakeFile(note.plan.takeId));
    note = { ...note, uri };
    await storeTakeNote(note);

    const facts = uri === null ? null : await factsIfPlayable(uri);
    if (!facts && mayYetClose) return { result: 'unplayable' };
    const take = uri !== null &&
      facts && { uri, durationMs: facts.durationMs, songMs: note.songMs };
    const segment = take && segmentOfTake(note.plan, take);
    if (!segment) {
      if (uri !== null) await fileStore.remove(uri);
      await dropTakeNote(note);
      return { result: facts ? 'too-short' : 'unplayable' };
    }

    const { id: draftId } = draftFor(note);
    await changeDraft(draftId, (draft) => ({
      ...draft,
      edit: withTake(draft, segment, note.plan),
      sources: { ...draft.sources, [segment.uri]: facts },
    }));
    await dropTakeNote(note);
    return { result: 'kept', draftId };
  } catch {
    return { result: 'not-stored', note };
  }
}
