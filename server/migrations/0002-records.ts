import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table records (
      user_id uuid not null references users on delete cascade,
      type text collate "C" not null,
      id text collate "C" not null,
      data jsonb,
      field_times jsonb not null,
      version integer not null,
      primary key (user_id, type, id),
      unique (user_id, version)
    );
    alter table records enable row level security;
    create policy owner_only on records using (user_id = (select current_user_id()));
    grant select, insert, update on records to triada_user;

    create table sync_log (
      user_id uuid not null references users on delete cascade,
      save_id uuid not null,
      version integer not null,
      token uuid not null,
      primary key (user_id, save_id)
    );
    create index on sync_log (user_id, version);
    alter table sync_log enable row level security;
    create policy owner_only on sync_log using (user_id = (select current_user_id()));
    grant select, insert on sync_log to triada_user;
  `.execute(db);
}
