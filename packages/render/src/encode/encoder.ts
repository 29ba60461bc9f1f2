import type { Writable } from 'node:stream';
import { text } from 'node:stream/consumers';

import { startChild } from '../ffmpeg/child';
import { encoderArgs } from './encoder-args';

/** Frames that may wait for the encoder while the next ones are drawn. */
const FRAMES_AHEAD = 3;

export interface Encoder {
  /** Takes the whole mix. No frame is encoded before it arrives. */
  addSound(samples: Float32Array): void;
  /** Copies the frame, waiting first while the encoder is behind. */
  addFrame(frame: Uint8Array): Promise<void>;
  /** Completes the files, and checks that every frame reached them. */
  finish(): Promise<void>;
}

/** One process that writes the three renditions and the cover into `folder`. */
export function startEncoder(folder: string, coverFrame: number, signal: AbortSignal): Encoder {
  const child = startChild('ffmpeg', encoderArgs(coverFrame), {
    signal,
    cwd: folder,
    stdin: 'pipe',
    stdout: 'pipe',
    extraInput: 'pipe',
  });
  const frames = child.process.stdin!;
  const sound = child.process.stdio[3] as Writable;
  // A pipe breaks only when the encoder has died, and its exit says why.
  for (const pipe of [frames, sound]) pipe.on('error', () => {});
  const progress = text(child.process.stdout!).catch(() => '');

  const ring: { buffer: Uint8Array; failed: Promise<unknown> }[] = [];
  let added = 0;

  return {
    addSound(samples) {
      sound.end(new Uint8Array(samples.buffer, samples.byteOffset, samples.byteLength));
    },
    async addFrame(frame) {
      const oldest = ring.length < FRAMES_AHEAD ? undefined : ring.shift();
      if (await oldest?.failed) {
        await child.ended;
        throw new Error('The encoder stopped before the last frame.');
      }
      const buffer = oldest?.buffer ?? new Uint8Array(frame.length);
      buffer.set(frame);
      ring.push({ buffer, failed: new Promise((resolve) => frames.write(buffer, resolve)) });
      added++;
    },
    async finish() {
      frames.end();
      await child.ended;
      const encoded = Number([...(await progress).matchAll(/^frame=(\d+)/gm)].at(-1)?.[1]);
      // `tee` carries on, and exits as if all were well, when only some of its files fail.
      if (encoded !== added || child.log()) {
        throw new Error(`The encoder wrote ${encoded} of ${added} frames. ${child.log()}`.trim());
      }
    },
  };
}
