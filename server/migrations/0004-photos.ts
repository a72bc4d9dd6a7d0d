import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table photo_references (
      user_id uuid not null references users on delete cascade,
      record_type text collate "C" not null,
      record_id text collate "C" not null,
      photo_id uuid not null,
      directory text not null,
      released_at timestamptz,
      primary key (user_id, record_type, record_id, photo_id)
    );
    create index on photo_references (user_id, photo_id);
    create index on photo_references (released_at) where released_at is not null;
    alter table photo_references enable row level security;
    create policy owner_only on photo_references using (user_id = (select current_user_id()));
    grant select, insert, update on photo_references to triada_user;
  `.execute(db);
}
