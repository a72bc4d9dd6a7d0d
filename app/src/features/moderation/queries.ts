import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { EndpointOutput } from '@triada/domain/api/endpoint';
import {
  listBansEndpoint,
  listLogEndpoint,
  listQueueEndpoint,
  reviewPostEndpoint,
  setBanEndpoint,
  type LogEntry,
  type QueueName,
  type ReportedPost,
  type Review,
} from '@triada/domain/moderation/endpoints';
import { useStrings } from '../../i18n/strings';
import { useSession } from '../../sync/session-context';
import { showToast } from '../../ui/toast-store';
import { COMMUNITY_KEY, refetchCommunity } from '../community/queries';
import { usePagedQuery, type PagedQuery } from '../community/use-paged-query';
import { moderationStrings } from './strings';

const MODERATION_KEY = [...COMMUNITY_KEY, 'moderation'];

export function useQueue(queue: QueueName): PagedQuery<ReportedPost> {
  const { api } = useSession();
  return usePagedQuery([...MODERATION_KEY, queue], (cursor) =>
    api.callEndpoint(listQueueEndpoint, { input: { queue, cursor } }),
  );
}

export function useLog(): PagedQuery<LogEntry> {
  const { api } = useSession();
  return usePagedQuery([...MODERATION_KEY, 'log'], (cursor) =>
    api.callEndpoint(listLogEndpoint, { input: { cursor } }),
  );
}

export function useBans(): UseQueryResult<EndpointOutput<typeof listBansEndpoint>> {
  const { api } = useSession();
  return useQuery({
    queryKey: [...MODERATION_KEY, 'bans'],
    queryFn: () => api.callEndpoint(listBansEndpoint, {}),
  });
}

interface ModerationActions {
  reviewPost: (postId: string, review: Review) => Promise<void>;
  setBan: (authorId: string, isBanned: boolean) => Promise<void>;
}

export function useModerationActions(): ModerationActions {
  const t = useStrings(moderationStrings);
  const { api } = useSession();
  const queryClient = useQueryClient();

  async function announceAction(action: LogEntry['action']): Promise<void> {
    await refetchCommunity(queryClient);
    showToast({ message: t(`action.${action}`) });
  }

  return {
    async reviewPost(postId, review) {
      await api.callEndpoint(reviewPostEndpoint, { params: { postId }, input: review });
      await announceAction(review.action);
    },
    async setBan(authorId, isBanned) {
      await api.callEndpoint(setBanEndpoint, { params: { authorId }, input: { isBanned } });
      await announceAction(isBanned ? 'ban' : 'unban');
    },
  };
}
