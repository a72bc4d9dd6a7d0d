import { createCommonError } from '@triada/domain/api/api-error';
import {
  listBansEndpoint,
  listLogEndpoint,
  listQueueEndpoint,
  reviewPostEndpoint,
  setBanEndpoint,
} from '@triada/domain/moderation/endpoints';
import type { ServerFeature } from '../../feature';
import type { UserSession } from '../../http/router';
import { reviewPost, setBan, type ModerationContext } from './actions';
import { BANS_LEDGER, HIDDEN_POSTS_LEDGER } from './ledgers';
import { listBannedAuthors, listLogEntries, listQueue } from './queries';

export const moderationFeature: ServerFeature = {
  registerRoutes(router, { config, runAsSystem }) {
    /** Throws `not_allowed` unless the user is a moderator now. No row-level policy grants moderators anything. */
    async function runAsModerator<Result>(
      { runAsUser, now }: UserSession & { now: Date },
      callback: (context: ModerationContext) => Promise<Result>,
    ): Promise<Result> {
      const { id, role } = await runAsUser((_tx, actor) => Promise.resolve(actor));
      if (role !== 'moderator') throw createCommonError('not_allowed');
      return runAsSystem('moderation', (tx) => callback({ tx, config, moderatorId: id, now }));
    }

    router.addUserRoute(listQueueEndpoint, (request) =>
      runAsModerator(request, ({ tx }) => listQueue(tx, request.input.queue, request.input.cursor)),
    );

    router.addUserRoute(listLogEndpoint, (request) =>
      runAsModerator(request, ({ tx }) => listLogEntries(tx, request.input.cursor)),
    );

    router.addUserRoute(listBansEndpoint, async (request) => ({
      authors: await runAsModerator(request, ({ tx }) => listBannedAuthors(tx)),
    }));

    router.addUserRoute(reviewPostEndpoint, async (request) => {
      await runAsModerator(request, (context) => reviewPost(context, request.params.postId, request.input));
      return {};
    });

    router.addUserRoute(setBanEndpoint, async (request) => {
      await runAsModerator(request, (context) =>
        setBan(context, request.params.authorId, request.input.isBanned),
      );
      return {};
    });
  },
  ledgers: [HIDDEN_POSTS_LEDGER, BANS_LEDGER],
};
