import { refreshEndpoint, signInEndpoint, signOutEndpoint } from '@triada/domain/accounts/endpoints';
import { createEndpointError } from '@triada/domain/api/api-error';
import type { ServerContext } from '../../feature';
import type { Router } from '../../http/router';
import { createSession, refreshSession, revokeSession } from './sessions';
import { verifyCredentials } from './verify-credentials';

export function registerSessionRoutes(router: Router, context: ServerContext): void {
  const { runAsSystem } = context;

  router.addPublicRoute(signInEndpoint, async ({ input, ipAddress }) => {
    const userId = await verifyCredentials(context, input, ipAddress);
    if (userId === null) throw createEndpointError(signInEndpoint, 'invalid_credentials');
    return runAsSystem('sign-in', (tx) => createSession(tx, context, userId));
  });

  router.addPublicRoute(refreshEndpoint, async ({ input }) => {
    const accessToken = await runAsSystem('refresh', (tx) => refreshSession(tx, context, input.refreshToken));
    if (accessToken === null) throw createEndpointError(refreshEndpoint, 'session_expired');
    return { accessToken };
  });

  router.addPublicRoute(signOutEndpoint, async ({ input }) => {
    await runAsSystem('sign-out', (tx) => revokeSession(tx, input.refreshToken));
    return {};
  });
}
