import { rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import { onTestFinished } from 'vitest';
import { buildServer } from '../server';

/** Starts and stops another process on a test server's database and data directory. */
export async function restartServer({ context }) {
  const restartedServer = await buildServer(context.config, context.ports);
  await restartedServer.ready();
  await restartedServer.close();
}

/** Returns the rows of every table. The order of creation puts each table after those that it references. */
export async function backUpDatabase({ db }) {
  const { rows: tables } = await sql`
    select relname as name from pg_class
    where relnamespace = 'public'::regnamespace and relkind = 'r' order by oid
  `.execute(db);

  const backup = [];
  for (const { name } of tables) {
    const table = sql.table(name);
    const { rows } = await sql`select json_agg(${table})::text as json from ${table}`.execute(db);
    backup.push({ table, rowsJson: rows[0].json });
  }
  return backup;
}

/** Returns every table to its state in `backup`, and restarts. The data directory stays as it is. */
export async function restoreDatabase(server, backup) {
  await server.db.transaction().execute(async (tx) => {
    for (const { table } of backup) await sql`delete from ${table}`.execute(tx);
    for (const { table, rowsJson } of backup) {
      await sql`
        insert into ${table} overriding system value
        select * from json_populate_recordset(null::${table}, ${rowsJson})
      `.execute(tx);
    }
  });
  await restartServer(server);
}

/** Makes every access to a ledger fail until the end of the current test. */
export async function breakLedgerDirectory({ context }) {
  const ledgersPath = join(context.config.DATA_DIRECTORY, 'ledgers');
  await rename(ledgersPath, `${ledgersPath}.saved`);
  await writeFile(ledgersPath, 'not a directory');
  onTestFinished(() => rm(ledgersPath).then(() => rename(`${ledgersPath}.saved`, ledgersPath)));
}
