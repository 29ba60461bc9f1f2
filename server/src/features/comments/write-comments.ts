import type { LikeState } from '@svs/api';
import { and, eq, inArray } from 'drizzle-orm';

import { theRow, type Db } from '../../db/database';
import { ApiError, notFound } from '../../http/api-error';
import type { UserRow } from '../accounts/tables';
import { notifyOfActivity } from '../inbox/notify';
import { addToVideo, lockPublishedVideo, lockVideos } from '../social/counts';
import { videos } from '../videos/tables';
import { publishedTo } from '../videos/visibility';
import { holdGoodStanding } from './change-standing';
import { commentShownTo } from './read-comments';
import { commentLikes, comments, type CommentRow } from './tables';

export async function addComment(
  tx: Db,
  user: UserRow,
  written: Pick<CommentRow, 'videoId' | 'text' | 'flagged'>,
): Promise<CommentRow> {
  await holdGoodStanding(tx, user.id);
  const video = await lockPublishedVideo(tx, user, written.videoId);
  if (!video.commentsEnabled) throw new ApiError('forbidden', 'Comments are off for this video.');
  const comment = theRow(
    await tx
      .insert(comments)
      .values({ ...written, authorId: user.id })
      .returning(),
  );
  await addToVideo(tx, video.id, { commentCount: 1 });
  await notifyOfActivity(tx, {
    type: 'comment',
    userId: video.ownerId,
    actorId: user.id,
    videoId: video.id,
    commentId: comment.id,
  });
  return comment;
}

/** Locks the video first, as deleting the video does, and then reads the comment as it now is. */
export async function lockComment(tx: Db, id: string): Promise<CommentRow | undefined> {
  const itsVideo = tx.select({ id: comments.videoId }).from(comments).where(eq(comments.id, id));
  await lockVideos(tx, inArray(videos.id, itsVideo));
  const [comment] = await tx.select().from(comments).where(eq(comments.id, id));
  return comment;
}

export async function lockShownComment(tx: Db, user: UserRow, id: string): Promise<CommentRow> {
  await lockComment(tx, id);
  const [found] = await tx
    .select({ comment: comments })
    .from(comments)
    .innerJoin(videos, eq(videos.id, comments.videoId))
    .where(and(eq(comments.id, id), commentShownTo(user), publishedTo(user)));
  if (!found) throw notFound('comment');
  return found.comment;
}

/** Authors may delete their words even under a video that they can no longer see. */
export async function deleteComment(tx: Db, user: UserRow, id: string): Promise<void> {
  await holdGoodStanding(tx, user.id);
  const comment = await lockComment(tx, id);
  if (comment?.authorId !== user.id) {
    await lockShownComment(tx, user, id);
    throw new ApiError('forbidden', 'You can delete only your own comments.');
  }
  await tx.delete(comments).where(eq(comments.id, id));
  if (comment.status === 'visible') await addToVideo(tx, comment.videoId, { commentCount: -1 });
}

export async function setCommentLike(
  tx: Db,
  user: UserRow,
  commentId: string,
  liked: boolean,
): Promise<LikeState> {
  const comment = await lockShownComment(tx, user, commentId);
  const own = and(eq(commentLikes.userId, user.id), eq(commentLikes.commentId, commentId));
  const changed = await (
    liked
      ? tx.insert(commentLikes).values({ userId: user.id, commentId }).onConflictDoNothing()
      : tx.delete(commentLikes).where(own)
  ).returning();
  const likeCount = comment.likeCount + (liked ? changed.length : -changed.length);
  await tx.update(comments).set({ likeCount }).where(eq(comments.id, commentId));
  return { liked, likeCount };
}
