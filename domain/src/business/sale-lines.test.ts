import { expect, test } from 'vitest';
import { buildLine, buildProduct } from '../testing/business-fixtures';
import { saleLineSchema } from './records';
import { applyCurrentTerms, buildSaleLine } from './sale-lines';

const SETTINGS = { country: 'MX', discountPct: 35, taxPct: 16 };
const SHAKE = buildProduct({ id: 'shake' });

test('a Mexican line starts at the list price with IVA', () => {
  expect(buildSaleLine(SHAKE, SETTINGS)).toEqual(buildLine());
});

test('a US line starts at the list price', () => {
  const line = buildSaleLine({ ...SHAKE, currency: 'USD' }, { ...SETTINGS, country: 'US' });
  expect(line.priceChargedCents).toBe(100_000);
});

test("a product's own rate of 0 overrides the default rate", () => {
  expect(buildSaleLine({ ...SHAKE, taxPct: 0 }, SETTINGS).taxPct).toBe(0);
});

test('a repeated line keeps its quantity and price, at the current discount', () => {
  const previousLine = buildLine({ qty: 2, priceChargedCents: 200_000, discountPct: 25 });
  expect(buildSaleLine(SHAKE, SETTINGS, previousLine)).toEqual({ ...previousLine, discountPct: 35 });
});

test('a repeated line is repriced after the list price changed', () => {
  const previousLine = buildLine({ qty: 2, listPriceCents: 90_000, priceChargedCents: 200_000 });
  expect(buildSaleLine(SHAKE, SETTINGS, previousLine).priceChargedCents).toBe(232_000);
});

test('a draft line takes a new discount and keeps its typed price', () => {
  const line = buildLine({ priceChargedCents: 110_000 });
  expect(applyCurrentTerms([line], [SHAKE], { ...SETTINGS, discountPct: 42 })).toEqual([
    { ...line, discountPct: 42 },
  ]);
});

test.each([{ qty: 0 }, { qty: 100 }, { priceChargedCents: 0 }, { taxPct: 8.8755 }])(
  'a line with %j is invalid',
  (overrides) => {
    expect(saleLineSchema.safeParse(buildLine(overrides)).success).toBe(false);
  },
);

test.each([{ qty: 99 }, { priceChargedCents: 1 }, { taxPct: 8.875 }])(
  'a line with %j is valid',
  (overrides) => {
    expect(saleLineSchema.safeParse(buildLine(overrides)).success).toBe(true);
  },
);
