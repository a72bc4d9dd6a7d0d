import { refreshEndpoint, signInEndpoint, signOutEndpoint } from '@triada/domain/accounts/endpoints';
import { createEndpointError } from '@triada/domain/api/api-error';
import type { ServerContext } from '../../feature';
import type { Router } from '../../http/router';
import { createSession, refreshSession, revokeSession } from './sessions';
import { lockVerifiedPassword, verifyCredentials } from './verify-credentials';

export function registerSessionRoutes(router: Router, context: ServerContext): void {
  const { runAsSystem } = context;

  router.addPublicRoute(signInEndpoint, async ({ input, ipAddress }) => {
    const user = await verifyCredentials(context, input, ipAddress);
    return runAsSystem('sign-in', async (tx) => {
      if (!user || !(await lockVerifiedPassword(tx, user))) {
        throw createEndpointError(signInEndpoint, 'invalid_credentials');
      }
      return createSession(tx, context, user.id);
    });
  });

  router.addPublicRoute(refreshEndpoint, async ({ input }) => {
    const accessToken = await runAsSystem('refresh', (tx) => refreshSession(tx, context, input.refreshToken));
    if (accessToken === null) throw createEndpointError(refreshEndpoint, 'session_expired');
    return { accessToken };
  });

  router.addPublicRoute(signOutEndpoint, async ({ input }) => {
    await runAsSystem('sign-out', (tx) => revokeSession(tx, context, input.refreshToken));
    return {};
  });
}
