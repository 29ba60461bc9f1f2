import type { Logger } from 'pino';

export interface Repeating {
  /** Runs the task now or, if it is running, again as soon as it ends. */
  wake(): void;
  /** Resolves once the task is not running and never will again. */
  stop(): Promise<void>;
}

/** Runs a task now and again after each pause. A failure is logged, and does not end the repeats. */
export function repeat(log: Logger, pauseMs: number, task: () => Promise<unknown>): Repeating {
  let stopped = false;
  let woken = false;
  let endPause = () => {};

  const running = (async () => {
    while (!stopped) {
      woken = false;
      await task().catch((err) => log.error({ err }, 'a background task failed'));
      await new Promise<void>((resolve) => {
        const timer = setTimeout(resolve, woken || stopped ? 0 : pauseMs);
        endPause = () => {
          clearTimeout(timer);
          resolve();
        };
      });
    }
  })();

  return {
    wake() {
      woken = true;
      endPause();
    },
    stop() {
      stopped = true;
      endPause();
      return running;
    },
  };
}
