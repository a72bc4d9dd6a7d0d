import { createCommonError, createEndpointError } from '@triada/domain/api/api-error';
import { createPostEndpoint } from '@triada/domain/community/endpoints';
import { MAX_POSTS_PER_DAY, type PostContent } from '@triada/domain/community/post';
import type { Transaction } from '../../db/database';
import type { Actor } from '../../db/transactions';
import type { RateLimit, RateLimiter } from '../../http/rate-limiter';
import type { UserRequest } from '../../http/router';
import { loadEarnedMedals } from '../medals/load-earned-medals';
import { requireCapability } from '../subscriptions/access';
import { isAbusiveText } from './abuse-filter';
import { loadMembership } from './membership';
import { attachPhotos } from './post-photos';
import { lockPost } from './visible-posts';

const POST_RATE_LIMIT: RateLimit = { name: 'post', maxRequests: MAX_POSTS_PER_DAY, windowMinutes: 24 * 60 };

export async function requirePostingAccess(tx: Transaction, userId: string, now: Date): Promise<void> {
  await requireCapability(tx, userId, 'posting', now);
  const { isBanned, hasAcceptedRules } = await loadMembership(tx, userId);
  if (isBanned) throw createEndpointError(createPostEndpoint, 'posting_banned');
  if (!hasAcceptedRules) throw createEndpointError(createPostEndpoint, 'rules_not_accepted');
}

async function validateContent(
  tx: Transaction,
  author: Actor,
  content: PostContent,
  now: Date,
): Promise<void> {
  if (isAbusiveText(content.text)) throw createEndpointError(createPostEndpoint, 'abusive_text');
  if (isAbusiveText(author.name)) throw createEndpointError(createPostEndpoint, 'abusive_name');
  if (content.medalCode && !(await loadEarnedMedals(tx, author.id, now)).includes(content.medalCode)) {
    throw createEndpointError(createPostEndpoint, 'medal_not_earned');
  }
}

async function isOwnPost(tx: Transaction, postId: string): Promise<boolean> {
  return (await tx.selectFrom('posts').select('id').where('id', '=', postId).execute()).length > 0;
}

/** Neither a retry of a created post nor refused text counts toward the rate limit. */
export async function createPost(
  { params: { postId }, input, now, userId, runAsUser }: UserRequest<typeof createPostEndpoint>,
  rateLimiter: RateLimiter,
): Promise<void> {
  const isRetry = await runAsUser(async (tx, actor) => {
    if (await isOwnPost(tx, postId)) return true;
    await requirePostingAccess(tx, actor.id, now);
    await validateContent(tx, actor, input, now);
    return false;
  });
  if (isRetry) return;

  await rateLimiter.countRequest(POST_RATE_LIMIT, userId);
  await runAsUser(async (tx) => {
    await lockPost(tx, postId);
    if (await isOwnPost(tx, postId)) return;

    await tx
      .insertInto('posts')
      .values({
        id: postId,
        author_id: userId,
        text: input.text,
        medal_code: input.medalCode,
        created_at: now,
      })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(() => createCommonError('not_allowed'));
    await attachPhotos(tx, postId, input.photoIds);
  });
}
