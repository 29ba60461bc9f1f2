import type { LookEntry } from '@svs/api';
import { EFFECTS, FILTERS, TRANSITIONS } from '@svs/edit';

const entry = (
  type: LookEntry['type'],
  { id, name, group }: Pick<LookEntry, 'id' | 'name' | 'group'>,
  params: LookEntry['params'],
): LookEntry => ({ id, name, type, group, params });

export const listLooks = (): LookEntry[] => [
  ...FILTERS.map((look) => entry('filter', look, { strength: 1, grade: look.grade })),
  ...TRANSITIONS.map((look) => entry('transition', look, { durationMs: look.durationMs })),
  ...EFFECTS.map((look) =>
    entry('effect', look, { strength: look.strength, followsBeat: look.followsBeat ?? false }),
  ),
];
