import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';

import { severalAtOnce } from './several-at-once';

export const UNFINISHED_SUFFIX = '.unfinished';

/** Flushes a file, or the names in a folder, to the disk. */
export async function syncPath(target: string): Promise<void> {
  const handle = await open(target, 'r');
  await handle.sync().finally(() => handle.close());
}

export async function syncFolderTree(folder: string): Promise<void> {
  const names = await readdir(folder, { recursive: true });
  const paths = [folder, ...names.map((name) => path.join(folder, name))];
  await severalAtOnce(paths, 4, syncPath);
}

/** After this resolves the file survives a power cut. Until then, no part of it is at `file`. */
export async function writeDurably(file: string, write: (draft: string) => Promise<void>) {
  const folder = path.dirname(file);
  const firstCreated = await mkdir(folder, { recursive: true });
  const draft = `${file}.${randomUUID()}${UNFINISHED_SUFFIX}`;
  try {
    await write(draft);
    await syncPath(draft);
    await rename(draft, file);
  } catch (error) {
    await rm(draft, { force: true });
    throw error;
  }
  const top = firstCreated ? path.dirname(firstCreated) : folder;
  for (let each = folder; ; each = path.dirname(each)) {
    await syncPath(each);
    if (each === top) return;
  }
}
