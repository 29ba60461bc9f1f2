import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { useAudioMode } from '@/features/sounds/audio-mode';

/** A video player that has just stopped sets iOS to playback once more, from a queue of its own. */
const PLAYERS_SETTLE_MS = 120;

/** The camera must wait for `ready`: started in playback mode, it freezes or records silence. */
export function useRecordingAudio(playingBack: boolean) {
  const quiet = useIsFocused() && !playingBack;
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    if (!quiet) return;
    const timer = setTimeout(() => setSettled(true), PLAYERS_SETTLE_MS);
    return () => {
      clearTimeout(timer);
      setSettled(false);
    };
  }, [quiet]);
  useAudioMode('play', playingBack);
  return useAudioMode('record', quiet && settled);
}
