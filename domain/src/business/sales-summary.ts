import { groupBy, orderBy, sortBy, uniq } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import type { Currency } from '../profile/country';
import type { Sale } from './records';
import { getLineTotals, sumTotals, type Totals } from './sale-figures';

export interface ProductTotals extends Totals {
  productId: string;
  /** The name on the product's latest line. */
  productName: string;
  qty: number;
}

export interface CurrencyTotals extends Totals {
  currency: Currency;
  saleCount: number;
}

export interface SalesSummary extends CurrencyTotals {
  /** By descending profit. */
  products: ProductTotals[];
}

export interface MonthSummary extends SalesSummary {
  /** The first date of the month. */
  month: string;
}

/** Oldest first. */
export function sortSales(sales: readonly Sale[]): Sale[] {
  return sortBy(sales, ['date', 'recordedAt', 'id']);
}

function rankProducts(sortedSales: readonly Sale[], currency: Currency): ProductTotals[] {
  const linesByProduct = groupBy(
    sortedSales.flatMap((sale) => sale.lines),
    (line) => line.productId,
  );
  const products = Object.entries(linesByProduct).map(([productId, lines]) => ({
    productId,
    productName: lines.at(-1)?.productName ?? '',
    qty: sumBy(lines, (line) => line.qty),
    ...sumTotals(lines.map((line) => getLineTotals(line, currency))),
  }));
  return orderBy(products, ['profitCents'], ['desc']);
}

/** Returns one summary for each currency in `sales`. */
export function summarizeSales(sales: readonly Sale[]): SalesSummary[] {
  return uniq(sales.map((sale) => sale.currency)).map((currency) => {
    const currencySales = sortSales(sales.filter((sale) => sale.currency === currency));
    const products = rankProducts(currencySales, currency);
    return { currency, saleCount: currencySales.length, ...sumTotals(products), products };
  });
}
