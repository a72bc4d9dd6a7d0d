import fc from 'fast-check';
import { expect, test } from 'vitest';
import { listCustomers } from '../business/customers';
import { adviseSalesEndpoint, MAX_QUESTION_LENGTH } from './contract';
import { redactQuestion } from './redact-question';
import { getVocabulary } from './vocabulary';

const cards = [
  'María Peña',
  'María López',
  'Guadalupe Vázquez',
  'Julio',
  'Carlos Medina',
  'Darío',
  'Marcia',
  'Sam Best',
  'Lupe la que vende',
  'Paty mi mejor amiga',
  'Jo from running club',
].map((name) => ({ id: name, name }));
const customers = listCustomers({ cards, clients: [], summariesById: new Map(), fallbackName: '' });

test.each([
  ['a name in any case', '¿Cuánto debe MARIA pena?', 'cuanto debe [customer] [customer]'],
  ['a name of two letters', 'does Jo owe me', 'does [customer] owe me'],
  ['a misspelled name', 'cuanto debe Guadalpe', 'cuanto debe [customer]'],
  ['a surname that is an ordinary word', 'does Sam Best owe me', 'does [customer] [customer] owe me'],
  ['an unlisted name', 'cuanto debe Ximena Ruiz', 'cuanto debe [unknown] [unknown]'],
  ['an unlisted name that is a month', 'does April owe me', 'does [date] owe me'],
  ['a phone number', 'cuanto debe 555-0100', 'cuanto debe [unknown] [unknown]'],
  ['an e-mail address', 'ximena@example.com', '[unknown] [unknown] [unknown]'],
])('%s is replaced', (_description, question, expectedText) => {
  expect(redactQuestion(question, customers).text).toBe(expectedText);
});

test.each([
  ['cuanto debe maria', ['María López', 'María Peña']],
  ['cuanto debe maria peña', ['María Peña']],
  ['cuanto debe maria lopes', ['María López']],
  ['cuanto debe basques', ['Guadalupe Vázquez']],
  ["what is Patty's balance", ['Paty mi mejor amiga']],
  ['cuanto debe Julio', ['Julio']],
  ['que producto se vende mas', []],
  ['que marca se vende mas', []],
  ['cuanto vendo diario', []],
  ['hay cargos pendientes', []],
  ['que medida se vende mas', []],
  ['Who is running out?', []],
])('%j mentions %j', (question, expectedNames) => {
  expect(redactQuestion(question, customers).mentionedCustomers.map(({ name }) => name)).toEqual(
    expectedNames,
  );
});

test('any text becomes vocabulary words and placeholders', () => {
  const allowedWords = new Set([...getVocabulary().values(), '[customer]', '[unknown]']);
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' }), fc.lorem()), (question) => {
      const words = redactQuestion(question, customers).text.split(' ');
      expect(words.filter((word) => !allowedWords.has(word))).toEqual([]);
    }),
  );
});

test('a question with a placeholder for every character fits the request', () => {
  const { text } = redactQuestion('x1'.repeat(MAX_QUESTION_LENGTH / 2), customers);
  expect(adviseSalesEndpoint.input.shape.question.safeParse(text).success).toBe(true);
});
