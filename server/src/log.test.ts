import { execa } from 'execa';
import { expect, it } from 'vitest';

it('lets the process end after the reader of its log has gone, as `svs serve | tee` does on Ctrl-C', async () => {
  const script = `
    import { createLog } from ${JSON.stringify(new URL('./log.ts', import.meta.url))};
    const log = createLog('info');
    log.info('shutting down');
    log.info('stopped');
    process.exit(0);`;
  const args = ['--import', 'tsx', '--input-type=module', '--eval', script];
  const child = execa(process.execPath, args, {
    timeout: 20_000,
    killSignal: 'SIGKILL',
    buffer: false,
  });
  child.stdout.destroy();
  expect((await child).exitCode).toBe(0);
});
