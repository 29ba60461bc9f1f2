import path from 'node:path';

import type { Feature } from '../../feature';
import { backUp, restore } from './backup';
import { moveOut } from './move';

export const backups: Feature = {
  commands: [
    {
      usage: 'backup <folder>',
      description: 'copy the database and the media into a new folder, also while the server runs',
      run: (services, { args, cwd }) => backUp(services, path.resolve(cwd, ...args)),
    },
    {
      usage: 'restore <folder>',
      description: 'fill an empty installation from a backup',
      fillsInstallation: true,
      run: (services, { args, cwd }) => restore(services, path.resolve(cwd, ...args)),
    },
    {
      usage: 'move',
      description: 'copy the installation in DATA_DIR onto DATABASE_URL and S3_BUCKET',
      fillsInstallation: true,
      run: moveOut,
    },
  ],
};
