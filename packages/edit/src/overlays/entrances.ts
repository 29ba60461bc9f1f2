import type { Entrance } from './overlay-schema';

/** How an arriving overlay differs from its resting place. */
export interface EntrancePose {
  /** Frame pixels. */
  dx: number;
  dy: number;
  scale: number;
  /** Degrees clockwise. */
  rotation: number;
  opacity: number;
  /** The share of a text's characters that shows. */
  reveal: number;
}

export const RESTING_POSE: EntrancePose = {
  dx: 0,
  dy: 0,
  scale: 1,
  rotation: 0,
  opacity: 1,
  reveal: 1,
};

const easeOut = (t: number) => 1 - (1 - t) ** 3;
const overshoot = (t: number) => 1 + 2.70158 * (t - 1) ** 3 + 1.70158 * (t - 1) ** 2;
const quickFade = (t: number) => Math.min(1, t * 3);

/** Height above the ground of a ball that falls from 1 and bounces once. */
const bounceHeight = (t: number) =>
  t < 0.6 ? 1 - (t / 0.6) ** 2 : 0.14 * (1 - ((t - 0.8) / 0.2) ** 2);

interface EntranceMotion {
  frames: number;
  /** `t` runs from just above 0 to just below 1. */
  pose: (t: number) => Partial<EntrancePose>;
}

export const ENTRANCE_MOTIONS: Record<Entrance, EntranceMotion> = {
  none: { frames: 0, pose: () => ({}) },
  fade: { frames: 12, pose: (t) => ({ opacity: t }) },
  pop: { frames: 10, pose: (t) => ({ scale: overshoot(t), opacity: quickFade(t) }) },
  rise: { frames: 12, pose: (t) => ({ dy: 110 * (1 - easeOut(t)), opacity: easeOut(t) }) },
  slide: { frames: 12, pose: (t) => ({ dx: -420 * (1 - easeOut(t)), opacity: quickFade(t) }) },
  drop: { frames: 15, pose: (t) => ({ dy: -300 * bounceHeight(t), opacity: quickFade(t) }) },
  spin: {
    frames: 14,
    pose: (t) => ({ rotation: -270 * (1 - easeOut(t)), scale: easeOut(t), opacity: quickFade(t) }),
  },
  type: { frames: 30, pose: (t) => ({ reveal: t }) },
};
