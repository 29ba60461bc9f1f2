import type { Feature } from '../../feature';
import { deleteAbandonedUploads } from './release-uploads';
import { uploadRoutes } from './routes';

export const uploading: Feature = {
  routes: uploadRoutes,
  hourly: { 'delete abandoned uploads': deleteAbandonedUploads },
};
