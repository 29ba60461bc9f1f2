import { LONGEST_VIDEO_MS } from '@svs/edit';

import type { Ending } from './capture-state';

export const VIDEO_IS_FULL = `That's the full ${LONGEST_VIDEO_MS / 1000} seconds. Delete or trim a clip to add more.`;

const WHAT_HAPPENED: Record<Ending, string | null> = {
  asked: null,
  limit: null,
  'left-screen': null,
  call: 'A call took the microphone.',
  'camera-taken': 'The camera was interrupted.',
  'left-app': 'Recording stopped when you left the app.',
  'disk-full': 'This device is out of space.',
  frozen: 'The camera froze and was restarted.',
  failed: 'Recording failed.',
};

/** What to tell the creator about a take that ended, if anything. */
export function takeNotice(ending: Ending, result: 'kept' | 'too-short' | 'unplayable') {
  const cause = WHAT_HAPPENED[ending];
  if (result === 'kept') return cause && `${cause} Your take is saved up to that point.`;
  if (ending === 'disk-full') return `${cause} Free some to record.`;
  if (cause) return `${cause} Nothing from that take could be kept.`;
  return result === 'too-short'
    ? 'That take was too short to keep.'
    : 'Nothing was recorded. Try again.';
}
