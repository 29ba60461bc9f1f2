import { FRAME_HEIGHT, FRAME_WIDTH } from '../limits';
import type { EditSegment } from '../schema/segment';
import { BLACK } from './bitmaps';
import { filterCube } from './catalogue';
import { blurredAndMoved, moved, pieceIn, recoloured, tinted, warp } from './compose';
import { between } from './easing';
import { boxOnto, inTurn, scaled } from './geometry';
import type { Picture } from './primitives';
import { PUSH_IN_ZOOM, type SegmentWindow } from './clip-framing';

const BACKDROP_SIGMA = 32;
const BACKDROP_SHADE = 0.25;

/** One source as a full frame: graded, pushed in, and over a blurred copy if it leaves gaps. */
export function clipPicture(
  segment: EditSegment,
  { width, height, place }: SegmentWindow,
  index: number,
  progress: number,
): Picture {
  const cube = filterCube(segment.filterId, segment.filterStrength, segment.adjustments);
  const graded = recoloured({ op: 'source', index, width, height }, cube);
  const laid = boxOnto({ x: 0, y: 0, width, height }, place);
  const move = segment.pushIn ? inTurn(laid, scaled(between(1, PUSH_IN_ZOOM, progress))) : laid;
  if (place.width === FRAME_WIDTH && place.height === FRAME_HEIGHT) {
    return segment.pushIn ? moved(graded, move) : graded;
  }
  const cover = scaled(Math.max(FRAME_WIDTH / place.width, FRAME_HEIGHT / place.height));
  const backdrop = blurredAndMoved(graded, inTurn(laid, cover), BACKDROP_SIGMA);
  return warp(graded, [pieceIn(place, move)], tinted(backdrop, BLACK, BACKDROP_SHADE));
}
