import { randomBytes } from 'node:crypto';

import { emailSchema, normalizeHandle } from '@svs/api';
import { eq } from 'drizzle-orm';

import type { Db } from '../../db/database';
import type { OperatorCommand } from '../../feature';
import { OperatorError } from '../../operator/operator-error';
import { changeStanding } from '../comments/change-standing';
import { hashPassword } from './passwords';
import { endAllSessions } from './sessions';
import { users, type UserRow } from './tables';

/** The account that an operator means by an email or a handle. */
export async function findAccount(db: Db, typed = ''): Promise<UserRow> {
  const email = emailSchema.safeParse(typed).data;
  const [user] = await db
    .select()
    .from(users)
    .where(email ? eq(users.email, email) : eq(users.handle, normalizeHandle(typed)));
  if (!user) throw new OperatorError(`No account has the email or handle "${typed}".`);
  return user;
}

async function changeAccount(db: Db, typed: string | undefined, changes: Partial<UserRow>) {
  const user = await findAccount(db, typed);
  await db.update(users).set(changes).where(eq(users.id, user.id));
  return user;
}

export const accountCommands: OperatorCommand[] = [
  {
    usage: 'grant-moderator <account>',
    description: 'make the account with this email or handle a moderator',
    async run({ db }, { args }) {
      const user = await changeAccount(db, args[0], { role: 'moderator' });
      return `${user.email} is now a moderator.`;
    },
  },
  {
    usage: 'revoke-moderator <account>',
    description: 'take the moderator role away',
    async run({ db }, { args }) {
      const user = await changeAccount(db, args[0], { role: 'user' });
      return `${user.email} is not a moderator now.`;
    },
  },
  {
    usage: 'reset-password <account>',
    description: 'give an account a new random password, and sign it out everywhere',
    async run({ db }, { args }) {
      const password = randomBytes(10).toString('hex');
      const passwordHash = await hashPassword(password);
      const user = await db.transaction(async (tx) => {
        const changed = await changeAccount(tx, args[0], { passwordHash });
        await endAllSessions(tx, changed.id);
        return changed;
      });
      return `The new password of ${user.email} is: ${password}`;
    },
  },
  {
    usage: 'reinstate <account>',
    description: 'bring back an account that a moderator removed',
    async run({ db }, { args }) {
      const user = await findAccount(db, args[0]);
      await db.transaction((tx) => changeStanding(tx, user.id, { removedAt: null }));
      return `${user.email} ${user.removedAt ? 'is reinstated' : 'had not been removed'}.`;
    },
  },
];
