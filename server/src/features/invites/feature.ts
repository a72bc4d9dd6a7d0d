import type { ServerFeature } from '../../feature';
import { ENDED_LINKS_LEDGER } from './coach-links';
import { registerInviteRoutes } from './invite-routes';
import { registerLinkRoutes } from './link-routes';
import { updateStreak } from './user-status';

export const invitesFeature: ServerFeature = {
  registerRoutes(router, context) {
    registerInviteRoutes(router, context);
    registerLinkRoutes(router, context);
  },
  recordListeners: [updateStreak],
  ledger: ENDED_LINKS_LEDGER,
};
