import { Platform, useWindowDimensions } from 'react-native';

import { VIDEO_ASPECT } from '@/constants/design-tokens';

const WIDEST_PHONE_PT = 480;
const NARROWEST_COLUMN_PT = Platform.OS === 'web' ? 390 : WIDEST_PHONE_PT;

/** The size that the app has: the whole window on a phone, a phone-shaped column on anything wider. */
export function useColumnSize(): { width: number; height: number } {
  const { width, height } = useWindowDimensions();
  if (width <= WIDEST_PHONE_PT) return { width, height };
  const column = Math.max(NARROWEST_COLUMN_PT, Math.round(height * VIDEO_ASPECT));
  return { width: Math.min(width, column), height };
}
