// Each action is logged in the transaction that applies it. One that changes nothing, such as a retry, is not.
import { createCommonError } from '@triada/domain/api/api-error';
import { REPORT_REASONS } from '@triada/domain/community/post';
import type { LogEntry, Review } from '@triada/domain/moderation/endpoints';
import type { Config } from '../../config';
import type { Transaction } from '../../db/database';
import { appendToLedger, removeFromLedger } from '../../db/ledger';
import { lockPost } from '../community/visible-posts';
import { BANS_LEDGER, formatHiddenPostEntry, HIDDEN_POSTS_LEDGER } from './ledgers';

export interface ModerationContext {
  tx: Transaction;
  config: Config;
  moderatorId: string;
  now: Date;
}

async function logAction(
  { tx, moderatorId, now }: ModerationContext,
  action: LogEntry['action'],
  authorId: string,
  postId?: string,
): Promise<void> {
  await tx
    .insertInto('moderation_log')
    .values({ action, moderator_id: moderatorId, author_id: authorId, post_id: postId, created_at: now })
    .execute();
}

/** Returns whether the post had an unreviewed report. */
async function closeReports(tx: Transaction, postId: string): Promise<boolean> {
  const { numUpdatedRows } = await tx
    .updateTable('post_reports')
    .set({ is_reviewed: true })
    .where('post_id', '=', postId)
    .where('is_reviewed', '=', false)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

export async function reviewPost(context: ModerationContext, postId: string, review: Review): Promise<void> {
  const { tx, config, now } = context;
  await lockPost(tx, postId);
  const post = await tx
    .selectFrom('posts')
    .select(['author_id', 'hidden_reason'])
    .where('id', '=', postId)
    .executeTakeFirstOrThrow(() => createCommonError('not_found'));

  if (review.action === 'dismiss') {
    if (await closeReports(tx, postId)) await logAction(context, 'dismiss', post.author_id, postId);
    return;
  }

  const shouldHide = review.action === 'hide';
  const isHidden = post.hidden_reason !== null;
  if (shouldHide === isHidden) return;

  if (!shouldHide) {
    // After a restore from backup, the ledger's reason may differ from the row's.
    const entries = REPORT_REASONS.map((reason) => formatHiddenPostEntry(postId, reason));
    await removeFromLedger(tx, config, HIDDEN_POSTS_LEDGER, entries);
  }
  await tx
    .updateTable('posts')
    .set({ hidden_reason: shouldHide ? review.reason : null, has_hidden_notice: shouldHide })
    .where('id', '=', postId)
    .execute();
  await closeReports(tx, postId);
  await logAction(context, review.action, post.author_id, postId);
  if (shouldHide) {
    await appendToLedger(config, HIDDEN_POSTS_LEDGER, formatHiddenPostEntry(postId, review.reason), now);
  }
}

export async function setBan(context: ModerationContext, authorId: string, isBanned: boolean): Promise<void> {
  const { tx, config, now } = context;
  if (!isBanned) await removeFromLedger(tx, config, BANS_LEDGER, [authorId]);
  const { numUpdatedRows } = await tx
    .updateTable('community_members')
    .set({ banned_at: isBanned ? now : null })
    .where('user_id', '=', authorId)
    .where('banned_at', isBanned ? 'is' : 'is not', null)
    .executeTakeFirst();
  if (numUpdatedRows === 0n) return;

  await logAction(context, isBanned ? 'ban' : 'unban', authorId);
  if (isBanned) await appendToLedger(config, BANS_LEDGER, authorId, now);
}
