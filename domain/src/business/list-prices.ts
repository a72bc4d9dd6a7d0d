import { buildPatch } from '../sync/changes';
import type { Change } from '../sync/protocol';
import type { BusinessSettings, Product } from './records';
import { addIva, removeIva } from './sale-figures';

type TaxSettings = Pick<BusinessSettings, 'country' | 'taxPct'>;

/**
 * A Mexican seller's list prices include IVA only while her rate is 0. Returns the changes that convert them
 * when the rate goes to or from 0. A product with its own rate keeps its price.
 */
export function buildListPriceConversions(
  products: readonly Product[],
  previous: TaxSettings,
  next: TaxSettings,
): Change[] {
  const staysInMexico = previous.country === 'MX' && next.country === 'MX';
  if (!staysInMexico || (previous.taxPct === 0) === (next.taxPct === 0)) return [];

  return products
    .filter(({ currency, taxPct }) => currency === 'MXN' && taxPct === undefined)
    .map(({ id, listPriceCents }) =>
      buildPatch('product', id, {
        listPriceCents:
          next.taxPct === 0
            ? addIva(listPriceCents, previous.taxPct)
            : removeIva(listPriceCents, next.taxPct),
      }),
    );
}
