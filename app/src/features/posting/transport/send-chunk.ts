import type { Chunk } from '@svs/api/posting';

import { offlineFailure } from '@/utils/call-failure';

import { putChunk } from './put-chunk';

/** Progress counts bytes handed to the system, whose buffer a slow link takes a while to empty. */
const STALL_MS = 45_000;

/** Sends a chunk for as long as it moves. A link that dies in silence would otherwise hang it. */
export async function sendChunk(chunk: Chunk): Promise<number> {
  const aborter = new AbortController();
  const abort = () => aborter.abort();
  let stall = setTimeout(abort, STALL_MS);
  chunk.signal.addEventListener('abort', abort);
  try {
    return await putChunk(`/uploads/${chunk.uploadId}/chunk?offset=${chunk.offset}`, {
      ...chunk,
      signal: aborter.signal,
      onProgress(sentBytes) {
        clearTimeout(stall);
        stall = setTimeout(abort, STALL_MS);
        chunk.onProgress(sentBytes);
      },
    });
  } catch (error) {
    throw aborter.signal.aborted ? offlineFailure() : error;
  } finally {
    clearTimeout(stall);
    chunk.signal.removeEventListener('abort', abort);
  }
}
