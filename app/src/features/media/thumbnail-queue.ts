import { fileStore } from './kept-files';
import { openFrameGrabber, type GrabbedFrame } from './frame-grabber';

export interface ThumbnailWish {
  uri: string;
  atMs: number;
  longestSidePx: number;
}

type Waiting = ThumbnailWish & { deliver: (frame: GrabbedFrame) => void };

const MOST_REMEMBERED = 400;

const remembered = new Map<string, GrabbedFrame>();
const waiting = new Set<Waiting>();
let working = false;

const keyOf = ({ uri, atMs, longestSidePx }: ThumbnailWish) => `${uri} ${atMs} ${longestSidePx}`;

export const rememberedThumbnail = (wish: ThumbnailWish): GrabbedFrame =>
  remembered.get(keyOf(wish));

async function serveClip(uri: string): Promise<void> {
  const grabber = await fileStore
    .urlOf(uri)
    .then(openFrameGrabber)
    .catch(() => null);
  // A Set's iterator also meets the wishes that arrive meanwhile, and skips those withdrawn.
  for (const wish of waiting) {
    if (wish.uri !== uri) continue;
    const frame =
      rememberedThumbnail(wish) ??
      (await grabber?.grab(wish.atMs, wish.longestSidePx).catch(() => null));
    if (frame) remembered.set(keyOf(wish), frame);
    const [oldest] = remembered.keys();
    if (oldest !== undefined && remembered.size > MOST_REMEMBERED) remembered.delete(oldest);
    if (waiting.delete(wish)) wish.deliver(frame ?? null);
  }
  grabber?.close();
}

/** One clip is open at a time, since a phone has few decoders and the preview needs them. */
async function work(): Promise<void> {
  working = true;
  for (const { uri } of waiting) await serveClip(uri);
  working = false;
}

/** Delivers the frame, or null if there is none to be had. Returns how to withdraw the wish. */
export function wishForThumbnail(wish: ThumbnailWish, deliver: Waiting['deliver']): () => void {
  const entry = { ...wish, deliver };
  waiting.add(entry);
  if (!working) void work();
  return () => waiting.delete(entry);
}
