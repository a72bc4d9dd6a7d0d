import { randomUUID } from 'node:crypto';
import { startTestServer } from '@triada/dev/testing/test-server';
import { buildCreate, buildDelete, buildPatch } from '@triada/domain/sync/changes';
import { listRecordsEndpoint, syncEndpoint } from '@triada/domain/sync/protocol';
import { buildProfile, buildWorkout } from '@triada/domain/testing/fixtures';
import { expect, test } from 'vitest';
import { countLockWaiters } from '../testing/lock-waiters';
import { acquireSyncLock } from './sync-lock';

const server = await startTestServer();

function buildSave(...changes) {
  return { id: randomUUID(), changes };
}

function buildWorkoutChange(id, overrides?) {
  return buildCreate('workout', id, buildWorkout(overrides));
}

function syncSaves(user, saves, cursor = null) {
  return server.callEndpoint(syncEndpoint, { user, input: { cursor, saves } });
}

test('a repeated save does not overwrite a later edit', async () => {
  const user = await server.createUser();
  const save = buildSave(buildWorkoutChange('a', { minutes: 20 }));
  await syncSaves(user, [save, buildSave(buildPatch('workout', 'a', { minutes: 30 }))]);
  const response = await syncSaves(user, [save]);
  expect(response).toMatchObject({ results: [{ status: 'accepted' }], records: [{ data: { minutes: 30 } }] });
});

test('one invalid change refuses its whole save', async () => {
  const user = await server.createUser();
  const response = await server.pushChanges(user, [
    buildWorkoutChange('a'),
    buildWorkoutChange('b', { minutes: 601 }),
  ]);
  expect(response).toMatchObject({ results: [{ status: 'invalid' }], records: [] });
});

test('a refused save blocks only later saves of its records', async () => {
  const { results } = await syncSaves(await server.createUser(), [
    buildSave(buildWorkoutChange('a', { minutes: 0 })),
    buildSave(buildPatch('workout', 'a', { activity: 'yoga' })),
    buildSave(buildWorkoutChange('b')),
  ]);
  expect(results.map((result) => result.status)).toEqual(['invalid', 'blocked', 'accepted']);
});

test('a field from a newer app is deferred, not stripped', async () => {
  const response = await server.pushChanges(await server.createUser(), [
    buildWorkoutChange('a', { heartRate: 120 }),
  ]);
  expect(response).toMatchObject({ results: [{ status: 'later' }], records: [] });
});

test('a deletion keeps no data', async () => {
  const user = await server.createUser();
  await server.pushChanges(user, [buildWorkoutChange('a')]);
  const { records } = await server.pushChanges(user, [buildDelete('workout', 'a')]);
  expect(records).toEqual([{ type: 'workout', id: 'a', data: null, fieldTimes: {} }]);
});

test('an ignored import leaves the field times as they were', async () => {
  const user = await server.createUser();
  const importChange = buildWorkoutChange('a', { source: 'healthKit' });
  const firstResponse = await server.pushChanges(user, [importChange]);
  const secondResponse = await server.pushChanges(user, [importChange]);
  expect(secondResponse.records[0].fieldTimes).toEqual(firstResponse.records[0].fieldTimes);
});

test('pages return every record exactly once', async () => {
  const user = await server.createUser();
  const ids = Array.from({ length: 1500 }, (_, index) => `workout-${index}`);
  await server.pushChanges(
    user,
    ids.map((id) => buildWorkoutChange(id)),
  );

  const firstPage = await syncSaves(user, []);
  const secondPage = await syncSaves(user, [], firstPage.cursor);
  expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
  expect([...firstPage.records, ...secondPage.records].map((record) => record.id)).toEqual(ids);
});

test('a page of large records is limited by size', async () => {
  const user = await server.createUser();
  const entry = { date: '2027-03-10', programmeDay: 1, text: 'a'.repeat(5000) };
  await server.pushChanges(
    user,
    Array.from({ length: 500 }, () => buildCreate('journalEntry', randomUUID(), entry)),
  );
  expect((await syncSaves(user, [])).hasMore).toBe(true);
});

test('a cursor misses no record while other devices write concurrently', async () => {
  const user = await server.createUser();
  const writes = Array.from({ length: 40 }, (_, index) =>
    server.pushChanges(user, [buildWorkoutChange(`${index}`)]),
  );

  const pulledIds = new Set();
  let cursor = null;
  for (const write of writes) {
    await write;
    const response = await syncSaves(user, [], cursor);
    cursor = response.cursor;
    for (const record of response.records) pulledIds.add(record.id);
  }
  expect(pulledIds.size).toBe(40);
});

test('an unknown cursor token applies no save', async () => {
  const user = await server.createUser();
  const cursor = { version: 1, head: { version: 1, token: randomUUID() } };
  await expect(syncSaves(user, [buildSave(buildWorkoutChange('a'))], cursor)).rejects.toMatchObject({
    code: 'cursor_unknown',
  });
  expect((await syncSaves(user, [])).records).toEqual([]);
});

test("the profile's name becomes the account's name", async () => {
  const change = buildCreate('profile', 'profile', buildProfile({ name: 'Rosa María' }));
  expect((await server.pushChanges(await server.createUser(), [change])).account.name).toBe('Rosa María');
});

test("a later sync returns the profile's name", async () => {
  const user = await server.createUser();
  const change = buildCreate('profile', 'profile', buildProfile({ name: 'Rosa María' }));
  const { cursor } = await server.pushChanges(user, [change]);
  expect((await syncSaves(user, [], cursor)).account.name).toBe('Rosa María');
});

test('a sync that waited for a rename can set the previous name again', async () => {
  const user = await server.createUser({ name: 'Rosa' });
  let waitingSync;
  await server.db.transaction().execute(async (tx) => {
    await acquireSyncLock(tx, user.account.id);
    waitingSync = server.pushChanges(user, [
      buildCreate('profile', 'profile', buildProfile({ name: 'Rosa' })),
    ]);
    await expect.poll(() => countLockWaiters(server.db), { timeout: 10_000 }).toBe(1);
    await tx.updateTable('users').set({ name: 'Ana' }).where('id', '=', user.account.id).execute();
  });
  const { cursor } = await waitingSync;
  expect((await syncSaves(user, [], cursor)).account.name).toBe('Rosa');
});

test('an oversized request is refused with 413', async () => {
  const { accessToken } = await server.createUser();
  const response = await server.fastify.inject({
    method: 'POST',
    url: syncEndpoint.path,
    headers: { authorization: `Bearer ${accessToken}` },
    body: { padding: 'a'.repeat(5_000_000) },
  });
  expect([response.statusCode, response.json()]).toEqual([413, { code: 'too_large' }]);
});

test('the owner can list records', async () => {
  const user = await server.createUser();
  await server.pushChanges(user, [buildWorkoutChange('a')]);
  const request = { user, params: { userId: user.account.id, type: 'workout' }, input: {} };
  expect(await server.callEndpoint(listRecordsEndpoint, request)).toEqual({
    records: [{ id: 'a', data: buildWorkout() }],
  });
});

test("a request for another user's records is refused with 403", async () => {
  const owner = await server.createUser();
  const request = {
    user: await server.createUser(),
    params: { userId: owner.account.id, type: 'workout' },
    input: {},
  };
  await expect(server.callEndpoint(listRecordsEndpoint, request)).rejects.toMatchObject({ status: 403 });
});
