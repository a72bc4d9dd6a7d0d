import { expect, test } from 'vitest';
import { buildJoin, getClientCardId, indexCustomers, listCustomers, searchCustomers } from './customers';

const ROSA = { id: '1', name: 'Rosa', openedToday: true, streak: 3, daysSinceLastOpen: 0 };
const LUIS = { id: '2', name: 'Luis Peña', openedToday: false, streak: 0, daysSinceLastOpen: 4 };

function buildCustomers(cards) {
  return listCustomers({ cards, clients: [ROSA, LUIS], summariesById: new Map(), fallbackName: '?' });
}

function listNames(customers) {
  return customers.map((customer) => customer.name);
}

test('clients sort by days inactive, before customers without the app', () => {
  const customers = buildCustomers([
    { id: 'b', name: 'Bety' },
    { id: 'a', name: 'Ángela' },
  ]);
  expect(listNames(customers)).toEqual(['Luis Peña', 'Rosa', 'Ángela', 'Bety']);
});

test("the name on a client's card replaces the account's", () => {
  expect(listNames(buildCustomers([{ id: getClientCardId('1'), name: 'Rosita' }]))).toEqual([
    'Luis Peña',
    'Rosita',
  ]);
});

test('a joined card resolves to its client', () => {
  const customers = buildCustomers([{ id: 'typed', name: 'Doña Rosa', joinedToId: getClientCardId('1') }]);
  expect(customers).toHaveLength(2);
  expect(indexCustomers(customers).get('typed').client).toBe(ROSA);
});

test.each(['pena', 'PEÑA luis', '55 1234'])('searching for %j finds Luis Peña', (query) => {
  const customers = buildCustomers([{ id: getClientCardId('2'), name: 'Luis Peña', phone: '+525512345678' }]);
  expect(listNames(searchCustomers(customers, query))).toEqual(['Luis Peña']);
});

test("a join gives the client's new card what the seller typed, and nothing from the account", () => {
  const typedCard = { id: 'typed', name: 'Don Luis', phone: '+525512345678' };
  const [luis] = buildCustomers([typedCard]);
  expect(buildJoin(typedCard, luis)).toEqual([
    { type: 'customer', id: 'client-2', fields: { name: 'Don Luis', phone: '+525512345678' } },
    { type: 'customer', id: 'typed', fields: { joinedToId: 'client-2' } },
  ]);
});

test('an archived former client is listed again once she links', () => {
  const [luis] = buildCustomers([{ id: getClientCardId('2'), name: 'Luis', isArchived: true }]);
  expect(luis.isArchived).toBe(false);
});
