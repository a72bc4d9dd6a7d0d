import { startTestServer } from '@triada/dev/testing/test-server';
import { buildCreate } from '@triada/domain/sync/changes';
import { buildWorkout } from '@triada/domain/testing/fixtures';
import { sql } from 'kysely';
import { expect, test } from 'vitest';

const server = await startTestServer();
const owner = await server.createUser();
const otherUser = await server.createUser();
await server.pushChanges(owner, [buildCreate('workout', 'a', buildWorkout())]);

test('every application table has row-level security', async () => {
  const { rows } = await sql`
    select tablename from pg_tables where schemaname = 'public' and not rowsecurity order by tablename
  `.execute(server.db);
  expect(rows.map((row) => row.tablename)).toEqual(['kysely_migration', 'kysely_migration_lock']);
});

test.each(['records', 'sync_log'])('an unfiltered query of %s returns only own rows', async (table) => {
  const selectRows = (tx) => tx.selectFrom(table).selectAll().execute();
  expect(await server.runAsUser(owner, selectRows)).toHaveLength(1);
  expect(await server.runAsUser(otherUser, selectRows)).toEqual([]);
});

test("a user cannot insert into another user's records", async () => {
  const row = { user_id: owner.account.id, type: 'workout', id: 'b', data: {}, field_times: {}, version: 9 };
  await expect(
    server.runAsUser(otherUser, (tx) => tx.insertInto('records').values(row).execute()),
  ).rejects.toThrow('violates row-level security');
});

test.each([
  'select password_hash from users',
  "update users set role = 'moderator'",
  'select * from sessions',
  'select * from email_codes',
])('the application role is denied: %s', async (statement) => {
  await expect(server.runAsUser(owner, (tx) => sql.raw(statement).execute(tx))).rejects.toThrow(
    'permission denied',
  );
});
