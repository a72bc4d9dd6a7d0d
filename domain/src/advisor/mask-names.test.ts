import { expect, test } from 'vitest';
import { listCustomers } from '../business/customers';
import { maskCustomerNames } from './mask-names';

const cards = ['María Peña', 'María López', 'Lupe la que vende'].map((name) => ({ id: name, name }));
const customers = listCustomers({ cards, clients: [], summariesById: new Map(), fallbackName: '' });

test('a name is masked whatever its case and accents', () => {
  expect(maskCustomerNames('¿Cuánto debe MARIA pena?', customers).text).toBe(
    '¿Cuánto debe [customer] [customer]?',
  );
});

test.each([
  ['cuanto debe maria', ['María López', 'María Peña']],
  ['cuanto debe maria peña', ['María Peña']],
  ['que producto se vende mas', []],
])('%j mentions %j', (question, expectedNames) => {
  expect(maskCustomerNames(question, customers).mentionedCustomers.map(({ name }) => name)).toEqual(
    expectedNames,
  );
});
