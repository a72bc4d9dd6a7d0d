import { createCommonError } from '@triada/domain/api/api-error';
import { buildPage, PAGE_SIZE, type Page } from '@triada/domain/community/page';
import type { FeedPost } from '@triada/domain/community/post';
import { sql } from 'kysely';
import type { Transaction } from '../../db/database';

const POST_COLUMNS = [
  'id',
  'sequence_number as cursor',
  'author_id as authorId',
  'author_name as authorName',
  'is_ambassador as isAmbassador',
  'text',
  'photo_ids as photoIds',
  'medal_code as medalCode',
  'hidden_reason as hiddenReason',
  'like_count as likeCount',
  'is_liked as isLiked',
  'created_at',
] as const;

export function addCreatedAt<Row extends { created_at: Date }>(row: Row): Row & { createdAt: string } {
  return { ...row, createdAt: row.created_at.toISOString() };
}

/** Lists the posts older than `cursor`: those of `authorId`, or else everyone's that aren't hidden. */
export async function listVisiblePosts(
  tx: Transaction,
  cursor: number,
  authorId?: string,
): Promise<Page<FeedPost>> {
  // The view sorts the rows. The limit is a literal, so that a prepared statement's plan depends on it.
  const olderPosts = tx
    .selectFrom('visible_posts')
    .select(POST_COLUMNS)
    .where('sequence_number', '<', cursor)
    .limit(sql.lit(PAGE_SIZE + 1));
  const query =
    authorId === undefined
      ? olderPosts.where('hidden_reason', 'is', null)
      : olderPosts.where('author_id', '=', authorId);
  return buildPage((await query.execute()).map(addCreatedAt));
}

/** Throws `not_found` if the post is deleted, hidden, reported by the user, or behind a block. */
export async function loadVisiblePost(tx: Transaction, postId: string): Promise<FeedPost> {
  const row = await tx
    .selectFrom('visible_posts')
    .select(POST_COLUMNS)
    .where('id', '=', postId)
    .where('hidden_reason', 'is', null)
    .executeTakeFirstOrThrow(() => createCommonError('not_found'));
  return addCreatedAt(row);
}

/** Serializes the writes that concern one post. Row-level security rules out locking another user's row. */
export async function lockPost(tx: Transaction, postId: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${`post:${postId}`}, 0))`.execute(tx);
}
