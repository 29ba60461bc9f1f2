export * from './overlay-label';
export * from './overlay-layers';
export * from './overlay-schema';
