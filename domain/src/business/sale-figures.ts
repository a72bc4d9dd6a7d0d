import {
  dinero,
  halfUp,
  multiply,
  MXN,
  subtract,
  toSnapshot,
  transformScale,
  USD,
  type Dinero,
} from 'dinero.js';
import { sumBy } from 'es-toolkit/math';
import type { Country, Currency } from '../profile/country';
import type { Sale, SaleLine } from './records';

/** A percentage with three decimals is a fraction with five. */
const RATE_SCALE = 5;
const RATE_DENOMINATOR = 10 ** RATE_SCALE;
const PERCENT_SCALE = 2;
const CENT_SCALE = 2;

export const CURRENCY_COUNTRIES: Record<Currency, Country> = { MXN: 'MX', USD: 'US' };

type Money = Dinero<number>;

export interface SaleFiguresInput {
  country: Country;
  listPriceCents: number;
  qty: number;
  discountPct: number;
  /** The total of the line. */
  priceChargedCents: number;
  taxPct: number;
}

export interface SaleFigures {
  taxCents: number;
  costCents: number;
  profitCents: number;
}

export interface Totals extends SaleFigures {
  /** What the customer pays, including tax. */
  totalCents: number;
}

function createMoney(cents: number, country: Country): Money {
  return dinero({ amount: cents, currency: country === 'MX' ? MXN : USD });
}

function getCents(money: Money): number {
  return toSnapshot(money).amount;
}

function getRateNumerator(percent: number): number {
  return Math.round(percent * (RATE_DENOMINATOR / 100));
}

function roundToCents(money: Money): Money {
  return transformScale(money, CENT_SCALE, halfUp);
}

function computeTax(net: Money, taxPct: number): Money {
  return roundToCents(multiply(net, { amount: getRateNumerator(taxPct), scale: RATE_SCALE }));
}

/** Returns `grossCents / (1 + taxPct / 100)`, rounded half up. */
export function removeIva(grossCents: number, taxPct: number): number {
  // dinero.js has no division of amounts, but its rounding functions divide integers.
  const numerator = multiply(createMoney(grossCents, 'MX'), RATE_DENOMINATOR);
  return halfUp(getCents(numerator), RATE_DENOMINATOR + getRateNumerator(taxPct), numerator.calculator);
}

export function addIva(netCents: number, taxPct: number): number {
  return netCents + getCents(computeTax(createMoney(netCents, 'MX'), taxPct));
}

/** Computes one line's figures. Mexican tax is included in the price charged, and US tax is added to it. */
export function saleFigures(input: SaleFiguresInput): SaleFigures {
  const { country, listPriceCents, qty, discountPct, priceChargedCents, taxPct } = input;
  const price = createMoney(priceChargedCents, country);
  const listTotal = multiply(createMoney(listPriceCents, country), qty);
  const cost = roundToCents(multiply(listTotal, { amount: 100 - discountPct, scale: PERCENT_SCALE }));
  const net = country === 'MX' ? createMoney(removeIva(priceChargedCents, taxPct), country) : price;
  const tax = country === 'MX' ? subtract(price, net) : computeTax(price, taxPct);

  return { taxCents: getCents(tax), costCents: getCents(cost), profitCents: getCents(subtract(net, cost)) };
}

export function getLineTotals(line: SaleLine, currency: Currency): Totals {
  const figures = saleFigures({ ...line, country: CURRENCY_COUNTRIES[currency] });
  return { ...figures, totalCents: figures.costCents + figures.profitCents + figures.taxCents };
}

/** All of `totals` must be in one currency. */
export function sumTotals(totals: readonly Totals[]): Totals {
  return {
    totalCents: sumBy(totals, (item) => item.totalCents),
    taxCents: sumBy(totals, (item) => item.taxCents),
    costCents: sumBy(totals, (item) => item.costCents),
    profitCents: sumBy(totals, (item) => item.profitCents),
  };
}

export function getSaleTotals({ lines, currency }: Pick<Sale, 'lines' | 'currency'>): Totals {
  return sumTotals(lines.map((line) => getLineTotals(line, currency)));
}
