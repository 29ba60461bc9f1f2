import type { Sound } from '@svs/api';
import { createAudioPlayer, type AudioPlayer } from 'expo-audio';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { playableSource } from '../keep-sound';

export type AuditionPhase = 'loading' | 'playing' | 'stopped' | 'failed';

/** Plays one sound at a time. The last one tapped stays `heard` after it has ended. */
export function useAudition() {
  const [heard, setHeard] = useState<{ sound: Sound; phase: AuditionPhase } | null>(null);
  const sounding = heard?.phase === 'loading' || heard?.phase === 'playing' ? heard.sound : null;

  useEffect(() => {
    if (sounding === null) return;
    let player: AudioPlayer | undefined;
    let wanted = true;
    const reach = (phase: AuditionPhase) =>
      wanted &&
      setHeard((now) => (now?.sound === sounding && now.phase !== phase ? { ...now, phase } : now));

    playableSource(sounding)
      .then((source) => {
        if (!wanted) return;
        // Otherwise its end would close iOS's audio session under the camera.
        player = createAudioPlayer(source, { keepAudioSessionActive: true });
        player.addListener('playbackStatusUpdate', (status) => {
          if (status.error) reach('failed');
          else if (status.didJustFinish) reach('stopped');
          else if (status.isLoaded) reach('playing');
        });
        player.play();
      })
      .catch(() => reach('failed'));
    const leaving = AppState.addEventListener(
      'change',
      (state) => state !== 'active' && reach('stopped'),
    );

    return () => {
      wanted = false;
      leaving.remove();
      player?.pause();
      player?.remove();
      player?.release();
    };
  }, [sounding]);

  return {
    heard,
    toggle: (sound: Sound) =>
      setHeard({ sound, phase: sounding?.id === sound.id ? 'stopped' : 'loading' }),
    stop: () => setHeard((now) => now && { ...now, phase: 'stopped' }),
  };
}
