import { addLaneItem, editLengthMs, laneIsFull, MOST_LANE_ITEMS } from '@svs/edit';
import { requestRecordingPermissionsAsync } from 'expo-audio';
import { useEffect, useRef, useState } from 'react';

import { showNotice } from '@/components/notice';
import { changeDraft } from '@/features/drafts';
import type { Editing } from '@/features/editor/editing';

import { recordVoice } from './record-voice';

export type VoiceState =
  | { phase: 'idle' | 'denied' | 'starting' | 'saving' }
  | { phase: 'recording'; elapsedMs: number; level: number };

/** With less of the video left than this, a take starts from the beginning. */
const LEAST_ROOM_MS = 500;

async function addTake(
  editing: Editing,
  signal: AbortSignal,
  setState: (state: VoiceState) => void,
) {
  const { draft, player } = editing;
  const videoEndMs = editLengthMs(draft.edit);
  const playheadMs = Math.round(player.timeMs.get());
  const take = await recordVoice({
    player,
    atMs: videoEndMs - playheadMs < LEAST_ROOM_MS ? 0 : playheadMs,
    videoEndMs,
    signal,
    onReading: (reading) => setState({ phase: 'recording', ...reading }),
    onEnded: () => setState({ phase: 'saving' }),
  });
  if (take === null) return showNotice('That was too short to keep.');
  const { voiceOver, facts } = take;
  void changeDraft(draft.id, (saved) => ({
    ...saved,
    sources: { ...saved.sources, [voiceOver.uri]: facts },
  }));
  editing.apply((edit) => addLaneItem(edit, 'voiceOvers', voiceOver));
}

/** A take ends, and is kept, at Stop, when the preview stops for any reason, and when the panel closes. */
export function useVoiceOver(editing: Editing) {
  const [state, setState] = useState<VoiceState>({ phase: 'idle' });
  const taking = useRef<AbortController>(null);
  const stop = () => taking.current?.abort();

  const previewStopped = state.phase === 'recording' && !editing.player.playing;
  useEffect(() => {
    if (previewStopped) taking.current?.abort();
  }, [previewStopped]);
  useEffect(() => () => taking.current?.abort(), []);

  async function start() {
    if (laneIsFull(editing.draft.edit, 'voiceOvers')) {
      return showNotice(`A video can have at most ${MOST_LANE_ITEMS} voice-overs.`);
    }
    const { signal } = (taking.current = new AbortController());
    editing.player.pause();
    setState({ phase: 'starting' });
    const { granted } = await requestRecordingPermissionsAsync().catch(() => ({ granted: false }));
    if (granted && !signal.aborted) {
      await addTake(editing, signal, setState).catch(() =>
        showNotice("Couldn't record. A call may be using the microphone, or storage may be full."),
      );
    }
    setState({ phase: granted ? 'idle' : 'denied' });
  }

  return { state, start, stop };
}
