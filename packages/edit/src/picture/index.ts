export * from './catalogue';
export type { EffectLook, FilterLook, Look, TransitionLook } from './catalogue/look';
export * from './frame-plan';
export * from './geometry';
export * from './plain-view';
export * from './primitives';
export * from './recently-used';
export * from './clip-framing';
export * from './transition-spans';
