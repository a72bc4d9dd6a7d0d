import { buildPage, PAGE_SIZE, type Page } from '@triada/domain/community/page';
import type { LogEntry, QueueName, ReportedPost } from '@triada/domain/moderation/endpoints';
import { sql } from 'kysely';
import type { Transaction } from '../../db/database';
import { addCreatedAt } from '../community/visible-posts';

const QUEUE_CONDITIONS = {
  // Hiding a post closes its reports, and a hidden post accepts no new ones.
  reported: sql`posts.id = any (array(select post_id from post_reports where not is_reviewed))`,
  hidden: sql`hidden_reason is not null`,
};

export async function listQueue(
  tx: Transaction,
  queue: QueueName,
  cursor: number,
): Promise<Page<ReportedPost>> {
  const { rows } = await sql<Omit<ReportedPost, 'createdAt'> & { cursor: number; created_at: Date }>`
    select posts.id, sequence_number as cursor, author_id as "authorId", name as "authorName",
      role = 'ambassador' as "isAmbassador", banned_at is not null as "isAuthorBanned",
      text, medal_code as "medalCode", hidden_reason as "hiddenReason", posts.created_at,
      array(select id from post_photos where post_id = posts.id order by photo_number) as "photoIds",
      array(
        select json_build_object('reason', reason, 'reportCount', count(*)) from post_reports
        where post_id = posts.id group by reason order by count(*) desc, reason
      ) as reasons
    from posts
    join users on users.id = author_id
    left join community_members on user_id = author_id
    where ${QUEUE_CONDITIONS[queue]} and sequence_number < ${cursor}
    order by sequence_number desc
    limit ${sql.lit(PAGE_SIZE + 1)}
  `.execute(tx);
  return buildPage(rows.map(addCreatedAt));
}

export function listBannedAuthors(tx: Transaction): Promise<{ id: string; name: string }[]> {
  return tx
    .selectFrom('community_members')
    .innerJoin('users', 'users.id', 'user_id')
    .select(['id', 'name'])
    .where('banned_at', 'is not', null)
    .orderBy('banned_at', 'desc')
    .execute();
}

export async function listLogEntries(tx: Transaction, cursor: number): Promise<Page<LogEntry>> {
  const rows = await tx
    .selectFrom('moderation_log as entry')
    .innerJoin('users as author', 'author.id', 'entry.author_id')
    .leftJoin('users as moderator', 'moderator.id', 'entry.moderator_id')
    .leftJoin('posts', 'posts.id', 'entry.post_id')
    .select(['entry.id', 'entry.id as cursor', 'action', 'entry.created_at'])
    .select(['author.name as authorName', 'moderator.name as moderatorName', 'posts.text as postText'])
    .where('entry.id', '<', cursor)
    .orderBy('entry.id', 'desc')
    .limit(sql.lit(PAGE_SIZE + 1))
    .execute();
  return buildPage(rows.map(addCreatedAt));
}
