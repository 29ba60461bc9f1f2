import type { InboxPage } from '@svs/api';
import { useQuery } from '@tanstack/react-query';
import { router, type Href } from 'expo-router';
import { useEffect } from 'react';

import { apiGet, KEPT_OFFLINE, onAccountChange, queryClient, useOwnUser } from '@/features/session';
import { pagedQuery } from '@/features/social/paged-query';

import { checkInBackground } from './background-check';
import { collectAndAlert, pushGateway } from './push-gateway';
import { systemAlerts } from './system-alerts';

export const POLL_MS = 15_000;

const INBOX = 'inbox';
const PERMISSION_KEY = ['alert-permission'];

export const inboxQuery = {
  ...pagedQuery<InboxPage>([INBOX, 'list'], '/notifications'),
  ...KEPT_OFFLINE,
};

export const refreshInbox = () => queryClient.invalidateQueries({ queryKey: [INBOX] });

/** Read again each time the app comes back, since it may have been changed in Settings. */
export const useAlertPermission = () =>
  useQuery({ queryKey: PERMISSION_KEY, queryFn: systemAlerts.permission }).data;

export async function turnOnAlerts(): Promise<void> {
  await pushGateway.register();
  await queryClient.invalidateQueries({ queryKey: PERMISSION_KEY });
}

/** Keeps the Inbox fresh, by the gateway where alerts are allowed and by polling where not. */
export function useUnreadCount(): number {
  const userId = useOwnUser()?.id;
  const pushed = useAlertPermission() === 'granted';
  useEffect(() => systemAlerts.onOpen((path) => router.push(path as Href)), []);
  useEffect(() => onAccountChange(() => void systemAlerts.clear()), []);

  useEffect(() => {
    if (!userId || !pushed) return;
    const stopListening = pushGateway.onReceive(() => void refreshInbox());
    const collecting = setInterval(collectAndAlert, POLL_MS);
    void pushGateway.register().then(collectAndAlert).then(checkInBackground);
    return () => {
      stopListening();
      clearInterval(collecting);
    };
  }, [userId, pushed]);

  const latest = useQuery({
    queryKey: [INBOX, 'latest'],
    queryFn: ({ signal }) => apiGet<InboxPage>('/notifications', { limit: 1 }, signal),
    enabled: userId !== undefined,
    refetchInterval: !pushed && POLL_MS,
  });
  return latest.data?.unreadCount ?? 0;
}
