import { sql, type SQL } from 'drizzle-orm';

import type { Db } from './database';

/**
 * For the statements that run most often. Building and planning one takes several times as long as
 * running it, so Drizzle builds it once, and each PostgreSQL connection plans it once.
 */
export function prepared<Statement>(
  name: string,
  build: (db: Db) => { prepare(name: string): Statement },
): (db: Db) => Statement {
  const built = new WeakMap<Db, Statement>();
  return (db) => {
    const statement = built.get(db) ?? build(db).prepare(name);
    built.set(db, statement);
    return statement;
  };
}

/**
 * A value that a prepared statement is given on each run. The subquery hides it from PostgreSQL,
 * which would otherwise plan again for every value, so the one plan must suit them all.
 */
export const given = (name: string, type = 'text'): SQL =>
  sql`(select ${sql.placeholder(name)}::${sql.raw(type)})::${sql.raw(type)}`;

/**
 * For the `returning` of a lone write that a crash of the database may undo without harm. Its
 * commit then does not wait for the disk.
 */
export const SKIP_FLUSH = { skipFlush: sql`set_config('synchronous_commit', 'off', true)` };
