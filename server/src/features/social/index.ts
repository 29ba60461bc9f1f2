import type { Feature } from '../../feature';

export const socialFeatures: Feature[] = [];
