import { z } from 'zod';

import { errorReplySchema } from './errors';

const GIGABYTE = 1024 ** 3;
export const LARGEST_UPLOAD_BYTES = 2 * GIGABYTE;
/** What one user may have waiting on the server. A post's uploads stop counting once it is rendered. */
export const MOST_WAITING_BYTES = 8 * GIGABYTE;
export const MOST_WAITING_UPLOADS = 2000;

export const newUploadSchema = z.object({
  size: z.int({ error: 'The size must be a whole number of bytes.' }).min(1, 'That file is empty.'),
});
export const createdUploadSchema = z.object({ id: z.string() });
export const uploadStateSchema = z.object({ offset: z.int(), size: z.int() });
export const chunkQuerySchema = z.object({
  offset: z
    .string()
    .regex(/^\d{1,15}$/, 'The offset must be a whole number of bytes.')
    .transform(Number),
});
export const chunkReplySchema = z.object({ offset: z.int() });
/** The 409 of a chunk that does not start at the committed offset, which it gives. */
export const offsetMismatchSchema = errorReplySchema.extend({ offset: z.int() });

export type UploadState = z.output<typeof uploadStateSchema>;

const UPLOAD_SCHEME = 'upload:';

/** How a posted edit names an uploaded file. */
export const uploadUri = (uploadId: string): string => UPLOAD_SCHEME + uploadId;
export const uploadIdOf = (uri: string): string | null =>
  uri.startsWith(UPLOAD_SCHEME) ? uri.slice(UPLOAD_SCHEME.length) : null;
