import { groupBy, uniq } from 'es-toolkit/array';
import { deburr } from 'es-toolkit/string';
import { describe, expect, it } from 'vitest';
import { findFood, getFoods, getIngredientFoods } from './foods';
import { FOOD_UNITS } from './units';

function findIds(predicate) {
  return getFoods()
    .filter(predicate)
    .map(({ id }) => id);
}

function getNormalizedNames({ name, aliases }) {
  return uniq([name.es, name.en, ...aliases.es, ...aliases.en].map((text) => deburr(text).toLowerCase()));
}

function getMacroKcal({ per100g }) {
  return 4 * per100g.proteinG + 4 * per100g.carbsG + 9 * per100g.fatG;
}

describe('the food table', () => {
  it('has at least 1,200 foods', () => {
    expect(getFoods().length).toBeGreaterThanOrEqual(1200);
  });

  it('has at least 150 Mexican dishes, breads, snacks and drinks', () => {
    const groups = ['dish', 'stew', 'soup', 'sweetBread', 'snack', 'drink'];
    const ids = findIds(({ countries, group }) => !countries.includes('US') && groups.includes(group));
    expect(ids.length).toBeGreaterThanOrEqual(150);
  });

  it('serves 2 large eggs as 100 g and 143 kcal', () => {
    expect(findFood('egg').serving).toEqual({ quantity: 2, unit: 'large', grams: 100, kcal: 143 });
  });

  it('uses slugs as ids', () => {
    expect(findIds(({ id }) => !/^[a-z0-9]+(-[a-z0-9]+)*$/.test(id))).toEqual([]);
  });

  it('has a short, capitalized name in both languages', () => {
    const pattern = /^\p{Lu}.{1,44}$/u;
    expect(findIds(({ name }) => !pattern.test(name.es) || !pattern.test(name.en))).toEqual([]);
  });

  it('gives no name or alias to two foods', () => {
    const occurrences = groupBy(getFoods().flatMap(getNormalizedNames), (name) => name);
    expect(Object.values(occurrences).filter((names) => names.length > 1)).toEqual([]);
  });

  it.each([
    ['huevo', 'egg'],
    ['pollo', 'chicken-breast'],
    ['chicken', 'chicken-breast'],
    ['leche', 'whole-milk'],
    ['pan', 'white-bread'],
    ['tortilla', 'corn-tortilla'],
    ['coffee', 'coffee'],
    ['fruta', 'fruit'],
    ['verduras', 'vegetables'],
    ['ensalada', 'green-salad'],
  ])('assigns the generic word "%s" to %s', (word, expectedId) => {
    expect(findIds((food) => getNormalizedNames(food).includes(word))).toEqual([expectedId]);
  });

  it('uses ranks from 1 to 3', () => {
    expect(findIds(({ rank }) => ![1, 2, 3].includes(rank))).toEqual([]);
  });

  it('uses known countries', () => {
    expect(uniq(getFoods().flatMap(({ countries }) => countries)).sort()).toEqual(['MX', 'US']);
  });

  it('assigns meals to every food except alcohol and ingredients', () => {
    const groupsWithoutMeals = ['alcohol', 'ingredient'];
    expect(
      findIds(({ meals, group }) => (meals.length === 0) !== groupsWithoutMeals.includes(group)),
    ).toEqual([]);
  });
});

describe('nutrients', () => {
  it('are non-negative numbers', () => {
    expect(findIds(({ per100g }) => !Object.values(per100g).every((value) => value >= 0))).toEqual([]);
  });

  it('have at most 100 g of macros per 100 g, within rounding', () => {
    expect(findIds(({ per100g }) => per100g.proteinG + per100g.carbsG + per100g.fatG > 101)).toEqual([]);
  });

  it('have kcal that agree with the macros', () => {
    // The 4-4-9 factors don't apply to the fiber, acids and sweeteners that dominate these foods.
    // prettier-ignore
    const expectedIds = [
      'capers', 'chili-powder', 'cinnamon', 'cocoa-powder', 'lemon', 'lime', 'seaweed-snack', 'stevia',
      'vinegar', 'wheat-bran',
    ];
    const ids = findIds(
      (food) =>
        food.group !== 'alcohol' &&
        Math.abs(getMacroKcal(food) - food.per100g.kcal) > 10 + 0.15 * food.per100g.kcal,
    );
    expect(ids.sort()).toEqual(expectedIds);
  });
});

describe('measures', () => {
  it('use known units', () => {
    expect(findIds(({ measures }) => measures.some(({ unit }) => !FOOD_UNITS.includes(unit)))).toEqual([]);
  });

  it('list each unit once', () => {
    expect(
      findIds(({ measures }) => uniq(measures.map(({ unit }) => unit)).length < measures.length),
    ).toEqual([]);
  });

  it('weigh between 0.5 g and 750 g', () => {
    expect(findIds(({ measures }) => !measures.every(({ grams }) => grams >= 0.5 && grams <= 750))).toEqual(
      [],
    );
  });

  it('give servings of at most 650 g and 1,000 kcal', () => {
    expect(findIds(({ serving }) => !(serving.grams <= 650 && serving.kcal <= 1000))).toEqual([]);
  });

  it('give main courses at least 100 kcal', () => {
    expect(findIds(({ group, serving }) => ['dish', 'stew'].includes(group) && serving.kcal < 100)).toEqual(
      [],
    );
  });
});

describe('findFood', () => {
  it('returns undefined for an unknown id', () => {
    expect(findFood('unknown')).toBeUndefined();
  });
});

describe('getIngredientFoods', () => {
  it('includes the ingredients of nested recipes', () => {
    const ids = getIngredientFoods(findFood('taco-de-tinga')).map(({ id }) => id);
    expect(ids).toEqual(expect.arrayContaining(['corn-tortilla', 'tinga-de-pollo', 'onion']));
  });
});
