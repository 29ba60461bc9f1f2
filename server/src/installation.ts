import type { Logger } from 'pino';

import {
  createDataFolder,
  databaseFolderIn,
  mediaFolderIn,
  holdDataFolder,
} from './operator/data-folder';
import { answerCommand } from './operator/run-command';
import { assembleServices, type Services } from './services';
import type { Settings } from './settings';
import { diskStorage } from './storage/disk';

async function openStorage(settings: Settings) {
  if (settings.S3_BUCKET) return (await import('./storage/s3')).openS3Storage(settings);
  return diskStorage(mediaFolderIn(settings.DATA_DIR));
}

/** Opens the database and the storage that the settings name, and brings the schema up to date. */
export async function openInstallation(settings: Settings, log: Logger): Promise<Services> {
  await createDataFolder(settings.DATA_DIR);
  const storage = await openStorage(settings);
  if (settings.DATABASE_URL) {
    const { openPostgres } = await import('./db/postgres');
    const database = await openPostgres(settings.DATABASE_URL, log);
    return assembleServices({ settings, log, database, storage });
  }

  const holding = holdDataFolder(
    settings.DATA_DIR,
    (socket) => void answerCommand(socket, opening),
  );
  const opening: Promise<Services> = holding.then(async () => {
    const { openEmbeddedDatabase } = await import('./db/embedded');
    const database = await openEmbeddedDatabase(databaseFolderIn(settings.DATA_DIR));
    return assembleServices({ settings, log, database, storage });
  });
  const [letGo, services] = await Promise.all([holding, opening]);
  return { ...services, close: () => services.close().finally(letGo) };
}
