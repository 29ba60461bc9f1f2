import { COMEDY } from './comedy';
import type { SoundEffect } from './effect';
import { INDIAN } from './indian';
import { IMPACTS, TRANSITIONS } from './motion';
import { ALERTS, CELEBRATION } from './signals';

export const EFFECTS_BY_CATEGORY: Record<string, SoundEffect[]> = {
  Comedy: COMEDY,
  Transitions: TRANSITIONS,
  Impacts: IMPACTS,
  Indian: INDIAN,
  Alerts: ALERTS,
  Celebration: CELEBRATION,
};
