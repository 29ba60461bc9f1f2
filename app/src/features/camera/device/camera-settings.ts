import { Linking } from 'react-native';

import type { CameraAccess } from './camera-types';

/** Android lists a permission as refused for good only after asking twice, so ask while it may. */
export function openCameraSettings({ askAgain }: CameraAccess): void {
  if (askAgain) askAgain();
  else void Linking.openSettings();
}
