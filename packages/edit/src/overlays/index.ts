export * from './overlay-schema';
