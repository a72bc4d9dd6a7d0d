import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { ClientStatus } from '@triada/domain/invites/client-status';
import { listClientsEndpoint, removeClientEndpoint } from '@triada/domain/invites/endpoints';
import { useSession } from '../../sync/session-context';
import { useAccess } from '../subscriptions/use-access';
import { INVITE_QUERY_KEY } from './use-invite';

const CLIENTS_QUERY_KEY = ['remote', 'clients'];

/** The ambassador's linked clients, cached for offline use. Disabled for a user who has no console. */
export function useClients(): UseQueryResult<ClientStatus[]> {
  const { api } = useSession();
  return useQuery({
    queryKey: CLIENTS_QUERY_KEY,
    enabled: useAccess().capabilities.businessRead,
    queryFn: async () => (await api.callEndpoint(listClientsEndpoint, {})).clients,
  });
}

export function useRemoveClient(): (clientId: string) => Promise<void> {
  const { api } = useSession();
  const queryClient = useQueryClient();
  return async (clientId) => {
    await api.callEndpoint(removeClientEndpoint, { params: { userId: clientId } });
    void queryClient.invalidateQueries({ queryKey: INVITE_QUERY_KEY });
    await queryClient.invalidateQueries({ queryKey: CLIENTS_QUERY_KEY, refetchType: 'all' });
  };
}
