import { inGroup, type FilterLook } from '../look';

export const FILTERS: readonly FilterLook[] = inGroup<FilterLook>('Everyday', [
  { id: 'warm', name: 'Warm', grade: { warmth: 0.6, contrast: 0.1, vibrance: 0.15 } },
  { id: 'cool', name: 'Cool', grade: { warmth: -0.6, contrast: 0.1, vibrance: 0.15 } },
  { id: 'mono', name: 'Mono', grade: { contrast: 0.2, grey: [0.25, 0.65, 0.1] } },
]);
