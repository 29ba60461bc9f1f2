import type { EffectLook } from '../look';
import { celebrationEffects, weatherEffects } from './celebration';
import { distortionEffects } from './distortions';
import { lensEffects } from './lens';
import { retroEffects } from './retro';
import { rhythmEffects } from './rhythm';

export const EFFECTS: readonly EffectLook[] = [
  ...celebrationEffects,
  ...rhythmEffects,
  ...lensEffects,
  ...retroEffects,
  ...distortionEffects,
  ...weatherEffects,
];
