import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { usePorts } from '../../ports/ports';
import type { StoreOffer } from '../../ports/purchases';

export function useStoreOffers(): UseQueryResult<StoreOffer[]> {
  const { purchases } = usePorts();
  return useQuery({ queryKey: ['remote', 'storeOffers'], queryFn: purchases.fetchOffers });
}
