import { EventEmitter } from 'node:events';

import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from 'pino';

import { MIGRATIONS_FOLDER } from '../assets';
import { OperatorError } from '../operator/operator-error';
import { errorCodeOf, type Database } from './database';

const CONNECT_TIMEOUT_MS = 10_000;
const RECONNECT_MS = 2_000;
/** A new connection has to plan every prepared statement again. The pool's own default is 10 s. */
const IDLE_CONNECTION_MS = 3 * 60_000;

export async function openPostgres(url: string, log: Logger): Promise<Database> {
  const connection = { connectionString: url, connectionTimeoutMillis: CONNECT_TIMEOUT_MS };
  await alone(connection, (client) =>
    migrate(drizzle(client), { migrationsFolder: MIGRATIONS_FOLDER }),
  );

  const pool = new pg.Pool({
    ...connection,
    idleTimeoutMillis: IDLE_CONNECTION_MS,
    // Compiling a query, or starting workers for it, takes far longer than any of ours runs.
    onConnect: (client) => client.query('set jit = off; set max_parallel_workers_per_gather = 0'),
  });
  const warn = (err: Error) => log.warn({ err }, 'lost a database connection');
  // A client in use reports a lost connection itself, and an idle one through the pool as well.
  pool.on('connect', (client) => client.on('error', warn)).on('error', () => {});
  const listener = createListener(connection, warn);
  return {
    db: drizzle(pool, { casing: 'snake_case' }),
    embedded: false,
    executeSql: (text, values) => pool.query(text, values),
    alone: (work) => alone(connection, work),
    listen: listener.listen,
    async close() {
      await Promise.all([listener.close(), pool.end()]);
    },
  };
}

/** Machines that start together take turns. The lock ends with the connection. */
async function alone<Result>(
  connection: pg.ClientConfig,
  work: (client: pg.Client) => Promise<Result>,
) {
  let client: pg.Client;
  try {
    client = new pg.Client(connection);
    await client.connect();
  } catch (error) {
    const reason = (error as Error).message || errorCodeOf(error);
    throw new OperatorError(`DATABASE_URL does not lead to a database: ${reason}.`);
  }
  try {
    await client.query(`select pg_advisory_lock(hashtext('svs set-up'))`);
    return await work(client);
  } finally {
    await client.end();
  }
}

/** One connection for all LISTENs, opened when first needed and again whenever it is lost. */
function createListener(connection: pg.ClientConfig, warn: (error: Error) => void) {
  const channels = new EventEmitter();
  let current: Promise<pg.Client> | undefined;
  let closed = false;

  async function connect(): Promise<pg.Client> {
    const client = new pg.Client({ ...connection, keepAlive: true });
    client.on('error', warn).on('notification', ({ channel }) => channels.emit(channel));
    client.once('end', () => {
      current = undefined;
      setTimeout(() => void subscribe().catch(warn), RECONNECT_MS).unref();
    });
    await client.connect();
    return client;
  }

  async function subscribe(): Promise<void> {
    if (closed) return;
    const client = await (current ??= connect());
    for (const channel of channels.eventNames()) {
      await client.query(`listen ${pg.escapeIdentifier(String(channel))}`);
    }
  }

  return {
    async listen(channel: string, onAnnounced: () => void) {
      channels.on(channel, onAnnounced);
      await subscribe();
    },
    async close() {
      closed = true;
      await current?.then((client) => client.end(), warn);
    },
  };
}
