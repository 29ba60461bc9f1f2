import { createHash, randomUUID } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';

import pg from 'pg';
import type { Logger } from 'pino';

import { MIGRATIONS_FOLDER } from '../assets';
import type { Database } from '../db/database';
import { openMemoryDatabase } from '../db/embedded';
import { openPostgres } from '../db/postgres';
import { startJobQueue } from '../jobs/queue';

const CACHE = path.join(import.meta.dirname, '../../../.cache');

/** Creating a database takes seconds, and loading a snapshot of an empty one far less. */
async function openFromSnapshot(log: Logger): Promise<Database> {
  const hash = createHash('sha1');
  for (const file of [
    ...readdirSync(MIGRATIONS_FOLDER)
      .filter((name) => name.endsWith('.sql'))
      .map((name) => path.join(MIGRATIONS_FOLDER, name)),
    path.join(MIGRATIONS_FOLDER, 'meta/_journal.json'),
    path.join(import.meta.dirname, '../jobs/queue.ts'),
  ]) {
    hash.update(readFileSync(file));
  }
  const snapshot = path.join(CACHE, `empty-database-${hash.digest('hex').slice(0, 12)}.tar`);
  if (existsSync(snapshot)) {
    return openMemoryDatabase({ loadDataDir: new Blob([readFileSync(snapshot)]) });
  }

  const database = await openMemoryDatabase();
  await (await startJobQueue(database, log)).stop({ graceful: false });
  await database.executeSql('checkpoint', []);
  const draft = `${snapshot}.${process.pid}`;
  mkdirSync(CACHE, { recursive: true });
  writeFileSync(draft, Buffer.from(await (await database.snapshot()).arrayBuffer()));
  renameSync(draft, snapshot);
  return database;
}

/** Gives the address of a new, empty database on a PostgreSQL server. */
export async function createPostgresDatabase(serverUrl: string): Promise<string> {
  const name = `svs_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(`create database ${name}`);
  await client.end();
  return Object.assign(new URL(serverUrl), { pathname: `/${name}` }).href;
}

/** In memory, or on the PostgreSQL server that the soak run names in `TEST_DATABASE_URL`. */
export async function openTestDatabase(log: Logger): Promise<Database> {
  const serverUrl = process.env.TEST_DATABASE_URL;
  if (!serverUrl) return openFromSnapshot(log);
  return openPostgres(await createPostgresDatabase(serverUrl), log);
}
