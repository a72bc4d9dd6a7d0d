import { COUNTRY_CURRENCIES } from '../profile/country';
import type { BusinessSettings, Product, SaleLine } from './records';
import { addIva } from './sale-figures';

/** The products in the currency that the business sells in now. */
export function listSellableProducts(products: readonly Product[], settings: BusinessSettings): Product[] {
  return products.filter((product) => product.currency === COUNTRY_CURRENCIES[settings.country]);
}

function getLineTerms(
  product: Product,
  settings: BusinessSettings,
): Omit<SaleLine, 'qty' | 'priceChargedCents'> {
  return {
    productId: product.id,
    productName: product.name,
    listPriceCents: product.listPriceCents,
    discountPct: settings.discountPct,
    taxPct: product.taxPct ?? settings.taxPct,
    daysSupply: product.daysSupply,
  };
}

/**
 * Builds a line on the current terms, priced at list. Given the customer's `previousLine` of the product, it
 * repeats that quantity, and also that price unless the list price has changed since.
 */
export function buildSaleLine(
  product: Product,
  settings: BusinessSettings,
  previousLine?: SaleLine,
): SaleLine {
  const terms = getLineTerms(product, settings);
  const qty = previousLine?.qty ?? 1;
  if (previousLine?.listPriceCents === terms.listPriceCents) {
    return { ...terms, qty, priceChargedCents: previousLine.priceChargedCents };
  }

  const unitPriceCents =
    product.currency === 'MXN' ? addIva(terms.listPriceCents, terms.taxPct) : terms.listPriceCents;
  return { ...terms, qty, priceChargedCents: unitPriceCents * qty };
}

/** Updates the lines of an unsaved sale to the current terms, keeping their quantities and prices. */
export function applyCurrentTerms(
  lines: readonly SaleLine[],
  products: readonly Product[],
  settings: BusinessSettings,
): SaleLine[] {
  return lines.map((line) => {
    const product = products.find(({ id }) => id === line.productId);
    return product ? { ...line, ...getLineTerms(product, settings) } : line;
  });
}

/** The price of `qty` units at the unit price of `line`. */
export function getPriceForQuantity(line: SaleLine, qty: number): number {
  return Math.round((line.priceChargedCents * qty) / line.qty);
}
