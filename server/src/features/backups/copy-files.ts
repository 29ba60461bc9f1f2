import { buffer } from 'node:stream/consumers';

import { severalAtOnce } from '../../storage/several-at-once';
import type { Storage } from '../../storage/storage';

const FILES_AT_ONCE = 4;

/** Copies every stored file, and tells how many. A key's content never changes, so it can resume. */
export async function copyFiles(from: Storage, to: Storage): Promise<number> {
  let count = 0;
  await severalAtOnce(from.keys(), FILES_AT_ONCE, async (key) => {
    const size = await from.size(key);
    if (size === null) return;
    if ((await to.size(key)) !== size) await to.put(key, await buffer(await from.read(key)));
    count++;
  });
  return count;
}
