import { readFileSync } from 'node:fs';

import { assetPath } from '../assets';

/** What the library knows of a sound, apart from how it has been used. */
export interface SoundFacts {
  id: string;
  title: string;
  artist: string;
  kind: 'music' | 'effect';
  category: string;
  tags: string[];
  durationMs: number;
  bpm: number | null;
  beatsMs: number[];
  waveform: number[];
}

export interface BuiltInSound extends SoundFacts {
  /** The absolute path of its AAC file. */
  path: string;
}

export const MANIFEST_PATH = assetPath('sounds/manifest.json');

export const builtInPath = (id: string): string => assetPath(`sounds/${id}.m4a`);

let loaded: readonly BuiltInSound[] | undefined;

/** The tracks and sound effects that ship with the product, in the order of the picker. */
export function builtInSounds(): readonly BuiltInSound[] {
  loaded ??= (JSON.parse(readFileSync(MANIFEST_PATH, 'utf8')) as SoundFacts[]).map((sound) => ({
    ...sound,
    path: builtInPath(sound.id),
  }));
  return loaded;
}

export const builtInSound = (id: string): BuiltInSound | undefined =>
  builtInSounds().find((sound) => sound.id === id);
