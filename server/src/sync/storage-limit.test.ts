import { startTestServer } from '@triada/dev/testing/test-server';
import { buildCreate, buildDelete, buildPatch } from '@triada/domain/sync/changes';
import { restoreEndpoint } from '@triada/domain/sync/protocol';
import { buildWorkout } from '@triada/domain/testing/fixtures';
import { expect, test } from 'vitest';
import { LOG_ENTRY_BYTES, MAX_STORED_BYTES, measureRecordBytes } from './storage-limit';

const server = await startTestServer();

async function createUserWithUsage(storedBytes) {
  const user = await server.createUser();
  await server.pushChanges(user, [buildCreate('workout', 'old', buildWorkout())]);
  await server.db
    .updateTable('sync_log')
    .set({ stored_bytes: storedBytes })
    .where('user_id', '=', user.account.id)
    .execute();
  return user;
}

test('usage counts the current records and one log entry per save', async () => {
  const user = await server.createUser();
  await server.pushChanges(user, [buildCreate('workout', 'a', buildWorkout())]);
  const { records } = await server.pushChanges(user, [buildPatch('workout', 'a', { minutes: 125 })]);

  const entries = await server.runAsUser(user, (tx) =>
    tx.selectFrom('sync_log').selectAll().orderBy('version').execute(),
  );
  expect(entries.at(-1).stored_bytes).toBe(measureRecordBytes(records[0]) + 2 * LOG_ENTRY_BYTES);
});

test('a full account refuses a new record, and still pulls', async () => {
  const user = await createUserWithUsage(MAX_STORED_BYTES);
  expect(await server.pushChanges(user, [buildCreate('workout', 'new', buildWorkout())])).toMatchObject({
    results: [{ status: 'storage_full' }],
    records: [{ id: 'old' }],
  });
});

test('an account over the limit accepts a deletion', async () => {
  const user = await createUserWithUsage(2 * MAX_STORED_BYTES);
  const { results } = await server.pushChanges(user, [buildDelete('workout', 'old')]);
  expect(results).toMatchObject([{ status: 'accepted' }]);
});

test('a restore stops at twice the limit', async () => {
  const user = await createUserWithUsage(2 * MAX_STORED_BYTES);
  const input = { cursor: null, records: [{ type: 'workout', id: 'new', data: null, fieldTimes: {} }] };
  await expect(server.callEndpoint(restoreEndpoint, { user, input })).rejects.toMatchObject({
    code: 'too_large',
  });
});
