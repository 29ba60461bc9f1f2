import { FRAMES_PER_SECOND } from '../limits';
import type { Edit } from '../schema/edit';
import { nearestFrame, type SegmentSpan } from '../timeline';
import { findTransition } from './catalogue';
import type { TransitionLook } from './catalogue/look';

/** More than three flashes a second can bring on a seizure (WCAG 2.3.1). */
export const LEAST_FRAMES_BETWEEN_FLASHES = FRAMES_PER_SECOND / 3;

/** The frames of a transition. `endFrame` is exclusive. */
export interface TransitionSpan {
  /** It joins segment `cut` to the next. */
  cut: number;
  look: TransitionLook;
  firstFrame: number;
  endFrame: number;
}

/**
 * Every cut that has a transition. Each takes at most half of the clip on either side of it,
 * so that no frame needs more than two clips. Where cuts come fast enough to flash, some are fades.
 */
export function transitionSpans(
  edit: Pick<Edit, 'transitions'>,
  spans: readonly SegmentSpan[],
): TransitionSpan[] {
  const found: TransitionSpan[] = [];
  const fade = findTransition('fade')!;
  let lastBoldCut = -Infinity;
  edit.transitions.forEach(({ id, durationMs }, cut) => {
    const [before, after] = [spans[cut], spans[cut + 1]];
    let look = findTransition(id);
    if (!look || look.durationMs === 0 || !before || !after) return;
    const reach = Math.min(
      nearestFrame((durationMs ?? look.durationMs) / 2),
      Math.ceil((before.endFrame - before.firstFrame) / 2),
      Math.floor((after.endFrame - after.firstFrame) / 2),
    );
    if (reach === 0) return;
    const cutFrame = after.firstFrame;
    if (cutFrame - lastBoldCut < LEAST_FRAMES_BETWEEN_FLASHES) look = fade;
    if (look !== fade) lastBoldCut = cutFrame;
    found.push({ cut, look, firstFrame: cutFrame - reach, endFrame: cutFrame + reach });
  });
  return found;
}
