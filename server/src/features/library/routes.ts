import path from 'node:path';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import { lookListSchema, soundListSchema } from '@svs/api';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';

import type { Api } from '../../http/api';
import { notFound } from '../../http/api-error';
import { sendStored } from '../../http/send-stored';
import type { Services } from '../../services';
import { diskStorage } from '../../storage/disk';
import { findSounds } from './find-sounds';
import { listLooks } from './list-looks';
import { listSounds } from './list-sounds';

const SOUND_FILE = { type: 'audio/mp4', cacheControl: 'public, max-age=86400' };

/** The catalogues are the longest replies that the app waits for, and shrink to a quarter. */
async function compress(request: FastifyRequest, reply: FastifyReply, payload: unknown) {
  reply.header('vary', 'accept-encoding');
  if (!request.headers['accept-encoding']?.includes('gzip')) return payload;
  reply.header('content-encoding', 'gzip');
  return promisify(gzip)(payload as string);
}

export function libraryRoutes(api: Api, { db, storage }: Services): void {
  const config = { access: 'anonymous' } as const;

  api.get(
    '/sounds',
    {
      config,
      onSend: compress,
      schema: {
        summary: 'All music and sound effects, the most used of late first',
        response: { 200: soundListSchema },
      },
    },
    async () => ({ items: await listSounds(db), nextCursor: null }),
  );

  api.get(
    '/effects',
    {
      config,
      onSend: compress,
      schema: {
        summary: 'All filters, transitions and effects',
        response: { 200: lookListSchema },
      },
    },
    async () => ({ items: listLooks(), nextCursor: null }),
  );

  api.route({
    method: ['GET', 'HEAD'],
    url: '/media/sounds/:id.m4a',
    config,
    schema: { summary: "A sound's AAC file", params: z.object({ id: z.string() }) },
    async handler({ params: { id } }, reply) {
      const sound = (await findSounds(db, [id])).get(id);
      if (!sound) throw notFound('sound');
      if ('fileKey' in sound)
        return sendStored(reply, storage, { ...SOUND_FILE, key: sound.fileKey });
      const { dir, base } = path.parse(sound.path);
      return sendStored(reply, diskStorage(dir), { ...SOUND_FILE, key: base });
    },
  });
}
