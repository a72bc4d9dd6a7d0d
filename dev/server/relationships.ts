import { createApiClient, type ApiClient } from '@triada/app/api/api-client';
import type { Credentials } from '@triada/domain/accounts/endpoints';
import {
  getInviteEndpoint,
  redeemInviteEndpoint,
  type RedeemOutcome,
} from '@triada/domain/invites/endpoints';
import { loadAccount } from '@triada/server/db/load-account';
import { startPlan } from '../store/plans';
import { createAccount, type AccountOptions } from './create-account';
import type { DevServer } from './dev-server';

function createUserApi(server: DevServer, user: Credentials): ApiClient {
  return createApiClient({ ...user, apiConnection: { apiUrl: server.url, fetch } });
}

export async function getInviteCode(server: DevServer, ambassador: Credentials): Promise<string> {
  return (await createUserApi(server, ambassador).callEndpoint(getInviteEndpoint, {})).code;
}

/** Creates an ambassador on the smallest plan. */
export async function createCoach(
  server: DevServer,
  options?: AccountOptions,
): Promise<Credentials & { inviteCode: string }> {
  const coach = await createAccount(server, options);
  await startPlan(server, coach, 'amb_basic');
  return { ...coach, inviteCode: await getInviteCode(server, coach) };
}

/** Redeems `code` through the API. Updates `user.account`. */
export async function redeemCode(server: DevServer, user: Credentials, code: string): Promise<RedeemOutcome> {
  const { outcome } = await createUserApi(server, user).callEndpoint(redeemInviteEndpoint, {
    input: { code },
  });
  const { runAsSystem, ports } = server.fastify.context;
  user.account = await runAsSystem('load-account', (tx) => loadAccount(tx, user.account.id, ports.getNow()));
  return outcome;
}
