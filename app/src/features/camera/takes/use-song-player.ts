import { useAudioPlayer, type AudioPlayer } from 'expo-audio';
import { useMemo } from 'react';

import type { SongPlayer } from './take-runner';

/** Without this a player ends the iOS audio session when it stops, and the camera's sound with it. */
export const SHARE_AUDIO_SESSION = { keepAudioSessionActive: true };

/** A player throws once its screen has closed, which must not cost the take being saved. */
function whileOpen(act: () => void): void {
  try {
    act();
  } catch {}
}

function loopingSong(player: AudioPlayer, lengthMs: number): SongPlayer {
  let lastMs = 0;
  return {
    async cue(positionMs, rate) {
      lastMs = positionMs;
      player.loop = true;
      player.shouldCorrectPitch = true;
      player.setPlaybackRate(rate, 'high');
      // With any tolerance, iOS seeks only to somewhere near.
      await player.seekTo((positionMs % lengthMs) / 1000, 0, 0);
    },
    play: () => whileOpen(() => player.play()),
    pause: () => whileOpen(() => player.pause()),
    positionMs() {
      whileOpen(() => {
        // Keeps counting when the song starts over, as the finished video does.
        const inSongMs = player.currentTime * 1000;
        lastMs = inSongMs + Math.round((lastMs - inSongMs) / lengthMs) * lengthMs;
      });
      return lastMs;
    },
  };
}

export function useSongPlayer(url: string | null, lengthMs: number): SongPlayer {
  const player = useAudioPlayer(url, SHARE_AUDIO_SESSION);
  return useMemo(() => loopingSong(player, lengthMs), [player, lengthMs]);
}
