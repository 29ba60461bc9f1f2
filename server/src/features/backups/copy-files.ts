import { buffer } from 'node:stream/consumers';

import type { Storage } from '../../storage/storage';

const FILES_AT_ONCE = 4;

/** Copies every stored file, and tells how many. A key's content never changes, so it can resume. */
export async function copyFiles(from: Storage, to: Storage): Promise<number> {
  const keys = from.keys();
  let count = 0;
  async function copySome(): Promise<void> {
    for await (const key of keys) {
      const size = await from.size(key);
      if (size === null) continue;
      if ((await to.size(key)) !== size) await to.put(key, await buffer(await from.read(key)));
      count++;
    }
  }
  await Promise.all(Array.from({ length: FILES_AT_ONCE }, copySome));
  return count;
}
