import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { Db } from '../../db/database';
import { given, prepared } from '../../db/prepared';
import type { Viewer } from '../../http/api';
import { notFound } from '../../http/api-error';
import { inGoodStanding } from '../accounts/standing';
import type { UserRow } from '../accounts/tables';
import { reports } from '../moderation/tables';
import { blocks, follows } from '../social/tables';
import { videos, type VideoRow } from './tables';

/** A viewer, or what stands for one in a prepared statement. */
type Onlooker = { id: string | SQL; role?: UserRow['role'] } | null;

/** Whoever a prepared statement is run for, by `viewerId`. That is null for a guest. */
export const GIVEN_VIEWER = { id: given('viewerId') };
export const forViewer = (viewer: Viewer) => ({ viewerId: viewer?.id ?? null });

/** `offset 0` keeps this one look-up. Without it, PostgreSQL may first read all whom the viewer follows. */
export const isFollowedBy = (viewer: Onlooker, userId: SQLWrapper): SQL<boolean> =>
  viewer
    ? sql`exists (
        select from ${follows} tie
        where tie.follower_id = ${viewer.id} and tie.followee_id = ${userId} offset 0
      )`
    : sql`false`;

/** A user whose profile and content the viewer may see: in good standing, and no block either way. */
export function personVisibleTo(viewer: Onlooker, userId: SQLWrapper): SQL {
  if (!viewer) return inGoodStanding(userId);
  return sql`(${inGoodStanding(userId)} and ${userId} not in (
    select blocked_id from ${blocks} where blocker_id = ${viewer.id}
    union all
    select blocker_id from ${blocks} where blocked_id = ${viewer.id}
  ))`;
}

/** The live videos whose audience includes the viewer: the condition for feeds, search and grids. */
export function publishedTo(viewer: Onlooker): SQL {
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
export function visibleTo(viewer: Onlooker): SQL {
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

/** An owner may watch their private videos, but would be alarmed to meet one in a public list. */
export const listedFor = (viewer: Onlooker): SQL =>
  sql`(${publishedTo(viewer)} and ${videos.visibility} <> 'private')`;

const videoVisibleTo = (role: UserRow['role']) =>
  prepared(`video visible to ${role}`, (db) =>
    db
      .select()
      .from(videos)
      .where(and(eq(videos.id, given('id')), visibleTo({ ...GIVEN_VIEWER, role }))),
  );
const visibleVideo = { user: videoVisibleTo('user'), moderator: videoVisibleTo('moderator') };

export async function findVisibleVideo(db: Db, viewer: Viewer, id: string): Promise<VideoRow> {
  const statement = visibleVideo[viewer?.role ?? 'user'](db);
  const [video] = await statement.execute({ id, ...forViewer(viewer) });
  if (!video) throw notFound('video');
  return video;
}
