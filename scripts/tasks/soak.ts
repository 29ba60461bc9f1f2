import { buildWithoutWeb } from '../build/build-all';
import { ensureProgram, FFMPEG } from '../programs';
import { runTool } from '../run-tool';

await ensureProgram(FFMPEG);
await buildWithoutWeb();
await runTool('tsx', ['server/soak/index.ts', ...process.argv.slice(2)]);
