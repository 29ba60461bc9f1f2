import { onlineManager } from '@tanstack/react-query';

/** Resolves when `begin` calls back or the signal is aborted. `begin` returns how to undo itself. */
function waitFor(signal: AbortSignal, begin: (done: () => void) => () => void): Promise<void> {
  return new Promise((resolve) => {
    if (signal.aborted) return resolve();
    const done = () => {
      undo();
      signal.removeEventListener('abort', done);
      resolve();
    };
    const undo = begin(done);
    signal.addEventListener('abort', done);
  });
}

export const pause = (ms: number, signal: AbortSignal): Promise<void> =>
  waitFor(signal, (done) => {
    const timer = setTimeout(done, ms);
    return () => clearTimeout(timer);
  });

export async function untilServerAnswers(signal: AbortSignal): Promise<void> {
  if (!onlineManager.isOnline()) await waitFor(signal, (done) => onlineManager.subscribe(done));
}
