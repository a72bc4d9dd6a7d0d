import { randomUUID } from 'node:crypto';
import { buildOnboardingChanges, buildPhotoChange } from '@triada/dev/devices/sample-changes';
import { createImage } from '@triada/dev/testing/images';
import { acceptRulesEndpoint, createPostEndpoint } from '@triada/domain/community/endpoints';
import { COMMUNITY_RULES_VERSION } from '@triada/domain/community/post';
import { restoreEndpoint } from '@triada/domain/sync/protocol';
import { RECORD_REGISTRY } from '@triada/domain/sync/record-registry';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { grantModeratorRole } from './features/accounts/grant-moderator';
import { startRelationshipServer } from './features/invites/testing/relationship-server';
import { captureRoutes } from './features/invites/testing/route-requests';
import { buildSchemaArbitrary, textArbitrary } from './testing/schema-arbitraries';

// Requests change the database, so a failure can't be shrunk reliably. The timeout detects a hang.
const FUZZ_OPTIONS = {
  numRuns: Number(process.env.FUZZ_RUN_COUNT ?? 30),
  endOnFailure: true,
  timeout: 15_000,
};

const { server, routes } = await captureRoutes(() =>
  startRelationshipServer({ environment: { USER_REQUESTS_PER_MINUTE: '1000000' } }),
);
const coach = await server.createCoach();
const client = await server.createClient(coach);
const moderator = await server.createUser();
await grantModeratorRole(server.db, moderator.account.email);

const [photoId, postId] = [randomUUID(), randomUUID()];
await server.pushChanges(coach, [...buildOnboardingChanges(), buildPhotoChange(photoId)]);
await server.callEndpoint(acceptRulesEndpoint, {
  user: coach,
  input: { rulesVersion: COMMUNITY_RULES_VERSION },
});
await server.callEndpoint(createPostEndpoint, {
  user: coach,
  params: { postId },
  input: { text: 'Hola', photoIds: [] },
});

const jpeg = await createImage(16, 16).jpeg().toBuffer();
const knownValues = {
  userId: [coach.account.id, client.account.id],
  authorId: [coach.account.id, client.account.id],
  email: [coach.account.email],
  code: [coach.inviteCode, '123456'],
  postId: [postId],
  photoId: [photoId],
  type: Object.keys(RECORD_REGISTRY),
  cursor: [null, 1],
  timeZone: ['America/Mexico_City', 'Etc/GMT+12'],
};

const rawBodyArbitrary = fc.record({
  contentType: fc.constantFrom(
    'image/jpeg',
    'application/json',
    'application/x-www-form-urlencoded',
    'text/plain',
  ),
  body: fc.oneof(
    textArbitrary,
    fc.constant(jpeg),
    fc.nat(jpeg.length).map((length) => jpeg.subarray(0, length)),
    fc.constant('['.repeat(20_000) + ']'.repeat(20_000)),
  ),
});

function buildBodyArbitrary({ method, schema }) {
  if (method === 'GET') return fc.constant({});
  if (!schema.body) return fc.oneof(fc.constant({}), rawBodyArbitrary);

  const jsonBodyArbitrary = buildSchemaArbitrary(schema.body, knownValues).map((value) => ({
    contentType: 'application/json',
    body: JSON.stringify(value),
  }));
  return fc.oneof({ weight: 9, arbitrary: jsonBodyArbitrary }, rawBodyArbitrary);
}

function encodeUrlValue(value) {
  return encodeURIComponent(typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value));
}

function buildRequestArbitrary(route) {
  const { params = z.object({ code: z.string() }), querystring = z.object({ lang: z.string() }) } =
    route.schema;
  return fc
    .tuple(
      buildSchemaArbitrary(params, knownValues),
      buildSchemaArbitrary(querystring, knownValues),
      buildBodyArbitrary(route),
      fc.constantFrom(coach, client, moderator),
    )
    .map(([pathValues, queryValues, { contentType, body }, user]) => {
      const path = route.url.replace(/:(\w+)/g, (_match, name) => encodeUrlValue(pathValues?.[name]));
      const query = Object.entries(queryValues ?? {}).map((entry) => entry.map(encodeUrlValue).join('='));
      const headers = {
        authorization: `Bearer ${user.accessToken}`,
        ...(contentType && { 'content-type': contentType }),
      };
      return { method: route.method, url: `${path}?${query.join('&')}`, headers, body };
    });
}

// These run first, so that the routes below also read the stored records.
test.each(Object.entries(RECORD_REGISTRY))(
  'sync and restore handle any %s record',
  async (type, definition) => {
    const property = fc.asyncProperty(buildSchemaArbitrary(definition.schema, knownValues), async (data) => {
      const id = (definition.schema.safeParse(data).success && definition.getId?.(data)) || randomUUID();
      const fieldTimes = Object.fromEntries(Object.keys(data ?? {}).map((name) => [name, Date.now()]));
      const input = { cursor: null, records: [{ type, id, data, fieldTimes }] };
      const results = await Promise.allSettled([
        server.pushChanges(client, [{ type, id, fields: data }]),
        server.callEndpoint(restoreEndpoint, { user: moderator, input }),
      ]);
      expect(results.filter(({ reason }) => reason && reason.code !== 'invalid_request')).toEqual([]);
    });
    await fc.assert(property, { ...FUZZ_OPTIONS, numRuns: Math.ceil(FUZZ_OPTIONS.numRuns / 3) });
  },
);

test.each(routes)('$method $url gives no server error', async (route) => {
  let validRequestCount = 0;
  const property = fc.asyncProperty(buildRequestArbitrary(route), async (request) => {
    const { statusCode, body } = await server.fastify.inject(request);
    if (statusCode === 429) await server.db.deleteFrom('rate_limits').execute();
    if (!body.includes('invalid_request')) validRequestCount += 1;
    expect(statusCode).toBeLessThan(500);
  });
  await fc.assert(property, FUZZ_OPTIONS);
  expect(validRequestCount, 'requests that passed validation').toBeGreaterThan(0);
});
