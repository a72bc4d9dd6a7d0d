import { resetPasswordEndpoint, sendCodeEndpoint, signUpEndpoint } from '@triada/domain/accounts/endpoints';
import { createCommonError, createEndpointError } from '@triada/domain/api/api-error';
import type { ServerContext } from '../../feature';
import type { Router } from '../../http/router';
import { createEmailCode, redeemEmailCode } from './email-codes';
import { hashPassword } from './passwords';
import { AUTH_IP_LIMIT, CODE_BURST_LIMIT, CODE_DAILY_LIMIT, SIGN_IN_LIMIT } from './rate-limits';
import { replacePassword } from './replace-password';
import { createSession } from './sessions';
import { CODE_MAIL_STRINGS } from './strings';

/** Registers the routes that send or redeem an e-mailed code. */
export function registerCodeRoutes(router: Router, context: ServerContext): void {
  const { rateLimiter, runAsSystem } = context;

  router.addPublicRoute(sendCodeEndpoint, async ({ input: { email, purpose, locale }, ipAddress }) => {
    await rateLimiter.countRequest(AUTH_IP_LIMIT, ipAddress);
    await rateLimiter.countRequest(CODE_BURST_LIMIT, email);
    await rateLimiter.countRequest(CODE_DAILY_LIMIT, email);

    // Every request sends one message, so only the mailbox's owner learns whether an account exists.
    const content = await runAsSystem('send-code', async (tx) => {
      const strings = CODE_MAIL_STRINGS[locale][purpose];
      const user = await tx.selectFrom('users').select('id').where('email', '=', email).executeTakeFirst();
      const isEligible = purpose === 'sign_up' ? user === undefined : user !== undefined;
      if (!isEligible) return strings.noCodeMail;
      return strings.formatCodeMail(await createEmailCode(tx, context, { email, purpose }));
    });

    try {
      await context.ports.mailer.sendMail({ to: email, ...content });
    } catch (error) {
      context.logger.error(error, 'Mail delivery failed');
      throw createCommonError('unavailable');
    }
    return {};
  });

  router.addPublicRoute(
    signUpEndpoint,
    async ({ input: { email, code, password, name }, ipAddress, now }) => {
      await rateLimiter.countRequest(AUTH_IP_LIMIT, ipAddress);
      if (!(await redeemEmailCode(context, { email, purpose: 'sign_up' }, code))) {
        throw createEndpointError(signUpEndpoint, 'invalid_code');
      }

      const passwordHash = await hashPassword(password);
      return runAsSystem('sign-up', async (tx) => {
        const user = await tx
          .insertInto('users')
          .values({ email, name, password_hash: passwordHash, created_at: now })
          .onConflict((conflict) => conflict.column('email').doNothing())
          .returning('id')
          .executeTakeFirstOrThrow(() => createEndpointError(signUpEndpoint, 'invalid_code'));
        return createSession(tx, context, user.id);
      });
    },
  );

  router.addPublicRoute(resetPasswordEndpoint, async ({ input: { email, code, password }, ipAddress }) => {
    await rateLimiter.countRequest(AUTH_IP_LIMIT, ipAddress);
    if (!(await redeemEmailCode(context, { email, purpose: 'password_reset' }, code))) {
      throw createEndpointError(resetPasswordEndpoint, 'invalid_code');
    }

    // The attempts that led to the reset must not keep the user's other devices from signing in.
    await rateLimiter.resetCount(SIGN_IN_LIMIT, email);
    const passwordHash = await hashPassword(password);
    return runAsSystem('reset-password', async (tx) => {
      const userId = await replacePassword(tx, context, email, passwordHash);
      if (userId === null) throw createEndpointError(resetPasswordEndpoint, 'invalid_code');
      return createSession(tx, context, userId);
    });
  });
}
