import { loadDrafts } from '@/features/drafts/draft-store';
import { loadServerAddress } from '@/features/session/server-address';
import { onAccountChange, readStoredSession, useSession } from '@/features/session/session-store';

/** Reads what the device has stored. It needs no network and no screen. */
async function restore(): Promise<void> {
  await loadServerAddress();
  // Android cannot decrypt a keystore that a backup brought from another phone.
  const session = await readStoredSession().catch(() => null);
  useSession.setState({ session });
  await loadDrafts(session?.user.id ?? null);
  onAccountChange((userId) => void loadDrafts(userId));
}

let restored: Promise<void> | undefined;

export const startUp = (): Promise<void> => (restored ??= restore());
