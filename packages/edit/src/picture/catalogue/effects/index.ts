import { alphaBitmap, BLACK, whenNeeded } from '../../bitmaps';
import { blurred, fringed, veiled } from '../../compose';
import { gently, progressOf } from '../../easing';
import { shifted } from '../../geometry';
import { inGroup, type EffectLook } from '../look';

const corners = whenNeeded(() =>
  alphaBitmap(45, 80, (x, y) => gently(progressOf(Math.hypot(x - 0.5, y - 0.5), 0.25, 0.75))),
);

export const EFFECTS: readonly EffectLook[] = inGroup<EffectLook>('Lens', [
  {
    id: 'blur',
    name: 'Blur',
    strength: 0.5,
    stage: 'lens',
    draw: (picture, { strength }) => blurred(picture, 24 * strength),
  },
  {
    id: 'glitch',
    name: 'Glitch',
    strength: 0.7,
    stage: 'lens',
    draw: (picture, { strength }) => fringed(picture, shifted(20 * strength, 0)),
  },
  {
    id: 'vignette',
    name: 'Vignette',
    strength: 0.7,
    stage: 'surface',
    draw: (picture, { strength }) => veiled(picture, corners(), BLACK, strength),
  },
]);
