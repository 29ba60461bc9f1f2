import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';

import { eq } from 'drizzle-orm';

import type { Services } from '../../services';
import { uploadPieces } from './tables';

/** Writes a finished upload to one local file. */
export async function joinPieces(
  { db, storage }: Services,
  uploadId: string,
  file: string,
  signal: AbortSignal,
): Promise<void> {
  const pieces = await db
    .select()
    .from(uploadPieces)
    .where(eq(uploadPieces.uploadId, uploadId))
    .orderBy(uploadPieces.offset);

  async function* bytesInOrder() {
    for (const { key, length } of pieces) {
      let read = 0;
      for await (const bytes of await storage.read(key)) {
        read += (bytes as Buffer).length;
        yield bytes;
      }
      if (read !== length) throw new Error(`"${key}" holds ${read} bytes, not ${length}.`);
    }
  }
  await pipeline(bytesInOrder, createWriteStream(file), { signal });
}
