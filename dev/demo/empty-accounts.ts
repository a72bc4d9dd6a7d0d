import { randomUUID } from 'node:crypto';
import type { Credentials } from '@triada/domain/accounts/endpoints';
import { buildCreate } from '@triada/domain/sync/changes';
import { getLocalDate } from '@triada/domain/time/calendar';
import { uploadChanges } from '../devices/headless-device';
import { createAccount } from '../server/create-account';
import type { DevServer } from '../server/dev-server';
import { createCoach, redeemCode } from '../server/relationships';
import { startPlan } from '../store/plans';
import { createModeratorAccount, type DemoAccounts } from './demo-accounts';
import { buildOnboardingChanges } from './history';
import { PERSONAS, type Persona } from './personas';

async function createOnboardedAccount(server: DevServer, persona: Persona): Promise<Credentials> {
  const credentials = await createAccount(server, { email: persona.email, name: persona.profile.name });
  const now = new Date();
  await uploadChanges(server.url, credentials, [
    ...buildOnboardingChanges(persona, now.toISOString()),
    buildCreate('bodyEntry', randomUUID(), {
      date: getLocalDate(now, persona.profile.timeZone),
      measuredAt: now.toISOString(),
      weightKg: persona.startWeightKg,
    }),
  ]);
  return credentials;
}

/** Creates the demo accounts with only the records that onboarding saves. */
export async function seedEmptyAccounts(server: DevServer): Promise<DemoAccounts> {
  const accounts = {
    member: await createOnboardedAccount(server, PERSONAS.member),
    client: await createOnboardedAccount(server, PERSONAS.client),
    ambassador: await createOnboardedAccount(server, PERSONAS.ambassador),
    moderator: await createModeratorAccount(server),
  };
  await startPlan(server, accounts.ambassador, 'amb_basic');

  // The client has another coach, so that the ambassador's client list stays empty.
  const coach = await createCoach(server, { name: 'Martha Cisneros' });
  await redeemCode(server, accounts.client, coach.inviteCode);
  return accounts;
}
