import type { Account } from '@triada/domain/accounts/account';
import { createCommonError } from '@triada/domain/api/api-error';
import {
  listRecordsEndpoint,
  MAX_RECORDS_PER_LIST,
  restoreEndpoint,
  syncEndpoint,
} from '@triada/domain/sync/protocol';
import type { NotNull } from 'kysely';
import type { Transaction } from '../db/database';
import type { Router } from '../http/router';
import { pushAndPull } from './push-and-pull';
import type { RecordListener } from './record-listener';
import { restoreRecords } from './restore';

interface SyncRouteOptions {
  loadAccount: (tx: Transaction, userId: string, now: Date) => Promise<Account>;
  recordListeners: RecordListener[];
}

export function registerSyncRoutes(router: Router, { loadAccount, recordListeners }: SyncRouteOptions): void {
  router.addUserRoute(syncEndpoint, ({ input, now, runAsUser }) =>
    runAsUser(async (tx, actor) => ({
      ...(await pushAndPull({ tx, actor, now }, input, recordListeners)),
      account: await loadAccount(tx, actor.id, now),
      serverTime: now.toISOString(),
    })),
  );

  router.addUserRoute(restoreEndpoint, ({ input, now, runAsUser }) =>
    runAsUser(async (tx, actor) => ({
      cursor: await restoreRecords({ tx, actor, now }, input, recordListeners),
    })),
  );

  router.addUserRoute(listRecordsEndpoint, ({ params, input, runAsUser }) =>
    runAsUser(async (tx, actor) => {
      if (params.userId !== actor.id) throw createCommonError('not_allowed');

      const records = await tx
        .selectFrom('records')
        .select(['id', 'data'])
        .where('user_id', '=', actor.id)
        .where('type', '=', params.type)
        .where('id', '>', input.afterId ?? '')
        .where('data', 'is not', null)
        .orderBy('id')
        .limit(MAX_RECORDS_PER_LIST)
        .$narrowType<{ data: NotNull }>()
        .execute();
      return { records };
    }),
  );
}
