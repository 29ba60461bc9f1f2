import { becomeSvs } from '../become-svs';
import { buildAll } from '../build/build-all';
import { ensureProgram, FFMPEG } from '../programs';

await ensureProgram(FFMPEG);
await buildAll();
await becomeSvs('serve');
