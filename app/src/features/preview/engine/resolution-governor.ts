/** Shares of the full width. Each step has about half the pixels of the one before. */
const STEPS = [1, 0.7, 0.5, 0.35];
const WINDOW_FRAMES = 12;
const MOST_DROPPED_IN_WINDOW = 1;
const FIRST_CALM_WINDOWS = 6;
const MOST_CALM_WINDOWS = 100;

/** Lowers the resolution while playback drops frames, and tries a higher one after a calm spell. */
export class ResolutionGovernor {
  private step = 0;
  private frames = 0;
  private draws = 0;
  private dropped = 0;
  private lateDraws = 0;
  private calmWindows = 0;
  private calmWindowsNeeded = FIRST_CALM_WINDOWS;
  private hasJustRisen = false;

  get share(): number {
    return STEPS[this.step]!;
  }

  /** Called for each frame drawn, with how many the timeline has moved since the last. */
  note(framesAdvanced: number): void {
    this.frames += framesAdvanced;
    this.draws += 1;
    this.dropped += framesAdvanced - 1;
    if (framesAdvanced > 1) this.lateDraws += 1;
    if (this.frames < WINDOW_FRAMES || this.draws < 3) return;

    // A single stall, such as a shader being compiled, says nothing about the load.
    const isLoaded = this.dropped > MOST_DROPPED_IN_WINDOW && this.lateDraws > 1;
    this.calmWindows = this.dropped === 0 ? this.calmWindows + 1 : 0;
    if (isLoaded) this.lower();
    else if (this.calmWindows >= this.calmWindowsNeeded && this.step > 0) this.raise();
    else if (this.calmWindows >= FIRST_CALM_WINDOWS) this.hasJustRisen = false;
    this.frames = this.draws = this.dropped = this.lateDraws = 0;
  }

  /** A changed edit may be lighter, so a higher resolution is tried again soon. */
  forgive(): void {
    this.calmWindowsNeeded = FIRST_CALM_WINDOWS;
  }

  private lower(): void {
    if (this.hasJustRisen) {
      this.calmWindowsNeeded = Math.min(MOST_CALM_WINDOWS, 3 * this.calmWindowsNeeded);
    }
    this.hasJustRisen = false;
    this.step = Math.min(STEPS.length - 1, this.step + 1);
  }

  private raise(): void {
    this.step -= 1;
    this.calmWindows = 0;
    this.hasJustRisen = true;
  }
}
