import type { ServerFeature } from '../../feature';
import { createRecordListener } from '../../sync/record-listener';
import { registerCodeRoutes } from './code-routes';
import { REPLACED_PASSWORDS_LEDGER } from './replace-password';
import { registerSessionRoutes } from './session-routes';
import { REVOKED_SESSIONS_LEDGER } from './sessions';

/** Other users see the name, so it is copied out of the private profile record. */
const copyProfileName = createRecordListener('profile', async ({ tx, actor }, [profile]) => {
  if (!profile?.data || profile.data.name === actor.name) return;
  await tx.updateTable('users').set({ name: profile.data.name.trim() }).where('id', '=', actor.id).execute();
});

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
