/** The options of the running service, or null. */
export const service = { running: null };

export default {
  isRunning: () => service.running !== null,
  start: async (_task, options) => void (service.running = options),
  stop: async () => void (service.running = null),
};
