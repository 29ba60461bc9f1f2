import { readFile } from 'node:fs/promises';

/** Node only. The path is right both from source and from the bundle. */
export const readPaintAsset = (name: string): Promise<Uint8Array> =>
  readFile(new URL(`../assets/${name}`, import.meta.url));
