import { spawn } from 'node:child_process';
import type { Writable } from 'node:stream';

/** Each line lists the live children. The input ends when this process does, even by SIGKILL. */
const GUARD_SCRIPT =
  'while read -r line; do pids=$line; done; [ -z "$pids" ] || kill -9 $pids 2>/dev/null';

const guarded = new Set<number>();
let guard: Writable | undefined;

function startGuard(): Writable {
  const shell = spawn('/bin/sh', ['-c', GUARD_SCRIPT], {
    stdio: ['pipe', 'ignore', 'ignore'],
    detached: true,
  });
  // A render can go on without its guard.
  shell.on('error', () => {});
  return shell.stdin.on('error', () => {});
}

function tellGuard(): void {
  guard ??= startGuard();
  guard.write(`${[...guarded].join(' ')}\n`);
  if (guarded.size > 0) return;
  guard.end();
  guard = undefined;
}

/** Has a child killed if this process dies first. Call the result once the child has exited. */
export function endWithThisProcess(pid: number): () => void {
  guarded.add(pid);
  tellGuard();
  return () => {
    guarded.delete(pid);
    tellGuard();
  };
}
