export const FRAME_WIDTH = 720;
export const FRAME_HEIGHT = 1280;
export const FRAMES_PER_SECOND = 30;
export const FRAME_MS = 1000 / FRAMES_PER_SECOND;
/** Files round their timestamps, so a source frame this late still counts as on time. */
export const LATE_FRAME_MS = 4;

export const SHORTEST_VIDEO_MS = 3_000;
export const LONGEST_VIDEO_MS = 60_000;
export const SHORTEST_SEGMENT_MS = 100;
export const MOST_SEGMENTS = 120;
/** Applies to each of: effects, overlays, sound effects and voice-overs. */
export const MOST_LANE_ITEMS = 50;
export const SLOWEST_SPEED = 0.25;
export const FASTEST_SPEED = 4;
export const LONGEST_TRANSITION_MS = 3_000;
export const GREATEST_CROP_ZOOM = 5;
/** No source time may lie past this, which bounds how far a decoder is asked to seek. */
export const LONGEST_SOURCE_MS = 4 * 60 * 60 * 1000;
