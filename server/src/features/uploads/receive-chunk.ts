import { randomUUID } from 'node:crypto';
import type { Readable } from 'node:stream';

import { and, eq, sql } from 'drizzle-orm';

import { ApiError, storageFull } from '../../http/api-error';
import type { Services } from '../../services';
import { discardFiles } from '../../storage/discard';
import { findOwnUpload } from './open-upload';
import { uploadFolderKey } from './release-uploads';
import { uploadPieces, uploads, type UploadRow } from './tables';

/** A longer chunk is committed in pieces of about this size, which bounds a request's memory. */
const PIECE_BYTES = 4 * 1024 * 1024;

const wrongOffset = ({ offset }: UploadRow) =>
  new ApiError('offset_mismatch', `The upload continues at byte ${offset}.`, { offset });
const pastTheEnd = ({ size }: UploadRow) =>
  new ApiError('too_large', `That chunk runs past the end of the upload, at ${size} bytes.`);

/** A body that is cut off simply ends early: on a slow link, what did arrive is worth keeping. */
async function* arrivalsOf(body: Readable): AsyncGenerator<Buffer> {
  try {
    yield* body.iterator({ destroyOnReturn: false });
  } catch (error) {
    if (!body.destroyed) throw error;
  }
}

/**
 * Stores bytes under a key of their own, and only then moves the offset, if it has not moved. Of
 * two chunks that race, one is therefore kept whole and the other not at all.
 */
async function commitPiece({ db, storage }: Services, upload: UploadRow, bytes: Buffer) {
  const { id, offset } = upload;
  if ((await storage.hasRoomFor?.(bytes.length)) === false) throw storageFull();
  const key = `${uploadFolderKey(id)}/${offset}-${randomUUID()}`;
  await storage.put(key, bytes);
  const advanced = await db.transaction(async (tx) => {
    const [row] = await tx
      .update(uploads)
      .set({ offset: offset + bytes.length, touchedAt: sql`now()` })
      .where(and(eq(uploads.id, id), eq(uploads.offset, offset)))
      .returning();
    if (row)
      await tx.insert(uploadPieces).values({ uploadId: id, offset, length: bytes.length, key });
    else await discardFiles(tx, [key]);
    return row;
  });
  if (!advanced) throw wrongOffset(await findOwnUpload(db, upload.ownerId, id));
  return advanced;
}

export interface Chunk {
  offset: number;
  /** Zero if the request does not say. */
  statedLength: number;
  body: Readable;
}

/** Appends a chunk, and gives the upload as it then stands on the disk. */
export async function receiveChunk(services: Services, start: UploadRow, chunk: Chunk) {
  let upload = start;
  let held: Buffer[] = [];
  let heldBytes = 0;
  async function commitHeld() {
    upload = await commitPiece(services, upload, Buffer.concat(held));
    held = [];
    heldBytes = 0;
  }

  try {
    if (chunk.offset !== upload.offset) throw wrongOffset(upload);
    if (chunk.offset + chunk.statedLength > upload.size) throw pastTheEnd(upload);
    for await (const bytes of arrivalsOf(chunk.body)) {
      if (upload.offset + heldBytes + bytes.length > upload.size) throw pastTheEnd(upload);
      if (heldBytes >= PIECE_BYTES) await commitHeld();
      held.push(bytes);
      heldBytes += bytes.length;
    }
    if (heldBytes > 0) await commitHeld();
    return upload;
  } finally {
    // Most clients read no reply until they have sent the whole request.
    chunk.body.resume();
  }
}
