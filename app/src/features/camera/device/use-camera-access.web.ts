import { useEffect, useState } from 'react';

import type { CameraAccess } from './camera-types';

type Status = CameraAccess['status'];

/** Firefox before 132 knows neither name, and is simply asked. */
const permissionOf = (name: 'camera' | 'microphone') =>
  navigator.permissions.query({ name }).catch(() => null);

async function isRefused(wanted: MediaStreamConstraints): Promise<boolean> {
  try {
    const stream = await navigator.mediaDevices.getUserMedia(wanted);
    stream.getTracks().forEach((track) => track.stop());
    return false;
  } catch (error) {
    // The viewfinder reports any other failure, such as a camera that is in use.
    return error instanceof DOMException && error.name === 'NotAllowedError';
  }
}

async function askForAccess(): Promise<Status> {
  // Browsers offer no devices to a page that is not secure.
  const devices = window.isSecureContext ? await navigator.mediaDevices.enumerateDevices() : [];
  if (!devices.some(({ kind }) => kind === 'videoinput')) return 'no-camera';
  const permissions = await Promise.all([permissionOf('camera'), permissionOf('microphone')]);
  if (permissions.every((permission) => permission?.state === 'granted')) return 'granted';

  const audio = devices.some(({ kind }) => kind === 'audioinput');
  if (!(await isRefused({ video: true, audio }))) return 'granted';
  return (await isRefused({ video: true })) ? 'camera-denied' : 'microphone-denied';
}

export function useCameraAccess(): CameraAccess {
  const [status, setStatus] = useState<Status>('asking');
  const [attempt, setAttempt] = useState(0);
  const askAgain = () => setAttempt((count) => count + 1);

  useEffect(() => {
    const watching = new AbortController();
    const { signal } = watching;
    const lookAgain = () => setAttempt((count) => count + 1);
    void askForAccess().then(async (answer) => {
      if (signal.aborted) return;
      setStatus(answer);
      if (answer === 'no-camera' && window.isSecureContext) {
        navigator.mediaDevices.addEventListener('devicechange', lookAgain, { signal });
      }
      for (const name of ['camera', 'microphone'] as const) {
        (await permissionOf(name))?.addEventListener('change', lookAgain, { signal });
      }
    });
    return () => watching.abort();
  }, [attempt]);

  return { status, askAgain };
}
