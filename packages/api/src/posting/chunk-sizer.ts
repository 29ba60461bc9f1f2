const SMALLEST_BYTES = 64 * 1024;
const FIRST_BYTES = 256 * 1024;
const LARGEST_BYTES = 8 * 1024 * 1024;
/** Long enough that a round trip is a small share of it, and short enough to lose. */
const CHUNK_MS = 4_000;
/** One lucky chunk says little about the link. */
const GREATEST_GROWTH = 4;

/** Follows the measured speed of the link. */
export class ChunkSizer {
  bytes = FIRST_BYTES;

  sent(bytes: number, tookMs: number): void {
    // The short end of a file measures the round trip more than the speed.
    if (bytes < this.bytes && tookMs < CHUNK_MS) return;
    this.resize(Math.min(this.bytes * GREATEST_GROWTH, (bytes * CHUNK_MS) / Math.max(1, tookMs)));
  }

  failed(): void {
    this.resize(this.bytes / 2);
  }

  private resize(bytes: number): void {
    this.bytes = Math.round(Math.min(LARGEST_BYTES, Math.max(SMALLEST_BYTES, bytes)));
  }
}
