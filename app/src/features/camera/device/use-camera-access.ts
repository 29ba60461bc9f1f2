import { useEffect, useState } from 'react';
import {
  useCameraPermission,
  useMicrophonePermission,
  VisionCamera,
} from 'react-native-vision-camera';

import type { CameraAccess } from './camera-types';

/** Asks once on opening. VisionCamera's hooks look again whenever the app returns from Settings. */
export function useCameraAccess(): CameraAccess {
  const camera = useCameraPermission();
  const microphone = useMicrophonePermission();
  const [found, setFound] = useState<'camera' | 'no-camera' | null>(null);
  const { requestPermission: askForCamera } = camera;
  const { requestPermission: askForMicrophone } = microphone;

  useEffect(() => {
    async function lookAndAsk() {
      const { cameraDevices } = await VisionCamera.createDeviceFactory();
      if (cameraDevices.length === 0) return 'no-camera';
      if (VisionCamera.cameraPermissionStatus === 'not-determined') await askForCamera();
      const mayFilm = VisionCamera.cameraPermissionStatus === 'authorized';
      if (mayFilm && VisionCamera.microphonePermissionStatus === 'not-determined') {
        await askForMicrophone();
      }
      return 'camera';
    }
    lookAndAsk().then(setFound, () => setFound('no-camera'));
  }, [askForCamera, askForMicrophone]);

  if (found !== 'camera') return { status: found ?? 'asking', askAgain: null };
  const missing = [camera, microphone].find((permission) => !permission.hasPermission);
  if (!missing) return { status: 'granted', askAgain: null };
  return {
    status: missing === camera ? 'camera-denied' : 'microphone-denied',
    askAgain: missing.canRequestPermission ? () => void missing.requestPermission() : null,
  };
}
