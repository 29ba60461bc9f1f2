import type { Look } from '@svs/edit';

export const RECENT_GROUP = 'Recent';

/** These are in view anyway, and as recent ones would stand beside their own tiles. */
const LEADING_LOOKS = 3;

/** One tile. The first has no look, and takes the look away. */
export interface Slot<Entry extends Look> {
  key: string;
  look: Entry | null;
  group: string;
  label: string;
}

/** Every tile of a picker from left to right: none, the recent looks, then each group's. */
export function slotsOf<Entry extends Look>(
  looks: readonly Entry[],
  recentIds: readonly string[],
): Slot<Entry>[] {
  const recent = recentIds.flatMap((id) =>
    looks.slice(LEADING_LOOKS).filter((look) => look.id === id),
  );
  const slots = [
    ...recent.map((look) => ({
      key: `recent ${look.id}`,
      look,
      group: RECENT_GROUP,
      label: `${look.name}, recent`,
    })),
    ...looks.map((look) => ({ key: look.id, look, group: look.group, label: look.name })),
  ];
  return [{ key: 'none', look: null, group: slots[0]?.group ?? '', label: 'None' }, ...slots];
}
