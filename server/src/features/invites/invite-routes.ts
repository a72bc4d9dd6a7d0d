import { createEndpointError } from '@triada/domain/api/api-error';
import {
  getInviteEndpoint,
  lookUpInviteEndpoint,
  previewInviteEndpoint,
  redeemInviteEndpoint,
  replaceInviteEndpoint,
} from '@triada/domain/invites/endpoints';
import type { ServerContext } from '../../feature';
import type { RateLimit } from '../../http/rate-limiter';
import type { Router } from '../../http/router';
import { verifySession } from '../../http/verify-session';
import { issueInvite, lookUpInviteOwner } from './invite-codes';
import { planRedemption, redeemInvite } from './redeem-invite';

const CODE_ENTRY_LIMIT: RateLimit = { name: 'invite-entry', maxRequests: 30, windowMinutes: 15 };

export function registerInviteRoutes(router: Router, context: ServerContext): void {
  const { config, rateLimiter, runAsSystem } = context;

  router.addUserRoute(getInviteEndpoint, async (request) =>
    issueInvite(context, await verifySession(request), { shouldReplaceCode: false }),
  );

  router.addUserRoute(replaceInviteEndpoint, async (request) =>
    issueInvite(context, await verifySession(request), { shouldReplaceCode: true }),
  );

  router.addPublicRoute(lookUpInviteEndpoint, async ({ input, ipAddress }) => {
    const owner = await lookUpInviteOwner(context, input.code, ipAddress);
    if (!owner) throw createEndpointError(lookUpInviteEndpoint, 'invalid_invite');
    return { coachName: owner.name };
  });

  router.addUserRoute(previewInviteEndpoint, async ({ input: { code }, now, ...session }) => {
    const userId = await verifySession(session);
    await rateLimiter.countRequest(CODE_ENTRY_LIMIT, userId);
    const { owner, effect } = await runAsSystem('preview-invite', (tx) =>
      planRedemption(tx, { userId, code, now }),
    );
    return { coachName: owner.name, effect };
  });

  router.addUserRoute(redeemInviteEndpoint, async ({ input: { code }, now, ...session }) => {
    const userId = await verifySession(session);
    await rateLimiter.countRequest(CODE_ENTRY_LIMIT, userId);
    return {
      outcome: await runAsSystem('redeem-invite', (tx) => redeemInvite(tx, config, { userId, code, now })),
    };
  });
}
