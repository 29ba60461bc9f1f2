import { FRAME_WIDTH } from '../../../limits';
import { mixed, moved, placed } from '../../compose';
import { briskly, gently } from '../../easing';
import { scaled, WHOLE_FRAME } from '../../geometry';
import { inGroup, type TransitionLook } from '../look';

export const TRANSITIONS: readonly TransitionLook[] = inGroup<TransitionLook>('Classic', [
  {
    id: 'none',
    name: 'None',
    durationMs: 0,
    draw: ({ from, to, progress }) => (progress < 0.5 ? from : to),
  },
  {
    id: 'fade',
    name: 'Fade',
    durationMs: 500,
    draw: ({ from, to, progress }) => mixed(from, to, gently(progress)),
  },
  {
    id: 'slide',
    name: 'Slide',
    durationMs: 500,
    draw: ({ from, to, progress }) =>
      placed(to, { ...WHOLE_FRAME, x: FRAME_WIDTH * (1 - briskly(progress)) }, from),
  },
  {
    id: 'zoom',
    name: 'Zoom',
    durationMs: 500,
    draw: ({ from, to, progress }) =>
      mixed(moved(from, scaled(1 + briskly(progress))), to, briskly(progress)),
  },
]);
