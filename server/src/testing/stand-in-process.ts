/**
 * The stand-in for tests in another process: `node --import tsx server/src/testing/stand-in-process.ts`.
 * Its first line of output is JSON, `{ url, users }`. It ends when its input closes.
 */
import type { Feature } from '../feature';
import { startStandIn } from './stand-in';

const controls: Feature = {
  routes(api) {
    api.post('/stand-in/users', ({ body }) => standIn.addUser(body));
    api.post('/stand-in/videos', ({ body }) => standIn.addVideo({ id: body.ownerId }, body));
    api.post('/stand-in/drop', async ({ body }, reply) =>
      reply.send(standIn.dropAtOffset(body.offset)),
    );
  },
};

const standIn = await startStandIn({ features: [controls] });
console.log(JSON.stringify({ url: standIn.url, users: standIn.users }));
process.stdin.on('close', () => standIn.stop().finally(() => process.exit())).resume();
