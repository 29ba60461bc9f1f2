import type { Video } from '@svs/api';
import type { PostProgress } from '@svs/api/posting';

/**
 * Where a post is, in a few words. A post may not know that it is offline: it may be waiting its
 * turn, and iOS holds a chunk until there is a network rather than fail it.
 */
export function stageLabel(
  { post, waitingForNetwork, fraction }: PostProgress,
  online: boolean,
): string {
  const percent = `${Math.floor(fraction * 100)}%`;
  if (post.stage === 'failed') return 'Failed';
  if (post.stage === 'cancelling') return 'Cancelling';
  if (post.stage === 'preparing') return 'Preparing';
  if (waitingForNetwork || !online) return 'Waiting for network';
  if (post.stage === 'uploading') return `Uploading ${percent}`;
  return fraction > 0 ? `Processing ${percent}` : 'Processing';
}

/** One bar for the whole journey, which never runs backwards from one stage to the next. */
export function overallFraction({ post, fraction }: PostProgress): number {
  const UPLOAD_SHARE = 0.7;
  return post.stage === 'processing'
    ? UPLOAD_SHARE + fraction * (1 - UPLOAD_SHARE)
    : fraction * UPLOAD_SHARE;
}

/** The server publishes a video at its last byte, and the reply to that byte may have been lost. */
export const UNTIL_WITHDRAWN =
  'If the whole video has reached the server, it stays posted until this app can reconnect and delete it.';

export function cancelWarning({ post, waitingForNetwork }: PostProgress, online: boolean): string {
  if (post.videoId === null) return 'Nothing will be posted.';
  return online && !waitingForNetwork
    ? 'It will be deleted from the server.'
    : `You're offline. ${UNTIL_WITHDRAWN}`;
}

export function outcomeMessage({ status }: Video): string {
  if (status === 'live') return 'Your video is live.';
  return status === 'underReview'
    ? 'Your video is waiting for review.'
    : 'Your video was removed. Your inbox says why.';
}
