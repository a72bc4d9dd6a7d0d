import swagger from '@fastify/swagger';
import type { Endpoint } from '@triada/domain/api/endpoint';
import { APP_NAME } from '@triada/domain/i18n/locale';
import { groupBy, mapValues } from 'es-toolkit';
import type { FastifySchema, RouteOptions } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Router } from './router';

const errorSchema = z.object({ code: z.string() });

function describeErrors(errors: Endpoint['errors']): Record<string, z.ZodType> {
  const entriesByStatus = groupBy(Object.entries(errors), ([, status]) => status);
  return {
    ...mapValues(entriesByStatus, (entries) =>
      errorSchema.describe(entries.map(([code]) => code).join(', ')),
    ),
    default: errorSchema.describe('An error that any endpoint can return'),
  };
}

function describeRoute({ url, schema, config, onRequest }: RouteOptions, router: Router): FastifySchema {
  const endpoint = config?.endpoint;
  return {
    ...schema,
    hide: !url.startsWith('/v1/'),
    description: endpoint ? undefined : 'Transfers a file as raw bytes',
    security: onRequest === router.authenticateRequest ? [{ accessToken: [] }] : [],
    response: { 200: endpoint?.output ?? z.unknown(), ...describeErrors(endpoint?.errors ?? {}) },
  };
}

/** Serves `/openapi.json`, which describes the routes that are registered after this call. */
export async function registerOpenApi(router: Router): Promise<void> {
  const { server } = router;
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: `${APP_NAME} API`, version: '1' },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (document) =>
      jsonSchemaTransform({ ...document, schema: describeRoute(document.route, router) }),
  });
  server.get('/openapi.json', () => server.swagger());
}
