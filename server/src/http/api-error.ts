import { ERROR_STATUS, type ErrorCode } from '@svs/api';

/** A refusal whose message is a sentence fit to show the user. `details` go beside `error`. */
export class ApiError extends Error {
  readonly statusCode: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details?: object,
  ) {
    super(message);
    this.statusCode = ERROR_STATUS[code];
  }
}

export const storageFull = (): ApiError =>
  new ApiError('storage_full', 'The server has run out of space. Try again later.');

/** Also for what exists but is not the caller's to see, so that the two cannot be told apart. */
export const notFound = (thing: string): ApiError =>
  new ApiError('not_found', `That ${thing} was not found.`);
