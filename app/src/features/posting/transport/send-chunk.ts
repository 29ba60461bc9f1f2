import type { Chunk } from '@svs/api/posting';

import { offlineFailure } from '@/utils/call-failure';

import { aboutToBeSuspended } from '../background/stay-awake';
import { putChunk } from './put-chunk';

/** Progress counts bytes handed to the system, whose buffer a slow link takes a while to empty. */
const STALL_MS = 45_000;
/** A stall is counted in ticks, since a suspended app hears of no progress however well it goes. */
const TICK_MS = 5_000;

/** Sends a chunk for as long as it moves. A link that dies in silence would otherwise hang it. */
export async function sendChunk(chunk: Chunk): Promise<number> {
  const aborter = new AbortController();
  const abort = () => aborter.abort();
  let quietMs = 0;
  const watch = setInterval(() => {
    // In the background iOS picks its own moment to send, and puts off each new request for longer.
    quietMs = aboutToBeSuspended() ? 0 : quietMs + TICK_MS;
    if (quietMs > STALL_MS) abort();
  }, TICK_MS);
  if (chunk.signal.aborted) abort();
  chunk.signal.addEventListener('abort', abort);
  try {
    return await putChunk(`/uploads/${chunk.uploadId}/chunk?offset=${chunk.offset}`, {
      ...chunk,
      signal: aborter.signal,
      onProgress(sentBytes) {
        quietMs = 0;
        chunk.onProgress(sentBytes);
      },
    });
  } catch (error) {
    throw aborter.signal.aborted ? offlineFailure() : error;
  } finally {
    clearInterval(watch);
    chunk.signal.removeEventListener('abort', abort);
  }
}
