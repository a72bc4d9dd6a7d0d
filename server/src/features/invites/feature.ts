import type { ServerFeature } from '../../feature';
import { registerAppLinkFiles } from './app-link-files';
import { ENDED_LINKS_LEDGER } from './coach-links';
import { REVOKED_CODES_LEDGER } from './invite-codes';
import { registerInviteRoutes } from './invite-routes';
import { registerLandingPage } from './landing-page';
import { registerLinkRoutes } from './link-routes';
import { REMOVED_CLIENTS_LEDGER } from './removals';
import { updateStreak } from './user-status';

export const invitesFeature: ServerFeature = {
  registerRoutes(router, context) {
    registerInviteRoutes(router, context);
    registerLinkRoutes(router, context);
    registerLandingPage(router, context);
    registerAppLinkFiles(router, context.config);
  },
  createRecordListeners: () => [updateStreak],
  ledgers: [ENDED_LINKS_LEDGER, REMOVED_CLIENTS_LEDGER, REVOKED_CODES_LEDGER],
};
