import { createCommonError } from '@triada/domain/api/api-error';
import { listBlocksEndpoint, reportPostEndpoint, setBlockEndpoint } from '@triada/domain/community/endpoints';
import type { ServerContext } from '../../feature';
import type { RateLimit } from '../../http/rate-limiter';
import type { Router } from '../../http/router';
import { blockAuthor, unblockAuthor } from './blocks';
import { loadVisiblePost, lockPost } from './visible-posts';

const REPORT_RATE_LIMIT: RateLimit = { name: 'post-report', maxRequests: 60, windowMinutes: 60 };

/** Registers the routes for reporting posts and blocking authors. */
export function registerSafetyRoutes(router: Router, context: ServerContext): void {
  router.addUserRoute(reportPostEndpoint, async ({ params: { postId }, input, now, userId, runAsUser }) => {
    await context.rateLimiter.countRequest(REPORT_RATE_LIMIT, userId);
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
      if (input.shouldBlockAuthor) await blockAuthor(tx, context, { blockerId: userId, authorId });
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
      const block = { blockerId: actor.id, authorId };
      if (input.isBlocked) await blockAuthor(tx, context, block);
      else await unblockAuthor(tx, context, block);
      return {};
    }),
  );
}
