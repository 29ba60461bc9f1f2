import { randomUUID } from 'node:crypto';

import type { Page, PageQuery } from '@svs/api';
import { and, inArray, lt, ne, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';

import { daysAgo } from '../../db/columns';
import type { Db } from '../../db/database';
import { decodeCursor, encodeCursor, newestFirst } from '../../db/paging';
import type { Viewer } from '../../http/api';
import { follows } from '../social/tables';
import { videos, type VideoRow } from '../videos/tables';
import { publishedTo } from '../videos/visibility';
import { affinitiesOf } from './affinity';
import { bestVideoIds } from './best-videos';
import { feedPages, watchEvents } from './tables';

const SEEN_DAYS = 7;

const scrollCursor = z.tuple([z.uuid(), z.int().min(1).max(1_000_000)]);

/** An owner may watch their private videos, but would be alarmed to meet one in a public list. */
export const listedFor = (viewer: Viewer): SQL =>
  sql`(${publishedTo(viewer)} and ${ne(videos.visibility, 'private')})`;

const unseenBy = (viewer: Viewer): SQL =>
  viewer
    ? sql`not exists (
        select from ${watchEvents} seen
        where seen.user_id = ${viewer.id} and seen.video_id = ${videos.id}
          and seen.at > ${daysAgo(SEEN_DAYS)}
      )`
    : sql`true`;

export async function forYouPage(
  db: Db,
  viewer: Viewer,
  query: PageQuery,
): Promise<Page<VideoRow>> {
  const [scrollId, pagesGiven] = decodeCursor(query.cursor, scrollCursor) ?? [randomUUID(), 0];
  const notGiven = sql`${videos.id} not in (
    select unnest(video_ids) from ${feedPages}
    where scroll_id = ${scrollId} and number <= ${pagesGiven}
  )`;
  const ranked = await bestVideoIds(db, {
    eligible: sql`${listedFor(viewer)} and ${unseenBy(viewer)} and ${notGiven}`,
    affinities: await affinitiesOf(db, viewer),
    count: query.limit + 1,
    now: new Date(),
  });
  const videoIds = ranked.slice(0, query.limit);
  const number = pagesGiven + 1;
  const hasMore = ranked.length > videoIds.length;
  const [rows] = await Promise.all([
    db
      .select()
      .from(videos)
      .where(and(inArray(videos.id, videoIds), listedFor(viewer))),
    hasMore &&
      db
        .insert(feedPages)
        .values({ scrollId, number, videoIds })
        .onConflictDoUpdate({ target: [feedPages.scrollId, feedPages.number], set: { videoIds } }),
  ]);
  return {
    items: videoIds.flatMap((id) => rows.find((row) => row.id === id) ?? []),
    nextCursor: hasMore ? encodeCursor([scrollId, number]) : null,
  };
}

/** Everything from the people followed, newest first, whether seen or not. */
export async function followingPage(
  db: Db,
  viewer: Viewer,
  query: PageQuery,
): Promise<Page<VideoRow>> {
  if (!viewer) return { items: [], nextCursor: null };
  const paging = newestFirst(videos, query);
  const followed = sql`${videos.ownerId} in (
    select followee_id from ${follows} where follower_id = ${viewer.id}
  )`;
  return paging.page(
    await db
      .select()
      .from(videos)
      .where(and(followed, listedFor(viewer), paging.where))
      .orderBy(...paging.orderBy)
      .limit(paging.limit),
  );
}

export const forgetOldScrolls = ({ db }: { db: Db }) =>
  db.delete(feedPages).where(lt(feedPages.createdAt, daysAgo(SEEN_DAYS)));
