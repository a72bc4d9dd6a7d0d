import { experimental_createQueryPersister, type PersistedQuery } from '@tanstack/query-persist-client-core';
import { QueryClient, type InfiniteData } from '@tanstack/react-query';
import { ApiError } from '@triada/domain/api/api-error';
import type { RecordType } from '@triada/domain/sync/record-registry';
import type { LocalDatabase } from '../db/local-database';
import type { StoreEvent } from './record-store';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { recordTypes?: readonly RecordType[] };
  }
}

/** Restoring an infinite query refetches every stored page. */
const MAX_STORED_PAGES = 2;

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function serializeQuery(query: PersistedQuery): string {
  const { data } = query.state;
  if (!isInfiniteData(data)) return JSON.stringify(query);

  const firstPages = {
    pages: data.pages.slice(0, MAX_STORED_PAGES),
    pageParams: data.pageParams.slice(0, MAX_STORED_PAGES),
  };
  return JSON.stringify({ ...query, state: { ...query.state, data: firstPages } });
}

/**
 * Creates the account's query client. A query key starts with 'local' for data in the device's database, or
 * with 'remote' for a server response, which is cached in SQLite for offline use.
 */
export function createQueryClient(database: LocalDatabase): QueryClient {
  const persister = experimental_createQueryPersister({
    maxAge: Infinity,
    serialize: serializeQuery,
    storage: {
      async getItem(key) {
        const rows = await database.selectRows<{ value: string }>(
          'select value from query_cache where key = ?',
          [key],
        );
        return rows[0]?.value;
      },
      setItem: (key, value: string) =>
        database.executeStatement('replace into query_cache values (?, ?)', [key, value]),
      removeItem: (key) => database.executeStatement('delete from query_cache where key = ?', [key]),
    },
  });

  const queryClient = new QueryClient({
    defaultOptions: { queries: { networkMode: 'always' }, mutations: { networkMode: 'always' } },
  });
  queryClient.setQueryDefaults(['local'], { staleTime: Infinity, retry: false, throwOnError: true });
  queryClient.setQueryDefaults(['remote'], {
    persister: persister.persisterFn,
    refetchOnReconnect: true,
    retry: (failureCount, error) => failureCount < 1 && !(error instanceof ApiError),
  });
  return queryClient;
}

/** Refetches the mounted local queries that read a changed record type, and drops the unmounted ones. */
export async function refreshLocalQueries(queryClient: QueryClient, { records }: StoreEvent): Promise<void> {
  const changedTypes = new Set(records.map((record) => record.type));
  const filters: Parameters<QueryClient['removeQueries']>[0] = {
    queryKey: ['local'],
    // A query that names no record types, such as one of the outbox, depends on every write.
    predicate: (query) => query.meta?.recordTypes?.some((type) => changedTypes.has(type)) ?? true,
  };

  // Dropped, not just invalidated, so that a form never opens with outdated values.
  for (const query of queryClient.getQueryCache().findAll(filters)) {
    if (query.getObserversCount() === 0) queryClient.getQueryCache().remove(query);
  }
  // Invalidation would reuse a first fetch that is still running, and may have read before the write.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}
