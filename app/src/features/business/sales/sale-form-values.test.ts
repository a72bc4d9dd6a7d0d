import { getPaidLaterCents, listBalances } from '@triada/domain/business/balances';
import { buildPayment, buildSale } from '@triada/domain/testing/business-fixtures';
import { expect, test } from 'vitest';
import { convertToFormValues, convertToSale } from './sale-form-values';

const CREDIT_SALE = buildSale({ id: 'first', downPaymentCents: 0 });

function listBalancesAfterEditToPaid({ sale = CREDIT_SALE, otherSales = [], payments }) {
  const balances = listBalances({ cards: [], sales: [sale, ...otherSales], payments });
  const values = { ...convertToFormValues(sale), paymentKind: 'paid' };
  const editedSale = { ...sale, ...convertToSale(values, sale.date, getPaidLaterCents(balances, sale)) };
  return listBalances({ cards: [], sales: [editedSale, ...otherSales], payments });
}

test.each([
  ['a credit sale with no payment', 0, []],
  ['a credit sale with a later payment', 0, [50_000]],
  ['a part-paid sale with a later payment', 16_000, [50_000]],
  ['a sale that later payments settled', 0, [50_000, 66_000]],
])('editing %s to Paid leaves no balance', (_description, downPaymentCents, paymentAmounts) => {
  const payments = paymentAmounts.map((amountCents) => buildPayment({ amountCents }));
  expect(listBalancesAfterEditToPaid({ sale: { ...CREDIT_SALE, downPaymentCents }, payments })).toEqual([]);
});

test("editing a sale to Paid doesn't move its later payment to a newer sale", () => {
  const otherSales = [buildSale({ id: 'second', date: '2027-02-05', downPaymentCents: 0 })];
  expect(listBalancesAfterEditToPaid({ otherSales, payments: [buildPayment()] })).toMatchObject([
    { debts: [{ saleId: 'second', amountCents: 116_000 }] },
  ]);
});
