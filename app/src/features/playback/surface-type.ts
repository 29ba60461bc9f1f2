import type { Ref } from 'react';

export interface SurfaceReading {
  state: 'waiting' | 'ready' | 'failed';
  positionMs: number;
  /** How far into the video the downloaded part reaches. */
  bufferedMs: number;
  /** When the download began, as `Date.now()` gave it, if that was before `load`. */
  loadingSince?: number;
}

/** One looping player, which is kept and given one video after another. */
export interface Surface {
  /** Null lets go of the video and its decoder. It stays paused either way. */
  load(url: string | null): Promise<void>;
  play(): void;
  pause(): void;
  rewind(): void;
  read(): SurfaceReading;
}

export interface VideoSurfaceProps {
  ref: Ref<Surface>;
  fit: 'cover' | 'contain';
  onFirstFrame: () => void;
}
