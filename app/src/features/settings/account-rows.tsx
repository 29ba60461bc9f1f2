import { DAYS_TO_ERASURE, type ExportLink } from '@svs/api';
import { useMutation } from '@tanstack/react-query';
import * as Linking from 'expo-linking';
import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Download from 'lucide-react-native/icons/download';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import type { ComponentProps } from 'react';
import { ActivityIndicator } from 'react-native';

import { askFirst } from '@/components/ask-first';
import { ListRow } from '@/components/list-row';
import { showNotice } from '@/components/notice';
import { discardDraft, useShelf } from '@/features/drafts/draft-store';
import { cancelPost, useOutbox } from '@/features/posting/outbox';
import { api, forgetSession, signOut } from '@/features/session';
import { showFailure } from '@/features/social/wording';
import { usePalette } from '@/hooks/use-palette';

/** The browser downloads it, since it can be gigabytes and must go on after the app is closed. */
async function downloadData(): Promise<void> {
  await Linking.openURL((await api.post<ExportLink>('/me/export')).data.url);
  showNotice('Your download is starting');
}

async function leave(): Promise<void> {
  await signOut();
  router.dismissTo('/');
}

async function deleteAccount(): Promise<void> {
  const agreed = await askFirst({
    title: 'Delete your account?',
    message:
      'Your profile is hidden and you are signed out now. Your videos, comments and likes are ' +
      `erased within ${DAYS_TO_ERASURE} days, and so are the drafts on this device. This can't be undone.`,
    agreeLabel: 'Delete',
    destructive: true,
  });
  if (!agreed) return;
  for (const { post } of useOutbox.getState().posts) await cancelPost(post.id);
  await api.post('/me/deletion');
  // No other account could ever open them.
  await Promise.all(Object.keys(useShelf.getState().drafts).map(discardDraft));
  await forgetSession();
  router.dismissTo('/');
  showNotice('Your account is being deleted');
}

function TaskRow({ task, ...row }: ComponentProps<typeof ListRow> & { task: () => Promise<void> }) {
  const palette = usePalette();
  const { isPending, mutate } = useMutation({ mutationFn: task, onError: showFailure });
  return (
    <ListRow
      {...row}
      disabled={isPending}
      trailing={isPending && <ActivityIndicator color={palette.text} />}
      onPress={() => mutate()}
    />
  );
}

export const AccountRows = ({ email }: { email: string }) => (
  <>
    <ListRow icon={Ban} label="Blocked accounts" onPress={() => router.push('/blocked')} />
    <TaskRow
      icon={Download}
      label="Download your data"
      detail="A zip of your profile, videos and activity"
      task={downloadData}
    />
    <TaskRow icon={LogOut} label="Sign out" detail={email} task={leave} />
    <TaskRow destructive icon={Trash} label="Delete account" task={deleteAccount} />
  </>
);
