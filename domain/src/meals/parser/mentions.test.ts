import { expect, test } from 'vitest';
import { findFoodMentions } from './mentions';

test('findFoodMentions gives the position of each food in the original text', () => {
  const text = 'Me levanto a las 6, tomo CAFÉ con leche y 3 tortillas. Nada de camarón.';
  const mentions = findFoodMentions(text, 'es');
  expect(mentions.map(({ start, end }) => text.slice(start, end))).toEqual([
    'CAFÉ con leche',
    'tortillas',
    'camarón',
  ]);
});

test('findFoodMentions gives a portion only where the text states one', () => {
  const mentions = findFoodMentions('up at 6 coffee and 2 bananas', 'en');
  expect(mentions.map((mention) => mention.portion)).toEqual([undefined, { qty: 2, unit: 'piece' }]);
});

test('findFoodMentions finds nothing in a text without foods', () => {
  expect(findFoodMentions('llevo a los niños a la escuela y en la tarde saco al perro', 'es')).toEqual([]);
});
