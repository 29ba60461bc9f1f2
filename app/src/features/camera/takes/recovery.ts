import AsyncStorage from '@react-native-async-storage/async-storage';
import { router, useFocusEffect, usePathname } from 'expo-router';
import { useCallback, useEffect, useEffectEvent } from 'react';

import { showNotice } from '@/components/notice';
import { findDraft, type Draft } from '@/features/drafts';
import { useShelf } from '@/features/drafts/draft-store';

import { saveTake } from './save-take';
import { storedTakeNotes } from './unsaved-takes';

const RECOVERED = {
  take: 'Your last take was recovered.',
  retake: 'Your retake was recovered as the last clip. The clip it was to replace is still there.',
};

interface Recovery {
  /** The draft that the camera had open when the app last died. */
  draftId: string | null;
  saved: keyof typeof RECOVERED | null;
}

const openDraftKey = (ownerId: string) => `camera:open-draft:${ownerId}`;
const recoveries = new Map<string, Promise<Recovery>>();

async function recover(ownerId: string): Promise<Recovery> {
  let recovery: Recovery = {
    draftId: await AsyncStorage.getItem(openDraftKey(ownerId)),
    saved: null,
  };
  await AsyncStorage.removeItem(openDraftKey(ownerId));
  for (const note of await storedTakeNotes(ownerId)) {
    // Part of a retake is added at the end, rather than put over a whole clip unasked.
    const outcome = await saveTake({ ...note, plan: { ...note.plan, replacesId: null } });
    if (outcome.result !== 'kept') continue;
    recovery = { draftId: outcome.draftId, saved: note.plan.replacesId ? 'retake' : 'take' };
  }
  return recovery;
}

/** Saves what the last run left unsaved, once a launch. Call it when the owner's drafts are loaded. */
export function recoverTakes(ownerId: string): Promise<Recovery> {
  const recovery =
    recoveries.get(ownerId) ?? recover(ownerId).catch(() => ({ draftId: null, saved: null }));
  recoveries.set(ownerId, recovery);
  return recovery;
}

/** Leaves a mark that outlives only a crash. */
export function useMarkedAsOpen({ id, ownerId }: Draft): void {
  useFocusEffect(
    useCallback(() => {
      AsyncStorage.setItem(openDraftKey(ownerId), id).catch(() => {});
      return () => void AsyncStorage.removeItem(openDraftKey(ownerId));
    }, [id, ownerId]),
  );
}

/** Mounted once: after a crash in the camera, it offers to carry on. */
export function ContinueRecordingOffer() {
  const ownerId = useShelf((shelf) => shelf.ownerId);
  const pathname = usePathname();
  const offer = useEffectEvent(({ draftId, saved }: Recovery) => {
    if (draftId === null || !findDraft(draftId)?.edit.segments.length) return;
    const message = saved ? RECOVERED[saved] : 'You were recording a video.';
    if (pathname === '/camera') return void (saved && showNotice(message));
    showNotice(message, {
      label: 'Continue',
      onPress: () => router.push({ pathname: '/camera', params: { draft: draftId } }),
    });
  });
  useEffect(() => {
    if (ownerId !== null) void recoverTakes(ownerId).then((recovery) => offer(recovery));
  }, [ownerId]);
  return null;
}
