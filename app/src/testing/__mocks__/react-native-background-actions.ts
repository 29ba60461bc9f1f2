import { Platform } from 'react-native';

/** The options of the running service, or null. */
export const service = { running: null, stoppedWhileStarting: false };

const START_MS = 30;
let starting = false;

export default {
  isRunning: () => service.running !== null,
  /** Android starts the service, and so its task, some time after the call has resolved. */
  async start(task, options) {
    service.running = options;
    if (Platform.OS === 'ios') return void task();
    starting = true;
    setTimeout(() => {
      starting = false;
      task();
    }, START_MS);
  },
  async stop() {
    service.stoppedWhileStarting ||= starting;
    service.running = null;
  },
};
