/** The three ways in which the ranking reads a category. Each gives only what may be shown. */
import type { Category } from '@svs/api';
import { sql, type SQL } from 'drizzle-orm';

import { daysAgo } from '../../db/columns';
import type { Db } from '../../db/database';
import { given, prepared } from '../../db/prepared';
import type { Viewer } from '../../http/api';
import { videos } from '../videos/tables';
import { forViewer, GIVEN_VIEWER, listedFor } from '../videos/visibility';
import { feedScore } from './score';
import { feedPages, watchEvents } from './tables';

export const SEEN_DAYS = 7;

export interface Asked {
  viewer: Viewer;
  /** What the scroll's pages so far have held is left out, like what the viewer has seen. */
  scrollId: string;
  pagesGiven: number;
  count: number;
  now: Date;
}

export interface Candidate {
  id: string;
  category: Category;
  quality: number;
  score: number;
}

const SCORE = feedScore(videos, sql`taste.affinity`, given('now', 'timestamptz'));
/** Names only what `videos_best` holds, so that a long scan need not read the table. */
const IN_CATEGORY = sql`select
    id, quality, created_at, owner_id, visibility, 'live' as status, ${SCORE} as score
  from ${videos} where category = taste.category and status = 'live'`;
const NOT_GIVEN = sql`${videos.id} not in (
  select unnest(video_ids) from ${feedPages}
  where scroll_id = ${given('scrollId')} and number <= ${given('pagesGiven', 'int')}
)`;
const SEEN = sql`select video_id from ${watchEvents}
  where user_id = ${GIVEN_VIEWER.id} and at > ${daysAgo(SEEN_DAYS)}`;
/** Looks each video up, which suits a scan that meets few that were seen. */
const UNSEEN_BY_LOOK_UP = sql`not exists (${SEEN} and video_id = ${videos.id} offset 0)`;
/** Reads the viewer's week once, which suits a scan that may pass over thousands. */
const UNSEEN_BY_SET = sql`${videos.id} not in (${SEEN})`;

/** Runs once for each row of `tastes`. */
function categoryScan(name: string, scan: { source: SQL; order: SQL; unseen: SQL }) {
  const statement = prepared(name, (db) =>
    db
      .select({
        id: sql<string>`found.id`,
        category: sql<Category>`taste.category`,
        quality: sql<number>`found.quality`,
        score: sql<number>`found.score`,
      })
      .from(
        sql`json_to_recordset(${given('tastes')}::json) as taste(
        category text, affinity float8,
        lowest float8, highest float8, oldest timestamptz, "toBeat" float8
      ), lateral (
        select id, quality, score from (${scan.source}) ${videos}
        where ${NOT_GIVEN} and ${scan.unseen} and ${listedFor(GIVEN_VIEWER)}
        order by ${scan.order} limit ${given('count', 'int')}
      ) found`.inlineParams(),
      ),
  );
  return (db: Db, asked: Asked, tastes: object[]): Promise<Candidate[]> =>
    statement(db).execute({ ...asked, ...forViewer(asked.viewer), tastes: JSON.stringify(tastes) });
}

export const scanHighest = categoryScan('highest in quality', {
  source: IN_CATEGORY,
  order: sql`quality desc, created_at desc`,
  unseen: UNSEEN_BY_SET,
});

export const scanNewest = categoryScan('newest', {
  source: IN_CATEGORY,
  order: sql`created_at desc`,
  unseen: UNSEEN_BY_LOOK_UP,
});

export const scanChallengers = categoryScan('challengers', {
  // Sorted first, so that only the best few are checked against the viewer.
  source: sql`${IN_CATEGORY} and quality between taste.lowest and taste.highest
    and created_at >= taste.oldest and ${SCORE} >= taste."toBeat" order by score desc offset 0`,
  order: sql`score desc`,
  unseen: UNSEEN_BY_LOOK_UP,
});
