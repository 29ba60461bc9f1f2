import { spawn, spawnSync, type SpawnOptions } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chmodSync, chownSync, existsSync, mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import path from 'node:path';

import { S3 } from '@aws-sdk/client-s3';
import { execa } from 'execa';
import pg from 'pg';

import { until } from './client';
import type { Scratch } from './scratch';

const DEBIAN_POSTGRES = '/usr/lib/postgresql';
const PATH = (process.env.PATH ?? '').split(path.delimiter);
const findIn = (folders: string[], name: string) =>
  folders.map((folder) => path.join(folder, name)).find(existsSync);

const debianBins = existsSync(DEBIAN_POSTGRES)
  ? readdirSync(DEBIAN_POSTGRES).map((version) => path.join(DEBIAN_POSTGRES, version, 'bin'))
  : [];
export const INITDB = findIn([...debianBins, ...PATH], 'initdb');
export const WEED = process.env.WEED ?? findIn(PATH, 'weed');

/** All are held at once, so that they differ. */
async function freePorts(count: number): Promise<number[]> {
  const servers = Array.from({ length: count }, () => createServer().listen(0, '127.0.0.1'));
  await Promise.all(servers.map((server) => once(server, 'listening')));
  const ports = servers.map((server) => (server.address() as AddressInfo).port);
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return ports;
}

/** Starts a program, and waits until `check` succeeds. */
async function startService(
  scratch: Scratch,
  [file, ...args]: [string, ...string[]],
  { stopSignal, ...options }: SpawnOptions & { stopSignal: NodeJS.Signals },
  check: () => Promise<void>,
) {
  const child = spawn(file, args, { ...options, stdio: ['ignore', 'ignore', 'pipe'] });
  let output = '';
  child.stderr.on('data', (text) => (output = (output + text).slice(-4000)));
  const closed = once(child, 'close');
  scratch.atEnd(() => (child.kill(stopSignal), closed));
  await until(`${file} to start`, () => {
    if (child.exitCode !== null) throw new Error(`${file} ended:\n${output}`);
    return check().then(
      () => true,
      () => false,
    );
  });
}

/** PostgreSQL refuses to run as root. */
function ordinaryUser(): { uid?: number; gid?: number } {
  if (process.getuid?.() !== 0) return {};
  const id = (flag: string) => Number(spawnSync('id', [flag, 'nobody']).stdout);
  return { uid: id('-u'), gid: id('-g') };
}

/** A PostgreSQL server on loopback. Gives its address. */
export async function startPostgres(scratch: Scratch): Promise<string> {
  if (!INITDB) throw new Error("Install PostgreSQL's server programs.");
  const cwd = scratch.path('postgres');
  const user = ordinaryUser();
  mkdirSync(cwd);
  chmodSync(scratch.path(), 0o755);
  if (user.uid && user.gid) chownSync(cwd, user.uid, user.gid);
  const initial = [
    '-D',
    'data',
    '-U',
    'svs',
    '-A',
    'trust',
    '-E',
    'UTF8',
    '--no-locale',
    '--no-sync',
  ];
  await execa(INITDB, initial, { cwd, ...user });

  const [port] = await freePorts(1);
  const url = `postgres://svs@127.0.0.1:${port}/postgres`;
  const postgres = path.join(path.dirname(INITDB), 'postgres');
  await startService(
    scratch,
    [postgres, '-D', 'data', '-h', '127.0.0.1', '-p', `${port}`, '-k', ''],
    { cwd, ...user, stopSignal: 'SIGINT' },
    async () => {
      const client = new pg.Client(url);
      await client.connect();
      await client.end();
    },
  );
  return url;
}

/** SeaweedFS on loopback, with one bucket. Gives the settings that lead to it. */
export async function startSeaweed(scratch: Scratch) {
  if (!WEED) throw new Error("Put SeaweedFS's `weed` on the PATH, or its path in WEED.");
  const cwd = scratch.path('seaweed');
  mkdirSync(cwd);
  const [accessKey, secretKey] = [randomUUID(), randomUUID()];
  const identity = { name: 'svs', credentials: [{ accessKey, secretKey }], actions: ['Admin'] };
  writeFileSync(path.join(cwd, 's3.json'), JSON.stringify({ identities: [identity] }));

  const parts = ['master', 'volume', 'filer', 's3'];
  const ports = await freePorts(parts.length * 2);
  const portFlags = parts.flatMap((part, index) => [
    `-${part}.port=${ports[index]}`,
    `-${part}.port.grpc=${ports[index + parts.length]}`,
  ]);
  const endpoint = `http://127.0.0.1:${ports[3]}`;
  const client = new S3({
    endpoint,
    region: 'us-east-1',
    defaultsMode: 'standard',
    forcePathStyle: true,
    maxAttempts: 1,
    credentials: { accessKeyId: accessKey, secretAccessKey: secretKey },
  });
  await startService(
    scratch,
    [
      WEED,
      ...['server', '-dir=.', '-ip=127.0.0.1', '-ip.bind=127.0.0.1', ...portFlags],
      ...['-s3', '-s3.config=s3.json', '-master.volumeSizeLimitMB=64', '-volume.max=100'],
      ...['-master.telemetry=false', '-filer.localSocket=filer.sock', '-s3.localSocket=s3.sock'],
      // Recent releases open one more port unless told not to.
      ...(spawnSync(WEED, ['server', '-h']).stderr.includes('iceberg')
        ? ['-s3.port.iceberg=0']
        : []),
    ],
    { cwd, stopSignal: 'SIGKILL' },
    async () => {
      await client
        .headBucket({ Bucket: 'svs' })
        .catch(() => client.createBucket({ Bucket: 'svs' }));
      await client.putObject({ Bucket: 'svs', Key: 'probe', Body: 'probe' });
      await client.deleteObject({ Bucket: 'svs', Key: 'probe' });
    },
  );
  client.destroy();
  return {
    S3_ENDPOINT: endpoint,
    S3_BUCKET: 'svs',
    S3_ACCESS_KEY_ID: accessKey,
    S3_SECRET_ACCESS_KEY: secretKey,
  };
}
