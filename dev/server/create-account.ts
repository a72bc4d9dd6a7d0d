import { randomUUID } from 'node:crypto';
import type { Credentials } from '@triada/domain/accounts/endpoints';
import { createEmailCode } from '@triada/server/features/accounts/email-codes';
import type { DevServer } from './dev-server';

export const DEV_PASSWORD = 'triada-demo';

export interface AccountOptions {
  email?: string;
  name?: string;
}

/** Signs up through the API. The code comes straight from the database, which skips the SMTP round trip. */
export async function createAccount(
  { fastify }: DevServer,
  { email = `${randomUUID()}@example.com`, name = 'Rosa' }: AccountOptions = {},
): Promise<Credentials> {
  const code = await fastify.context.runAsSystem('create-account', (tx) =>
    createEmailCode(tx, fastify.context, { email, purpose: 'sign_up' }),
  );
  const response = await fastify.inject({
    method: 'POST',
    url: '/v1/auth/sign-up',
    // A distinct IPv6 prefix per account, so that bulk seeding stays under the per-address limit.
    remoteAddress: `2001:db8:${randomUUID().slice(4, 13).replace('-', ':')}::1`,
    body: { email, name, code, password: DEV_PASSWORD },
  });
  if (response.statusCode !== 200) throw new Error(`Sign-up failed for email=${email}: ${response.body}`);
  return response.json<Credentials>();
}
