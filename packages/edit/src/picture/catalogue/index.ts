import type { Adjustments } from '../../schema/segment';
import { cubeOf } from '../colour/cube';
import type { Bitmap } from '../primitives';
import { EFFECTS } from './effects';
import { FILTERS } from './filters';
import type { Look } from './look';
import { TRANSITIONS } from './transitions';

export { EFFECTS, FILTERS, TRANSITIONS };

function finderIn<Entry extends Look>(looks: readonly Entry[]) {
  const byId = new Map<string | null, Entry>(looks.map((look) => [look.id, look]));
  return (id: string | null): Entry | undefined => byId.get(id);
}

export const findFilter = finderIn(FILTERS);
export const findTransition = finderIn(TRANSITIONS);
export const findEffect = finderIn(EFFECTS);

/** A filter and a clip's adjustments as one colour cube, or null where they change nothing. */
export function filterCube(
  filterId: string | null,
  strength = 1,
  adjustments?: Adjustments,
): Bitmap | null {
  const adjusted = adjustments && Object.values(adjustments).some(Boolean) ? adjustments : null;
  return cubeOf(findFilter(filterId)?.grade ?? null, strength, adjusted);
}
