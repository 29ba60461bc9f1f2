import { segmentIndexOf } from '@svs/edit';
import { useState } from 'react';

import type { Draft } from '@/features/drafts';

/** Holds the id of a clip, for as long as the draft has that clip. */
export function useClipId(draft: Draft, initial: string | null) {
  const [id, setId] = useState(initial);
  const gone = id !== null && segmentIndexOf(draft.edit, id) === -1;
  if (gone) setId(null);
  return [gone ? null : id, setId] as const;
}
