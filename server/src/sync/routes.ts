import type { Account } from '@triada/domain/accounts/account';
import { createCommonError } from '@triada/domain/api/api-error';
import {
  listRecordsEndpoint,
  MAX_RECORDS_PER_LIST,
  restoreEndpoint,
  syncEndpoint,
  type AppOpen,
} from '@triada/domain/sync/protocol';
import type { NotNull } from 'kysely';
import type { Transaction } from '../db/database';
import type { Router } from '../http/router';
import { pushAndPull } from './push-and-pull';
import type { RecordListener, SyncContext } from './record-listener';
import { restoreRecords } from './restore';
import { runWithSyncLock } from './sync-lock';

interface SyncRouteOptions<AccountRow> {
  /** SQL that selects the current user's `AccountRow` as one JSON value. */
  accountQuery: string;
  convertAccountRow: (row: AccountRow, now: Date) => Account;
  loadAccount: (tx: Transaction, userId: string, now: Date) => Promise<Account>;
  recordListeners: RecordListener[];
  recordOpen: (context: SyncContext, open: AppOpen) => Promise<void>;
}

export function registerSyncRoutes<AccountRow>(router: Router, options: SyncRouteOptions<AccountRow>): void {
  const { accountQuery, convertAccountRow, loadAccount, recordListeners, recordOpen } = options;

  router.addUserRoute(syncEndpoint, (request) =>
    runWithSyncLock(request, async (context) => {
      const { input, userId, now } = request;
      const { extraResult, ...page } = await pushAndPull(context, input, recordListeners, accountQuery);
      if (input.lastOpen) await recordOpen(context, input.lastOpen);

      // The account was read before the write, and it holds a copy of the profile's name.
      const account = page.records.some((record) => record.type === 'profile')
        ? await loadAccount(context.tx, userId, now)
        : convertAccountRow(extraResult as AccountRow, now);
      return { ...page, account, serverTime: now.toISOString() };
    }),
  );

  router.addUserRoute(restoreEndpoint, (request) =>
    runWithSyncLock(request, async (context) => ({
      cursor: await restoreRecords(context, request.input, recordListeners),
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
