import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter table users
      add has_removal_notice boolean not null default false,
      add upline_since timestamptz;
    grant select (has_removal_notice, upline_since), update (has_removal_notice) on users to triada_user;

    create table invite_codes (
      user_id uuid primary key references users on delete cascade,
      code text not null unique
    );
    alter table invite_codes enable row level security;

    create table user_status (
      user_id uuid primary key references users on delete cascade,
      streak integer not null default 0,
      last_complete_date date,
      last_open_at timestamptz,
      time_zone text not null default 'UTC'
    );
    alter table user_status enable row level security;
    create policy owner_only on user_status using (user_id = (select current_user_id()));
    grant select, insert, update on user_status to triada_user;

    -- A phone may know a newer zone than PostgreSQL does. Stored, it would fail the coach's whole list.
    create function resolve_time_zone(time_zone text) returns text language plpgsql stable as $$
    begin
      perform now() at time zone time_zone;
      return time_zone;
    exception when invalid_parameter_value then
      return 'UTC';
    end $$;

    -- The status behind every live link. Not granted: the application's role reads the two views below.
    create view live_link_status as
      select client_id, ambassador_id,
        case when last_complete_date >= local.today - 1 then streak else 0 end as streak,
        greatest(local.today - local.last_open_date, 0) as days_since_last_open
      from coach_links
      -- The limit forces an index lookup. A hash join would scan the table once per team member.
      left join lateral (select * from user_status where user_id = client_id limit 1) as status on true
      cross join lateral (
        select (now() at time zone coalesce(time_zone, 'UTC'))::date as today,
          (coalesce(last_open_at, created_at) at time zone coalesce(time_zone, 'UTC'))::date as last_open_date
      ) as local
      where ended_at is null;

    -- All that a coach can read of her clients. A linked client reads her own row here too.
    create view client_status with (security_barrier) as
      select id, name, days_since_last_open = 0 as opened_today, streak, days_since_last_open
      from live_link_status join users on users.id = client_id
      where ambassador_id = (select current_user_id()) or client_id = (select current_user_id());
    grant select on client_status to triada_user;

    -- All that an upline can read of her downline. A branch joins the team no earlier than its root.
    create view team_members with (security_barrier) as
      with recursive downline as (
        select id, upline_id, name, coalesce(upline_since, ambassador_since) as joined_at
        from users where upline_id = (select current_user_id())
        union all
        select users.id, users.upline_id, users.name,
          greatest(joined_at, coalesce(upline_since, ambassador_since))
        from downline join users on users.upline_id = downline.id
      )
      select id, upline_id, name,
        date_trunc('month', joined_at at time zone coalesce(
          (select time_zone from user_status where user_id = (select current_user_id())), 'UTC'
        ))::date as joined_month,
        (select count(*)::integer from live_link_status
          where ambassador_id = downline.id and days_since_last_open <= 7) as active_client_count
      from downline;
    grant select on team_members to triada_user;
  `.execute(db);
}
