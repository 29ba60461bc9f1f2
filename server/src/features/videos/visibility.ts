import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { Db } from '../../db/database';
import type { Viewer } from '../../http/api';
import { notFound } from '../../http/api-error';
import { inGoodStanding } from '../accounts/standing';
import { reports } from '../moderation/tables';
import { blocks, follows } from '../social/tables';
import { videos, type VideoRow } from './tables';

export const isFollowedBy = (viewer: Viewer, userId: SQLWrapper): SQL<boolean> =>
  viewer
    ? sql`exists (
        select from ${follows} tie where tie.follower_id = ${viewer.id} and tie.followee_id = ${userId}
      )`
    : sql`false`;

/** A user whose profile and content the viewer may see: in good standing, and no block either way. */
export function personVisibleTo(viewer: Viewer, userId: SQLWrapper): SQL {
  if (!viewer) return inGoodStanding(userId);
  return sql`(${inGoodStanding(userId)} and ${userId} not in (
    select blocked_id from ${blocks} where blocker_id = ${viewer.id}
    union all
    select blocker_id from ${blocks} where blocked_id = ${viewer.id}
  ))`;
}

/** The live videos whose audience includes the viewer: the condition for feeds, search and grids. */
export function publishedTo(viewer: Viewer): SQL {
  const inAudience = viewer
    ? sql`(${videos.visibility} = 'public'
        or ${videos.ownerId} = ${viewer.id}
        or (${videos.visibility} = 'followers' and ${isFollowedBy(viewer, videos.ownerId)}))`
    : sql`${videos.visibility} = 'public'`;
  return sql`(${videos.status} = 'live' and ${inAudience}
    and ${personVisibleTo(viewer, videos.ownerId)})`;
}

/**
 * The one rule for who may see a video, its comments and its media: those it is published to, its
 * owner always, and moderators while it is flagged.
 */
export function visibleTo(viewer: Viewer): SQL {
  if (!viewer) return publishedTo(viewer);
  const reported = sql`${videos.status} = 'live' and exists (
    select from ${reports} report where report.target_id = ${videos.id} and report.status = 'open'
  )`;
  const toReview =
    viewer.role === 'moderator'
      ? sql`((${videos.status} in ('underReview', 'removed') or ${reported})
          and ${inGoodStanding(videos.ownerId)})`
      : sql`false`;
  return sql`(${videos.ownerId} = ${viewer.id} or ${publishedTo(viewer)} or ${toReview})`;
}

export async function findVisibleVideo(db: Db, viewer: Viewer, id: string): Promise<VideoRow> {
  const [video] = await db
    .select()
    .from(videos)
    .where(and(eq(videos.id, id), visibleTo(viewer)));
  if (!video) throw notFound('video');
  return video;
}
