import fc from 'fast-check';
import { expect, test } from 'vitest';
import { selectActions } from './select-actions';

function selectForCustomers(customers) {
  return selectActions({
    isSetUp: true,
    productCount: 3,
    customers: customers.map((stats, id) => ({ ...stats, id })),
  });
}

function buildRepurchase(daysLeft, amountCents = 30_000) {
  return { repurchase: { daysLeft, amountCents, currency: 'MXN' } };
}

function buildDebt(ageDays, amountCents = 30_000) {
  return { debt: { ageDays, amountCents, currency: 'MXN' } };
}

test('a new ambassador gets three set-up actions', () => {
  const actions = selectActions({ isSetUp: false, productCount: 0, customers: [] });
  expect(actions.map(({ kind }) => kind)).toEqual(['setUp', 'addProducts', 'addCustomers']);
});

test.each([
  ['a nearer run-out date', buildRepurchase(5), buildRepurchase(0)],
  ['a larger profit', buildRepurchase(2, 10_000), buildRepurchase(2, 50_000)],
  ['a due repurchase over one that lapsed months ago', buildRepurchase(-120, 90_000), buildRepurchase(4)],
  ['an older debt', buildDebt(5), buildDebt(40)],
  ['a larger debt', buildDebt(20, 10_000), buildDebt(20, 200_000)],
])('ranks first: %s', (_description, lowerCustomer, higherCustomer) => {
  expect(selectForCustomers([lowerCustomer, higherCustomer])[0].customerId).toBe(1);
});

test('comparable actions of different kinds come before a repeated kind', () => {
  const idleClient = { client: { daysSinceLastOpen: 6, streak: 0 }, profitPerSale: buildDebt(0).debt };
  const actions = selectForCustomers([buildRepurchase(0), buildRepurchase(3), buildDebt(20), idleClient]);
  expect(actions.map(({ kind }) => kind)).toEqual(['repurchase', 'collectDebt', 'checkIn']);
});

test('any figures give three actions, with no customer twice', () => {
  const customerArbitrary = fc
    .tuple(fc.integer({ min: -900, max: 5 }), fc.integer(), fc.nat())
    .map(([daysLeft, profitCents, owedCents]) => ({
      ...buildRepurchase(daysLeft, profitCents),
      ...buildDebt(-daysLeft, owedCents),
    }));

  fc.assert(
    fc.property(fc.array(customerArbitrary), (customers) => {
      const subjects = selectForCustomers(customers).map((action) => action.customerId ?? action.kind);
      expect(new Set(subjects).size).toBe(3);
    }),
  );
});
