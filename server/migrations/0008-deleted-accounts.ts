import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table deleted_accounts (
      id uuid primary key,
      deleted_at timestamptz not null
    );
    create index on deleted_accounts (deleted_at);
    alter table deleted_accounts enable row level security;
  `.execute(db);
}
