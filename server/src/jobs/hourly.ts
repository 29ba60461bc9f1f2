import type { Feature } from '../feature';
import type { Services } from '../services';
import { HOURLY_QUEUE } from './queue';
import { repeat, type Repeating } from './repeat';

const HOUR_SECONDS = 60 * 60;
const CHECK_MS = 60_000;

/**
 * Every worker offers every job each minute, and pg-boss takes one offer of each in an hour. Unlike
 * a cron schedule, that also serves a server which is only ever up for a few minutes.
 */
export function runHourlyJobs(services: Services, features: Feature[]): Repeating {
  const { jobs, log } = services;
  const byName = new Map(features.flatMap((feature) => Object.entries(feature.hourly ?? {})));

  return repeat(log, CHECK_MS, async () => {
    for (const name of byName.keys()) {
      await jobs.send(
        HOURLY_QUEUE,
        { name },
        { singletonKey: name, singletonSeconds: HOUR_SECONDS },
      );
    }
    for (;;) {
      const [job] = await jobs.fetch<{ name: string }>(HOURLY_QUEUE);
      if (!job) return;
      try {
        await byName.get(job.data.name)?.(services);
        await jobs.complete(HOURLY_QUEUE, job.id);
      } catch (err) {
        log.error({ err, job: job.data.name }, 'an hourly job failed');
        await jobs.fail(HOURLY_QUEUE, job.id);
      }
    }
  });
}
