import type { SkImage } from '@shopify/react-native-skia';
import type { SourceFacts } from '@svs/edit';

import { fileStore, MissingFileError } from '@/features/media';

import type { FileFault } from '../players/follower';
import { openStillReader, type StillReader } from './still-reader';

export interface StillWish {
  uri: string;
  facts: SourceFacts | undefined;
  fileMs: number;
  longestSidePx: number;
}

/** The image stays valid until the shelf next loads one. */
export type Still = { image: SkImage; fault?: undefined } | { image?: undefined; fault: FileFault };

const keyOf = ({ uri, facts, fileMs, longestSidePx }: StillWish) =>
  `${longestSidePx} ${facts?.kind === 'photo' ? 0 : fileMs} ${uri}`;

/** The most recently used photos and exact frames. It decodes one at a time. */
export class StillShelf {
  /** Least recently used first. */
  private readonly stills = new Map<string, Still>();
  private open: { uri: string; reader: StillReader } | null = null;
  private queue: Promise<unknown> = Promise.resolve();

  constructor(private readonly capacity: number) {}

  find(wish: StillWish): Still | undefined {
    const key = keyOf(wish);
    const still = this.stills.get(key);
    if (still && this.stills.delete(key)) this.stills.set(key, still);
    return still;
  }

  /** Resolves once `find` has it. */
  load(wish: StillWish): Promise<void> {
    return this.inTurn(async () => {
      if (this.find(wish)) return;
      this.stills.set(keyOf(wish), await this.read(wish));
      this.keepAtMost(this.capacity);
    });
  }

  /** Frees the decoder once the loads under way have ended. */
  rest(): Promise<void> {
    return this.inTurn(() => this.closeReader());
  }

  clear(): Promise<void> {
    void this.rest();
    return this.inTurn(() => this.keepAtMost(0));
  }

  private inTurn(work: () => void | Promise<void>): Promise<void> {
    const done = this.queue.then(work);
    this.queue = done.catch(() => {});
    return done;
  }

  private async read({ uri, facts, fileMs, longestSidePx }: StillWish): Promise<Still> {
    try {
      if (this.open?.uri !== uri) {
        this.closeReader();
        this.open = { uri, reader: await openStillReader(await fileStore.urlOf(uri), facts) };
      }
      return { image: await this.open.reader.read(fileMs, longestSidePx) };
    } catch (error) {
      return { fault: error instanceof MissingFileError ? 'missing' : 'undecodable' };
    }
  }

  private closeReader(): void {
    this.open?.reader.close();
    this.open = null;
  }

  private keepAtMost(count: number): void {
    for (const [key, still] of this.stills) {
      if (this.stills.size <= count) return;
      this.stills.delete(key);
      still.image?.dispose();
    }
  }
}
