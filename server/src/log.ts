import { destination, pino, type DestinationStream, type Logger } from 'pino';

import type { Settings } from './settings';

/** A failed query's message and fields list its parameters, so only the cause beneath is kept. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { message: String(error) };
  if ('params' in error && error.cause) return describeError(error.cause);
  const { name, message, stack, code } = error as NodeJS.ErrnoException;
  return { name, message, code, stack };
}

/** Unbuffered, since pino's flush at exit retries for ever once the log's reader has gone. */
export const createLog = (
  level: Settings['LOG_LEVEL'],
  stream: DestinationStream = destination({ sync: true }),
): Logger =>
  pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      serializers: { err: describeError },
    },
    stream,
  );
