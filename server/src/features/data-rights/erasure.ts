import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn } from 'drizzle-orm/pg-core';

import { queryRows, type Db } from '../../db/database';
import { discardFiles } from '../../storage/discard';
import { endAllSessions } from '../accounts/sessions';
import { users, type UserRow } from '../accounts/tables';
import { commentLikes, comments } from '../comments/tables';
import { avatarFolderKey } from '../profiles/avatars';
import { lockUsers, lockVideos } from '../social/counts';
import { follows, likes, shares } from '../social/tables';
import { deleteUploadsOf } from '../uploads/release-uploads';
import { deleteVideo } from '../videos/delete-video';
import { videos } from '../videos/tables';

/** Small enough that nobody waits long for a row that the erasure has locked. */
const BATCH_SIZE = 200;

/** Rows that the user left on other things, each of which is counted there. */
interface Trace {
  own: PgColumn;
  target: PgColumn;
  count: PgColumn;
  /** Locks the targets, in the order that everything else does. */
  lock(tx: Db, targetIds: string[]): PromiseLike<unknown>;
  /** Which rows are in the count, if not all. */
  counted?: SQL;
}

const lockTheVideos = (tx: Db, ids: string[]) => lockVideos(tx, inArray(videos.id, ids));

const TRACES: Trace[] = [
  {
    own: likes.userId,
    target: likes.videoId,
    count: videos.likeCount,
    async lock(tx, ids) {
      const owners = (await lockTheVideos(tx, ids)).map((video) => video.ownerId);
      await lockUsers(tx, owners);
    },
  },
  { own: shares.userId, target: shares.videoId, count: videos.shareCount, lock: lockTheVideos },
  {
    own: comments.authorId,
    target: comments.videoId,
    count: videos.commentCount,
    lock: lockTheVideos,
    counted: eq(comments.status, 'visible'),
  },
  {
    own: commentLikes.userId,
    target: commentLikes.commentId,
    count: comments.likeCount,
    lock(tx, ids) {
      const under = tx.select({ id: comments.videoId }).from(comments);
      return lockVideos(tx, inArray(videos.id, under.where(inArray(comments.id, ids))));
    },
  },
  {
    own: follows.followerId,
    target: follows.followeeId,
    count: users.followerCount,
    lock: lockUsers,
  },
  {
    own: follows.followeeId,
    target: follows.followerId,
    count: users.followingCount,
    lock: lockUsers,
  },
];

/** Takes back one batch with its counts, and tells whether there was any. */
async function retractBatch(tx: Db, userId: string, trace: Trace): Promise<boolean> {
  const { own, target, count, counted = sql`true` } = trace;
  const batch = await queryRows<{ id: string }>(
    tx,
    sql`select ${target} as id from ${own.table} where ${own} = ${userId} limit ${BATCH_SIZE}`,
  );
  const targetIds = batch.map(({ id }) => id);
  if (targetIds.length === 0) return false;
  await trace.lock(tx, targetIds);

  // An owner's total is the sum of their videos' likes.
  const ownersToo = sql`update ${users} set like_count = like_count - lost.amount
    from (
      select owner_id, sum(amount) as amount from gone join ${videos} using (id) group by owner_id
    ) lost where id = lost.owner_id`;
  await tx.execute(sql`
    with deleted as (
      delete from ${own.table} where ${own} = ${userId} and ${inArray(target, targetIds)}
      returning ${target} as id, ${counted} as counted
    ), gone as (
      select id, count(*) as amount from deleted where counted group by id
    ), lowered as (
      update ${count.table} set ${sql.identifier(toSnakeCase(count.name))} = ${count} - amount
      from gone where gone.id = ${count.table}.id
    ) ${count === videos.likeCount ? ownersToo : sql`select`}`);
  return true;
}

/** Every step can be repeated, so an erasure that was cut short goes on at the next run. */
async function erase(db: Db, user: UserRow): Promise<void> {
  const own = await db.select({ id: videos.id }).from(videos).where(eq(videos.ownerId, user.id));
  for (const { id } of own) await db.transaction((tx) => deleteVideo(tx, id));
  for (const trace of TRACES) {
    while (await db.transaction((tx) => retractBatch(tx, user.id, trace)));
  }
  await db.transaction(async (tx) => {
    await deleteUploadsOf(tx, user.id);
    await discardFiles(tx, [avatarFolderKey(user.id)]);
    // Every other row goes with this one. What stays is only the record that it was done.
    await tx.delete(users).where(eq(users.id, user.id));
    const { id, deletionRequestedAt } = user;
    await tx.insert(users).values({ id, email: id, status: 'deleted', deletionRequestedAt });
  });
}

export async function eraseLeavers({ db }: { db: Db }): Promise<void> {
  const leavers = await db.select().from(users).where(eq(users.status, 'deletionRequested'));
  for (const user of leavers) await erase(db, user);
}

/** Hides the user and signs them out everywhere at once. The next hourly run erases them. */
export async function requestDeletion(tx: Db, userId: string): Promise<void> {
  await tx
    .update(users)
    .set({ status: 'deletionRequested', deletionRequestedAt: sql`now()` })
    .where(and(eq(users.id, userId), eq(users.status, 'active')));
  await endAllSessions(tx, userId);
}
