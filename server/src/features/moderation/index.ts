import {
  decisionSchema,
  idParamsSchema,
  newReportSchema,
  pageQuerySchema,
  queueSchema,
  reportSchema,
} from '@svs/api';

import type { Feature } from '../../feature';
import { RATE_LIMITS } from '../../http/rate-limits';
import { requireModerator, requireUser } from '../accounts/access';
import { decide } from './decisions';
import { queuePage } from './queue';
import { fileReport } from './reporting';

export const moderation: Feature = {
  routes(api, { db }) {
    api.post(
      '/reports',
      {
        config: { access: 'user', rateLimit: RATE_LIMITS.reports },
        schema: {
          summary: 'Report a video, a comment or a user',
          body: newReportSchema,
          response: { 200: reportSchema },
        },
      },
      async (request) => {
        const report = await db.transaction((tx) =>
          fileReport(tx, requireUser(request), request.body),
        );
        return { ...report, createdAt: report.createdAt.toISOString() };
      },
    );

    api.get(
      '/moderation/queue',
      {
        config: { access: 'moderator' },
        schema: {
          summary: 'What waits for a decision',
          querystring: pageQuerySchema,
          response: { 200: queueSchema },
        },
      },
      (request) => queuePage(db, request, request.query),
    );

    api.post(
      '/moderation/:id/decision',
      {
        config: { access: 'moderator' },
        schema: {
          summary: 'Approve or remove an item of the queue',
          params: idParamsSchema,
          body: decisionSchema,
        },
      },
      async (request, reply) => {
        const { params, body } = request;
        const moderator = requireModerator(request);
        await db.transaction((tx) => decide(tx, moderator, params.id, body));
        request.log.info({ moderatorId: moderator.id, targetId: params.id, ...body }, 'decided');
        return reply.code(204).send();
      },
    );
  },
};
