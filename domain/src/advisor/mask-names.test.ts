import { expect, test } from 'vitest';
import { listCustomers } from '../business/customers';
import { maskCustomerNames } from './mask-names';

const cards = [
  'María Peña',
  'María López',
  'Lupe la que vende',
  'Paty mi mejor amiga',
  'Jo from running club',
].map((name) => ({ id: name, name }));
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

test.each(['¿Cuál es mi mejor producto?', 'Who is running out?'])(
  '%j keeps the words that it shares with a name',
  (question) => {
    expect(maskCustomerNames(question, customers).text).toBe(question);
  },
);

test('a name of two letters is masked', () => {
  expect(maskCustomerNames('does Jo owe me', customers).text).toBe('does [customer] owe me');
});

test('a phone number is masked', () => {
  expect(maskCustomerNames('cuanto debe 55 0100 0001', customers).text).toBe('cuanto debe [customer]');
});
