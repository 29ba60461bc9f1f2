/** 8K video, with a little to spare. */
export const MOST_VIDEO_PIXELS = 36_000_000;
/** The largest phone cameras take 200 megapixels. */
export const MOST_PHOTO_PIXELS = 210_000_000;
export const MOST_SOURCE_BYTES = 16 * 1024 ** 3;
export const MOST_TRACKS = 32;
/** Phones round a clip's length up, some to a whole second. The last frame holds that long. */
export const LONGEST_OVERRUN_MS = 1_000;

export const MOST_CHILD_MEMORY_BYTES = 2 * 1024 ** 3;
export const LONGEST_PROBE_MS = 60_000;
export const LONGEST_CHILD_MS = 20 * 60_000;
