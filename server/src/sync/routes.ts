import { createCommonError } from '@triada/domain/api/api-error';
import {
  listRecordsEndpoint,
  MAX_RECORDS_PER_LIST,
  restoreEndpoint,
  syncEndpoint,
  type AppOpen,
} from '@triada/domain/sync/protocol';
import type { NotNull } from 'kysely';
import type { Router } from '../http/router';
import { pushAndPull } from './push-and-pull';
import type { RecordListener, SyncContext } from './record-listener';
import { restoreRecords } from './restore';
import { runWithSyncLock } from './sync-lock';

interface SyncRouteOptions {
  recordListeners: RecordListener[];
  recordOpen: (context: SyncContext, open: AppOpen) => Promise<void>;
}

export function registerSyncRoutes(router: Router, { recordListeners, recordOpen }: SyncRouteOptions): void {
  router.addUserRoute(syncEndpoint, (request) =>
    runWithSyncLock(request, async (context) => {
      const response = await pushAndPull(context, request.input, recordListeners);
      if (request.input.lastOpen) await recordOpen(context, request.input.lastOpen);
      return response;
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
