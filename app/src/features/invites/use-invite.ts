import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import {
  answerRejoinEndpoint,
  getInviteEndpoint,
  replaceInviteEndpoint,
  type OwnInvite,
} from '@triada/domain/invites/endpoints';
import { useSession } from '../../sync/session-context';
import { useAccess } from '../subscriptions/use-access';

export const INVITE_QUERY_KEY = ['remote', 'invite'];

/** The ambassador's invitation, cached so that its QR code shows offline. Disabled without a live plan. */
export function useInvite(): UseQueryResult<OwnInvite> {
  const { api } = useSession();
  return useQuery({
    queryKey: INVITE_QUERY_KEY,
    enabled: useAccess().capabilities.businessWrite,
    queryFn: () => api.callEndpoint(getInviteEndpoint, {}),
  });
}

export function useReplaceInvite(): () => Promise<void> {
  const { api } = useSession();
  const queryClient = useQueryClient();
  return async () => {
    queryClient.setQueryData(INVITE_QUERY_KEY, await api.callEndpoint(replaceInviteEndpoint, {}));
    // Only a fetch writes the offline cache.
    await queryClient.invalidateQueries({ queryKey: INVITE_QUERY_KEY });
  };
}

export function useAnswerRejoin(): (clientId: string, answer: { isAllowed: boolean }) => Promise<void> {
  const { api } = useSession();
  const queryClient = useQueryClient();
  return async (clientId, answer) => {
    await api.callEndpoint(answerRejoinEndpoint, { params: { userId: clientId }, input: answer });
    await queryClient.invalidateQueries({ queryKey: INVITE_QUERY_KEY });
  };
}
