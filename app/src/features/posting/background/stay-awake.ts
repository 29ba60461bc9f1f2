import { AppState, Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';

const SERVICE = {
  taskName: 'posting',
  taskTitle: 'Posting your video',
  taskDesc: 'This goes on while you use other apps.',
  taskIcon: { name: 'ic_launcher', type: 'mipmap' },
  linkingURI: 'svs://profile',
  // Must match the manifest, which `plugins/upload-service.js` writes.
  foregroundServiceType: ['dataSync' as const],
};

/** The service lasts until it is stopped. The work itself runs in the app. */
const doNothing = () => new Promise<void>(() => undefined);

let lastChange: Promise<void> = Promise.resolve();

/**
 * On Android, a foreground service keeps the app running. On iOS, the same call buys about half a
 * minute, in which the queue hands all that is left to the system's own uploader.
 */
export function stayAwake(wanted: boolean): void {
  lastChange = lastChange
    .then(async () => {
      if (wanted === BackgroundService.isRunning()) return;
      await (wanted ? BackgroundService.start(doNothing, SERVICE) : BackgroundService.stop());
    })
    // Android refuses a service that is started from the background. The post then goes on unaided.
    .catch(() => undefined);
}

export const aboutToBeSuspended = (): boolean =>
  Platform.OS === 'ios' && AppState.currentState === 'background';
