import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter table users
      alter password_hash drop not null,
      add password_id uuid not null default gen_random_uuid();
    create index on users (password_id);
  `.execute(db);
}
