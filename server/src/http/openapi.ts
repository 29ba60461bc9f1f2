import swagger from '@fastify/swagger';
import { errorReplySchema } from '@svs/api';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import { z } from 'zod';

import type { Access, Api } from './api';

const BEARER = { bearer: [] };
const SECURITY: Record<Access, Record<string, string[]>[]> = {
  anonymous: [],
  anyone: [{}, BEARER],
  media: [{}, BEARER, { mediaCookie: [] }],
  user: [BEARER],
  moderator: [BEARER],
};
const BYTES = z.string().meta({ format: 'binary' });
const NO_JSON = z.unknown().describe('A file, a redirect or an empty reply');

/** Describes every route that has a summary, from the same schemas that check its requests. */
export async function registerOpenApi(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Short Video Sharing', version: '1' },
      components: {
        securitySchemes: {
          bearer: { type: 'http', scheme: 'bearer' },
          mediaCookie: { type: 'apiKey', in: 'cookie', name: 'svs_media' },
        },
      },
    },
    transform(input) {
      const { schema = {}, route } = input;
      const replies = (schema.response as object | undefined) ?? { '2xx': NO_JSON };
      return jsonSchemaTransform({
        ...input,
        schema: {
          ...schema,
          ...(schema.consumes && !schema.body && { body: BYTES }),
          hide: !schema.summary,
          security: SECURITY[route.config?.access ?? 'anyone'],
          response: { ...replies, default: errorReplySchema },
        },
      });
    },
    transformObject: jsonSchemaTransformObject,
  });
  api.get('/openapi.json', { config: { access: 'anonymous' } }, () => api.swagger());
}
