const { spawn } = require('node:child_process');
const { once } = require('node:events');
const path = require('node:path');
const readline = require('node:readline');

/** Jest's global set-up: one in-memory server for every test file. It ends when Jest does. */
module.exports = async function startStandInServer({ rootDir }) {
  const server = spawn(
    process.execPath,
    ['--import', 'tsx', 'server/src/testing/stand-in-process.ts'],
    {
      cwd: path.dirname(rootDir),
      stdio: ['pipe', 'pipe', 'inherit'],
    },
  );
  const [line] = await Promise.race([
    once(readline.createInterface({ input: server.stdout }), 'line'),
    once(server, 'exit').then(() =>
      Promise.reject(new Error('The stand-in server did not start.')),
    ),
  ]);
  process.env.STAND_IN_URL = JSON.parse(line).url;
  for (const handle of [server, server.stdin, server.stdout]) handle.unref();
};
