import { createCommonError } from '@triada/domain/api/api-error';
import type { ClientStatus } from '@triada/domain/invites/client-status';
import {
  answerRejoinEndpoint,
  dismissRemovalNoticeEndpoint,
  getOwnStatusEndpoint,
  leaveCoachEndpoint,
  listClientsEndpoint,
  removeClientEndpoint,
} from '@triada/domain/invites/endpoints';
import type { SelectQueryBuilder } from 'kysely';
import type { Transaction } from '../../db/database';
import { appendToLedger } from '../../db/ledger';
import type { Tables } from '../../db/tables';
import type { ServerContext } from '../../feature';
import type { Router } from '../../http/router';
import { verifySession } from '../../http/verify-session';
import { requireCapability } from '../subscriptions/access';
import { ENDED_LINKS_LEDGER, endLinks, lockRelationships } from './coach-links';
import { answerRejoinRequest, removeClient } from './removals';

function selectClientStatus(tx: Transaction): SelectQueryBuilder<Tables, 'client_status', ClientStatus> {
  return tx
    .selectFrom('client_status')
    .select([
      'id',
      'name',
      'opened_today as openedToday',
      'streak',
      'days_since_last_open as daysSinceLastOpen',
    ]);
}

/** Accepts a former client too, so that a repeated removal succeeds. */
async function requireOwnClient(tx: Transaction, ambassadorId: string, clientId: string): Promise<void> {
  await tx
    .selectFrom('coach_links')
    .select('id')
    .where('client_id', '=', clientId)
    .where('ambassador_id', '=', ambassadorId)
    .executeTakeFirstOrThrow(() => createCommonError('not_allowed'));
}

export function registerLinkRoutes(router: Router, { config, runAsSystem }: ServerContext): void {
  router.addUserRoute(listClientsEndpoint, ({ now, runAsUser }) =>
    runAsUser(async (tx, actor) => {
      await requireCapability(tx, actor.id, 'businessRead', now);
      const clients = await selectClientStatus(tx)
        .where('id', '<>', actor.id)
        .orderBy('days_since_last_open', 'desc')
        .orderBy('id')
        .execute();
      return { clients };
    }),
  );

  router.addUserRoute(removeClientEndpoint, async ({ params: { userId: clientId }, now, ...session }) => {
    const ambassadorId = await verifySession(session);
    await runAsSystem('remove-client', async (tx) => {
      await requireOwnClient(tx, ambassadorId, clientId);
      await removeClient(tx, config, { ambassadorId, clientId }, now);
    });
    return {};
  });

  router.addUserRoute(answerRejoinEndpoint, async ({ params: { userId: clientId }, input, ...session }) => {
    const ambassadorId = await verifySession(session);
    await runAsSystem('answer-rejoin', async (tx) => {
      await requireOwnClient(tx, ambassadorId, clientId);
      await answerRejoinRequest(tx, config, { ambassadorId, clientId }, input.isAllowed);
    });
    return {};
  });

  router.addUserRoute(getOwnStatusEndpoint, ({ runAsUser }) =>
    runAsUser(async (tx, actor) => {
      const status = await selectClientStatus(tx).where('id', '=', actor.id).executeTakeFirst();
      return { status: status ?? null };
    }),
  );

  router.addUserRoute(leaveCoachEndpoint, async ({ now, ...session }) => {
    const clientId = await verifySession(session);
    await runAsSystem('leave-coach', async (tx) => {
      const { link } = await lockRelationships(tx, clientId);
      if (!link) return;

      await endLinks(tx, [link.id], now);
      await appendToLedger(config, ENDED_LINKS_LEDGER, link.id, now);
    });
    return {};
  });

  router.addUserRoute(dismissRemovalNoticeEndpoint, ({ runAsUser }) =>
    runAsUser(async (tx, actor) => {
      await tx.updateTable('users').set({ has_removal_notice: false }).where('id', '=', actor.id).execute();
      return {};
    }),
  );
}
