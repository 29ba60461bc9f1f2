import type { Feature } from '../../feature';
import { accountCommands } from './commands';
import { accountRoutes } from './routes';
import { endIdleSessions } from './sessions';

export const accounts: Feature = {
  routes: accountRoutes,
  hourly: { 'end idle sessions': endIdleSessions },
  commands: accountCommands,
};
