import {
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  getMembershipEndpoint,
  listPostsEndpoint,
  setBlockEndpoint,
  setLikeEndpoint,
  type FeedScope,
  type Membership,
} from '@triada/domain/community/endpoints';
import type { Page } from '@triada/domain/community/page';
import type { FeedPost, LikeState } from '@triada/domain/community/post';
import { describeError } from '../../api/describe-error';
import { useSession } from '../../sync/session-context';
import { showToast } from '../../ui/toast-store';
import { usePagedQuery, type PagedQuery } from './use-paged-query';

export const COMMUNITY_KEY = ['remote', 'community'];
export const MEMBERSHIP_KEY = [...COMMUNITY_KEY, 'membership'];
const POSTS_KEY = [...COMMUNITY_KEY, 'posts'];

export function useMembership(): UseQueryResult<Membership> {
  const { api } = useSession();
  return useQuery({ queryKey: MEMBERSHIP_KEY, queryFn: () => api.callEndpoint(getMembershipEndpoint, {}) });
}

export function usePosts(scope: FeedScope): PagedQuery<FeedPost> {
  const { api } = useSession();
  return usePagedQuery([...POSTS_KEY, scope], (cursor) =>
    api.callEndpoint(listPostsEndpoint, { input: { scope, cursor } }),
  );
}

/** Includes unmounted queries, because only a fetch updates the copy that is stored for offline use. */
export function refetchCommunity(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: COMMUNITY_KEY, refetchType: 'all' });
}

function updateCachedPosts(queryClient: QueryClient, updatePosts: (posts: FeedPost[]) => FeedPost[]): void {
  queryClient.setQueriesData<InfiniteData<Page<FeedPost>>>(
    { queryKey: POSTS_KEY },
    (feed) =>
      feed && { ...feed, pages: feed.pages.map((page) => ({ ...page, items: updatePosts(page.items) })) },
  );
}

export function removeCachedPosts(queryClient: QueryClient, shouldRemove: (post: FeedPost) => boolean): void {
  updateCachedPosts(queryClient, (posts) => posts.filter((post) => !shouldRemove(post)));
  void refetchCommunity(queryClient);
}

export function useUnblockAuthor(): (authorId: string) => Promise<void> {
  const { api } = useSession();
  const queryClient = useQueryClient();
  return async (authorId) => {
    await api.callEndpoint(setBlockEndpoint, { params: { authorId }, input: { isBlocked: false } });
    await refetchCommunity(queryClient);
  };
}

/** Shows each tap at once. The cache takes only the server's answers, so a failure needs no rollback. */
export function useLike(post: FeedPost): LikeState & { toggleLike: () => void } {
  const { api } = useSession();
  const queryClient = useQueryClient();
  const { mutate, isPending, variables } = useMutation({
    // Mutations that share a scope run in order, so the last one sets the final state.
    scope: { id: 'likes' },
    mutationFn: ({ postId, isLiked }: { postId: string; isLiked: boolean }) =>
      api.callEndpoint(setLikeEndpoint, { params: { postId }, input: { isLiked } }),
    onSuccess(likeState, { postId }) {
      updateCachedPosts(queryClient, (posts) =>
        posts.map((cachedPost) => (cachedPost.id === postId ? { ...cachedPost, ...likeState } : cachedPost)),
      );
      // A fetch that started earlier would overwrite the new state.
      void queryClient.refetchQueries({ queryKey: POSTS_KEY, fetchStatus: 'fetching' });
    },
    onError: (error) => showToast({ message: describeError(error) }),
  });

  // The list recycles a card for other posts.
  const isLiked = isPending && variables.postId === post.id ? variables.isLiked : post.isLiked;
  return {
    isLiked,
    likeCount: post.likeCount - Number(post.isLiked) + Number(isLiked),
    toggleLike: () => mutate({ postId: post.id, isLiked: !isLiked }),
  };
}
