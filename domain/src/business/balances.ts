import { sortBy, uniq } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import type { Currency } from '../profile/country';
import type { DateRange } from '../time/calendar';
import type { CustomerCard, Payment, Sale } from './records';
import { getSaleTotals } from './sale-figures';
import { sortSales } from './sales-summary';

/** The records of one customer, including those of the cards joined to hers. */
export interface CustomerLedger {
  cards: CustomerCard[];
  sales: Sale[];
  payments: Payment[];
}

export interface Debt {
  /** Absent for an opening balance. */
  saleId?: string;
  date: string;
  currency: Currency;
  amountCents: number;
}

export interface Balance {
  currency: Currency;
  /** Negative if the customer has paid in advance. */
  owedCents: number;
  /** What remains of each unsettled debt, oldest first. */
  debts: Debt[];
}

/** Oldest first. An opening balance precedes every sale, whenever it was entered. */
function listDebts({ cards, sales }: CustomerLedger): Debt[] {
  const openingDebts = sortBy(
    cards.flatMap((card) => card.openingBalance ?? []),
    ['date'],
  );
  const saleDebts = sortSales(sales).flatMap((sale) => {
    if (sale.downPaymentCents === undefined) return [];
    const amountCents = getSaleTotals(sale).totalCents - sale.downPaymentCents;
    return { saleId: sale.id, date: sale.date, currency: sale.currency, amountCents };
  });
  return [...openingDebts, ...saleDebts];
}

/** Payments settle the oldest debts first, so `owedCents` is made up of the newest. */
function listUnsettledDebts(debts: readonly Debt[], owedCents: number): Debt[] {
  const unsettledDebts: Debt[] = [];
  let remainingCents = owedCents;
  for (const debt of [...debts].reverse()) {
    const amountCents = Math.min(debt.amountCents, remainingCents);
    if (amountCents <= 0) continue;
    unsettledDebts.push({ ...debt, amountCents });
    remainingCents -= amountCents;
  }
  return unsettledDebts.reverse();
}

/** Returns one balance for each currency in which the customer's account isn't zero. */
export function listBalances(ledger: CustomerLedger): Balance[] {
  const allDebts = listDebts(ledger);
  const currencies = uniq([...allDebts, ...ledger.payments].map((entry) => entry.currency));

  return currencies.flatMap((currency) => {
    const debts = allDebts.filter((debt) => debt.currency === currency);
    const payments = ledger.payments.filter((payment) => payment.currency === currency);
    const owedCents =
      sumBy(debts, (debt) => debt.amountCents) - sumBy(payments, (payment) => payment.amountCents);
    return owedCents === 0 ? [] : { currency, owedCents, debts: listUnsettledDebts(debts, owedCents) };
  });
}

/** What remains to be paid of one sale, given its customer's `balances`. */
export function getUnpaidCents(balances: readonly Balance[], saleId: string): number {
  return balances.flatMap(({ debts }) => debts).find((debt) => debt.saleId === saleId)?.amountCents ?? 0;
}

/** The part of `sale` that its customer's later payments have settled. */
export function getPaidLaterCents(balances: readonly Balance[], sale: Sale): number {
  if (sale.downPaymentCents === undefined) return 0;
  const debtCents = getSaleTotals(sale).totalCents - sale.downPaymentCents;
  return Math.max(debtCents - getUnpaidCents(balances, sale.id), 0);
}

/** What remains to be paid of the sales dated in `range`. All of `balances` must be in one currency. */
export function sumUnpaidSales(balances: readonly Balance[], { from, to }: DateRange): number {
  const debts = balances
    .flatMap((balance) => balance.debts)
    .filter(({ saleId, date }) => saleId !== undefined && date >= from && date <= to);
  return sumBy(debts, (debt) => debt.amountCents);
}
