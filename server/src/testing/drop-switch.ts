import { Readable } from 'node:stream';

import type { Feature } from '../feature';

/** Once armed, it cuts the connection of the next chunk to reach a given offset of its upload. */
export function createDropSwitch() {
  let dropAt: number | null = null;

  const feature: Feature = {
    routes(api) {
      api.addHook('preParsing', async ({ routeOptions, query, headers, socket }, _reply, body) => {
        if (dropAt === null || routeOptions.url !== '/uploads/:id/chunk') return body;
        const passing = dropAt - Number(query.offset);
        if (passing < 0 || passing >= Number(headers['content-length'])) return body;
        dropAt = null;
        async function* upToTheDrop() {
          let left = passing;
          for await (const bytes of body) {
            yield bytes.subarray(0, left);
            left -= bytes.length;
            if (left <= 0) break;
          }
          socket.destroy();
        }
        return Readable.from(upToTheDrop());
      });
    },
  };

  return { feature, arm: (offset: number) => void (dropAt = offset) };
}
