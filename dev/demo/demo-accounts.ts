import type { Role } from '@triada/domain/accounts/account';
import type { Credentials } from '@triada/domain/accounts/endpoints';
import { grantModeratorRole } from '@triada/server/features/accounts/grant-moderator';
import { uploadChanges } from '../devices/headless-device';
import { createAccount } from '../server/create-account';
import type { DevServer } from '../server/dev-server';
import { buildHistory } from './history';
import type { Persona } from './personas';

export type DemoAccounts = Record<Role, Credentials>;

export async function createPersonaAccount(server: DevServer, persona: Persona): Promise<Credentials> {
  const credentials = await createAccount(server, { email: persona.email, name: persona.profile.name });
  await uploadChanges(server.url, credentials, buildHistory(persona));
  return credentials;
}

export async function createModeratorAccount(server: DevServer, email?: string): Promise<Credentials> {
  const credentials = await createAccount(server, { email, name: 'Alex Ríos' });
  await server.fastify.context.runAsSystem('demo', (tx) => grantModeratorRole(tx, credentials.account.email));
  return credentials;
}
