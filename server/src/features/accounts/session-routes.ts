import { refreshEndpoint, signInEndpoint, signOutEndpoint } from '@triada/domain/accounts/endpoints';
import { createEndpointError } from '@triada/domain/api/api-error';
import type { ServerContext } from '../../feature';
import type { Router } from '../../http/router';
import { verifyPassword } from './passwords';
import { AUTH_IP_LIMIT, SIGN_IN_LIMIT } from './rate-limits';
import { createSession, refreshSession, revokeSession } from './sessions';

export function registerSessionRoutes(router: Router, context: ServerContext): void {
  const { rateLimiter, runAsSystem } = context;

  router.addPublicRoute(signInEndpoint, async ({ input, ipAddress }) => {
    await rateLimiter.countRequest(AUTH_IP_LIMIT, ipAddress);
    await rateLimiter.countRequest(SIGN_IN_LIMIT, input.email);

    const user = await runAsSystem('sign-in', (tx) =>
      tx
        .selectFrom('users')
        .select(['id', 'password_hash'])
        .where('email', '=', input.email)
        .executeTakeFirst(),
    );
    const isPasswordValid = await verifyPassword(input.password, user?.password_hash);
    if (!user || !isPasswordValid) throw createEndpointError(signInEndpoint, 'invalid_credentials');

    await rateLimiter.resetCount(SIGN_IN_LIMIT, input.email);
    return runAsSystem('sign-in', (tx) => createSession(tx, context, user.id));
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
