import type { BusinessStats } from '@triada/domain/advisor/contract';
import { listCustomerStats } from '@triada/domain/advisor/customer-stats';
import type { Alert } from '@triada/domain/business/alerts';
import { useMemo } from 'react';
import { useToday } from '../../time/clock';
import {
  useAlerts,
  useBusinessSettings,
  useCustomerDirectory,
  useProducts,
  type CustomerDirectory,
} from '../business/queries';

export interface BusinessFigures extends CustomerDirectory {
  alerts: Alert[];
  /** What the AI service receives. Its customer ids are indexes into `customers`. */
  stats: BusinessStats;
}

export function useBusinessFigures(): BusinessFigures | undefined {
  const today = useToday();
  const directory = useCustomerDirectory();
  const alerts = useAlerts(directory);
  const settings = useBusinessSettings();
  const productCount = useProducts()?.length;

  return useMemo(() => {
    if (!directory || !alerts || settings === undefined || productCount === undefined) return undefined;
    const customers = listCustomerStats(directory.customers, alerts, today);
    return { ...directory, alerts, stats: { isSetUp: settings !== null, productCount, customers } };
  }, [directory, alerts, settings, productCount, today]);
}
