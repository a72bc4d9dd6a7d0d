import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter table coach_links add removal_status text check (removal_status in ('removed', 'rejoin_requested'));
    alter table invite_codes add id uuid not null unique default gen_random_uuid();
  `.execute(db);
}
