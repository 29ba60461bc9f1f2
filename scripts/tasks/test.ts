import { buildAll } from '../build/build-all';
import { CHROMIUM, ensureProgram, FFMPEG } from '../programs';
import { runTool } from '../run-tool';

// Hermes's compiler is not built for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

const CHECKS: Record<string, () => Promise<void>> = {
  format: () => runTool('prettier', ['--check', '.']),
  lint: () => runTool('eslint', ['--max-warnings', '0', '.']),
  async types() {
    // Writes the types of the routes, which are not in git.
    await runTool('expo', ['customize', 'tsconfig.json'], 'app');
    await runTool('tsc', []);
    await runTool('tsc', ['--project', 'app']);
  },
  unit: () => runTool('vitest', ['run', '--maxWorkers=100%']),
  screens: () => runTool('jest', ['--maxWorkers=100%'], 'app'),
  async browser() {
    await buildAll();
    await runTool('playwright', ['test']);
  },
  phones: () =>
    runTool(
      'expo',
      ['export', '-p', 'ios', '-p', 'android', '--output-dir', 'dist/phones', ...bytecode],
      'app',
    ),
};

const wanted = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(CHECKS);
await ensureProgram(FFMPEG);
await ensureProgram(CHROMIUM);
for (const name of wanted) {
  const check = CHECKS[name];
  if (check === undefined) throw new Error(`The checks are: ${Object.keys(CHECKS).join(', ')}.`);
  console.log(`\n── ${name} ──`);
  const startedAt = performance.now();
  await check();
  console.log(`── ${name} passed in ${Math.round((performance.now() - startedAt) / 1000)} s`);
}
