import AsyncStorage from '@react-native-async-storage/async-storage';
import { queuedPostSchema, type QueuedPost } from '@svs/api/posting';
import { urisOf } from '@svs/edit';

import { releaseFiles } from '@/features/drafts/clear-files';
import { readStoredUnder } from '@/utils/stored-records';

const prefixOf = (ownerId: string) => `post:${ownerId}:`;
const keyOf = (post: QueuedPost) => prefixOf(post.ownerId) + post.id;

export const savePost = (post: QueuedPost): Promise<void> =>
  AsyncStorage.setItem(keyOf(post), JSON.stringify(post));

export async function forgetPost(post: QueuedPost): Promise<void> {
  await AsyncStorage.removeItem(keyOf(post));
  await releaseFiles(urisOf(post.edit));
}

/** A damaged one is passed over: its draft is still there to post again. */
export const loadPosts = async (ownerId: string): Promise<QueuedPost[]> =>
  (await readStoredUnder(prefixOf(ownerId), queuedPostSchema)).whole;
