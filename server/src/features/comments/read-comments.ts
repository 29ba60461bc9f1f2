import type { CommentOrder, Page, PageQuery, VideoComment } from '@svs/api';
import { and, desc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';

import type { Db } from '../../db/database';
import { decodeCursor, encodeCursor } from '../../db/paging';
import type { Audience, Viewer } from '../../http/api';
import { presentUserSummary, userSummaryColumns } from '../accounts/present-user';
import { users } from '../accounts/tables';
import { personVisibleTo } from '../videos/visibility';
import { commentLikes, comments } from './tables';

const position = z.tuple([z.int32(), z.iso.datetime(), z.string()]);

/** Of the comments under a video that the viewer may see. */
export const commentShownTo = (viewer: Viewer) =>
  and(eq(comments.status, 'visible'), personVisibleTo(viewer, comments.authorId));

export async function selectComments(
  db: Db,
  audience: Audience,
  { where, orderBy = [], limit }: { where: SQL | undefined; orderBy?: SQL[]; limit: number },
): Promise<VideoComment[]> {
  const rows = await db
    .select({
      ...getTableColumns(comments),
      author: userSummaryColumns,
      liked: sql<boolean>`exists (
        select from ${commentLikes} own
        where own.comment_id = ${comments.id} and own.user_id = ${audience.viewer?.id ?? null}
      )`,
    })
    .from(comments)
    .innerJoin(users, eq(users.id, comments.authorId))
    .where(where)
    .orderBy(...orderBy)
    .limit(limit);
  return rows.map((row) => ({
    ...row,
    author: presentUserSummary(audience, row.author),
    createdAt: row.createdAt.toISOString(),
  }));
}

export async function commentPage(
  db: Db,
  audience: Audience,
  videoId: string,
  { sort, cursor, limit }: PageQuery & { sort: CommentOrder },
): Promise<Page<VideoComment>> {
  // The two orders differ only in whether likes come first.
  const from = sort === 'top' ? 0 : 1;
  const keys = [comments.likeCount, comments.createdAt, comments.id].slice(from);
  const last = decodeCursor(cursor, position)?.slice(from);
  const found = await selectComments(db, audience, {
    where: and(
      eq(comments.videoId, videoId),
      commentShownTo(audience.viewer),
      last && sql`${keys} < ${last}`,
    ),
    orderBy: keys.map(desc),
    limit: limit + 1,
  });
  const items = found.slice(0, limit);
  const end = found.length > limit ? items.at(-1) : undefined;
  return { items, nextCursor: end ? encodeCursor([end.likeCount, end.createdAt, end.id]) : null };
}
