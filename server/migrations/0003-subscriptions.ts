import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter table users
      add trial_used boolean not null default false,
      add ambassador_since timestamptz,
      add upline_id uuid references users on delete set null check (upline_id <> id),
      add referrer_id uuid references users on delete set null check (referrer_id <> id),
      add covered_until timestamptz;
    create index on users (upline_id) where upline_id is not null;
    create index on users (referrer_id) where referrer_id is not null;
    grant select (trial_used, ambassador_since, upline_id, referrer_id, covered_until) on users to triada_user;

    create table purchases (
      store text not null,
      id text not null,
      user_id uuid not null references users on delete cascade,
      plan text not null,
      next_plan text,
      is_trial boolean not null,
      is_renewing boolean not null,
      period_end timestamptz not null,
      billing_grace_end timestamptz,
      revoked_at timestamptz,
      coverage_end timestamptz,
      is_sandbox boolean not null,
      replaces_id text,
      is_replaced boolean not null default false,
      fetched_at timestamptz not null,
      primary key (store, id)
    );
    create index on purchases (user_id);
    create index on purchases (replaces_id) where replaces_id is not null;
    create index on purchases (period_end);
    alter table purchases enable row level security;
    create policy owner_only on purchases using (user_id = (select current_user_id()));
    grant select on purchases to triada_user;

    create table coach_links (
      id uuid primary key default gen_random_uuid(),
      client_id uuid not null references users on delete cascade,
      ambassador_id uuid not null references users on delete cascade check (ambassador_id <> client_id),
      created_at timestamptz not null,
      ended_at timestamptz
    );
    create unique index on coach_links (client_id) where ended_at is null;
    create index on coach_links (client_id);
    create index on coach_links (ambassador_id);
    alter table coach_links enable row level security;
    create policy client_only on coach_links using (client_id = (select current_user_id()));
    grant select on coach_links to triada_user;

    -- A view reads with its owner's privileges. This one is all that a client can read of her coach.
    -- Like row-level security, it does not restrict system transactions.
    create view own_coach with (security_barrier) as
      select client_id, coach.name, coverage.coverage_end, coverage.is_open_ended
      from coach_links
      join users as coach on coach.id = coach_links.ambassador_id
      cross join lateral (
        select max(coverage_end) as coverage_end,
          bool_or(is_renewing and plan <> 'member_monthly') as is_open_ended
        from purchases
        where user_id = coach.id and not is_replaced
      ) as coverage
      where ended_at is null and (client_id = (select current_user_id()) or current_user <> 'triada_user');
    grant select on own_coach to triada_user;
  `.execute(db);
}
