import { rememberedStore } from '@/utils/remembered-store';

export type LookKind = 'filter' | 'transition' | 'effect';

const RECENTS_KEPT = 5;

const recents = rememberedStore<Record<LookKind, string[]>>('recent-looks', {
  filter: [],
  transition: [],
  effect: [],
});

/** The latest first. */
export const recentLookIds = (kind: LookKind): string[] => recents.getState()[kind];

/** Puts an id before `earlier`, the list as a picker found it, so that browsing leaves one trace. */
export function rememberLook(kind: LookKind, id: string, earlier: readonly string[]): void {
  const ids = [id, ...earlier.filter((other) => other !== id)].slice(0, RECENTS_KEPT);
  recents.setState({ [kind]: ids });
}
