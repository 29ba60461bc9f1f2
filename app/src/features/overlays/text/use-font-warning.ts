import type { TextOverlay } from '@svs/edit';
import { useEffect, useState } from 'react';

import { overlayPainter } from '@/features/preview/drawing/painters';
import { FONT_PROBLEM } from '@/features/preview/engine/problems';

const MOST_NAMED = 6;

/** Says so when the keyboard has typed something that the video's fonts cannot draw. */
export function useFontWarning({ text, font }: TextOverlay): string | null {
  const [warning, setWarning] = useState<string | null>(null);
  useEffect(() => {
    let isCurrent = true;
    void overlayPainter
      .assignFonts(text, font)
      .then(({ missing }) =>
        missing.length === 0
          ? null
          : `These will show as boxes in the video: ${missing.slice(0, MOST_NAMED).join(' ')}`,
      )
      .catch(() => FONT_PROBLEM)
      .then((found) => isCurrent && setWarning(found));
    return () => {
      isCurrent = false;
    };
  }, [text, font]);
  return warning;
}
