import type { Feature } from '../../feature';
import { expireStalePosts } from './expire-posts';
import { videoRoutes } from './routes';

export const posting: Feature = {
  routes: videoRoutes,
  hourly: { 'expire stale posts': expireStalePosts },
};
