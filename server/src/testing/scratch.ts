import { createHash } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** A temporary folder, and everything else that a run must undo, latest first. */
export function createScratch() {
  const folder = mkdtempSync(path.join(tmpdir(), 'svs-test-'));
  const undoing: (() => unknown)[] = [() => rmSync(folder, { recursive: true, maxRetries: 5 })];
  return {
    path: (...names: string[]) => path.join(folder, ...names),
    atEnd: (undo: () => unknown) => void undoing.push(undo),
    async end() {
      for (const undo of undoing.reverse()) await undo();
    },
  };
}

export type Scratch = ReturnType<typeof createScratch>;

/** Numbers from 0 up to 1, the same for the same seed. */
export function seededRandom(seed: number): () => number {
  let drawn = 0;
  return () => createHash('sha1').update(`${seed} ${drawn++}`).digest().readUInt32BE() / 2 ** 32;
}
