import { askFirst } from '@/components/ask-first';

import type { CameraAccess } from './camera-types';

/** A page cannot open the browser's settings, so it says where they are. */
export function openCameraSettings({ askAgain }: CameraAccess): void {
  void askFirst({
    title: "Open this site's settings",
    message:
      'Tap the icon at the left of the address bar, then set Camera and Microphone to Allow.',
    agreeLabel: 'Check again',
  }).then((agreed) => agreed && askAgain?.());
}
