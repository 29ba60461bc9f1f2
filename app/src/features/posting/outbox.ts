import type { PostDetails, Video, VideoStatus } from '@svs/api';
import { PostingQueue, type PostProgress } from '@svs/api/posting';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import type { Draft } from '@/features/drafts';
import { currentSession, queryClient } from '@/features/session';

import { stayAwake } from './background/stay-awake';
import { tellCreator } from './background/tell-creator';
import { wantWakeUps } from './background/wake-up-task';
import { devicePorts } from './device-ports';
import { loadPosts } from './stored-posts';

interface Outbox {
  /** The signed-in user's posts that are on their way or have failed. */
  posts: PostProgress[];
  /** Cancelled posts that the server may still publish, since it has not heard yet. */
  withdrawing: PostProgress[];
}

export const useOutbox = create<Outbox>(() => ({ posts: [], withdrawing: [] }));

let queue: Promise<PostingQueue | null> = Promise.resolve(null);

let lastStanding = '';

function onChange(all: PostProgress[]): void {
  const before = useOutbox.getState().posts;
  const posts = all.filter(({ post }) => post.stage !== 'cancelling');
  const withdrawing = all.filter(
    ({ post }) => post.stage === 'cancelling' && post.videoId !== null,
  );
  useOutbox.setState({ posts, withdrawing });
  const standing = all.map(({ post }) => `${post.id} ${post.stage}`).join();
  if (standing === lastStanding) return;
  lastStanding = standing;
  const stages = all.map(({ post }) => post.stage);
  stayAwake(stages);
  // A cancel made offline must reach the server too, or a video that it holds whole stays live.
  wantWakeUps(stages.some((stage) => stage !== 'failed'));
  // The profile's grid and the feed show a video's status too.
  void queryClient.invalidateQueries({ queryKey: ['videos'] });
  const wasUnderWay = (id: string) =>
    before.some(({ post }) => post.id === id && post.stage !== 'failed');
  for (const { post } of posts) {
    if (post.stage === 'failed' && wasUnderWay(post.id))
      tellCreator(`Your video wasn't posted. ${post.failure}`);
  }
}

/** Stops the last account's posts, which stay stored, and takes up this one's. */
export async function openOutbox(ownerId: string | null): Promise<void> {
  queue = queue.then(async (earlier) => {
    earlier?.stop();
    if (ownerId === null) return null;
    const stored = await loadPosts(ownerId);
    return currentSession()?.user.id === ownerId
      ? new PostingQueue({ ...devicePorts, onChange }, stored)
      : null;
  });
  await queue;
}

export const usePostOfDraft = (draftId: string): PostProgress | undefined =>
  useOutbox(({ posts }) => posts.find(({ post }) => post.draftId === draftId));

/** The server goes on calling a video `uploading` after this device has given up on it. */
export const useOwnStatus = ({ id, status }: Video): VideoStatus =>
  useOutbox(({ posts }) =>
    status === 'uploading' &&
    posts.some(({ post }) => post.videoId === id && post.stage === 'failed')
      ? 'failed'
      : status,
  );

/** Resolves as soon as the post is stored. Posting a draft again takes the place of its failed post. */
export async function postDraft(
  { id: draftId, ownerId, edit }: Draft,
  details: PostDetails,
): Promise<void> {
  const earlier = useOutbox.getState().posts.find(({ post }) => post.draftId === draftId)?.post;
  if (earlier && earlier.stage !== 'failed') return;
  const createdAt = new Date().toISOString();
  const id = earlier?.id ?? randomUUID();
  await (
    await queue
  )?.add({ id, ownerId, draftId, createdAt, details, edit, videoId: earlier?.videoId });
}

export const retryPost = async (id: string) => (await queue)?.retry(id);
export const cancelPost = async (id: string) => (await queue)?.cancel(id);
export const outboxIdle = async () => (await queue)?.idle();
