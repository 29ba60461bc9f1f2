import { router } from 'expo-router';
import { Linking } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Page } from '@/components/page';

import { serverOrigin } from './server-address';

/** A browser always talks to the server that sent it the page, so here the link leads on to the app. */
export function ConnectScreen() {
  const appLink = `svs://connect?server=${encodeURIComponent(serverOrigin())}`;
  return (
    <Page scrolls>
      <AppText role="heading" variant="title">
        Use this server
      </AppText>
      <AppText tone="muted">{serverOrigin()}</AppText>
      <AppText>
        If the app is on this phone, it will ask before it connects. The browser needs nothing
        installed.
      </AppText>
      <Button label="Open in the app" onPress={() => Linking.openURL(appLink)} />
      <Button label="Continue in the browser" kind="second" onPress={() => router.dismissTo('/')} />
    </Page>
  );
}
