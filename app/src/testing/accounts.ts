import axios from 'axios';

import { loadDrafts } from '@/features/drafts/draft-store';
import { storeSession } from '@/features/session/session-store';
import { startUp } from '@/features/shell/start-up';

/** Calls the stand-in server past the app's own client. */
export const standIn = axios.create({ baseURL: process.env.STAND_IN_URL });

/** A new account on the server, with its tokens. */
export const addUser = async (fields = {}) => (await standIn.post('/stand-in/users', fields)).data;

/** A video of theirs, as a row with no media. */
export const addVideo = async (owner, fields = {}) =>
  (await standIn.post('/stand-in/videos', { ownerId: owner.id, ...fields })).data;

/** Signs the app in as that account, or as a new one. */
export async function signInForTest(account?) {
  const { accessToken, refreshToken, mediaToken, ...row } = account ?? (await addUser());
  const { data: user } = await standIn.get('/me', {
    headers: { Authorization: `Bearer ${accessToken}` },
  });
  await startUp();
  await storeSession({ accessToken, refreshToken, mediaToken, user });
  await loadDrafts(user.id);
  return { accessToken, refreshToken, mediaToken, ...row };
}
