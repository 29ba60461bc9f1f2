import type { RenditionName } from '@svs/api';

import { bandwidth } from './bandwidth';
import type { Surface, SurfaceReading } from './surface-type';

const READ_EVERY_MS = 200;
/** With this much in hand a video plays on, and the link is free for the next. */
const PRELOAD_MS = 4_000;
/** A download is timed for no longer than this, so that a slow link is noticed soon. */
const LONGEST_TIMING_MS = 3_000;
/** The last reading of a lap is short of its end, and so is the end of a downloaded file. */
const END_SLACK_MS = 2 * READ_EVERY_MS;

export interface Watch {
  watchedMs: number;
  completed: boolean;
}

interface ViewingOptions {
  url: string;
  durationMs: number;
  /** Given for a download that says something about the link, which one from a cache does not. */
  timedAs?: RenditionName;
  onState: (state: SurfaceReading['state']) => void;
  onPreloaded: () => void;
}

/**
 * One video's stay in a player. It asks the player for its state rather than listening, since the
 * platforms send different events, and some none while paused.
 */
export class Viewing {
  private readonly startedAt = Date.now();
  private readonly timer = setInterval(() => this.check(), READ_EVERY_MS);
  private phase: 'opening' | 'loading' | 'preloaded' | 'closed' = 'opening';
  private state: SurfaceReading['state'] = 'waiting';
  private timed = false;
  private playing = false;
  private positionMs = 0;
  private watch: Watch | null = null;

  constructor(
    private readonly surface: Surface,
    private readonly options: ViewingOptions,
  ) {
    // While a player swaps videos it reports the old position and ignores `play`.
    surface.load(options.url).then(
      () => {
        if (this.phase === 'closed') return;
        this.phase = 'loading';
        if (this.playing) surface.play();
      },
      () => this.phase !== 'closed' && options.onState('failed'),
    );
  }

  setPlaying(playing: boolean): void {
    if (playing === this.playing) return;
    if (!playing) this.check();
    this.playing = playing;
    if (this.phase === 'opening') return;
    if (playing) this.surface.play();
    else this.surface.pause();
    if (playing) this.check();
  }

  rewind(): void {
    this.positionMs = 0;
    if (this.phase !== 'opening' && this.surface.read().positionMs > 0) this.surface.rewind();
  }

  /** What was watched since the last time of asking. Null if the video never played. */
  takeWatch(): Watch | null {
    const { watch } = this;
    this.watch = null;
    return watch;
  }

  /** Leaves the player alone, which may already have been released. */
  close(): void {
    this.phase = 'closed';
    clearInterval(this.timer);
  }

  private check(): void {
    if (this.phase !== 'loading' && !(this.phase === 'preloaded' && this.playing)) return;
    const { state, positionMs, bufferedMs, loadingSince = this.startedAt } = this.surface.read();
    if (state !== this.state) this.options.onState((this.state = state));
    if (state === 'failed') return;
    if (this.phase === 'loading') this.followDownload(bufferedMs, Date.now() - loadingSince);
    if (this.playing && state === 'ready') this.followPosition(positionMs);
  }

  private followDownload(bufferedMs: number, tookMs: number): void {
    const { durationMs, timedAs, onPreloaded } = this.options;
    const enough = bufferedMs >= Math.min(PRELOAD_MS, durationMs - END_SLACK_MS);
    if (timedAs && !this.timed && (enough || (this.playing && tookMs >= LONGEST_TIMING_MS))) {
      this.timed = true;
      bandwidth.noteDownload(timedAs, bufferedMs, tookMs);
    }
    if (!enough) return;
    this.phase = 'preloaded';
    onPreloaded();
  }

  private followPosition(positionMs: number): void {
    const { durationMs } = this.options;
    const looped = positionMs < this.positionMs - END_SLACK_MS;
    const watch = (this.watch ??= { watchedMs: 0, completed: false });
    watch.watchedMs += Math.max(0, positionMs - this.positionMs + (looped ? durationMs : 0));
    watch.completed ||= looped || positionMs >= durationMs - END_SLACK_MS;
    this.positionMs = positionMs;
  }
}
