import fs from 'node:fs';

import { expect, it, onTestFinished, vi } from 'vitest';

import { createScratch } from '../testing/scratch';
import { openEmbeddedDatabase } from './embedded';
import { serverValues } from './tables';

// This reaches into PGlite, so it guards every upgrade of that package.
it('flushes each commit to the disk, and outlives a script that fails', async () => {
  const scratch = createScratch();
  onTestFinished(scratch.end);
  const database = await openEmbeddedDatabase(scratch.path('database'));
  scratch.atEnd(database.close);
  await expect(database.executeSql('begin; select 1 / 0; commit;', [])).rejects.toThrow('zero');

  const fsync = vi.spyOn(fs, 'fsyncSync');
  for (let commit = 0; commit < 20; commit++) {
    fsync.mockClear();
    await database.db.insert(serverValues).values({ name: `${commit}`, value: '' });
    expect(fsync).toHaveBeenCalled();
  }
});
