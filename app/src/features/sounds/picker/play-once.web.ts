import { Asset } from 'expo-asset';

import type { PlayOnce } from './play-once';

/** expo-audio's web player leaves `play()` uncaught, which rejects at each quick change of sound. */
export const playOnce: PlayOnce = (source, onPhase) => {
  const audio = new Audio(typeof source === 'string' ? source : Asset.fromModule(source).uri);
  audio.onended = () => onPhase('stopped');
  audio.onerror = () => onPhase('failed');
  audio.play().then(
    () => onPhase('playing'),
    () => onPhase('failed'),
  );
  return () => {
    // Unloading it also ends the transfer.
    audio.removeAttribute('src');
    audio.load();
  };
};
