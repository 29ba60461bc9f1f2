import { serverInfoSchema } from '@svs/api';
import axios from 'axios';

import { signOut } from './account-actions';
import { checkServer } from './reachability';
import { storeServerAddress } from './server-address';
import { forgetServerState } from './server-state';

const TIMEOUT_MS = 15_000;

/** Checks that one of our servers is at the origin, then signs out of the old one and moves there. */
export async function changeServer(origin: string): Promise<void> {
  // Not through the app's client, which would attach this server's token.
  const reply = await axios
    .get<unknown>(`${origin}/server`, { timeout: TIMEOUT_MS, validateStatus: null })
    .catch(() => {
      throw new Error(
        "Nothing answered there. Check the address, and that this phone trusts the server's certificate.",
      );
    });
  if (!serverInfoSchema.safeParse(reply.data).success)
    throw new Error('That is not a Short Video Sharing server.');
  await signOut();
  await storeServerAddress(origin);
  forgetServerState();
  void checkServer();
}
