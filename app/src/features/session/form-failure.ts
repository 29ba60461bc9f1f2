import { asCallFailure } from '@/utils/call-failure';

/** A form's main button offers Retry after a call that got no answer. */
export const wentUnanswered = (error: unknown): boolean =>
  ['timeout', 'offline'].includes(asCallFailure(error).code);
