import type { AdvisorAction, BusinessStats, CustomerAction, CustomerStats, GeneralAction } from './contract';

const GENERAL_CONDITIONS: Partial<Record<GeneralAction['kind'], (stats: BusinessStats) => boolean>> = {
  setUp: ({ isSetUp }) => !isSetUp,
  addProducts: ({ productCount }) => productCount === 0,
  addCustomers: ({ customers }) => customers.length === 0,
};

const CUSTOMER_CONDITIONS: Record<CustomerAction['kind'], (customer: CustomerStats) => boolean> = {
  repurchase: ({ repurchase }) => repurchase !== undefined,
  collectDebt: ({ debt }) => debt !== undefined,
  checkIn: ({ client }) => client !== undefined && client.daysSinceLastOpen > 0,
  followUp: ({ daysSinceLastSale = 0 }) => daysSinceLastSale > 0,
  congratulate: ({ client }) => client !== undefined && client.streak > 0,
};

/** False once `stats` show that the action is done, or that its reason is gone. */
export function isActionOpen(action: AdvisorAction, stats: BusinessStats): boolean {
  if (!('customerId' in action)) return GENERAL_CONDITIONS[action.kind]?.(stats) ?? true;
  const customer = stats.customers.find(({ id }) => id === action.customerId);
  return customer !== undefined && CUSTOMER_CONDITIONS[action.kind](customer);
}
