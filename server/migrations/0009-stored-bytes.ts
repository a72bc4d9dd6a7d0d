import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  // A running total per user. Each sync reads the newest entry and writes the next, so it costs no statement.
  await sql`alter table sync_log add column stored_bytes integer not null default 0`.execute(db);
}
