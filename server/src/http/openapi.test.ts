import { startTestServer } from '@triada/dev/testing/test-server';
import { expect, test } from 'vitest';
import { captureRoutes } from '../features/invites/testing/route-requests';

const { server, routes } = await captureRoutes(startTestServer);
const { paths } = (await server.fastify.inject('/openapi.json')).json();

test('the document lists exactly the API routes', () => {
  const operations = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`),
  );
  const apiRoutes = routes.filter(({ url }) => url.startsWith('/v1/'));
  expect(operations.toSorted()).toEqual(apiRoutes.map(({ method, url }) => `${method} ${url}`).toSorted());
});

test("an operation has its contract's input, output, errors and security", () => {
  expect(paths['/v1/sync'].post).toMatchObject({
    security: [{ accessToken: [] }],
    requestBody: { content: { 'application/json': { schema: { required: ['cursor', 'saves'] } } } },
    responses: {
      200: { content: { 'application/json': { schema: { properties: { hasMore: { type: 'boolean' } } } } } },
      409: { description: 'cursor_unknown' },
    },
  });
});

test('a public operation needs no token', () => {
  expect(paths['/v1/auth/sign-in'].post.security).toEqual([]);
});
