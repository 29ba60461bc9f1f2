import { buildAll } from '../build/build-all';
import { CHROMIUM, ensureProgram, FFMPEG } from '../programs';
import { runTool } from '../run-tool';

await ensureProgram(FFMPEG);
await ensureProgram(CHROMIUM);
await buildAll();
await runTool('playwright', ['test', ...process.argv.slice(2)]);
