import { z } from 'zod';

import { categorySchema } from './categories';

export const USER_ROLES = ['user', 'moderator'] as const;
export const USER_STATUSES = ['active', 'deletionRequested', 'deleted'] as const;

/** What a video, a comment or a notification shows of a person. */
export const userSummarySchema = z
  .object({
    id: z.string(),
    /** Null between signing up and choosing one. */
    handle: z.string().nullable(),
    displayName: z.string(),
    avatarUrl: z.string().nullable(),
  })
  .meta({ id: 'UserSummary' });

export const userSchema = userSummarySchema
  .extend({
    bio: z.string(),
    avatarKey: z.string().nullable(),
    interests: z.array(categorySchema),
    role: z.enum(USER_ROLES),
    followerCount: z.int(),
    followingCount: z.int(),
    likeCount: z.int(),
    status: z.enum(USER_STATUSES),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'User' });

/** The signed-in user, as only they see themselves. */
export const ownUserSchema = userSchema
  .extend({
    email: z.string(),
    /** False for an account that signs in only with Google. */
    hasPassword: z.boolean(),
  })
  .meta({ id: 'OwnUser' });

export type UserSummary = z.output<typeof userSummarySchema>;
export type User = z.output<typeof userSchema>;
export type OwnUser = z.output<typeof ownUserSchema>;
