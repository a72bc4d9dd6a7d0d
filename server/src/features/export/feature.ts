import { createCommonError } from '@triada/domain/api/api-error';
import {
  EXPORT_MIME_TYPE,
  EXPORT_ROUTE,
  exportParamsSchema,
  exportQuerySchema,
} from '@triada/domain/export/endpoints';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { ServerFeature } from '../../feature';
import type { RateLimit } from '../../http/rate-limiter';
import { verifySession } from '../../http/verify-session';

const EXPORT_RATE_LIMIT: RateLimit = { name: 'export', maxRequests: 5, windowMinutes: 15 };

export const exportFeature: ServerFeature = {
  registerRoutes(router, context) {
    router.server.withTypeProvider<ZodTypeProvider>().route({
      method: 'GET',
      url: EXPORT_ROUTE,
      exposeHeadRoute: false,
      schema: { params: exportParamsSchema, querystring: exportQuerySchema },
      onRequest: router.authenticateRequest,
      async handler({ params, query }, reply) {
        const session = router.getUserSession(reply.request);
        if (params.userId !== (await verifySession(session))) throw createCommonError('not_allowed');
        await context.rateLimiter.countRequest(EXPORT_RATE_LIMIT, session.userId);

        // Imported here, so that a process loads the zip and XLSX libraries only if it serves an export.
        const { createArchive } = await import('./create-archive');
        const archive = createArchive(context, session, query.locale);
        return reply.type(EXPORT_MIME_TYPE).send(archive);
      },
    });
  },
};
