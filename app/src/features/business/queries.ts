import { listAlerts, type Alert } from '@triada/domain/business/alerts';
import type { CustomerLedger } from '@triada/domain/business/balances';
import { indexCustomers, listCustomers, type Customer } from '@triada/domain/business/customers';
import { BUSINESS_SETTINGS_ID, type BusinessSettings, type Product } from '@triada/domain/business/records';
import type { MonthSummary } from '@triada/domain/business/sales-summary';
import { foldText } from '@triada/domain/input/fold-text';
import type { Country } from '@triada/domain/profile/country';
import { getLocalDate } from '@triada/domain/time/calendar';
import { sortBy } from 'es-toolkit/array';
import { useMemo } from 'react';
import { useStrings } from '../../i18n/strings';
import { useLocalQuery, useRecord, useRecords } from '../../sync/record-queries';
import { useDeviceTime, useToday } from '../../time/clock';
import { useClients } from '../invites/use-clients';
import { useProfile } from '../profile/profile-context';
import { useAccess } from '../subscriptions/use-access';
import { customerStrings } from './customers/strings';
import { loadLedgers } from './ledger-store';
import { loadCustomerSummaries, loadMonthSummaries } from './summary-store';

const LEDGER_TYPES = ['customer', 'sale', 'payment'] as const;

export interface CustomerDirectory {
  customers: Customer[];
  /** Also resolves the id of a joined card. */
  customersByCardId: Map<string, Customer>;
}

/** False once the plan has expired, which makes the console read-only. */
export function useCanEditBusiness(): boolean {
  return useAccess().capabilities.businessWrite;
}

/** Returns null before set-up. */
export function useBusinessSettings(): BusinessSettings | null | undefined {
  return useRecord('businessSettings', BUSINESS_SETTINGS_ID);
}

/** Falls back to the profile's country, so that customers can be added before set-up. */
export function useBusinessCountry(): Country {
  const profile = useProfile();
  return useBusinessSettings()?.country ?? profile.country;
}

/** Sorted by name. */
export function useProducts(): Product[] | undefined {
  const products = useRecords('product');
  return useMemo(() => products && sortBy(products, [(product) => foldText(product.name)]), [products]);
}

/** Every customer, with her status, balances, supplies and totals. */
export function useCustomerDirectory(): CustomerDirectory | undefined {
  const fallbackName = useStrings(customerStrings)('deletedCustomer');
  const { data: clients } = useClients();
  const localData = useLocalQuery({
    key: ['customers'],
    recordTypes: LEDGER_TYPES,
    load: async ({ database, store }) => ({
      summariesById: await loadCustomerSummaries(database),
      cards: await store.listRecords('customer'),
    }),
  });

  return useMemo(() => {
    if (!localData) return undefined;
    const customers = listCustomers({ ...localData, clients: clients ?? [], fallbackName });
    return { customers, customersByCardId: indexCustomers(customers) };
  }, [localData, clients, fallbackName]);
}

export function useCustomerLedger(customerId: string): CustomerLedger | undefined {
  return useLocalQuery({
    key: ['customerLedger', customerId],
    recordTypes: LEDGER_TYPES,
    load: ({ database }) => loadLedgers(database, [customerId]),
  })?.get(customerId);
}

export function useMonthSummaries(): MonthSummary[] | undefined {
  return useLocalQuery({
    key: ['monthSummaries'],
    recordTypes: ['sale'],
    load: ({ database }) => loadMonthSummaries(database),
  });
}

export function useAlerts(directory: CustomerDirectory | undefined): Alert[] | undefined {
  const states = useRecords('alertState');
  const today = useToday();
  const { dataUpdatedAt } = useClients();
  const statusDate = useDeviceTime(({ timeZone }) => getLocalDate(new Date(dataUpdatedAt), timeZone));
  return useMemo(
    () => directory && states && listAlerts({ customers: directory.customers, states, today, statusDate }),
    [directory, states, today, statusDate],
  );
}
