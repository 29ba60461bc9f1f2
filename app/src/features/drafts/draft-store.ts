import AsyncStorage from '@react-native-async-storage/async-storage';
import { blankEdit } from '@svs/edit';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import { showNotice } from '@/components/notice';
import { currentSession } from '@/features/session';
import { readStoredUnder } from '@/utils/stored-records';

import { draftFrom, draftFromText, draftSchema, draftToText, type Draft } from './draft-format';

interface Shelf {
  /** Whose drafts these are. */
  ownerId: string | null;
  drafts: Record<string, Draft>;
  damagedIds: string[];
}

export const useShelf = create<Shelf>(() => ({ ownerId: null, drafts: {}, damagedIds: [] }));

/** Each draft has a key of its own, so that damage to one cannot reach another. */
const keyOf = (ownerId: string | null, id: string) => `draft:${ownerId}:${id}`;

export async function loadDrafts(ownerId: string | null): Promise<void> {
  const { whole, damagedIds } = await readStoredUnder(keyOf(ownerId, ''), draftSchema);
  if (ownerId !== (currentSession()?.user.id ?? null)) return;
  useShelf.setState({
    ownerId,
    damagedIds,
    drafts: Object.fromEntries(whole.map((draft) => [draft.id, draft])),
  });
}

/** Takes in what another tab has stored, since saving an older copy over it would lose its takes. */
export function noteStoredElsewhere(key: string, text: string | null): void {
  const { ownerId, drafts } = useShelf.getState();
  const prefix = keyOf(ownerId, '');
  if (!key.startsWith(prefix)) return;
  const { [key.slice(prefix.length)]: known, ...others } = drafts;
  const stored = text === null ? null : draftFromText(text);
  if (stored === null) return useShelf.setState({ drafts: others });
  // Undo can bring back files that the stored draft no longer names.
  const draft = {
    ...stored,
    sources: { ...known?.sources, ...stored.sources },
    sounds: { ...known?.sounds, ...stored.sounds },
    ownSounds: { ...known?.ownSounds, ...stored.ownSounds },
  };
  useShelf.setState({ drafts: { ...others, [draft.id]: draft } });
}

export const findDraft = (id: string): Draft | undefined => useShelf.getState().drafts[id];

export const useDraft = (id: string | null | undefined): Draft | undefined =>
  useShelf((shelf) => (id ? shelf.drafts[id] : undefined));

async function store(draft: Draft): Promise<void> {
  const key = keyOf(draft.ownerId, draft.id);
  // An empty draft lives on only in memory, where undo can still reach it.
  if (draft.edit.segments.length === 0) await AsyncStorage.removeItem(key);
  else await AsyncStorage.setItem(key, draftToText(draft));
}

/**
 * Shows the draft at once, and resolves when it is stored. If storing fails the user is told here,
 * so callers may ignore the promise. AsyncStorage runs writes in order, so the last one wins.
 */
export function putDraft(draft: Draft): Promise<void> {
  useShelf.setState(({ drafts }) => ({ drafts: { ...drafts, [draft.id]: draft } }));
  const stored = store(draft);
  stored.catch(() => showNotice("Your draft couldn't be saved. Free some space and try again."));
  return stored;
}

/** An empty draft of the signed-in user's. It is stored, and listed, from its first clip on. */
export function beginDraft(): Draft {
  const ownerId = currentSession()?.user.id;
  if (ownerId === undefined) throw new Error('Only a signed-in user has drafts.');
  const draft = draftFrom({
    id: randomUUID(),
    ownerId,
    updatedAt: new Date().toISOString(),
    edit: blankEdit(),
  });
  void putDraft(draft);
  return draft;
}

export function changeDraft(id: string, change: (draft: Draft) => Draft): Promise<void> {
  const draft = findDraft(id);
  if (draft === undefined) return Promise.reject(new Error('That draft no longer exists.'));
  return putDraft({ ...change(draft), updatedAt: new Date().toISOString() });
}

/** Its files stay until the next sweep. */
export async function discardDraft(id: string): Promise<void> {
  const { ownerId, drafts, damagedIds } = useShelf.getState();
  useShelf.setState({
    drafts: Object.fromEntries(Object.entries(drafts).filter(([other]) => other !== id)),
    damagedIds: damagedIds.filter((other) => other !== id),
  });
  await AsyncStorage.removeItem(keyOf(ownerId, id));
}
