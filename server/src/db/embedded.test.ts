import fs from 'node:fs';

import { afterAll, expect, it, onTestFinished, vi } from 'vitest';

import { createScratch } from '../testing/scratch';
import { openEmbeddedDatabase } from './embedded';
import { serverValues } from './tables';

const scratch = createScratch();
const folder = scratch.path('database');
afterAll(scratch.end);

// This reaches into PGlite, so it guards every upgrade of that package.
it('flushes each commit to the disk, and outlives a script that fails', async () => {
  const database = await openEmbeddedDatabase(folder);
  onTestFinished(database.close);
  await expect(database.executeSql('begin; select 1 / 0; commit;', [])).rejects.toThrow('zero');

  const fsync = vi.spyOn(fs, 'fsyncSync');
  for (let commit = 0; commit < 20; commit++) {
    fsync.mockClear();
    await database.db.insert(serverValues).values({ name: `${commit}`, value: '' });
    expect(fsync).toHaveBeenCalled();
  }
});

it('clears the rows that a crash left aside, and knows when its disk cannot take them', async () => {
  const leftover = `${folder}/base/pgsql_tmp/pgsql_tmp42.0`;
  fs.mkdirSync(`${folder}/base/pgsql_tmp`, { recursive: true });
  fs.writeFileSync(leftover, 'rows');
  const database = await openEmbeddedDatabase(folder);
  onTestFinished(database.close);
  expect(fs.existsSync(leftover)).toBe(false);

  expect(await database.hasRoomForCopy()).toBe(true);
  vi.spyOn(fs.promises, 'statfs').mockResolvedValueOnce({ bavail: 1000, bsize: 4096 });
  expect(await database.hasRoomForCopy()).toBe(false);
});
