import AsyncStorage from '@react-native-async-storage/async-storage';
import { Image } from 'expo-image';
import { clearVideoCacheAsync, setVideoCacheSizeAsync } from 'expo-video';

import { onAccountChange } from '@/features/session/session-store';

const STALE_KEY = 'video-cache-stale';
/** The default of a gigabyte is too much of a small phone. */
const VIDEO_CACHE_BYTES = 300 * 1024 ** 2;

const forgetMedia = async () =>
  Promise.allSettled([
    AsyncStorage.setItem(STALE_KEY, 'true'),
    Image.clearMemoryCache(),
    Image.clearDiskCache(),
  ]);

/**
 * Drops cached pictures at each sign-out. The video cache can be changed only while there is no
 * player, so call this before any screen, and it drops the videos of the last sign-out.
 */
export async function tendMediaCache(): Promise<void> {
  onAccountChange((userId) => userId === null && void forgetMedia());
  await setVideoCacheSizeAsync(VIDEO_CACHE_BYTES);
  if ((await AsyncStorage.getItem(STALE_KEY)) === null) return;
  await clearVideoCacheAsync();
  await AsyncStorage.removeItem(STALE_KEY);
}
