import { hashtagsIn, normalizeHandle, type Page, type SearchQuery } from '@svs/api';
import { and, arrayContains, desc, eq, inArray, like, or, sql, type SQL } from 'drizzle-orm';

import type { Db } from '../../db/database';
import { newestFirst } from '../../db/paging';
import type { Viewer } from '../../http/api';
import { users, type UserRow } from '../accounts/tables';
import { videos, type VideoRow } from '../videos/tables';
import { listedFor, personVisibleTo } from '../videos/visibility';
import { HANDLE_ENDINGS } from './handle-endings';
import { searchWords } from './search-words';

const MOST_PEOPLE = 10;
/** A shorter text is inside nearly every handle, so it matches only their starts. */
const SHORTEST_INFIX = 3;

/** Each word starts an entry of the vector. No word holds a quote or a backslash. */
const startsSomeOf = (vector: SQL, words: string[]): SQL =>
  sql`${vector} @@ ${words.map((word) => `'${word}':*`).join(' & ')}::tsquery`;

/** The exact handle first, then those that start with the text, each by their following. */
export async function findPeople(db: Db, viewer: Viewer, typed: string): Promise<UserRow[]> {
  const part = normalizeHandle(typed.normalize('NFKC'));
  if (!/^[a-z0-9_. ]+$/.test(part)) return [];
  // A space stands for whichever of "_" and "." the handle has, or for neither.
  const start = `${part.replaceAll('_', '\\_').replace(/ +/g, '%')}%`;
  const isShort = part.length < SHORTEST_INFIX;
  const matches = isShort
    ? like(users.handle, start)
    : and(like(users.handle, `%${start}`), startsSomeOf(HANDLE_ENDINGS, part.trim().split(/ +/)));
  // No handle is as short as that. Its many matches rank alike, so an index gives them in order.
  const closestFirst = isShort
    ? []
    : [desc(eq(users.handle, part)), desc(like(users.handle, start))];
  return db
    .select()
    .from(users)
    .where(and(matches, personVisibleTo(viewer, users.id)))
    .orderBy(...closestFirst, desc(users.followerCount), users.id)
    .limit(MOST_PEOPLE);
}

/** Each word must start a word of the caption, and each hashtag must be one of its tags. */
function captionMatches(typed: string): SQL | undefined {
  const words = searchWords(typed);
  if (words.length === 0) return undefined;
  const tags = hashtagsIn(typed);
  return and(
    startsSomeOf(sql`array_to_tsvector(${videos.searchWords})`, words),
    tags.length > 0 ? arrayContains(videos.hashtags, tags) : undefined,
  );
}

export async function findVideos(
  db: Db,
  viewer: Viewer,
  query: SearchQuery,
  people: UserRow[],
): Promise<Page<VideoRow>> {
  const { q, category } = query;
  const byPeople = inArray(
    videos.ownerId,
    people.map(({ id }) => id),
  );
  const paging = newestFirst(videos, query);
  return paging.page(
    await db
      .select()
      .from(videos)
      .where(
        and(
          q ? or(byPeople, q.startsWith('@') ? undefined : captionMatches(q)) : undefined,
          category && eq(videos.category, category),
          listedFor(viewer),
          paging.where,
        ),
      )
      .orderBy(...paging.orderBy)
      .limit(paging.limit),
  );
}
