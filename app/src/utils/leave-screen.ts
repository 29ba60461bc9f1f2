import { router } from 'expo-router';

/** Goes back, or to Home from a screen that a link opened. */
export function leaveScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
