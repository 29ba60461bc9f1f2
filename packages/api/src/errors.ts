import { z } from 'zod';

/** Programs act on `code`. `message` is a sentence that can be shown to the user as it is. */
export const errorReplySchema = z
  .object({ error: z.object({ code: z.string(), message: z.string() }) })
  .meta({ id: 'Error' });

export type ErrorReply = z.output<typeof errorReplySchema>;

/** Every error code, with the HTTP status that it travels under. */
export const ERROR_STATUS = {
  invalid_request: 400,
  invalid_edit: 400,
  unauthorized: 401,
  wrong_credentials: 401,
  forbidden: 403,
  account_suspended: 403,
  quota_exceeded: 403,
  not_found: 404,
  upload_not_found: 404,
  conflict: 409,
  email_taken: 409,
  handle_taken: 409,
  offset_mismatch: 409,
  too_large: 413,
  unsupported_media_type: 415,
  range_not_satisfiable: 416,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
  storage_full: 507,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;
