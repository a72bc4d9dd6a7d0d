import { sumBy } from 'es-toolkit/math';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildPayment, buildSale } from '../testing/business-fixtures';
import { summarizeCustomer } from './customers';

const JANUARY_SALE = buildSale({ id: 'january', date: '2027-01-05', downPaymentCents: 0 });
const FEBRUARY_SALE = buildSale({ id: 'february', date: '2027-02-05', downPaymentCents: 16_000 });
const CARD_WITH_DEBT = {
  id: 'ana',
  name: 'Ana',
  openingBalance: { date: '2027-03-01', amountCents: 30_000, currency: 'MXN' },
};

function summarizeLedger(ledger) {
  return summarizeCustomer({ cards: [], sales: [], payments: [], ...ledger });
}

test('a paid sale leaves no balance', () => {
  expect(summarizeLedger({ sales: [buildSale()] }).balances).toEqual([]);
});

test('a part-paid sale leaves its remainder owed', () => {
  expect(summarizeLedger({ sales: [FEBRUARY_SALE] }).balances).toMatchObject([{ owedCents: 100_000 }]);
});

test('a later payment settles the oldest debt first', () => {
  const { balances } = summarizeLedger({
    sales: [FEBRUARY_SALE, JANUARY_SALE],
    payments: [buildPayment({ amountCents: 120_000 })],
  });
  expect(balances[0].debts).toMatchObject([{ saleId: 'february', amountCents: 96_000 }]);
});

test('an opening balance is settled before a sale with an earlier date', () => {
  const { balances } = summarizeLedger({
    cards: [CARD_WITH_DEBT],
    sales: [JANUARY_SALE],
    payments: [buildPayment({ amountCents: 30_000 })],
  });
  expect(balances[0].debts).toMatchObject([{ saleId: 'january', amountCents: 116_000 }]);
});

test('an opening balance counts as owed and not as sales', () => {
  expect(summarizeLedger({ cards: [CARD_WITH_DEBT] })).toMatchObject({
    balances: [{ owedCents: 30_000 }],
    totals: [],
  });
});

test('an overpayment is a negative balance with no debts', () => {
  const { balances } = summarizeLedger({ cards: [CARD_WITH_DEBT], payments: [buildPayment()] });
  expect(balances).toEqual([{ currency: 'MXN', owedCents: -20_000, debts: [] }]);
});

test('a payment in USD does not settle a debt in MXN', () => {
  const { balances } = summarizeLedger({
    sales: [JANUARY_SALE],
    payments: [buildPayment({ currency: 'USD' })],
  });
  expect(balances).toMatchObject([
    { currency: 'MXN', owedCents: 116_000 },
    { currency: 'USD', owedCents: -50_000 },
  ]);
});

test('the unsettled debts add up to the amount owed', () => {
  const amountsArbitrary = fc.array(fc.integer({ min: 1, max: 150_000 }));
  fc.assert(
    fc.property(amountsArbitrary, amountsArbitrary, (downPayments, laterPayments) => {
      const { balances } = summarizeLedger({
        sales: downPayments.map((downPaymentCents, index) =>
          buildSale({ id: `s${index}`, downPaymentCents }),
        ),
        payments: laterPayments.map((amountCents) => buildPayment({ amountCents })),
      });
      const expectedCents =
        downPayments.length * 116_000 - sumBy([...downPayments, ...laterPayments], Number);
      expect(sumBy(balances[0]?.debts ?? [], (debt) => debt.amountCents)).toBe(Math.max(expectedCents, 0));
    }),
  );
});
