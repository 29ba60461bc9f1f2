import type { Feature } from '../../feature';

export const libraryFeatures: Feature[] = [];
