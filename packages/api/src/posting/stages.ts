import type { Video } from '../videos';
import type { ChunkSizer } from './chunk-sizer';
import { failureOf, unlessGone } from './ports';
import { FinalFailure, type PostRun } from './post-run';
import type { QueuedPost } from './queued-post';
import { announce, sendPost } from './send-post';

const FIRST_LOOK_MS = 500;
const SLOWEST_LOOK_MS = 5_000;
const LOOK_SLOWDOWN = 1.05;
const CANCEL_AGAIN_MS = 60_000;
const NO_REPLY = 'The connection kept dropping.';
/** The offsets differ when the server keeps the start of a chunk that was cut off. */
const DROPPED_CODES = ['offline', 'timeout', 'offset_mismatch'];

type Next = Exclude<QueuedPost['stage'], 'failed'> | 'gone';

export interface SharedLink {
  sizer: ChunkSizer;
  /** Posts upload one after another, so that the first is live as early as it can be. */
  inTurn(work: () => Promise<void>): Promise<void>;
}

async function prepare(run: PostRun): Promise<Next> {
  const { edit, files } = await run.ports.prepare(run.post, run.signal);
  await run.record({ edit, files: files.map((file) => ({ ...file, uploadId: null, offset: 0 })) });
  return 'uploading';
}

async function upload(run: PostRun, link: SharedLink): Promise<Next> {
  await link.inTurn(() => run.persevere(() => sendPost(run, link.sizer)));
  return 'processing';
}

async function follow(run: PostRun): Promise<Next> {
  const look = () => unlessGone(run.ports.call<Video>('GET', `/videos/${run.post.videoId}`));
  for (let waitMs = FIRST_LOOK_MS; ; waitMs = Math.min(SLOWEST_LOOK_MS, waitMs * LOOK_SLOWDOWN)) {
    const video = await run.persevere(look);
    run.madeProgress();
    // Its owner deleted it, here or on another device.
    if (video === null) return 'gone';
    if (video.status === 'failed') throw new FinalFailure(video.failureReason ?? undefined);
    if (video.status !== 'processing' && video.status !== 'uploading') {
      await run.ports.onSettled(run.post, video);
      return 'gone';
    }
    run.show({ fraction: video.renderProgress ?? 0 });
    await run.ports.pause(waitMs, run.signal);
    // The server lacks bytes that it once had, as after a restore from backup.
    if (video.status === 'uploading') return 'uploading';
  }
}

async function withdraw(run: PostRun): Promise<void> {
  const remove = (path: string) => unlessGone(run.ports.call('DELETE', path));
  const uploadIds = run.post.files?.map((file) => file.uploadId) ?? [null];
  // The reply that named the video may have been lost. Asking again is the way to learn its id.
  if (run.post.videoId === null && !uploadIds.includes(null)) {
    await announce(run).catch((error: unknown) => {
      if ((failureOf(error).status ?? 500) >= 500) throw error;
    });
  }
  if (run.post.videoId !== null) await remove(`/videos/${run.post.videoId}`);
  for (const id of uploadIds) if (id !== null) await remove(`/uploads/${id}`);
}

/** A cancelled post must never come back as failed, with a Retry that would post it. */
async function cancel(run: PostRun): Promise<Next> {
  try {
    await run.persevere(() => withdraw(run));
    return 'gone';
  } catch {
    await run.ports.pause(CANCEL_AGAIN_MS, run.signal);
    return 'cancelling';
  }
}

const STAGES = { preparing: prepare, uploading: upload, processing: follow, cancelling: cancel };

/** Takes a post through its stages. Resolves to whether it has left the queue. */
export async function runStages(run: PostRun, link: SharedLink): Promise<boolean> {
  try {
    while (run.post.stage !== 'failed') {
      const next = await STAGES[run.post.stage](run, link);
      if (next === 'gone') return !run.signal.aborted;
      await run.record({ stage: next });
    }
  } catch (error) {
    const { code = '', message } = failureOf(error);
    // Signed out, the post waits as it is for its owner to come back.
    if (code === 'unauthorized') return false;
    const failure = DROPPED_CODES.includes(code) ? NO_REPLY : message;
    // The failure is shown even if it cannot be stored, and the next start tries again.
    await run.record({ stage: 'failed', failure, announced: false }).catch(() => undefined);
  }
  return false;
}
