import { Platform } from 'react-native';

import type { DrawnFrame } from './frame-drawer';

export const FONT_PROBLEM = 'A font could not be loaded. Check your connection.';
export const SOUND_PROBLEM = 'A sound of this draft cannot be played here.';

export function clipProblem({ failure }: DrawnFrame): string | null {
  if (!failure) return null;
  const clip = `Clip ${failure.segmentIndex + 1}`;
  if (failure.fault === 'missing') {
    return `${clip} is no longer on this device. Delete or replace it to post.`;
  }
  const device = Platform.OS === 'web' ? 'this browser' : 'this phone';
  return `${clip} is in a format that ${device} cannot show. You can still edit and post it.`;
}
