import { FRAME_MS } from '@svs/edit';

/** A stretch of the edit to play. An `endMs` past the edit's end means its end. */
export interface Run {
  startMs: number;
  endMs: number;
  loop: boolean;
}

/** Where the timeline is, as the players need to know it. */
export interface Playhead {
  timeMs: number;
  /** Counts loops, so that the next lap's players can be got ready beside this lap's. */
  lap: number;
  run: Run;
  moving: boolean;
}

/** The rest of this lap, and the next one if it loops. `nowMs` is the present on that lap's scale. */
export function lapsAhead({ timeMs, lap, run }: Playhead) {
  const laps = [{ lap, nowMs: timeMs, fromMs: timeMs }];
  const nowMs = timeMs - (run.endMs - run.startMs);
  return run.loop ? [...laps, { lap: lap + 1, nowMs, fromMs: run.startMs }] : laps;
}

/** The frame that is on show during playback. */
export const playingFrame = (timeMs: number): number => Math.floor(timeMs / FRAME_MS + 1e-6);

/** A monotonic clock on the timeline. Nothing that a player does ever moves it back. */
export class TimelineClock {
  lap = 0;
  private anchorMs = 0;
  private anchoredAt: number | null = null;

  standAt(timeMs: number): void {
    this.anchorMs = timeMs;
    this.anchoredAt = null;
  }

  runFrom(timeMs: number, now: number): void {
    this.anchorMs = timeMs;
    this.anchoredAt = now;
  }

  /** The time within a run, which wraps if it loops and otherwise stops at its end. */
  read(now: number, { startMs, endMs, loop }: Run): number {
    if (this.anchoredAt === null) return this.anchorMs;
    const timeMs = this.anchorMs + now - this.anchoredAt;
    if (timeMs < endMs || !loop) return Math.min(timeMs, endMs);
    this.lap += 1;
    this.runFrom(startMs + ((timeMs - endMs) % (endMs - startMs)), now);
    return this.anchorMs;
  }
}
