import { setImmediate } from 'node:timers/promises';

import { expect, it } from 'vitest';

import { severalAtOnce } from './several-at-once';

it('after a failure, finishes what is under way and starts nothing more', async () => {
  const finished: number[] = [];
  const working = severalAtOnce([1, 2, 3, 4, 5], 3, async (item) => {
    await setImmediate();
    if (item === 1) throw new Error('The disk is full.');
    await setImmediate();
    finished.push(item);
  });
  await expect(working).rejects.toThrow('The disk is full.');
  expect(finished).toEqual([2, 3]);
});
