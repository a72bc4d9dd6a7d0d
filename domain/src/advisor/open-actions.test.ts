import { expect, test } from 'vitest';
import { isActionOpen } from './open-actions';

const STATS = {
  isSetUp: true,
  productCount: 0,
  customers: [{ id: 0, debt: { amountCents: 100, currency: 'MXN', ageDays: 3 } }, { id: 1 }],
};

test.each([
  [{ kind: 'setUp' }, false],
  [{ kind: 'addProducts' }, true],
  [{ kind: 'addCustomers' }, false],
  [{ kind: 'recordSale' }, true],
  [{ kind: 'collectDebt', customerId: 0 }, true],
  [{ kind: 'collectDebt', customerId: 1 }, false],
  [{ kind: 'collectDebt', customerId: 2 }, false],
])('whether %j is open is %s', (action, expected) => {
  expect(isActionOpen(action, STATS)).toBe(expected);
});
