import { z } from 'zod';

import { idSchema, listOf, pageQuerySchema } from '../lists';
import { typedText } from '../text';
import { userSummarySchema } from '../users';

export const LONGEST_COMMENT = 150;
export const COMMENT_STATUSES = ['visible', 'removed'] as const;
export const COMMENT_ORDERS = ['newest', 'top'] as const;
export type CommentOrder = (typeof COMMENT_ORDERS)[number];

export const commentTextSchema = typedText('A comment', LONGEST_COMMENT).min(1, 'Write a comment.');
export const newCommentSchema = z.object({ videoId: idSchema, text: commentTextSchema });

/** `top` puts the most liked first. */
export const commentListQuerySchema = pageQuerySchema.extend({
  sort: z.enum(COMMENT_ORDERS).default('newest'),
});

export const commentSchema = z
  .object({
    id: z.string(),
    videoId: z.string(),
    authorId: z.string(),
    author: userSummarySchema,
    text: z.string(),
    status: z.enum(COMMENT_STATUSES),
    likeCount: z.int(),
    /** Whether the caller likes the comment. */
    liked: z.boolean(),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'Comment' });

export const commentListSchema = listOf(commentSchema);

export type VideoComment = z.output<typeof commentSchema>;
