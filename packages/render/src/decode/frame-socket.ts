import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';

/** Enough for the writer to keep working while a frame is being drawn. */
const FRAMES_AHEAD = 3;

export interface FrameSocket {
  /** Hand this to the child as its output, then destroy it. */
  writeEnd: Socket;
  /** The next frame, valid until the next one arrives here, or null once the writer has gone. */
  next(): Promise<Uint8Array | null>;
  close(): void;
}

/**
 * Receives frames of a fixed size straight into a ring of buffers. A child's own `stdout` would
 * allocate and copy every 64 kB, and only a socket that we connect ourselves can avoid that.
 */
export async function openFrameSocket(address: string, frameBytes: number): Promise<FrameSocket> {
  const ring: Uint8Array[] = [];
  // One is with the reader, and one is being filled.
  const slot = (frame: number) => (ring[frame % (FRAMES_AHEAD + 2)] ??= new Uint8Array(frameBytes));
  let [received, taken, filledBytes] = [0, 0, 0];
  let wake = () => {};

  const server = createServer({ pauseOnConnect: true }).listen(address);
  await once(server, 'listening');
  const readEnd = connect({
    path: address,
    onread: {
      buffer: () => slot(received).subarray(filledBytes),
      callback(bytes) {
        filledBytes = (filledBytes + bytes) % frameBytes;
        if (filledBytes > 0) return true;
        received++;
        wake();
        return received - taken < FRAMES_AHEAD;
      },
    },
  });
  const [writeEnd] = (await once(server, 'connection')) as [Socket];
  server.close();
  // A broken connection ends the frames, and the writer's exit says why.
  readEnd.on('error', () => {}).on('close', () => wake());

  return {
    writeEnd,
    async next() {
      while (taken === received && !readEnd.destroyed) {
        await new Promise<void>((resolve) => (wake = resolve));
      }
      if (taken === received) return null;
      readEnd.resume();
      return slot(taken++);
    },
    close: () => readEnd.destroy(),
  };
}
