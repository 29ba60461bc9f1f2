import { findFilter, segmentIndexOf } from '@svs/edit';
import { randomUUID } from 'expo-crypto';

import { showNotice } from '@/components/notice';
import { findDraft, type Draft } from '@/features/drafts';
import { draftToText } from '@/features/drafts/draft-format';

import { useCameraChoices } from '../camera-choices';
import { RECORDING_BITS_PER_SECOND } from '../device/camera-types';
import { bytesFreeForTake } from '../device/take-files';
import type { CameraRig } from '../device/use-camera-rig';
import { offerUndo } from '../strip/clip-changes';
import { saveTake } from './save-take';
import { takeNotice, VIDEO_IS_FULL } from './take-notice';
import { takeSlot, type TakePlan } from './take-plan';
import { TakeRefusal, type FinishedTake, type SongPlayer, type TakeWorld } from './take-runner';
import { storeTakeNote, type TakeNote } from './unsaved-takes';
import type { NextTake } from './use-next-take';

/** Left free, so that the file can be closed and the draft stored. */
const RESERVED_BYTES = 20_000_000;
const BYTES_FOR_A_SECOND = RECORDING_BITS_PER_SECOND / 8;
/** Covers the wait for the music, before the recorder's own limit steps in. */
const SPARE_RECORDING_MS = 3_000;
/** A frozen recorder closes its file, if at all, as its session is torn down. */
const TEARDOWN_MS = 1_500;

interface Surroundings {
  draft: Draft;
  next: NextTake;
  rig: CameraRig;
  song: SongPlayer;
}

/** Joins the take runner to the camera, the draft and the creator. */
export function takeWorld({ draft, next, rig, song }: Surroundings): TakeWorld {
  // A take queued behind another begins before the screen has drawn the last one's draft.
  const latest = () => findDraft(draft.id) ?? draft;

  const noteOf = (plan: TakePlan, songMs: number | null): TakeNote => ({
    version: 1,
    ownerId: draft.ownerId,
    draftId: draft.id,
    emptyDraft: latest().edit.segments.length === 0 ? draftToText(latest()) : null,
    plan,
    songMs,
    uri: null,
  });

  async function saveAndReport(note: TakeNote, take: FinishedTake): Promise<void> {
    const before = latest().edit;
    const outcome = await saveTake(note, { mayYetClose: !take.fileClosed });
    if (outcome.result === 'not-stored') {
      const onPress = () => void saveAndReport(outcome.note, take);
      return showNotice("That take isn't saved yet. Free some space, then retry.", {
        label: 'Retry',
        onPress,
      });
    }
    const message = takeNotice(take.ending, outcome.result);
    const { replacesId } = take.plan;
    if (outcome.result === 'kept') next.set({ retakeId: null, effectId: null });
    if (outcome.result === 'kept' && replacesId !== null) {
      const replaced = `Clip ${segmentIndexOf(before, replacesId) + 1} replaced.`;
      offerUndo(draft.id, before, replacesId, message ?? replaced);
    } else if (message) showNotice(message);
    else if (take.ending === 'limit') showNotice(VIDEO_IS_FULL);
  }

  return {
    song,
    notePlace: (plan, songMs) => void storeTakeNote(noteOf(plan, songMs)),
    restartCamera: () => rig.report('failed'),

    planTake() {
      const { retakeId, effectId } = next.latest();
      const slot = takeSlot(latest().edit, retakeId);
      const { speed, filterId } = useCameraChoices.getState();
      return (
        slot && {
          ...slot,
          takeId: `${Date.now()}-${randomUUID()}`,
          speed,
          filterId: findFilter(filterId ?? '')?.id ?? null,
          mirror: rig.abilities.needsMirroring,
          effectId,
        }
      );
    },

    async record(plan) {
      const mostBytes = (await bytesFreeForTake()) - RESERVED_BYTES;
      if (mostBytes < BYTES_FOR_A_SECOND) throw new TakeRefusal('disk-full');
      await storeTakeNote(noteOf(plan, null));
      const longestMs = plan.roomMs * plan.speed + SPARE_RECORDING_MS;
      return rig.record({ takeId: plan.takeId, longestMs, mostBytes });
    },

    async save(take) {
      if (!take.fileClosed) await new Promise((resolve) => setTimeout(resolve, TEARDOWN_MS));
      await saveAndReport(noteOf(take.plan, take.songMs), take);
    },
  };
}
