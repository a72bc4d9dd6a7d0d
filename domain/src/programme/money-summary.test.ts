import { sumBy } from 'es-toolkit/math';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { summarizeMoney } from './money-summary';

function buildEntry(kind, amountCents, currency = 'MXN') {
  return { date: '2027-03-10', kind, amountCents, currency, note: '' };
}

test('expenses and savings have separate totals', () => {
  const entries = [buildEntry('expense', 1010), buildEntry('expense', 2020), buildEntry('saving', 500)];
  expect(summarizeMoney(entries)).toMatchObject([{ expenseCents: 3030, savingCents: 500 }]);
});

test('pesos and dollars have separate totals', () => {
  expect(summarizeMoney([buildEntry('saving', 100, 'USD'), buildEntry('saving', 2000)])).toMatchObject([
    { currency: 'MXN', savingCents: 2000 },
    { currency: 'USD', savingCents: 100 },
  ]);
});

test('daily totals add up to the total of their currency', () => {
  const entry = fc.record({
    date: fc.constantFrom('2027-03-01', '2027-03-15', '2027-03-31'),
    kind: fc.constantFrom('expense', 'saving'),
    amountCents: fc.integer({ min: 1, max: 1_000_000 }),
    currency: fc.constantFrom('MXN', 'USD'),
  });
  fc.assert(
    fc.property(fc.array(entry, { minLength: 1 }), (entries) => {
      for (const { dailyTotals, expenseCents, savingCents } of summarizeMoney(entries)) {
        expect(sumBy(dailyTotals, (day) => day.expenseCents)).toBe(expenseCents);
        expect(sumBy(dailyTotals, (day) => day.savingCents)).toBe(savingCents);
      }
    }),
  );
});
