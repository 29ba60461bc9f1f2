import { createAudioPlayer } from 'expo-audio';

export type PlayOnce = (
  source: string | number,
  onPhase: (phase: 'playing' | 'stopped' | 'failed') => void,
) => () => void;

/** Plays a URL or a bundled file, and returns the function that ends it. */
export const playOnce: PlayOnce = (source, onPhase) => {
  // Otherwise its end would close iOS's audio session under the camera.
  const player = createAudioPlayer(source, { keepAudioSessionActive: true });
  player.addListener('playbackStatusUpdate', (status) => {
    if (status.error) onPhase('failed');
    else if (status.didJustFinish) onPhase('stopped');
    else if (status.isLoaded) onPhase('playing');
  });
  player.play();
  return () => {
    player.pause();
    player.remove();
    player.release();
  };
};
