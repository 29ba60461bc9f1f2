import { becomeSvs } from '../become-svs';
import { buildWithoutWeb } from '../build/build-all';
import { ensureProgram, FFMPEG } from '../programs';

await ensureProgram(FFMPEG);
await buildWithoutWeb();
await becomeSvs('render');
