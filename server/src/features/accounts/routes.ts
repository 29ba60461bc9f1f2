import {
  changePasswordSchema,
  chooseHandleSchema,
  logInSchema,
  ownUserSchema,
  refreshTokenBodySchema,
  sessionSchema,
  signUpSchema,
} from '@svs/api';
import { and, eq } from 'drizzle-orm';

import { isUniqueViolation, theRow } from '../../db/database';
import type { Api } from '../../http/api';
import { ApiError } from '../../http/api-error';
import { limitWrongPasswords, RATE_LIMITS } from '../../http/rate-limits';
import type { Services } from '../../services';
import { bearerTokenOf, requireUser } from './access';
import { hashPassword, passwordMatches } from './passwords';
import { presentOwnUser } from './present-user';
import { endOtherSessions, endSession, refreshSession, signedOut, startSession } from './sessions';
import { users } from './tables';

export function accountRoutes(api: Api, services: Services): void {
  const { db } = services;
  const signingIn = { access: 'anonymous', rateLimit: RATE_LIMITS.signIn } as const;
  const wrongPasswords = limitWrongPasswords(api);

  api.post(
    '/auth/signup',
    {
      config: signingIn,
      schema: {
        summary: 'Create an account',
        body: signUpSchema,
        response: { 200: sessionSchema },
      },
    },
    async ({ body }, reply) => {
      const [user] = await db
        .insert(users)
        .values({ email: body.email, passwordHash: await hashPassword(body.password) })
        .onConflictDoNothing()
        .returning();
      if (!user) throw new ApiError('email_taken', 'That email already has an account. Sign in.');
      return startSession(services, reply, user);
    },
  );

  api.post(
    '/auth/login',
    {
      config: signingIn,
      schema: { summary: 'Sign in', body: logInSchema, response: { 200: sessionSchema } },
    },
    async (request, reply) => {
      const { email, password } = request.body;
      await wrongPasswords.countTry(reply);
      const [user] = await db.select().from(users).where(eq(users.email, email));
      if (!(await passwordMatches(password, user?.passwordHash)) || !user) {
        throw new ApiError('wrong_credentials', 'That email and password do not match.');
      }
      await wrongPasswords.forgiveTry(request);
      return startSession(services, reply, user);
    },
  );

  api.post(
    '/auth/refresh',
    {
      config: { access: 'anonymous' },
      schema: {
        summary: 'Exchange a refresh token for new tokens',
        body: refreshTokenBodySchema,
        response: { 200: sessionSchema },
      },
    },
    ({ body }, reply) => refreshSession(services, reply, body.refreshToken),
  );

  api.post(
    '/auth/logout',
    {
      config: { access: 'anonymous' },
      schema: {
        summary: 'End the session of the refresh token, or else of the access token',
        body: refreshTokenBodySchema.partial().nullish(),
      },
    },
    async (request, reply) => {
      await endSession(services, reply, request.body?.refreshToken ?? bearerTokenOf(request));
      return reply.code(204).send();
    },
  );

  api.get(
    '/me',
    {
      config: { access: 'user' },
      schema: { summary: 'The signed-in user', response: { 200: ownUserSchema } },
    },
    (request) => presentOwnUser(request, requireUser(request)),
  );

  api.put(
    '/me/password',
    {
      config: { access: 'user', rateLimit: RATE_LIMITS.heavy },
      schema: {
        summary: 'Change the password, and end every other sign-in',
        body: changePasswordSchema,
      },
    },
    async (request, reply) => {
      const { id, passwordHash: oldHash } = requireUser(request);
      const caller = await services.tokens.verify(bearerTokenOf(request) ?? '', ['access']);
      if (!caller) throw signedOut();
      if (oldHash === null) {
        throw new ApiError('conflict', 'This account signs in with Google, and has no password.');
      }
      const wrong = new ApiError('wrong_credentials', 'That is not your current password.');
      if (!(await passwordMatches(request.body.currentPassword, oldHash))) throw wrong;
      const passwordHash = await hashPassword(request.body.newPassword);
      await db.transaction(async (tx) => {
        // An operator's reset that came while the hash was being made must stand.
        const unchanged = and(eq(users.id, id), eq(users.passwordHash, oldHash));
        const [changed] = await tx.update(users).set({ passwordHash }).where(unchanged).returning();
        if (!changed) throw wrong;
        await endOtherSessions(tx, id, caller.sessionId);
      });
      return reply.code(204).send();
    },
  );

  api.put(
    '/me/handle',
    {
      config: { access: 'user' },
      schema: {
        summary: 'Choose a handle and interests',
        body: chooseHandleSchema,
        response: { 200: ownUserSchema },
      },
    },
    async (request) => {
      const updated = await db
        .update(users)
        .set(request.body)
        .where(eq(users.id, requireUser(request).id))
        .returning()
        .catch((error) => {
          if (!isUniqueViolation(error)) throw error;
          throw new ApiError('handle_taken', 'That handle is taken.');
        });
      return presentOwnUser(request, theRow(updated));
    },
  );
}
