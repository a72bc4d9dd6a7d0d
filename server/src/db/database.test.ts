import { startTestServer } from '@triada/dev/testing/test-server';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { DEFERRED } from './kysely-pool';

const server = await startTestServer();
const { runAsSystem } = server.context;

test.each([
  ['statement_timeout', '30s'],
  ['lock_timeout', '10s'],
  ['idle_in_transaction_session_timeout', '30s'],
])("the server's connections have %s=%s", async (name, value) => {
  const { rows } = await runAsSystem('test', (tx) =>
    sql`select current_setting(${name}) as value`.execute(tx),
  );
  expect(rows).toEqual([{ value }]);
});

test('a rollback undoes the statement that was sent with begin', async () => {
  const transaction = server.db.transaction().execute(async (tx) => {
    await sql`create table rolled_back ()`.execute(tx);
    throw new Error('Expected failure');
  });
  await expect(transaction).rejects.toThrow('Expected failure');
  await expect(sql`table rolled_back`.execute(server.db)).rejects.toThrow('does not exist');
});

test('a deferred statement runs before the next one', async () => {
  const { rows } = await runAsSystem('test', async (tx) => {
    await sql`${DEFERRED} create table deferred as select 1 as value`.execute(tx);
    return sql`table deferred`.execute(tx);
  });
  expect(rows).toEqual([{ value: 1 }]);
});

test('a deferred statement that fails rejects the commit', async () => {
  await expect(runAsSystem('test', (tx) => sql`${DEFERRED} select 1 / 0`.execute(tx))).rejects.toThrow(
    'division by zero',
  );
});

test.each(['select 1 / 0', 'select pg_terminate_backend(pg_backend_pid())'])(
  'the pool recovers from a transaction that starts with: %s',
  async (statement) => {
    await expect(server.db.transaction().execute((tx) => sql.raw(statement).execute(tx))).rejects.toThrow();
    expect((await sql`select 1 as value`.execute(server.db)).rows).toEqual([{ value: 1 }]);
  },
);

test('a statement that failed to prepare can run later', async () => {
  const query = sql`select from created_later where ${1} = 1`;
  await expect(query.execute(server.db)).rejects.toThrow('does not exist');
  await sql`create table created_later ()`.execute(server.db);
  expect((await query.execute(server.db)).rows).toEqual([]);
});
