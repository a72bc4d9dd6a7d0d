import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table community_members (
      user_id uuid primary key references users on delete cascade,
      rules_version integer not null,
      rules_accepted_at timestamptz not null,
      banned_at timestamptz
    );
    create index on community_members (banned_at) where banned_at is not null;
    alter table community_members enable row level security;
    create policy owner_only on community_members using (user_id = (select current_user_id()));
    grant select, insert (user_id, rules_version, rules_accepted_at), update (rules_version, rules_accepted_at)
      on community_members to triada_user;

    create table posts (
      id uuid primary key,
      sequence_number integer generated always as identity,
      author_id uuid not null references users on delete cascade,
      text text not null,
      medal_code text,
      like_count integer not null default 0,
      hidden_reason text,
      has_hidden_notice boolean not null default false,
      created_at timestamptz not null
    );
    create index on posts (sequence_number) where hidden_reason is null;
    create index on posts (sequence_number) where hidden_reason is not null;
    create index on posts (author_id, sequence_number);
    create index on posts (author_id) where has_hidden_notice;
    alter table posts enable row level security;
    create policy owner_only on posts using (author_id = (select current_user_id()));
    grant select, insert (id, author_id, text, medal_code, created_at), update (has_hidden_notice), delete
      on posts to triada_user;

    create table post_photos (
      author_id uuid not null references users on delete cascade,
      id uuid not null,
      post_id uuid references posts on delete set null,
      photo_number integer,
      is_stored boolean not null default false,
      uploaded_at timestamptz not null,
      primary key (author_id, id)
    );
    create index on post_photos (post_id, photo_number);
    alter table post_photos enable row level security;
    create policy owner_only on post_photos using (author_id = (select current_user_id()));
    grant select, insert, update on post_photos to triada_user;

    create table post_likes (
      user_id uuid not null references users on delete cascade,
      post_id uuid not null references posts on delete cascade,
      primary key (user_id, post_id)
    );
    create index on post_likes (post_id, user_id);
    alter table post_likes enable row level security;
    create policy owner_only on post_likes using (user_id = (select current_user_id()));
    grant select, insert, delete on post_likes to triada_user;

    -- A trigger also counts the likes that cascade from a deleted account.
    create function update_like_count() returns trigger
      language plpgsql security definer set search_path from current as $$
    begin
      update posts set like_count = like_count + case tg_op when 'INSERT' then 1 else -1 end
      where id = coalesce(new.post_id, old.post_id);
      return null;
    end $$;
    create trigger update_like_count after insert or delete on post_likes
      for each row execute function update_like_count();

    create table post_reports (
      reporter_id uuid not null references users on delete cascade,
      post_id uuid not null references posts on delete cascade,
      reason text not null,
      is_reviewed boolean not null default false,
      created_at timestamptz not null,
      primary key (reporter_id, post_id)
    );
    create index on post_reports (post_id);
    create index on post_reports (post_id, created_at) where not is_reviewed;
    alter table post_reports enable row level security;
    create policy owner_only on post_reports using (reporter_id = (select current_user_id()));
    grant select, insert (reporter_id, post_id, reason, created_at) on post_reports to triada_user;

    create table user_blocks (
      blocker_id uuid not null references users on delete cascade,
      blocked_id uuid not null references users on delete cascade,
      primary key (blocker_id, blocked_id),
      check (blocker_id != blocked_id)
    );
    create index on user_blocks (blocked_id);
    alter table user_blocks enable row level security;
    create policy owner_only on user_blocks using (blocker_id = (select current_user_id()));
    grant select, insert, delete on user_blocks to triada_user;

    create table moderation_log (
      id integer generated always as identity primary key,
      action text not null,
      moderator_id uuid references users on delete set null,
      author_id uuid not null references users on delete cascade,
      post_id uuid references posts on delete set null,
      created_at timestamptz not null
    );
    create index on moderation_log (moderator_id);
    create index on moderation_log (author_id);
    create index on moderation_log (post_id);
    alter table moderation_log enable row level security;

    -- All that a user can read of other users' posts. The order is part of the view, because the planner
    -- can't push an outer "order by" through a security barrier, and would sort every post.
    create view visible_posts with (security_barrier) as
      select posts.id, sequence_number, author_id, name as author_name, role = 'ambassador' as is_ambassador,
        text, medal_code, like_count, hidden_reason, posts.created_at,
        array(select id from post_photos where post_id = posts.id and hidden_reason is null
          order by photo_number) as photo_ids,
        exists (select from post_likes
          where user_id = (select current_user_id()) and post_id = posts.id) as is_liked
      from posts join users on users.id = author_id
      where (hidden_reason is null or author_id = (select current_user_id()))
        and posts.id not in (select post_id from post_reports where reporter_id = (select current_user_id()))
        and author_id not in (
          select blocked_id from user_blocks where blocker_id = (select current_user_id())
          union all
          select blocker_id from user_blocks where blocked_id = (select current_user_id())
        )
      order by sequence_number desc;
    grant select on visible_posts to triada_user;

    create view blocked_users with (security_barrier) as
      select id, name from user_blocks join users on id = blocked_id
      where blocker_id = (select current_user_id());
    grant select on blocked_users to triada_user;
  `.execute(db);
}
