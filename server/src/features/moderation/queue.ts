import type { Page, PageQuery, QueueItem, ReportReason, ReportTarget } from '@svs/api';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';

import { queryRows, type Db } from '../../db/database';
import { decodeCursor, encodeCursor } from '../../db/paging';
import type { Audience } from '../../http/api';
import { presentUser } from '../accounts/present-user';
import { inGoodStanding } from '../accounts/standing';
import { users } from '../accounts/tables';
import { selectComments } from '../comments/read-comments';
import { comments } from '../comments/tables';
import { presentVideos } from '../videos/present-video';
import { videos } from '../videos/tables';
import { reports } from './tables';

const NOTES_PER_REASON = 3;

interface Entry {
  id: string;
  type: ReportTarget;
  userId: string;
  /** Videos hidden while they wait come first, then what is reported, then automatic removals. */
  rank: number;
  sinceMs: number;
}

const position = z.tuple([z.int32(), z.number(), z.string()]);

/** Everything that waits for a decision, as `entry`. */
function waitingEntries(db: Db, where: SQL, limit: number) {
  return queryRows<Entry>(
    db,
    sql`select * from (
      select id, type, user_id as "userId", min(rank) as rank,
        round(date_part('epoch', min(created_at)) * 1000) as "sinceMs"
      from (
        select id, 'video' as type, owner_id as user_id, created_at,
          case status when 'underReview' then 0 else 2 end as rank
        from ${videos} where status = 'underReview' or (status = 'removed' and decided_at is null)
        union all
        select id, 'comment', author_id, created_at, 1 from ${comments} where flagged
        union all
        select target_id, target_type, accused_id, created_at, 1 from ${reports}
        where status = 'open' and case target_type
          when 'video' then (select status = 'live' from ${videos} where id = target_id)
          when 'comment' then (select true from ${comments} where id = target_id)
          else true end
      ) flag
      where ${inGoodStanding(sql`flag.user_id`)}
      group by id, type, user_id
    ) entry
    where ${where} order by rank, "sinceMs", id limit ${limit}`,
  );
}

export async function findWaiting(db: Db, id: string): Promise<Entry | undefined> {
  return (await waitingEntries(db, sql`entry.id = ${id}`, 1))[0];
}

function tallyReports(db: Db, targetIds: string[]) {
  return db
    .select({
      targetId: reports.targetId,
      reason: reports.reason,
      count: sql<number>`count(*)::int`,
      notes: sql<string[] | null>`(
        array_agg(${reports.note} order by ${reports.createdAt} desc)
        filter (where ${reports.note} is not null)
      )[1:${NOTES_PER_REASON}]`,
    })
    .from(reports)
    .where(and(inArray(reports.targetId, targetIds), eq(reports.status, 'open')))
    .groupBy(reports.targetId, reports.reason);
}

async function presentEntries(db: Db, audience: Audience, entries: Entry[]): Promise<QueueItem[]> {
  const ids = entries.map((entry) => entry.id);
  const userIds = entries.map((entry) => entry.userId);
  const [tallies, people, videoRows, flaggedComments] = await Promise.all([
    tallyReports(db, ids),
    db.select().from(users).where(inArray(users.id, userIds)),
    db.select().from(videos).where(inArray(videos.id, ids)),
    selectComments(db, audience, { where: inArray(comments.id, ids), limit: ids.length }),
  ]);
  const flaggedVideos = await presentVideos(db, audience, videoRows);
  return entries.flatMap(({ id, type, userId }) => {
    const user = people.find((person) => person.id === userId);
    if (!user) return [];
    const own = tallies.filter((tally) => tally.targetId === id);
    const video = flaggedVideos.find((each) => each.id === id) ?? null;
    const counts = own.map(({ reason, count }): [ReportReason, number] => [reason, count]);
    return {
      id,
      targetType: type,
      reasonCounts: Object.fromEntries(counts),
      notes: own.flatMap((tally) => tally.notes ?? []),
      moderationScore: video?.moderationScore ?? null,
      user: presentUser(audience, user),
      video,
      comment: flaggedComments.find((each) => each.id === id) ?? null,
    };
  });
}

/** The longest wait comes first within each rank. */
export async function queuePage(
  db: Db,
  audience: Audience,
  { cursor, limit }: PageQuery,
): Promise<Page<QueueItem>> {
  const last = decodeCursor(cursor, position);
  const after = last ? sql`(rank, "sinceMs", id) > ${last}` : sql`true`;
  const found = await waitingEntries(db, after, limit + 1);
  const entries = found.slice(0, limit);
  const end = found.length > limit ? entries.at(-1) : undefined;
  return {
    items: await presentEntries(db, audience, entries),
    nextCursor: end ? encodeCursor([end.rank, end.sinceMs, end.id]) : null,
  };
}
