import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { afterEach, expect, it, vi } from 'vitest';

import { RenderRefusal } from '../render-refusal';
import { ProgramGaveUp, startChild } from './child';

const ENDLESS = ['-re', '-f', 'lavfi', '-i', 'color=s=16x16', '-f', 'null', '-'];
const { signal } = new AbortController();

afterEach(() => vi.unstubAllEnvs());

it('stops a child at its time limit', async () => {
  const { ended } = startChild('ffmpeg', ENDLESS, { signal, timeLimitMs: 200 });
  await expect(ended).rejects.toThrow(/took too long/);
});

it('stops a child at its memory cap', async () => {
  const { ended } = startChild('ffmpeg', ENDLESS, { signal, memoryLimitBytes: 1e6 });
  await expect(ended).rejects.toThrow(/too much memory/);
});

it('does not blame the file when a child is killed from outside, or cannot start', async () => {
  const killed = startChild('ffmpeg', ENDLESS, { signal });
  killed.process.kill('SIGKILL');
  vi.stubEnv('PATH', '/nowhere');
  const errors = await Promise.all(
    [killed, startChild('ffprobe', [], { signal })].map(({ ended }) =>
      ended.catch((error) => error),
    ),
  );
  expect(errors.map(String)).toEqual([
    expect.stringMatching(/from outside/),
    expect.stringMatching(/Is ffmpeg installed/),
  ]);
  expect(
    errors.some((error) => error instanceof RenderRefusal || error instanceof ProgramGaveUp),
  ).toBe(false);
});

it('ends a child when its parent is killed', async () => {
  // The child inherits the parent's output, which therefore closes only once both have gone.
  const script = `
    import { startChild } from ${JSON.stringify(`${import.meta.dirname}/child.ts`)};
    startChild('ffmpeg', ${JSON.stringify(['-t', '300', ...ENDLESS])}, { signal: new AbortController().signal, stdout: 'inherit' });
    console.log('started');`;
  const parent = spawn(process.execPath, ['--import', 'tsx', '--input-type=module', '-e', script], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  await once(parent.stdout, 'data');
  parent.kill('SIGKILL');
  await expect(once(parent, 'close')).resolves.toEqual([null, 'SIGKILL']);
});
