import { sumBy } from 'es-toolkit/math';
import { currencySchema, type Currency } from '../profile/country';
import type { MoneyEntry } from './records';

interface MoneyTotals {
  expenseCents: number;
  savingCents: number;
}

export interface MoneySummary extends MoneyTotals {
  currency: Currency;
  /** Only the dates that have an entry. */
  dailyTotals: (MoneyTotals & { date: string })[];
}

function sumEntries(entries: readonly MoneyEntry[]): MoneyTotals {
  return {
    expenseCents: sumBy(entries, (entry) => (entry.kind === 'expense' ? entry.amountCents : 0)),
    savingCents: sumBy(entries, (entry) => (entry.kind === 'saving' ? entry.amountCents : 0)),
  };
}

/** Returns one summary for each currency in `entries`. Currencies are never added together. */
export function summarizeMoney(entries: readonly MoneyEntry[]): MoneySummary[] {
  return currencySchema.options.flatMap((currency) => {
    const currencyEntries = entries.filter((entry) => entry.currency === currency);
    if (currencyEntries.length === 0) return [];

    const dates = [...new Set(currencyEntries.map((entry) => entry.date))].sort();
    const dailyTotals = dates.map((date) => ({
      date,
      ...sumEntries(currencyEntries.filter((entry) => entry.date === date)),
    }));
    return [{ currency, ...sumEntries(currencyEntries), dailyTotals }];
  });
}
