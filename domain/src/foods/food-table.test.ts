import { describe, expect, it } from 'vitest';
import { createFoodTable } from './food-table';

const EGG_ROW = 'egg | Huevo; blanquillo | Egg | 1 BD | 2 large=50 small=38 | egg | sr28 01123 140 12 1 10';
const HAM_ROW = 'ham | Jamón | Ham | 2 B US | 1 slice=20 | pork | fndds ~25230210 100 16 2 4';
const RECIPE_ROW = 'omelet | Omelette | Omelet | 2 B | 1 piece=200 | milk | recipe egg=150 ham=50';

function createTable(...rows) {
  return createFoodTable([{ group: 'egg', rows: rows.join('\n') }]);
}

describe('createFoodTable', () => {
  it('parses every column of a row', () => {
    expect(createTable(EGG_ROW).getFood('egg')).toEqual({
      id: 'egg',
      name: { es: 'Huevo', en: 'Egg' },
      aliases: { es: ['blanquillo'], en: [] },
      per100g: { kcal: 140, proteinG: 12, carbsG: 1, fatG: 10 },
      measures: [
        { unit: 'large', grams: 50 },
        { unit: 'small', grams: 38 },
      ],
      serving: { quantity: 2, unit: 'large', grams: 100, kcal: 140 },
      group: 'egg',
      meals: ['breakfast', 'dinner'],
      rank: 1,
      countries: ['MX', 'US'],
      tags: ['egg'],
      source: { kind: 'sr28', sourceId: '01123' },
      isEstimate: false,
    });
  });

  it('marks a food that cites a similar food as an estimate', () => {
    expect(createTable(HAM_ROW).getFood('ham')).toMatchObject({
      source: { kind: 'fndds', sourceId: '25230210' },
      isEstimate: true,
    });
  });

  it('computes a recipe as the weighted mean of its ingredients', () => {
    expect(createTable(RECIPE_ROW, EGG_ROW, HAM_ROW).getFood('omelet')).toMatchObject({
      per100g: { kcal: 130, proteinG: 13, carbsG: 1.25, fatG: 8.5 },
      isEstimate: true,
    });
  });

  it('adds the tags of the ingredients to the declared tags of a recipe', () => {
    expect(createTable(RECIPE_ROW, EGG_ROW, HAM_ROW).getFood('omelet').tags).toEqual(['milk', 'egg', 'pork']);
  });

  it('rejects a duplicate id', () => {
    expect(() => createTable(EGG_ROW, EGG_ROW)).toThrow('Duplicate food id "egg"');
  });

  it('rejects an unknown ingredient', () => {
    expect(() => createTable(RECIPE_ROW, EGG_ROW).getFood('omelet')).toThrow('Unknown food id "ham"');
  });

  it('rejects a row with missing columns', () => {
    expect(() => createTable('egg | Huevo').getFood('egg')).toThrow('Expected 7 columns but found 2');
  });

  it('does not parse the rows of other foods', () => {
    expect(createTable(EGG_ROW, 'invalid row').getFood('egg').id).toBe('egg');
  });
});
