import type { DevServer } from '../server/dev-server';
import { startPlan } from '../store/plans';
import { seedBusiness } from './business';
import { seedCommunity } from './community';
import { createModeratorAccount, createPersonaAccount, type DemoAccounts } from './demo-accounts';
import { MODERATOR_EMAIL, PERSONAS } from './personas';
import { seedPlatePhoto } from './plate-photos';
import { seedProgressPhotos } from './progress-photos';
import { seedRelationships } from './relationships';

/** Creates the demo accounts and their history through the product's own API and sync engine. */
export async function seedDemoData(server: DevServer): Promise<DemoAccounts> {
  const accounts = {
    member: await createPersonaAccount(server, PERSONAS.member),
    client: await createPersonaAccount(server, PERSONAS.client),
    ambassador: await createPersonaAccount(server, PERSONAS.ambassador),
    moderator: await createModeratorAccount(server, MODERATOR_EMAIL),
  };
  await startPlan(server, accounts.member, 'member_monthly');
  await startPlan(server, accounts.ambassador, 'amb_elite');
  await seedRelationships(server, accounts);
  await seedBusiness(server.url, accounts.ambassador);
  for (const role of ['member', 'client', 'ambassador'] as const) {
    await seedProgressPhotos(server.url, accounts[role], PERSONAS[role]);
    await seedPlatePhoto(server.url, accounts[role], PERSONAS[role]);
  }
  await seedCommunity(server, accounts);
  return accounts;
}
