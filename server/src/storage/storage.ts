import type { Readable } from 'node:stream';

/** Both ends are included, as in HTTP. */
export interface ByteRange {
  start: number;
  end: number;
}

/**
 * Files by key. A key is a path such as `videos/<id>/cover.jpg` that the server made up, never a
 * user. A write is whole or absent, and durable once it resolves.
 */
export interface Storage {
  put(key: string, bytes: Uint8Array): Promise<void>;
  putFile(key: string, file: string): Promise<void>;
  /** Null if there is no such file. */
  size(key: string): Promise<number | null>;
  /** Rejects if there is no such file. */
  read(key: string, range?: ByteRange): Promise<Readable>;
  /** Removes the file with this key, or the folder with everything in it. */
  remove(key: string): Promise<void>;
  keys(): AsyncIterable<string>;
  /** Only for a store that can fill up. */
  hasRoomFor?(bytes: number): Promise<boolean>;
}
