import { randomUUID } from 'node:crypto';

import { sql, type SQL } from 'drizzle-orm';
import { integer, text, timestamp } from 'drizzle-orm/pg-core';

export const idColumn = () => text().primaryKey().$defaultFn(randomUUID);
/** Whole milliseconds, so that a time survives the trip through a `Date` and a cursor. */
export const timeColumn = () => timestamp({ withTimezone: true, precision: 3 });
export const createdAtColumn = () => timeColumn().notNull().defaultNow();
export const countColumn = () => integer().notNull().default(0);
export const wordsColumn = () =>
  text()
    .array()
    .notNull()
    .default(sql`'{}'`);

/** Every search reads a GIN index's unsorted new entries whole, which are 4 MB by default. */
export const FEW_PENDING_ENTRIES = { gin_pending_list_limit: 128 };

/** By the database's clock, which every machine shares. Negative for the past. */
export const secondsFromNow = (seconds: number): SQL<Date> =>
  sql`now() + make_interval(secs => ${seconds})`;
export const daysAgo = (days: number): SQL<Date> => secondsFromNow(-days * 24 * 60 * 60);
