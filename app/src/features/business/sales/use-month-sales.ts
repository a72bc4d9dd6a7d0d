import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { Sale } from '@triada/domain/business/records';
import type { Currency } from '@triada/domain/profile/country';
import { useState } from 'react';
import { useSession } from '../../../sync/session-context';
import { listMonthSales } from '../ledger-store';

/** The month's overview fills the first viewport, so few rows are needed before a scroll. */
const INITIAL_LIMIT = 5;
const LIMIT_GROWTH_FACTOR = 4;

/** Loads the newest sales of `month`, and more after each call to `loadMore`. */
export function useMonthSales(
  month: string,
  currency: Currency,
): { sales: Sale[] | undefined; loadMore: () => void } {
  const { database } = useSession();
  const [limit, setLimit] = useState(INITIAL_LIMIT);
  const { data: sales } = useQuery({
    queryKey: ['local', 'monthSales', month, currency, limit],
    meta: { recordTypes: ['sale'] },
    queryFn: () => listMonthSales(database, { month, currency, limit }),
    // An empty list in between would lose the scroll position.
    placeholderData: keepPreviousData,
  });

  function loadMore(): void {
    if (sales?.length === limit) setLimit(limit * LIMIT_GROWTH_FACTOR);
  }

  return { sales, loadMore };
}
