import type { Page, PageQuery, QueueItem, ReportReason } from '@svs/api';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { z } from 'zod';

import type { Db } from '../../db/database';
import { decodeCursor, encodeCursor } from '../../db/paging';
import type { Audience } from '../../http/api';
import { presentUser } from '../accounts/present-user';
import { users } from '../accounts/tables';
import { selectComments } from '../comments/read-comments';
import { comments } from '../comments/tables';
import { presentVideos } from '../videos/present-video';
import { videos } from '../videos/tables';
import { reports } from './tables';
import { waitingEntries, type Entry } from './waiting';

const NOTES_PER_REASON = 3;

const position = z.tuple([z.int32(), z.iso.datetime(), z.string()]);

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

/** Videos hidden while they wait come first, then what is reported, then automatic removals. */
export async function queuePage(
  db: Db,
  audience: Audience,
  { cursor, limit }: PageQuery,
): Promise<Page<QueueItem>> {
  const last = decodeCursor(cursor, position);
  const [lastRank = -1, since, id] = last ?? [];
  const after = (rank: number) =>
    rank === lastRank ? sql`(since, id) > (${since}::timestamptz, ${id})` : sql`${rank > lastRank}`;
  const found = await waitingEntries(db, after, limit + 1);
  const entries = found.slice(0, limit);
  const end = found.length > limit ? entries.at(-1) : undefined;
  return {
    items: await presentEntries(db, audience, entries),
    nextCursor: end ? encodeCursor([end.rank, new Date(end.sinceMs), end.id]) : null,
  };
}
