import { router } from 'expo-router';

/** Goes back, or to Home from a screen that a link opened. */
export function leaveScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Closes the camera, the editor and whatever else is open, and shows the creator's own videos. */
export function leaveFor(page: '/profile' | '/drafts'): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/profile');
  if (page !== '/profile') router.push(page);
}
