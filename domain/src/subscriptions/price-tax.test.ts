import { expect, test } from 'vitest';
import { getPriceTax } from './price-tax';

test.each([
  [10_400, 'MXN', undefined, { isIncluded: true, taxPct: 16, taxCents: 1434, totalCents: 10_400 }],
  [10_400, 'MXN', 'CA', { isIncluded: true, taxPct: 16, taxCents: 1434, totalCents: 10_400 }],
  [3000, 'USD', 'CA', { isIncluded: false, taxPct: 7.25, taxCents: 218, totalCents: 3218 }],
  [3000, 'USD', 'OR', { isIncluded: false, taxPct: 0, taxCents: 0, totalCents: 3000 }],
  [3000, 'USD', undefined, null],
  [3000, 'EUR', 'CA', null],
])('the tax of %i cents in %s, with state %s', (priceCents, currency, usState, expectedTax) => {
  expect(getPriceTax({ priceCents, currency }, usState)).toEqual(expectedTax);
});
