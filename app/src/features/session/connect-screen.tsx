import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Page } from '@/components/page';
import { TextField } from '@/components/text-field';

import { changeServer } from './change-server';
import { usableOrigin, useServerAddress } from './server-address';
import { useOwnUser } from './session-store';

function ConnectForm({ offered }: { offered: string }) {
  const current = useServerAddress(({ origin }) => origin);
  const user = useOwnUser();
  const [address, setAddress] = useState(offered);
  const connect = useMutation({
    async mutationFn() {
      const origin = usableOrigin(address);
      if (origin === null) throw new Error('Enter an address that starts with https://');
      if (origin !== current) await changeServer(origin);
    },
    onSuccess: () => router.dismissTo('/'),
  });
  return (
    <Page scrolls onBack={current === null ? null : undefined}>
      <AppText role="heading" variant="title">
        Connect to a server
      </AppText>
      <AppText tone="muted">
        {
          "Each community runs its own. Type its address, or point your phone's camera at its QR code. Connect only to one that you trust."
        }
      </AppText>
      <TextField
        label="Server address"
        placeholder="https://videos.example.org"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        value={address}
        help={
          user ? `This signs you out of ${current}. Your drafts stay with that account.` : undefined
        }
        error={connect.error?.message}
        onChangeText={setAddress}
        onSubmitEditing={() => connect.mutate()}
      />
      <Button label="Connect" busy={connect.isPending} onPress={() => connect.mutate()} />
    </Page>
  );
}

/** A link only fills in the address. Nothing changes until the user confirms it. */
export function ConnectScreen() {
  const { server = '' } = useLocalSearchParams<{ server?: string }>();
  // Shown as its origin, so that "https://trusted.example@other.example" cannot mislead.
  const offered = usableOrigin(String(server)) ?? '';
  return <ConnectForm key={offered} offered={offered} />;
}
