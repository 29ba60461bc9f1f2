import AsyncStorage from '@react-native-async-storage/async-storage';

import { fileStore } from '@/features/media';
import { fileUrisIn, keptAtMs } from '@/features/media/kept-files-type';
import { QUERY_CACHE_KEY } from '@/features/session/server-state';

import { useShelf } from './draft-store';

/** A younger file may be on its way into a draft, perhaps in another browser tab. */
const SPARED_MS = 60 * 60 * 1000;

/**
 * Removes those of the files that nothing names. It searches the stored texts without parsing them,
 * so a damaged draft, another account's and a queued post all keep their files.
 */
export async function releaseFiles(uris: readonly string[]): Promise<void> {
  if (uris.length === 0) return;
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key !== QUERY_CACHE_KEY);
  const stored = (await AsyncStorage.multiGet(keys)).map(([, text]) => text);
  const everything = [...stored, JSON.stringify(useShelf.getState().drafts)].join();
  const named = fileUrisIn(everything);
  for (const uri of uris) if (!named.has(uri)) await fileStore.remove(uri);
}

export async function sweepFiles(): Promise<void> {
  await releaseFiles(
    (await fileStore.list()).filter((uri) => Date.now() - keptAtMs(uri) > SPARED_MS),
  );
}
