import { sortBy } from 'es-toolkit/array';
import type { Currency } from '../profile/country';
import { addDays } from '../time/calendar';
import type { Sale, SaleLine } from './records';

/** A customer's latest purchase of one product. */
export interface Supply {
  soldOn: string;
  runOutDate: string;
  currency: Currency;
  lastLine: SaleLine;
}

function getRunOutDate(startDate: string, line: SaleLine): string {
  return addDays(startDate, line.daysSupply * line.qty);
}

/** Lists the supplies in one customer's `sales` (oldest first) by run-out date. Same-day lines add up. */
export function listSupplies(sales: readonly Pick<Sale, 'date' | 'currency' | 'lines'>[]): Supply[] {
  const suppliesByProduct = new Map<string, Supply>();
  for (const { date, currency, lines } of [...sales].reverse()) {
    for (const line of lines) {
      const supply = suppliesByProduct.get(line.productId) ?? {
        soldOn: date,
        runOutDate: date,
        currency,
        lastLine: line,
      };
      if (supply.soldOn !== date) continue;
      suppliesByProduct.set(line.productId, {
        ...supply,
        runOutDate: getRunOutDate(supply.runOutDate, line),
      });
    }
  }
  return sortBy([...suppliesByProduct.values()], ['runOutDate']);
}

export function findSupply(supplies: readonly Supply[], productId: string): Supply | undefined {
  return supplies.find(({ lastLine }) => lastLine.productId === productId);
}
