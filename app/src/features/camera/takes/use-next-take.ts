import { useState } from 'react';

import type { Draft } from '@/features/drafts';

import { useClipId } from '../strip/use-clip-id';

/** Choices that hold for one take only. */
export function useNextTake(draft: Draft, firstRetakeId: string | null) {
  const [retakeId, setRetakeId] = useClipId(draft, firstRetakeId);
  const [effectId, setEffectId] = useState<string | null>(null);
  return {
    retakeId,
    setRetakeId,
    effectId,
    setEffectId,
    clear() {
      setRetakeId(null);
      setEffectId(null);
    },
  };
}

export type NextTake = ReturnType<typeof useNextTake>;
