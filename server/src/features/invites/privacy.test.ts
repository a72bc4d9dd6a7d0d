import { randomUUID } from 'node:crypto';
import { createImage } from '@triada/dev/testing/images';
import { buildCreate } from '@triada/domain/sync/changes';
import { RECORD_REGISTRY } from '@triada/domain/sync/record-registry';
import { buildProfile } from '@triada/domain/testing/fixtures';
import { isEqual, uniqWith } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { grantModeratorRole } from '../accounts/grant-moderator';
import { listProbeRowReaders, listReadableRelations } from './testing/database-probes';
import { startRelationshipServer } from './testing/relationship-server';
import { buildRequest, captureRoutes, extractText } from './testing/route-requests';

// The record types, routes, tables and views all come from the running product, so new ones are covered too.

/** Appears in every private value of the client. */
const SECRET = 'secret7f3a';
const CLIENT_NAME = 'Observed Client';
const RECORD_TYPES = Object.keys(RECORD_REGISTRY);

/** Tables whose rows a user publishes on purpose. */
const PUBLISHED_TABLES = [];

const { server, routes } = await captureRoutes(() =>
  startRelationshipServer({ environment: { LOG_LEVEL: 'silent' } }),
);
const relations = await listReadableRelations(server.db);

function sendRequestAs(user, request) {
  const headers = { ...request.headers, ...(user && { authorization: `Bearer ${user.accessToken}` }) };
  return server.fastify.inject({ ...request, headers });
}

/** Stores a profile, a weight with a photo, and one record of every type. Returns the photo's id. */
async function storePrivateData(user) {
  const photoId = randomUUID();
  const entry = { date: '2027-03-09', measuredAt: '2027-03-09T15:00:00Z', weightKg: 72.5, photoId };
  await server.pushChanges(user, [
    buildCreate('profile', 'profile', buildProfile({ name: CLIENT_NAME, routineText: SECRET })),
    buildCreate('bodyEntry', `${SECRET}-weight`, entry),
  ]);
  await sendRequestAs(user, {
    method: 'PUT',
    url: `/v1/users/${user.account.id}/photos/${photoId}`,
    headers: { 'content-type': 'image/jpeg' },
    body: await createImage().jpeg().toBuffer(),
  });

  // The export's workbook iterates over `items` and `lines`.
  const data = { note: SECRET, items: [], lines: [] };
  const record = { user_id: user.account.id, id: SECRET, data, field_times: {} };
  const records = RECORD_TYPES.map((type, index) => ({ ...record, type, version: 100 + index }));
  await server.db.insertInto('records').values(records).execute();
  return photoId;
}

const coach = await server.createCoach();
const observers = {
  'a former coach': await server.createCoach(),
  "the coach's upline": await server.createCoach(),
  "the coach's downline": await server.createCoach(),
  'a coach who had no seat': await server.createCoach(),
  'an unrelated ambassador': await server.createCoach(),
  'another client of the coach': await server.createClient(coach),
  'a member': await server.createUser(),
  'a moderator': await server.createUser(),
  'the coach': coach,
};
const client = await server.createClient(observers['a former coach'], {
  name: CLIENT_NAME,
  email: `${SECRET}@example.com`,
});
const clientId = client.account.id;
await server.redeemCode(client, coach.inviteCode);
await server.fillSeats(observers['a coach who had no seat'], 50);
await server.redeemCode(client, observers['a coach who had no seat'].inviteCode);
await server.redeemCode(coach, observers["the coach's upline"].inviteCode);
await server.redeemCode(observers["the coach's downline"], coach.inviteCode);
await grantModeratorRole(server.db, observers['a moderator'].account.email);
const photoId = await storePrivateData(client);

/** Lists a route's requests about the client: one, or one per record type if the route takes a type. */
function listRequests(route) {
  const values = { userId: clientId, photoId, email: client.account.email, code: coach.inviteCode };
  return uniqWith(
    RECORD_TYPES.map((type) => buildRequest(route, { ...values, type })),
    isEqual,
  );
}

function mentionsClient(text) {
  return [SECRET, CLIENT_NAME, clientId, photoId].some((value) => text.includes(value));
}

function revealsClient(response, permittedText = '') {
  const isImage = response.headers['content-type']?.startsWith('image/');
  return isImage || mentionsClient(extractText(response.rawPayload).replace(permittedText, ''));
}

describe("SQL under the application's role", () => {
  async function selectRowsAboutClient(user) {
    const rowsByRelation = {};
    for (const { name, columnNames } of relations) {
      const rows = await server.runAsUser(user, (tx) => tx.selectFrom(name).select(columnNames).execute());
      const clientRows = rows.filter((row) => mentionsClient(JSON.stringify(row)));
      if (clientRows.length > 0) rowsByRelation[name] = clientRows;
    }
    return rowsByRelation;
  }

  test('control: the client reads her own records of every type', async () => {
    const { records } = await selectRowsAboutClient(client);
    expect(new Set(records.map((record) => record.type))).toEqual(new Set(RECORD_TYPES));
  });

  test.each(Object.keys(observers))(
    '%s reads nothing of the client but the permitted status',
    async (name) => {
      const status = {
        id: clientId,
        name: CLIENT_NAME,
        opened_today: true,
        streak: 0,
        days_since_last_open: 0,
      };
      const expectedRows = observers[name] === coach ? { client_status: [status] } : {};
      expect(await selectRowsAboutClient(observers[name])).toEqual(expectedRows);
    },
  );

  const privateTables = relations.filter(({ name, isTable }) => isTable && !PUBLISHED_TABLES.includes(name));
  test.each(privateTables)("nobody else reads a client's row in $name", async ({ name }) => {
    const observerIds = Object.values(observers).map((observer) => observer.account.id);
    expect(await listProbeRowReaders(server.db, name, clientId, observerIds)).toEqual([]);
  });

  test('control: the client reads her own probe row', async () => {
    expect(await listProbeRowReaders(server.db, 'records', clientId, [clientId])).toEqual([clientId]);
  });

  test('every readable view is a security barrier', () => {
    expect(relations.filter(({ isTable, isBarrier }) => !isTable && !isBarrier)).toEqual([]);
  });
});

describe('the API', () => {
  const ownerRoutes = routes.filter(({ url }) => url.startsWith('/v1/users/:userId'));

  test('control: the client reads every record type and her photo', async () => {
    const requests = ownerRoutes.filter(({ method }) => method === 'GET').flatMap(listRequests);
    expect(requests.length).toBeGreaterThan(RECORD_TYPES.length);
    for (const request of requests) {
      expect(revealsClient(await sendRequestAs(client, request)), request.url).toBe(true);
    }
  });

  test.each(Object.keys(observers))("%s gets 403 for the client's records and photos", async (name) => {
    for (const request of ownerRoutes.flatMap(listRequests)) {
      expect((await sendRequestAs(observers[name], request)).statusCode, request.url).toBe(403);
    }
  });

  // The coach is the last observer, because her requests end with removing the client.
  test.each(['a visitor', ...Object.keys(observers)])(
    'no route gives %s anything of the client but the permitted status',
    async (name) => {
      const status = { id: clientId, name: CLIENT_NAME, openedToday: true, streak: 0, daysSinceLastOpen: 0 };
      const permittedText = observers[name] === coach ? JSON.stringify(status) : '';
      const leakingRequests = [];
      for (const request of routes.flatMap(listRequests)) {
        const response = await sendRequestAs(observers[name], request);
        if (revealsClient(response, permittedText)) leakingRequests.push(request);
      }
      expect(leakingRequests).toEqual([]);
    },
  );
});
