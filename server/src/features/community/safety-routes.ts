import { createCommonError } from '@triada/domain/api/api-error';
import { listBlocksEndpoint, reportPostEndpoint, setBlockEndpoint } from '@triada/domain/community/endpoints';
import type { Transaction } from '../../db/database';
import type { ServerContext } from '../../feature';
import type { RateLimit } from '../../http/rate-limiter';
import type { Router } from '../../http/router';
import { loadVisiblePost, lockPost } from './visible-posts';

const REPORT_RATE_LIMIT: RateLimit = { name: 'post-report', maxRequests: 60, windowMinutes: 60 };

/** Throws `not_found` unless the author has a visible post, because the list of blocks reveals names. */
async function blockAuthor(tx: Transaction, blockerId: string, authorId: string): Promise<void> {
  if (authorId === blockerId) throw createCommonError('not_allowed');
  await tx
    .selectFrom('blocked_users')
    .select('id')
    .where('id', '=', authorId)
    .unionAll(tx.selectFrom('visible_posts').select('author_id as id').where('author_id', '=', authorId))
    .executeTakeFirstOrThrow(() => createCommonError('not_found'));
  await tx
    .insertInto('user_blocks')
    .values({ blocker_id: blockerId, blocked_id: authorId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Registers the routes for reporting posts and blocking authors. */
export function registerSafetyRoutes(router: Router, { rateLimiter }: ServerContext): void {
  router.addUserRoute(reportPostEndpoint, async ({ params: { postId }, input, now, userId, runAsUser }) => {
    await rateLimiter.countRequest(REPORT_RATE_LIMIT, userId);
    await runAsUser(async (tx) => {
      await lockPost(tx, postId);
      const key = { reporter_id: userId, post_id: postId };
      const earlierReport = await tx
        .selectFrom('post_reports')
        .select('reason')
        .where((eb) => eb.and(key))
        .executeTakeFirst();
      if (earlierReport) return;

      const { authorId } = await loadVisiblePost(tx, postId);
      if (authorId === userId) throw createCommonError('not_allowed');
      if (input.shouldBlockAuthor) await blockAuthor(tx, userId, authorId);
      await tx
        .insertInto('post_reports')
        .values({ ...key, reason: input.reason, created_at: now })
        .execute();
    });
    return {};
  });

  router.addUserRoute(listBlocksEndpoint, async ({ runAsUser }) => ({
    authors: await runAsUser((tx) => tx.selectFrom('blocked_users').selectAll().orderBy('name').execute()),
  }));

  router.addUserRoute(setBlockEndpoint, ({ params: { authorId }, input, runAsUser }) =>
    runAsUser(async (tx, actor) => {
      if (input.isBlocked) await blockAuthor(tx, actor.id, authorId);
      else await tx.deleteFrom('user_blocks').where('blocked_id', '=', authorId).execute();
      return {};
    }),
  );
}
