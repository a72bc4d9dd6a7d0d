import { STANDARD_IVA_PCT } from '../business/records';
import { saleFigures } from '../business/sale-figures';
import type { Country, UsState } from '../profile/country';

/** State base rates, without local taxes, from the sales-tax package 2.25.0 (MIT). Absent states have none. */
// prettier-ignore
const US_STATE_TAX_PCTS: Partial<Record<UsState, number>> = {
  AL: 4, AR: 6.5, AZ: 5.6, CA: 7.25, CO: 2.9, CT: 6.35, DC: 6, FL: 6, GA: 4, HI: 4,
  IA: 6, ID: 6, IL: 6.25, IN: 7, KS: 6.5, KY: 6, LA: 5, MA: 6.25, MD: 6, ME: 5.5,
  MI: 6, MN: 6.875, MO: 4.225, MS: 7, NC: 4.75, ND: 5, NE: 5.5, NJ: 6.625, NM: 4.875, NV: 6.85,
  NY: 4, OH: 5.75, OK: 4.5, PA: 6, RI: 7, SC: 6, SD: 4.2, TN: 7, TX: 6.25, UT: 6.1,
  VA: 5.3, VT: 6, WA: 6.5, WI: 5, WV: 6, WY: 4,
};

export interface PriceTax {
  /** Mexican IVA is inside the store's price. US sales tax is added to it, and is only an estimate. */
  isIncluded: boolean;
  taxPct: number;
  taxCents: number;
  totalCents: number;
}

function computePriceTax(country: Country, priceCents: number, taxPct: number): PriceTax {
  const line = { listPriceCents: 0, qty: 1, discountPct: 0, priceChargedCents: priceCents };
  const { taxCents } = saleFigures({ ...line, country, taxPct });
  const isIncluded = country === 'MX';
  return { isIncluded, taxPct, taxCents, totalCents: isIncluded ? priceCents : priceCents + taxCents };
}

/** Returns null if the tax is unknown: for another currency, or for dollars without a state. */
export function getPriceTax(
  price: { priceCents: number; currency: string },
  usState?: UsState,
): PriceTax | null {
  if (price.currency === 'MXN') return computePriceTax('MX', price.priceCents, STANDARD_IVA_PCT);
  if (price.currency !== 'USD' || usState === undefined) return null;
  return computePriceTax('US', price.priceCents, US_STATE_TAX_PCTS[usState] ?? 0);
}
