import type { SegmentWindow } from '@svs/edit';

/** How to turn a stored picture upright: swap rows with columns, then flip. */
export interface Orientation {
  transposed: boolean;
  flipX: boolean;
  flipY: boolean;
}

interface Size {
  width: number;
  height: number;
}

const orientation = (transposed: boolean, flipX: boolean, flipY: boolean): Orientation => ({
  transposed,
  flipX,
  flipY,
});

const CLOCKWISE = {
  0: orientation(false, false, false),
  90: orientation(true, true, false),
  180: orientation(false, true, true),
  270: orientation(true, false, true),
};
const MIRRORED = orientation(false, true, false);

const followedBy = (first: Orientation, second: Orientation): Orientation =>
  orientation(
    first.transposed !== second.transposed,
    (second.transposed ? first.flipY : first.flipX) !== second.flipX,
    (second.transposed ? first.flipX : first.flipY) !== second.flipY,
  );

/** Reads ffprobe's dump of a display matrix: three rows, each after its number and a colon. */
export function orientationOfMatrix(dump = ''): Orientation {
  const numbers = dump.replace(/\d+:/g, '').match(/-?\d+/g)?.map(Number) ?? [];
  const [a = 1, b = 0, , c = 0, d = 1] = numbers;
  return Math.abs(b) > Math.abs(a)
    ? orientation(true, c < 0, b < 0)
    : orientation(false, a < 0, d < 0);
}

/** Tags 5 to 8 are 1 to 4, transposed first. */
export const orientationOfExif = (tag = 1): Orientation =>
  orientation(tag > 4, [2, 3, 6, 7].includes(tag), [3, 4, 7, 8].includes(tag));

export const turnedBy = ({ transposed }: Orientation, { width, height }: Size): Size =>
  transposed ? { width: height, height: width } : { width, height };

/**
 * A segment's window in terms of the stored picture. Cropping and scaling that first, and turning
 * it last, touches the fewest pixels.
 */
export function storedWindow(file: Orientation, window: SegmentWindow) {
  const turned = followedBy(file, CLOCKWISE[window.rotation]);
  const turn = window.mirror ? followedBy(turned, MIRRORED) : turned;
  const { x, y, width, height } = window.crop;
  const left = Math.max(0, turn.flipX ? 1 - x - width : x);
  const top = Math.max(0, turn.flipY ? 1 - y - height : y);
  const corner = turn.transposed ? { x: top, y: left } : { x: left, y: top };
  return { turn, crop: { ...corner, ...turnedBy(turn, window.crop) }, ...turnedBy(turn, window) };
}
