import { mkdirSync, statfsSync } from 'node:fs';
import { text } from 'node:stream/consumers';

import { afterAll, expect, it } from 'vitest';

import { createScratch } from '../testing/scratch';
import { diskStorage } from './disk';

const scratch = createScratch();
const storage = diskStorage(scratch.path('media'));
afterAll(scratch.end);

it('removes a folder, and not its neighbour with a longer name', async () => {
  for (const key of ['a/1/x', 'a/10/x']) await storage.put(key, Buffer.from(key));
  await storage.remove('a/1');
  expect([await storage.size('a/1/x'), await storage.size('a/10/x')]).toEqual([null, 6]);
  expect(await text(await storage.read('a/10/x', { start: 2, end: 3 }))).toBe('10');
});

it('leaves nothing behind when a write fails', async () => {
  mkdirSync(scratch.path('not a file'));
  await expect(storage.putFile('b/x', scratch.path('not a file'))).rejects.toThrow();
  expect(await storage.size('b/x')).toBeNull();
});

it.each(['', '..', '../database', 'a/../..'])('refuses the key %j', async (key) => {
  await expect(async () => storage.remove(key)).rejects.toThrow('not a storage key');
});

it('has no room for a file that would fill the disk', async () => {
  const { bavail, bsize } = statfsSync(scratch.path());
  expect(await storage.hasRoomFor(bavail * bsize * 2)).toBe(false);
  expect(await storage.hasRoomFor(1)).toBe(true);
});
