import { isClientInactive, type Alert } from '@triada/domain/business/alerts';
import { listOwedBalances, type Customer } from '@triada/domain/business/customers';

export const CLIENT_FILTERS = [
  'all',
  'repurchase',
  'owes',
  'inactive',
  'linked',
  'unlinked',
  'archived',
] as const;
export type ClientFilter = (typeof CLIENT_FILTERS)[number];

const PREDICATES: Record<ClientFilter, (customer: Customer, alert: Alert | undefined) => boolean> = {
  all: ({ isArchived }) => !isArchived,
  repurchase: (_customer, alert) => alert?.kind === 'repurchase',
  owes: (customer) => listOwedBalances(customer).length > 0,
  inactive: ({ client }) => client !== undefined && isClientInactive(client),
  linked: ({ client }) => client !== undefined,
  unlinked: ({ client, isArchived }) => client === undefined && !isArchived,
  archived: ({ isArchived }) => isArchived,
};

/** Maps each customer's id to her first alert in `alerts`, which is the most urgent. */
export function indexAlerts(alerts: readonly Alert[]): Map<string, Alert> {
  return new Map([...alerts].reverse().map((alert) => [alert.customer.id, alert]));
}

export function filterCustomers(
  customers: readonly Customer[],
  filter: ClientFilter,
  alertsByCustomerId: ReadonlyMap<string, Alert>,
): Customer[] {
  return customers.filter((customer) => PREDICATES[filter](customer, alertsByCustomerId.get(customer.id)));
}
