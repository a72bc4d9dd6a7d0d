import { randomUUID } from 'node:crypto';
import type { ApiConnection } from '@triada/app/api/send-request';
import { RECORD_RULES } from '@triada/app/features/record-rules';
import type { SqlDatabases } from '@triada/app/ports/sql-databases';
import { recordOpen } from '@triada/app/sync/app-opens';
import { flushOutbox } from '@triada/app/sync/flush-outbox';
import { openSession, type Session } from '@triada/app/sync/session';
import type { Credentials } from '@triada/domain/accounts/endpoints';
import { PROFILE_ID } from '@triada/domain/profile/records';
import type { Change } from '@triada/domain/sync/protocol';
import { chunk } from 'es-toolkit';
import { createMemoryDatabases } from './memory-databases';

const CHANGES_PER_SAVE = 500;

interface DeviceOptions {
  /** Pass the same value again to simulate a restart. */
  databases?: SqlDatabases;
  fetch?: ApiConnection['fetch'];
}

/** Opens the app's own session, store and sync engine in Node, with no user interface. */
export function openHeadlessDevice(
  apiUrl: string,
  credentials: Credentials,
  options: DeviceOptions = {},
): Promise<Session> {
  return openSession({
    ...credentials,
    apiConnection: { apiUrl, fetch: options.fetch ?? fetch },
    databases: options.databases ?? createMemoryDatabases(),
    databaseName: 'account.db',
    recordRules: RECORD_RULES,
    generateId: randomUUID,
  });
}

/** An open tells the server the user's zone. Without one, a coach's list would count the user's days in UTC. */
async function recordOpenInProfileZone({ store, keyValues }: Session): Promise<void> {
  const profile = await store.getRecord('profile', PROFILE_ID);
  if (profile) await recordOpen(keyValues, { instant: new Date().toISOString(), timeZone: profile.timeZone });
}

/** Writes `changes` to an account the way a phone does: through the store, the record rules and sync. */
export async function uploadChanges(
  apiUrl: string,
  credentials: Credentials,
  changes: Change[],
): Promise<void> {
  const databases = createMemoryDatabases();
  const device = await openHeadlessDevice(apiUrl, credentials, { databases });
  for (const batch of chunk(changes, CHANGES_PER_SAVE)) await device.store.saveChanges(batch);
  await recordOpenInProfileZone(device);
  await flushOutbox(device);

  const unsentSaves = await device.database.selectRows<{ status: string }>('select status from outbox_saves');
  await databases.deleteDatabase(device.databaseName);
  if (unsentSaves[0]) throw new Error(`The server did not accept a save: status=${unsentSaves[0].status}`);
}
