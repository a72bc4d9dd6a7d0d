import type { ConfirmedRecord } from '@triada/domain/sync/protocol';
import { sql } from 'kysely';
import { DEFERRED } from '../../db/kysely-pool';
import type { ServerFeature } from '../../feature';
import { findProfileName } from '../../sync/profile-name';
import type { SyncContext } from '../../sync/record-listener';
import { registerCodeRoutes } from './code-routes';
import { REPLACED_PASSWORDS_LEDGER } from './replace-password';
import { registerSessionRoutes } from './session-routes';
import { REVOKED_SESSIONS_LEDGER } from './sessions';

/** Other users see the name, so it is copied out of the private profile record. */
async function copyProfileName({ tx, actor }: SyncContext, records: ConfirmedRecord[]): Promise<void> {
  const name = findProfileName(records);
  if (name === undefined) return;
  await sql`${DEFERRED} update users set name = ${name} where id = ${actor.id} and name <> ${name}`.execute(
    tx,
  );
}

export const accountsFeature: ServerFeature = {
  registerRoutes(router, context) {
    registerCodeRoutes(router, context);
    registerSessionRoutes(router, context);
  },
  createRecordListeners: () => [copyProfileName],
  ledgers: [REPLACED_PASSWORDS_LEDGER, REVOKED_SESSIONS_LEDGER],
  async sweep(tx, { ports }) {
    await tx.deleteFrom('email_codes').where('expires_at', '<=', ports.getNow()).execute();
    await tx.deleteFrom('sessions').where('expires_at', '<=', ports.getNow()).execute();
  },
};
