import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { execa } from 'execa';

/** Starts the built `svs serve` on a new data folder and free ports. */
export async function startRealServer({
  command = path.resolve('dist/bin/svs.js'),
  args = [],
  env = {},
} = {}) {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'svs-e2e-'));
  const settings = { PORT: '0', HTTPS_PORT: '0', DATA_DIR: dataDir, ...env };
  const child = execa(process.execPath, [command, 'serve', ...args], {
    env: settings,
    all: true,
    reject: false,
    buffer: false,
  });
  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    child.all.on('data', (chunk) => {
      output += chunk;
      const address = /http:\/\/(127\.0\.0\.1|localhost):\d+/.exec(output);
      if (address) resolve(address[0]);
    });
    child.then(() => reject(new Error(`The server ended:\n${output}`)));
  });
  return {
    url,
    dataDir,
    output: () => output,
    /** Runs an operator command against this server's data. */
    svs: (...words: string[]) => execa(process.execPath, [command, ...words], { env: settings }),
    async stop() {
      child.kill();
      await child;
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
