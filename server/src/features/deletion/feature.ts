import { createEndpointError } from '@triada/domain/api/api-error';
import { deleteAccountEndpoint, getDeletionStatusEndpoint } from '@triada/domain/deletion/endpoints';
import type { ServerFeature } from '../../feature';
import { AUTH_IP_LIMIT } from '../accounts/rate-limits';
import { verifyCredentials } from '../accounts/verify-credentials';
import { deleteAccount, DELETED_ACCOUNTS_LEDGER, sweepDeletedAccounts } from './delete-account';
import { registerDeletionPage } from './deletion-page';

export const deletionFeature: ServerFeature = {
  registerRoutes(router, context) {
    router.addUserRoute(deleteAccountEndpoint, async ({ input: { password }, ipAddress, runAsUser }) => {
      const email = await runAsUser((_tx, actor) => Promise.resolve(actor.email));
      const user = await verifyCredentials(context, { email, password }, ipAddress);
      if (!user) throw createEndpointError(deleteAccountEndpoint, 'invalid_credentials');
      await deleteAccount(context, user.id);
      return {};
    });

    router.addPublicRoute(getDeletionStatusEndpoint, async ({ input, ipAddress }) => {
      await context.rateLimiter.countRequest(AUTH_IP_LIMIT, ipAddress);
      const row = await context.runAsSystem('deletion-status', (tx) =>
        tx.selectFrom('deleted_accounts').select('id').where('id', '=', input.accountId).executeTakeFirst(),
      );
      return { isDeleted: row !== undefined };
    });

    registerDeletionPage(router, context);
  },
  ledgers: [DELETED_ACCOUNTS_LEDGER],
  sweep: sweepDeletedAccounts,
};
