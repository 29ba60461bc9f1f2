import { VIDEO_CATEGORIES, type Category } from '@svs/api';
import { sql, type SQL } from 'drizzle-orm';

import { queryRows, type Db } from '../../db/database';
import { videos } from '../videos/tables';
import type { Affinities } from './affinity';
import { feedScore, oldestWithBonus, WEIGHTS } from './score';

export interface Ranking {
  /** A condition on `videos`. It must ask for live ones, which are all that the indexes hold. */
  eligible: SQL;
  affinities: Affinities;
  count: number;
  now: Date;
}

interface Candidate {
  id: string;
  category: Category;
  quality: number;
  score: number;
}

/** Widens each bound, so that rounding never leaves out a video that is level with it. */
const ROUNDING = 1e-12;

function bestOf(candidates: Candidate[], count: number): Candidate[] {
  const distinct = [...new Map(candidates.map((video) => [video.id, video])).values()];
  return distinct.sort((a, b) => b.score - a.score || (a.id < b.id ? 1 : -1)).slice(0, count);
}

/** Runs `scan` once for each row of `perCategory`, which it knows as `taste`. */
function scanCategories(db: Db, ranking: Ranking, perCategory: object[], scan: SQL) {
  const score = feedScore(videos, sql`taste.affinity`, ranking.now);
  return queryRows<Candidate>(
    db,
    sql`select found.id, taste.category, found.quality, found.score
      from json_to_recordset(${JSON.stringify(perCategory)}::text::json)
        as taste(category text, affinity float8, lowest float8, oldest timestamptz),
      lateral (
        select ${videos.id}, ${videos.quality}, ${score} as score from ${videos}
        where ${videos.category} = taste.category and ${ranking.eligible} ${scan}
        limit ${ranking.count}
      ) found`,
  );
}

/**
 * The ids with the highest feed scores, best first: the same as scoring every video, at the cost
 * of a few. Each category's highest in quality and its newest set a score to beat, and then only
 * the videos that are good and new enough to beat it are scored.
 */
export async function bestVideoIds(db: Db, ranking: Ranking): Promise<string[]> {
  const { affinities, count, now } = ranking;
  const tastes = VIDEO_CATEGORIES.map((category) => ({ category, affinity: affinities[category] }));
  const [highest, newest] = await Promise.all([
    scanCategories(
      db,
      ranking,
      tastes,
      sql`order by ${videos.quality} desc, ${videos.createdAt} desc`,
    ),
    scanCategories(db, ranking, tastes, sql`order by ${videos.createdAt} desc`),
  ]);
  const leaders = bestOf([...highest, ...newest], count);
  const toBeat = (leaders.at(-1)?.score ?? 0) - ROUNDING;

  const open = tastes.flatMap((taste) => {
    const seen = highest.filter((video) => video.category === taste.category);
    if (seen.length < count) return [];
    const bestUnseen = Math.min(...seen.map((video) => video.quality));
    const needed = toBeat - WEIGHTS.affinity * taste.affinity;
    const lowest = needed - WEIGHTS.recency;
    if (lowest > bestUnseen) return [];
    return { ...taste, lowest, oldest: oldestWithBonus(needed - bestUnseen, now) };
  });
  const challengers =
    open.length === 0
      ? []
      : await scanCategories(
          db,
          ranking,
          open,
          sql`and ${videos.quality} >= taste.lowest and ${videos.createdAt} >= taste.oldest
            and ${feedScore(videos, sql`taste.affinity`, now)} >= ${toBeat}
            order by score desc`,
        );
  return bestOf([...leaders, ...challengers], count).map((video) => video.id);
}
