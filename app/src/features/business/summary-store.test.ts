import { randomUUID } from 'node:crypto';
import { createMemoryDatabases } from '@triada/dev/devices/memory-databases';
import { summarizeCustomer } from '@triada/domain/business/customers';
import { buildCreate, buildDelete, buildPatch } from '@triada/domain/sync/changes';
import { buildPayment, buildProduct, buildSale } from '@triada/domain/testing/business-fixtures';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { openLocalDatabase } from '../../db/local-database';
import { RecordStore } from '../../sync/record-store';
import { loadCustomerSummaries, loadMonthSummaries } from './summary-store';

/** Opens a device on which Ana owes one sale of 1,160.00, with its summaries already cached. */
async function openDevice() {
  const database = await openLocalDatabase(createMemoryDatabases(), 'account.db');
  const store = new RecordStore(database, randomUUID);
  await store.saveChanges([
    buildCreate('product', 'shake', buildProduct()),
    buildCreate('customer', 'ana', { name: 'Ana' }),
    buildCreate('customer', 'client-1', { name: 'Ana B.' }),
    buildCreate('sale', 'first', buildSale({ downPaymentCents: 0 })),
  ]);
  await loadCustomerSummaries(database);
  await loadMonthSummaries(database);
  return { database, store };
}

async function getOwedCents(database, customerId) {
  return (await loadCustomerSummaries(database)).get(customerId)?.balances[0]?.owedCents;
}

test('a payment updates the cached balance', async () => {
  const { database, store } = await openDevice();
  await store.saveChanges([buildCreate('payment', 'p', buildPayment())]);
  expect(await getOwedCents(database, 'ana')).toBe(66_000);
});

test("changing a sale's date moves it between months", async () => {
  const { database, store } = await openDevice();
  await store.saveChanges([buildPatch('sale', 'first', { date: '2027-02-01' })]);
  expect(await loadMonthSummaries(database)).toMatchObject([{ month: '2027-02-01', profitCents: 35_000 }]);
});

test('a month has separate totals for MXN and USD', async () => {
  const { database, store } = await openDevice();
  await store.saveChanges([buildCreate('sale', 'second', buildSale({ currency: 'USD' }))]);
  expect(await loadMonthSummaries(database)).toMatchObject([{ saleCount: 1 }, { saleCount: 1 }]);
});

test('deleting a product leaves its sales whole', async () => {
  const { database, store } = await openDevice();
  await store.saveChanges([buildDelete('product', 'shake'), buildCreate('sale', 'second', buildSale())]);
  expect(await loadMonthSummaries(database)).toMatchObject([
    { products: [{ productName: 'Vanilla shake', profitCents: 70_000 }] },
  ]);
});

test('undoing the deletion of a sale restores its debt', async () => {
  const { database, store } = await openDevice();
  const saveId = await store.saveUndoableChanges([buildDelete('sale', 'first')]);
  expect(await getOwedCents(database, 'ana')).toBeUndefined();

  await store.discardSave(saveId);
  expect(await getOwedCents(database, 'ana')).toBe(116_000);
});

test("a client's payment settles the debt of a card joined to hers", async () => {
  const { database, store } = await openDevice();
  await store.saveChanges([
    buildPatch('customer', 'ana', { joinedToId: 'client-1' }),
    buildCreate('payment', 'p', buildPayment({ customerId: 'client-1' })),
  ]);
  expect(await getOwedCents(database, 'client-1')).toBe(66_000);
});

test('cached customer summaries equal recomputed ones after any sequence of changes', async () => {
  const customerIdArbitrary = fc.constantFrom('ana', 'client-1');
  const saleIdArbitrary = fc.constantFrom('first', 'second', 'third');
  const changeArbitrary = fc.oneof(
    fc
      .tuple(saleIdArbitrary, customerIdArbitrary, fc.nat(100_000))
      .map(([id, customerId, downPaymentCents]) =>
        buildCreate('sale', id, buildSale({ customerId, downPaymentCents })),
      ),
    saleIdArbitrary.map((id) => buildDelete('sale', id)),
    customerIdArbitrary.map((customerId) => buildCreate('payment', 'p', buildPayment({ customerId }))),
    fc.constantFrom('client-1', null).map((joinedToId) => buildPatch('customer', 'ana', { joinedToId })),
  );

  const property = fc.asyncProperty(fc.array(changeArbitrary), async (changes) => {
    const { database, store } = await openDevice();
    for (const change of changes) {
      await store.saveChanges([change]);
      await loadCustomerSummaries(database);
    }

    const { joinedToId } = await store.getRecord('customer', 'ana');
    const [sales, payments] = [await store.listRecords('sale'), await store.listRecords('payment')];
    const expectedEntries = (joinedToId ? ['client-1'] : ['ana', 'client-1']).map((id) => {
      const isOwnEntry = (entry) => (joinedToId ?? entry.customerId) === id;
      return [
        id,
        summarizeCustomer({
          cards: [],
          sales: sales.filter(isOwnEntry),
          payments: payments.filter(isOwnEntry),
        }),
      ];
    });
    expect(await loadCustomerSummaries(database)).toEqual(new Map(expectedEntries));
  });
  await fc.assert(property, { numRuns: 40 });
});
