import { lengthNotice } from './length-notice';
import type { Edit } from './schema/edit';

function voiceOverProblem(edit: Edit): string | null {
  const index = edit.voiceOvers.findIndex((voice) => voice.endMs <= voice.startMs);
  return index === -1 ? null : `Voice-over ${index + 1} must end after it starts.`;
}

/** Why a well-formed edit cannot be rendered, in words for its creator, or null. */
export const editProblem = (edit: Edit): string | null =>
  lengthNotice(edit) ?? voiceOverProblem(edit);
