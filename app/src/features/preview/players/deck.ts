import type { SourceImage } from '@svs/paint';
import type { ComponentType } from 'react';

import type { Cue, FileFault } from './follower';

export type Footage =
  | { state: 'waiting' }
  /** Valid until the deck is next asked. Unless `exact`, it may be a neighbour of the cued frame. */
  | { state: 'ready'; source: SourceImage; exact: boolean }
  /** Skia cannot have the frames, but the deck's own view shows them. */
  | { state: 'plain' }
  | { state: 'failed'; fault: FileFault };

/** One of the few players that the clips of an edit take turns in. */
export interface Deck {
  load(uri: string): void;
  follow(cue: Cue, options: { now: number; muted: boolean }): void;
  stop(): void;
  /** Whether there is nothing left to wait for, in picture or sound. */
  isOnCue(): boolean;
  /** More detail than `longestSidePx` would not show. */
  footage(longestSidePx: number): Footage;
  /** How far the clip's sound is ahead of its cue, or null if it is not running. */
  driftMs(): number | null;
  /** The plain player: the upright clip, stretched over its parent. */
  View: ComponentType;
  close(): void;
}

/** How a deck may spare the engine a wait for its next look. */
export interface DeckSignals {
  /** It has finished loading or seeking. */
  onArrival: () => void;
  /** What it last gave as footage has changed since. */
  onNewFrame: () => void;
}

export const WAITING: Footage = { state: 'waiting' };
export const PLAIN: Footage = { state: 'plain' };

/** Speech and pictures bear a larger change of speed than music does. */
export const CLIP_NUDGE_SHARE = 0.1;
