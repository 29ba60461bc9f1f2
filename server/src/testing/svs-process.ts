import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { execa } from 'execa';

import { SVS_FOLDER, SVS_NODE_ARGUMENTS } from '../assets';
import { SETTING_NAMES } from '../settings';
import { createClient } from './client';
import type { Scratch } from './scratch';

type LogEntry = Record<string, unknown>;
type Environment = Record<string, string>;

export const RECORDING_SVS = [
  '--import',
  'tsx',
  path.join(import.meta.dirname, 'recording-svs.ts'),
];

/** Whatever the developer's shell has set, a test reaches only what it names itself. */
const environment = (settings: Environment) => ({
  ...process.env,
  ...Object.fromEntries(SETTING_NAMES.map((name) => [name, ''])),
  ...{ PORT: '0', HTTPS_PORT: '0', RENDER_SLOTS: '1', ...settings },
});

/** Runs a command to its end. It does not throw. */
export const runSvs = (settings: Environment, ...words: string[]) =>
  execa(process.execPath, [...SVS_NODE_ARGUMENTS, ...words], {
    cwd: SVS_FOLDER,
    env: environment(settings),
    reject: false,
  });

interface StartOptions {
  words?: string[];
  /** Node's arguments before the words. */
  program?: string[];
  onLog?: (entry: LogEntry) => void;
}

export type SvsProcess = Awaited<ReturnType<typeof startSvs>>;

/** Starts a server or a worker, and resolves once it is ready. It is killed when the scratch ends. */
export async function startSvs(
  scratch: Scratch,
  settings: Environment,
  options: StartOptions = {},
) {
  const { words = ['serve'], program = SVS_NODE_ARGUMENTS, onLog } = options;
  const child = spawn(process.execPath, [...program, ...words], {
    cwd: SVS_FOLDER,
    env: environment(settings),
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const closed = once(child, 'close').then(([code]) => code);
  const stop = (signal: NodeJS.Signals = 'SIGTERM') => (child.kill(signal), closed);
  scratch.atEnd(() => stop('SIGKILL'));

  let output = '';
  const log: LogEntry[] = [];
  child.stderr.on('data', (text) => (output += text));
  await new Promise((resolve, reject) => {
    closed.then(() => reject(new Error(`svs ended:\n${output}`)));
    createInterface(child.stdout).on('line', (line) => {
      output += `${line}\n`;
      if (/^With TLS|^The worker is ready/.test(line)) resolve(null);
      if (!line.startsWith('{')) return;
      log.push(JSON.parse(line));
      onLog?.(JSON.parse(line));
    });
  });
  const url = /http:\/\/localhost:\d+/.exec(output)?.[0].replace('localhost', '127.0.0.1') ?? '';
  return { child, url, log, stop, output: () => output };
}

/** A new account on a real server: its credentials, its session and a client that calls as it. */
export async function signUp(url: string, name: string) {
  const credentials = { email: `${name}@example.com`, password: `the password of ${name}` };
  const session = await createClient(url).ok('POST', '/auth/signup', credentials);
  return { credentials, ...session, ...createClient(url, session.accessToken) };
}
