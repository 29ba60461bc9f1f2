import { REPORTS_TO_REVIEW, type NewReport } from '@svs/api';
import { and, eq } from 'drizzle-orm';

import { theRow, type Db } from '../../db/database';
import { ApiError, notFound } from '../../http/api-error';
import { inGoodStanding } from '../accounts/standing';
import type { UserRow } from '../accounts/tables';
import { lockShownComment } from '../comments/write-comments';
import { notifyOfModeration } from '../inbox/notify';
import { findProfile } from '../profiles/find-profile';
import { lockVideos } from '../social/counts';
import { videos } from '../videos/tables';
import { visibleTo } from '../videos/visibility';
import { reports, type ReportRow } from './tables';

export const openReportsOn = (targetId: string) =>
  and(eq(reports.targetId, targetId), eq(reports.status, 'open'));

/** Who answers for the target. The reporter must be able to see it. */
async function findAccused(tx: Db, reporter: UserRow, { targetType, targetId }: NewReport) {
  if (targetType === 'user') return (await findProfile(tx, reporter, targetId)).user.id;
  if (targetType === 'comment') return (await lockShownComment(tx, reporter, targetId)).authorId;
  const [video] = await lockVideos(tx, and(eq(videos.id, targetId), visibleTo(reporter)));
  if (!video) throw notFound('video');
  return video.ownerId;
}

export async function isReportedEnough(tx: Db, videoId: string): Promise<boolean> {
  const counted = and(openReportsOn(videoId), inGoodStanding(reports.reporterId));
  return (await tx.$count(reports, counted)) >= REPORTS_TO_REVIEW;
}

async function reviewIfReportedEnough(tx: Db, videoId: string): Promise<void> {
  if (!(await isReportedEnough(tx, videoId))) return;
  const [video] = await tx
    .update(videos)
    .set({ status: 'underReview', decidedAt: null })
    .where(and(eq(videos.id, videoId), eq(videos.status, 'live')))
    .returning();
  if (!video) return;
  await notifyOfModeration(tx, { userId: video.ownerId, videoId, outcome: 'videoUnderReview' });
}

/**
 * A person has one report on a target, and may reword it while it is open. A decision closes it
 * for good, unless it is about a user, who can go on to do something new.
 */
export async function fileReport(tx: Db, reporter: UserRow, filed: NewReport): Promise<ReportRow> {
  const accusedId = await findAccused(tx, reporter, filed);
  if (accusedId === reporter.id) {
    throw new ApiError('invalid_request', "You can't report yourself or what you posted.");
  }
  const wording = { reason: filed.reason, note: filed.note || null };
  await tx
    .insert(reports)
    .values({ ...filed, ...wording, accusedId, reporterId: reporter.id })
    .onConflictDoUpdate({
      target: [reports.targetId, reports.reporterId],
      set: { ...wording, status: 'open' },
      setWhere: filed.targetType === 'user' ? undefined : eq(reports.status, 'open'),
    });
  if (filed.targetType === 'video') await reviewIfReportedEnough(tx, filed.targetId);
  const own = and(eq(reports.targetId, filed.targetId), eq(reports.reporterId, reporter.id));
  return theRow(await tx.select().from(reports).where(own));
}
