import {
  infiniteQueryOptions,
  noop,
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { FIRST_PAGE_CURSOR, type Page } from '@triada/domain/community/page';

export interface PagedQuery<Item> {
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>>;
  /** Replaces all loaded pages with the first. On failure it keeps them, and `query` has the error. */
  reloadFirstPage: () => Promise<unknown>;
}

export function usePagedQuery<Item>(
  queryKey: QueryKey,
  fetchPage: (cursor: number) => Promise<Page<Item>>,
): PagedQuery<Item> {
  const queryClient = useQueryClient();
  const options = infiniteQueryOptions({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: FIRST_PAGE_CURSOR,
    getNextPageParam: (page) => page.nextCursor,
  });
  return {
    query: useInfiniteQuery(options),
    reloadFirstPage: () => queryClient.infiniteQuery({ ...options, pages: 1 }).catch(noop),
  };
}
