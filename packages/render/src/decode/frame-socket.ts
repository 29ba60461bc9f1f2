import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { connect, createServer, type OnReadOpts, type Socket } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Enough for the writer to keep working while a frame is being drawn. */
const FRAMES_AHEAD = 3;

export interface FrameSocket {
  /** Hand this to the child as its output, then destroy it. */
  writeEnd: Socket;
  /** The next frame, valid until another is returned, or null once the writer has gone. */
  next(): Promise<Uint8Array | null>;
  close(): void;
}

/** A socket's whole path must fit in about 100 bytes. */
const socketRoot = () => (Buffer.byteLength(tmpdir()) < 80 ? tmpdir() : '/tmp');

/** Two joined sockets. They have a path, in a private folder, only while they connect. */
async function socketPair(onread: OnReadOpts): Promise<[readEnd: Socket, writeEnd: Socket]> {
  const folder = await mkdtemp(path.join(socketRoot(), 'svs-'));
  const address = path.join(folder, 'frames');
  const server = createServer({ pauseOnConnect: true }).listen(address);
  try {
    await once(server, 'listening');
    const readEnd = connect({ path: address, onread });
    const [[writeEnd]] = await Promise.all([once(server, 'connection'), once(readEnd, 'connect')]);
    return [readEnd, writeEnd as Socket];
  } finally {
    server.close();
    await rm(folder, { recursive: true, force: true });
  }
}

/**
 * Receives frames of a fixed size straight into a ring of buffers. A child's own `stdout` would
 * allocate and copy every 64 kB, and only a socket that we connect ourselves can avoid that.
 */
export async function openFrameSocket(frameBytes: number): Promise<FrameSocket> {
  const ring: Uint8Array[] = [];
  // One is with the reader, and one is being filled.
  const slot = (frame: number) => (ring[frame % (FRAMES_AHEAD + 2)] ??= new Uint8Array(frameBytes));
  let [received, taken, filledBytes] = [0, 0, 0];
  let wake = () => {};

  const [readEnd, writeEnd] = await socketPair({
    buffer: () => slot(received).subarray(filledBytes),
    callback(bytes) {
      filledBytes = (filledBytes + bytes) % frameBytes;
      if (filledBytes > 0) return true;
      received++;
      wake();
      return received - taken < FRAMES_AHEAD;
    },
  });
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
