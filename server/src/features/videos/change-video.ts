import type { VideoChanges } from '@svs/api';
import { and, eq } from 'drizzle-orm';

import { theRow, type Db } from '../../db/database';
import { ApiError, notFound } from '../../http/api-error';
import type { Services } from '../../services';
import type { UserRow } from '../accounts/tables';
import { tellOwner } from '../scoring/tell-owner';
import { REVIEW_SCORE } from '../scoring/verdict';
import { captionColumns } from './caption-columns';
import { videos, type VideoRow } from './tables';
import { visibleTo } from './visibility';

/** Locks the video until the transaction ends. */
export async function lockOwnVideo(tx: Db, user: UserRow, id: string): Promise<VideoRow> {
  const [video] = await tx
    .select()
    .from(videos)
    .where(and(eq(videos.id, id), visibleTo(user)))
    .for('update');
  if (!video) throw notFound('video');
  if (video.ownerId !== user.id) throw new ApiError('forbidden', 'That video is not yours.');
  return video;
}

/** A new caption is checked like the first, even on a video that a moderator has approved. */
export function changeVideo(services: Services, user: UserRow, id: string, changes: VideoChanges) {
  return services.db.transaction(async (tx) => {
    const video = await lockOwnVideo(tx, user, id);
    const { caption = video.caption } = changes;
    const flagged =
      video.status === 'live' && caption !== video.caption && services.hasReviewWords(caption);
    const review = {
      status: 'underReview' as const,
      decidedAt: null,
      moderationScore: Math.max(video.moderationScore ?? 0, REVIEW_SCORE),
    };
    const changed = theRow(
      await tx
        .update(videos)
        .set({ ...changes, ...captionColumns(caption), ...(flagged && review) })
        .where(eq(videos.id, id))
        .returning(),
    );
    if (flagged) await tellOwner(tx, changed, review.status);
    return changed;
  });
}
