import { expect, test } from 'vitest';
import { buildProduct } from '../testing/business-fixtures';
import { buildListPriceConversions } from './list-prices';

function convertPrices(productOverrides, previousTaxPct, nextTaxPct, country = 'MX') {
  const products = [{ id: 'shake', ...buildProduct(productOverrides) }];
  return buildListPriceConversions(
    products,
    { country, taxPct: previousTaxPct },
    { country, taxPct: nextTaxPct },
  ).map(({ fields }) => fields.listPriceCents);
}

test('starting to separate IVA removes it from list prices', () => {
  expect(convertPrices({ listPriceCents: 116_000 }, 0, 16)).toEqual([100_000]);
});

test('ceasing to separate IVA adds it to list prices', () => {
  expect(convertPrices({ listPriceCents: 100_000 }, 16, 0)).toEqual([116_000]);
});

test('a change between two rates converts nothing', () => {
  expect(convertPrices({}, 16, 8)).toEqual([]);
});

test('a product with its own rate keeps its price', () => {
  expect(convertPrices({ taxPct: 0 }, 16, 0)).toEqual([]);
});

test('a change of US sales tax converts nothing', () => {
  expect(convertPrices({}, 0, 8.25, 'US')).toEqual([]);
});
