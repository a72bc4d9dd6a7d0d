import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildLine } from '../testing/business-fixtures';
import { DISCOUNT_LEVELS, MAX_AMOUNT_CENTS } from './records';
import { addIva, getSaleTotals, removeIva, saleFigures } from './sale-figures';

const MX_SALE = {
  country: 'MX',
  listPriceCents: 100_000,
  qty: 1,
  discountPct: 35,
  priceChargedCents: 116_000,
  taxPct: 16,
};
const US_SALE = {
  country: 'US',
  listPriceCents: 4000,
  qty: 1,
  discountPct: 50,
  priceChargedCents: 4000,
  taxPct: 8.25,
};

const centsArbitrary = fc.oneof(
  fc.integer({ min: 1, max: 5000 }),
  fc.integer({ min: 1, max: MAX_AMOUNT_CENTS }),
);
const milliPctArbitrary = fc.oneof(
  fc.constantFrom(0, 8000, 8875, 16_000),
  fc.integer({ min: 0, max: 30_000 }),
);

function divideHalfUp(numerator, denominator) {
  return (2n * numerator + denominator) / (2n * denominator);
}

test('check 4: Mexican tax is included in the price', () => {
  expect(saleFigures(MX_SALE)).toEqual({ taxCents: 16_000, costCents: 65_000, profitCents: 35_000 });
});

test('check 5: US tax is added to the price', () => {
  expect(saleFigures(US_SALE)).toEqual({ taxCents: 330, costCents: 2000, profitCents: 2000 });
});

test('a Mexican price of 104.00 splits into net 89.66 and tax 14.34', () => {
  const { taxCents, costCents, profitCents } = saleFigures({ ...MX_SALE, priceChargedCents: 10_400 });
  expect([costCents + profitCents, taxCents]).toEqual([8966, 1434]);
});

test('7.25% of 30.00 rounds half up to 2.18', () => {
  expect(saleFigures({ ...US_SALE, priceChargedCents: 3000, taxPct: 7.25 }).taxCents).toBe(218);
});

test('19.90 at 35% off rounds half up to 12.94', () => {
  expect(saleFigures({ ...US_SALE, listPriceCents: 1990, discountPct: 35 }).costCents).toBe(1294);
});

test('a sale at cost has a profit of positive zero', () => {
  expect(saleFigures({ ...US_SALE, priceChargedCents: 2000 }).profitCents).toBe(0);
});

test('the total of a US sale adds the tax of each line at its own rate', () => {
  const lines = [
    buildLine({ priceChargedCents: 4000, taxPct: 8.25 }),
    buildLine({ priceChargedCents: 3000, taxPct: 0 }),
  ];
  expect(getSaleTotals({ currency: 'USD', lines })).toMatchObject({ totalCents: 7330, taxCents: 330 });
});

test('saleFigures agrees with exact integer arithmetic', () => {
  const inputArbitrary = fc.record({
    country: fc.constantFrom('MX', 'US'),
    listPriceCents: centsArbitrary,
    qty: fc.integer({ min: 1, max: 99 }),
    discountPct: fc.constantFrom(...DISCOUNT_LEVELS),
    priceChargedCents: centsArbitrary,
  });
  const property = fc.property(inputArbitrary, milliPctArbitrary, (input, milliPct) => {
    const price = BigInt(input.priceChargedCents);
    const rate = BigInt(milliPct);
    const cost = divideHalfUp(
      BigInt(input.listPriceCents) * BigInt(input.qty * (100 - input.discountPct)),
      100n,
    );
    const net = input.country === 'MX' ? divideHalfUp(price * 100_000n, 100_000n + rate) : price;
    const tax = input.country === 'MX' ? price - net : divideHalfUp(price * rate, 100_000n);

    expect(saleFigures({ ...input, taxPct: milliPct / 1000 })).toEqual({
      taxCents: Number(tax),
      costCents: Number(cost),
      profitCents: Number(net - cost),
    });
  });
  fc.assert(property, { numRuns: 5000 });
});

test('removeIva inverts addIva', () => {
  fc.assert(
    fc.property(centsArbitrary, milliPctArbitrary, (netCents, milliPct) => {
      expect(removeIva(addIva(netCents, milliPct / 1000), milliPct / 1000)).toBe(netCents);
    }),
  );
});
