import { uniqBy } from 'es-toolkit/array';
import type { Alert, RepurchaseAlert } from '../business/alerts';
import { listOwedBalances, type Customer } from '../business/customers';
import { getLineTotals } from '../business/sale-figures';
import type { Supply } from '../business/supplies';
import { getEpochDay } from '../time/calendar';
import type { CustomerStats } from './contract';

/** Maps each customer's id to her first repurchase alert in `alerts`. */
export function indexRepurchaseAlerts(alerts: readonly Alert[]): Map<string, RepurchaseAlert> {
  const repurchaseAlerts = alerts.filter((alert) => alert.kind === 'repurchase');
  return new Map(
    uniqBy(repurchaseAlerts, (alert) => alert.customer.id).map((alert) => [alert.customer.id, alert]),
  );
}

export function getLastProfitCents({ lastLine, currency }: Supply): number {
  return getLineTotals(lastLine, currency).profitCents;
}

export function getLastSaleDate(customer: Customer): string | undefined {
  return customer.supplies
    .map((supply) => supply.soldOn)
    .sort()
    .at(-1);
}

/** Reduces each customer to figures, with her index in `customers` as her id. */
export function listCustomerStats(
  customers: readonly Customer[],
  alerts: readonly Alert[],
  today: string,
): CustomerStats[] {
  const alertsByCustomerId = indexRepurchaseAlerts(alerts);
  const getAgeDays = (date: string): number => getEpochDay(today) - getEpochDay(date);

  return customers.map((customer, index) => {
    const {
      client,
      totals: [totals],
    } = customer;
    const [balance] = listOwedBalances(customer);
    const alert = alertsByCustomerId.get(customer.id);
    const lastSaleDate = customer.isArchived ? undefined : getLastSaleDate(customer);

    return {
      id: index,
      debt: balance && {
        amountCents: balance.owedCents,
        currency: balance.currency,
        ageDays: getAgeDays(balance.debts[0]?.date ?? today),
      },
      repurchase: alert && {
        amountCents: getLastProfitCents(alert.supply),
        currency: alert.supply.currency,
        daysLeft: alert.daysLeft,
      },
      profitPerSale: totals && {
        amountCents: Math.round(totals.profitCents / totals.saleCount),
        currency: totals.currency,
      },
      daysSinceLastSale: lastSaleDate === undefined ? undefined : getAgeDays(lastSaleDate),
      client: client && { daysSinceLastOpen: client.daysSinceLastOpen, streak: client.streak },
    };
  });
}
