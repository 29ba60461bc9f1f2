import { readFile } from 'node:fs/promises';
import { Readable } from 'node:stream';

import type { Storage } from './storage';

export function memoryStorage(): Storage {
  const files = new Map<string, Buffer>();
  return {
    put: async (key, bytes) => void files.set(key, Buffer.from(bytes)),
    putFile: async (key, file) => void files.set(key, await readFile(file)),
    size: async (key) => files.get(key)?.length ?? null,
    async read(key, range) {
      const bytes = files.get(key);
      if (!bytes) throw new Error(`No file is stored as "${key}".`);
      return Readable.from([range ? bytes.subarray(range.start, range.end + 1) : bytes]);
    },
    async remove(key) {
      for (const each of files.keys()) {
        if (each === key || each.startsWith(`${key}/`)) files.delete(each);
      }
    },
    async *keys() {
      yield* [...files.keys()];
    },
  };
}
