import PgBoss from 'pg-boss';
import type { Logger } from 'pino';

import type { Database } from '../db/database';

export const RENDER_QUEUE = 'render';
export const HOURLY_QUEUE = 'hourly';

export async function startJobQueue(database: Database, log: Logger): Promise<PgBoss> {
  const jobs = new PgBoss({ db: database, schedule: false });
  jobs.on('error', (err) => log.error({ err }, 'the job queue failed'));
  await jobs.start();
  const existing = (await jobs.getQueues()).map((queue) => queue.name);
  const queues: PgBoss.Queue[] = [
    // `short` keeps one waiting job for each video. Leases, not pg-boss, retry a render.
    { name: RENDER_QUEUE, policy: 'short', retryLimit: 0, expireInSeconds: 60 * 60 },
    { name: HOURLY_QUEUE, retryLimit: 2, retryDelay: 60, expireInSeconds: 30 * 60 },
  ];
  for (const queue of queues) {
    if (!existing.includes(queue.name)) await jobs.createQueue(queue.name, queue);
  }
  return jobs;
}
