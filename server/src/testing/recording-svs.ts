/**
 * `svs serve` and `svs worker` for fault tests. They log a digest of each file that the real renderer
 * is given, and kill their render and scoring processes on SIGUSR2.
 */
import { createHash } from 'node:crypto';
import { subscribe } from 'node:diagnostics_channel';
import { readFileSync } from 'node:fs';

import { openStudio, type Studio } from '../features/rendering/studio';
import { serve, work } from '../serve';
import { readSettings } from '../settings';

const children = [];
subscribe('child_process', ({ process: child }) => children.push(child));
process.on('SIGUSR2', () => {
  for (const child of children) if (child.spawnargs?.includes('child')) child.kill('SIGKILL');
});

function recordingStudio(): Studio {
  const studio = openStudio();
  return {
    ...studio,
    render(order, ...rest) {
      const digests = Object.values(order.files).map((file) =>
        createHash('sha256').update(readFileSync(file)).digest('hex'),
      );
      console.log(JSON.stringify({ msg: 'rendering', digests }));
      return studio.render(order, ...rest);
    },
  };
}

const settings = readSettings(process.env);
if (process.argv[2] === 'worker') await work(settings, recordingStudio);
else await serve(settings, {}, recordingStudio);
