import { Tabs } from 'expo-router/js-tabs';

import { ContinueRecordingOffer } from '@/features/camera/takes/recovery';
import { useUnreadCount } from '@/features/inbox/inbox-queries';
import { useLikeReplay } from '@/features/social/like-queue';

import { TabBar } from './tab-bar';

export function MainTabs() {
  const unread = useUnreadCount();
  useLikeReplay();
  return (
    <>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
        <Tabs.Screen name="index" />
        <Tabs.Screen name="inbox" options={{ tabBarBadge: unread || undefined }} />
      </Tabs>
      <ContinueRecordingOffer />
    </>
  );
}
