import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import { RecentlyUsed } from '@svs/edit';

import type { Storage } from '../../storage/storage';

/** A tile of a grid, on a dense screen. */
const WIDTH = 360;
const QUALITY = 70;
/** About 15 MB. */
const MOST_KEPT = 600;

type Files = Pick<Storage, 'size' | 'read'>;

/** The stored covers at a third of their bytes, for grids and lists. They are made on demand. */
export function smallCovers(stored: Files): Files {
  // A cover that could not be read leaves its entry empty, so the next request tries again.
  const kept = new RecentlyUsed<string, { bytes?: Buffer }>(MOST_KEPT);

  async function shrunk(key: string): Promise<Buffer> {
    const { default: sharp } = await import('sharp');
    return (kept.get(key, () => ({})).bytes ??= await sharp(await buffer(await stored.read(key)))
      .resize({ width: WIDTH })
      .jpeg({ quality: QUALITY })
      .toBuffer());
  }

  return {
    size: async (key) => ((await stored.size(key)) === null ? null : (await shrunk(key)).length),
    read: async (key, range) =>
      Readable.from((await shrunk(key)).subarray(range?.start, range && range.end + 1)),
  };
}
