import { spawn, type ChildProcess } from 'node:child_process';
import { constants, getPriority, setPriority } from 'node:os';

import { SVS_FOLDER, SVS_NODE_ARGUMENTS } from '../assets';
import { SETTING_NAMES } from '../settings';

export type ChildRole = 'render' | 'score';
export type ChildMessage<Event, Answer> =
  | { event: Event }
  | { answer: Answer }
  | { failure: { message: string; code?: string; stack?: string } };

/** Requests get the processor first. */
const CHILD_NICENESS = 5;
const LOWEST_PRIORITY = constants.priority.PRIORITY_LOW;
const KEPT_ERROR_OUTPUT = 2000;

/** The child leads a process group, so this ends its ffmpeg processes with it. */
function killGroup({ pid }: ChildProcess): void {
  try {
    if (pid) process.kill(-pid, 'SIGKILL');
  } catch {
    // The group has ended already.
  }
}

function spawnChild(role: ChildRole) {
  // Children read users' files, so they are not given the database's address or any key.
  const env = Object.entries(process.env).filter(
    ([name]) => !SETTING_NAMES.includes(name) && !name.startsWith('PG'),
  );
  const child = spawn(process.execPath, [...SVS_NODE_ARGUMENTS, 'child', role], {
    cwd: SVS_FOLDER,
    env: Object.fromEntries(env),
    detached: true,
    stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
    serialization: 'advanced',
  });
  if (child.pid) setPriority(child.pid, Math.min(LOWEST_PRIORITY, getPriority() + CHILD_NICENESS));

  let errorOutput = '';
  child.stderr?.on(
    'data',
    (text) => (errorOutput = (errorOutput + text).slice(-KEPT_ERROR_OUTPUT)),
  );
  const ended = new AbortController();
  const end = (why: unknown) => {
    if (ended.signal.aborted) return;
    killGroup(child);
    ended.abort(new Error(`The ${role} process ended (${why}). ${errorOutput}`.trim()));
  };
  child.on('error', end).on('exit', (code, signal) => end(signal ?? code));
  return { child, end, ended: ended.signal };
}

/** A process that answers one request at a time. It stays loaded, and is replaced once it ends. */
export function createChild<Request, Event, Answer>(role: ChildRole) {
  let current: ReturnType<typeof spawnChild> | undefined;
  let closed = false;
  let lastTurn: Promise<unknown> = Promise.resolve();
  const start = () => (current && !current.ended.aborted ? current : (current = spawnChild(role)));

  function exchange(request: Request, onEvent: (event: Event) => void, signal: AbortSignal) {
    signal.throwIfAborted();
    if (closed) throw new Error(`The ${role} process is closed.`);
    const { child, end, ended } = start();
    const done = new AbortController();
    return new Promise<Answer>((resolve, reject) => {
      const untilDone = { signal: done.signal };
      ended.addEventListener('abort', () => reject(ended.reason), untilDone);
      signal.addEventListener('abort', () => end(signal.reason), untilDone);
      child.on('message', (message: ChildMessage<Event, Answer>) => {
        if ('event' in message) return onEvent(message.event);
        if ('answer' in message) return resolve(message.answer);
        reject(Object.assign(new Error(), message.failure));
        // Whatever went wrong may have left its memory in a bad state.
        end('failed');
      });
      child.send({ request });
    }).finally(() => {
      done.abort();
      child.removeAllListeners('message');
    });
  }

  return {
    start,
    close() {
      closed = true;
      current?.end('closed');
    },
    ask(request: Request, onEvent: (event: Event) => void, signal: AbortSignal): Promise<Answer> {
      const turn = lastTurn.then(() => exchange(request, onEvent, signal));
      lastTurn = turn.catch(() => {});
      return turn;
    },
  };
}
