import { setAudioModeAsync } from 'expo-audio';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { Platform } from 'react-native';

export type AudioUse = 'record' | 'play';

let lastSwitch: Promise<unknown> = Promise.resolve();

/**
 * Sets the phone's one audio session. It is set every time, never remembered, because expo-video
 * turns it to playback only on iOS whenever it plays, and later takes would then be silent.
 */
export function switchAudioTo(use: AudioUse): Promise<void> {
  // On Android the clips' player holds the audio focus, and would pause if the music took it.
  const sharesFocus = Platform.OS === 'android' && use === 'play';
  const switched = lastSwitch.then(() =>
    setAudioModeAsync({
      allowsRecording: use === 'record',
      playsInSilentMode: true,
      shouldRouteThroughEarpiece: false,
      shouldPlayInBackground: false,
      interruptionMode: sharesFocus ? 'mixWithOthers' : 'doNotMix',
    }),
  );
  lastSwitch = switched.catch(() => undefined);
  return switched;
}

/**
 * Sets the mode each time that the screen comes to the front or is enabled again. Leaving changes
 * nothing, since a change while a take is still being closed would lose it.
 */
export function useAudioMode(use: AudioUse, enabled = true) {
  const [ready, setReady] = useState(false);
  // iOS refuses during a phone call. The screen then goes on, and its recorder reports the call.
  const restore = useCallback(() => switchAudioTo(use).catch(() => undefined), [use]);

  useFocusEffect(
    useCallback(() => {
      if (!enabled) return;
      let inFront = true;
      void restore().then(() => setReady(inFront));
      return () => {
        inFront = false;
        setReady(false);
      };
    }, [enabled, restore]),
  );

  return { ready: ready && enabled, restore };
}
