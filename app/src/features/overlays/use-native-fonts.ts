import type { FontFile } from '@svs/paint';
import { useFonts } from 'expo-font';

import { FONT_ASSETS } from '@/features/preview/drawing/font-assets';

const familyOf = (file: FontFile) => `overlay-${file}`;

/** Lends overlay fonts to native text. It gives no family, and so the system's, until they load. */
export function useNativeFonts(files: FontFile[]): (file: FontFile) => string | undefined {
  const [areLoaded] = useFonts(
    Object.fromEntries(files.map((file) => [familyOf(file), FONT_ASSETS[file]])),
  );
  return (file) => (areLoaded ? familyOf(file) : undefined);
}
