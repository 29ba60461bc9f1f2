import type { Sound } from '@svs/api';

import manifest from '@/assets/sounds/manifest.json';

/** Copies of a few built-in sounds. The script that makes the library writes them and their manifest. */
export const BUNDLED_FILES: Partial<Record<string, number>> = {
  'mela-lights': require('@/assets/sounds/mela-lights.m4a'),
  'neon-mile': require('@/assets/sounds/neon-mile.m4a'),
  'chai-break': require('@/assets/sounds/chai-break.m4a'),
  pop: require('@/assets/sounds/pop.m4a'),
  boing: require('@/assets/sounds/boing.m4a'),
  rimshot: require('@/assets/sounds/rimshot.m4a'),
  whoosh: require('@/assets/sounds/whoosh.m4a'),
  boom: require('@/assets/sounds/boom.m4a'),
  'dhol-roll': require('@/assets/sounds/dhol-roll.m4a'),
  ding: require('@/assets/sounds/ding.m4a'),
  applause: require('@/assets/sounds/applause.m4a'),
};

export const BUNDLED_SOUNDS: Sound[] = manifest.map((sound) => ({
  ...sound,
  kind: sound.kind as Sound['kind'],
  fileKey: '',
  url: '',
  useCount: 0,
  trending: false,
}));
