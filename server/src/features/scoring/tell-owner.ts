import type { Db } from '../../db/database';
import { notifyOfModeration } from '../inbox/notify';
import type { VideoRow } from '../videos/tables';
import type { Verdict } from './verdict';

/** Tells the owner when the score has held their video back. */
export async function tellOwner(tx: Db, video: VideoRow, status: Verdict['status']): Promise<void> {
  if (status === 'live') return;
  const outcome = status === 'removed' ? 'videoRemoved' : 'videoUnderReview';
  await notifyOfModeration(tx, { userId: video.ownerId, videoId: video.id, outcome });
}
