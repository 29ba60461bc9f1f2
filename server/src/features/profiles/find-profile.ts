import { and, eq, or, sql } from 'drizzle-orm';

import type { Db } from '../../db/database';
import type { Viewer } from '../../http/api';
import { notFound } from '../../http/api-error';
import { inGoodStanding } from '../accounts/standing';
import { users } from '../accounts/tables';
import { blocks } from '../social/tables';
import { isFollowedBy, personVisibleTo } from '../videos/visibility';

/** Whoever blocked a user still finds their profile, without its videos, to unblock or report them. */
export async function findProfile(db: Db, viewer: Viewer, id: string) {
  const asked = sql`${id}::text`;
  const blocked = sql<boolean>`exists (
    select from ${blocks} where blocker_id = ${viewer?.id ?? null} and blocked_id = ${asked}
  )`;
  const [found] = await db
    .select({ user: users, followed: isFollowedBy(viewer, asked), blocked })
    .from(users)
    .where(
      and(
        eq(users.id, id),
        or(personVisibleTo(viewer, asked), and(blocked, inGoodStanding(asked))),
      ),
    );
  if (!found) throw notFound('user');
  return found;
}
