import * as Notifications from 'expo-notifications';
import { AppState } from 'react-native';

import { showNotice } from '@/components/notice';

/** A notice in the app, or a local notification for someone who has left it. */
export function tellCreator(message: string): void {
  if (AppState.currentState !== 'background') return showNotice(message);
  // Without permission this shows nothing, and the profile still has the outcome.
  Notifications.scheduleNotificationAsync({ content: { title: message }, trigger: null }).catch(
    () => undefined,
  );
}
