import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- Roles belong to the cluster, so another database may have created this one already.
    do $$
    begin
      if not exists (select from pg_roles where rolname = 'triada_user') then
        create role triada_user nologin;
      end if;
      if not pg_has_role('triada_user', 'usage') then
        grant triada_user to current_user;
      end if;
    end $$;

    -- The planner inlines this function. An unset setting reads as '' on a pooled connection.
    create function current_user_id() returns uuid language sql stable
      return nullif(current_setting('triada.user_id', true), '')::uuid;

    create table users (
      id uuid primary key default gen_random_uuid(),
      email text not null unique,
      password_hash text not null,
      name text not null,
      role text not null default 'member' check (role in ('member', 'client', 'ambassador', 'moderator')),
      created_at timestamptz not null
    );
    alter table users enable row level security;
    create policy owner_only on users using (id = (select current_user_id()));
    grant select (id, email, name, role, created_at), update (name) on users to triada_user;

    create table sessions (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      refresh_token_hash bytea not null unique,
      expires_at timestamptz not null
    );
    create index on sessions (user_id);
    alter table sessions enable row level security;

    create table email_codes (
      email text not null,
      purpose text not null,
      code_hash bytea not null,
      attempt_count integer not null,
      expires_at timestamptz not null,
      primary key (email, purpose)
    );
    alter table email_codes enable row level security;

    create table rate_limits (
      key_hash bytea primary key,
      request_count integer not null,
      expires_at timestamptz not null
    );
    alter table rate_limits enable row level security;
  `.execute(db);
}
