import type { TransitionLook } from '../look';
import { blendTransitions } from './blends';
import { moveTransitions } from './moves';
import { playfulTransitions } from './playful';
import { shapeTransitions } from './shapes';

export const TRANSITIONS: readonly TransitionLook[] = [
  ...blendTransitions,
  ...moveTransitions,
  ...shapeTransitions,
  ...playfulTransitions,
];
