import { expect, test } from 'vitest';
import { searchFoods } from './search';

test.each([
  ['platano', 'Plátano'],
  ['PLÁTANO', 'Plátano'],
  ['pina', 'Piña'],
  ['huevo', 'Huevo'],
  ['aguac', 'Aguacate'],
  ['tort har', 'Tortilla de harina'],
  ['sanaoria', 'Zanahoria'],
  ['pineapple', 'Piña'],
])('searchFoods ranks for "%s" the food %s first', (query, expectedName) => {
  expect(searchFoods(query, 'es')[0].name.es).toBe(expectedName);
});

test('searchFoods finds nothing for an unknown word', () => {
  expect(searchFoods('zorblax', 'es')).toEqual([]);
});
