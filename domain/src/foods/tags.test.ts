import { deburr } from 'es-toolkit/string';
import { describe, expect, it } from 'vitest';
import { FOOD_TAGS } from './food';
import { findFood, getFoods, getIngredientFoods } from './foods';

const NAME_RULES = [
  {
    tag: 'milk',
    words: 'leche|milk|queso|cheese|yogur|yogurt|cream|quesadilla|latte|flan|pizza|whey',
    exceptions: /^(soy|almond|oat|rice|coconut|vegan)-|-(soy|almond|coconut)-milk|^head-cheese$/,
  },
  {
    tag: 'egg',
    words: 'huevo|egg|omelet|mayonnaise|flan|meringue|pancake|waffle|milanesa|capeado|quiche',
    exceptions: /^vegan-|^pancake-syrup$/,
  },
  { tag: 'fish', words: 'pescado|fish|atun|salmon|sardina|bacalao|trucha|surimi|anchoa' },
  { tag: 'shellfish', words: 'camaron|shrimp|crab|lobster|marisco|pulpo|calamar|clam|oyster|mussel|scallop' },
  { tag: 'peanut', words: 'cacahuate|peanut|mazapan|enmolada' },
  { tag: 'treeNut', words: 'nuez|nueces|nut|almond|pecan|hazelnut|cashew|pistachio|nogada|pesto' },
  {
    tag: 'wheat',
    words:
      'pan|bread|toast|trigo|wheat|pasta|spaghetti|sandwich|torta|burrito|pizza|cookie|donut|breaded|milanesa|empanada|bagel|muffin',
    exceptions: /^gluten-free-|-burrito-bowl$|^spaghetti-squash$/,
  },
  { tag: 'soy', words: 'soya|soy|tofu|edamame|tempeh|miso|teriyaki' },
  { tag: 'sesame', words: 'ajonjoli|sesame|tahini|hummus' },
  {
    tag: 'pork',
    words: 'cerdo|puerco|pork|ham|bacon|chorizo|carnitas|cochinita|pastor|lard|pepperoni|tamal',
    exceptions: /^turkey-(ham|bacon)$/,
  },
  { tag: 'beef', words: 'res|beef|arrachera|picadillo|machaca|cheeseburger' },
  { tag: 'poultry', words: 'pollo|chicken|pavo|turkey|duck', exceptions: /^meatless-/ },
  { tag: 'gelatin', words: 'gelatin|marshmallow|gummies' },
  { tag: 'honey', words: 'miel|honey' },
  { tag: 'liver', words: 'higado|liver' },
  { tag: 'raw', words: 'ceviche|aguachile|sashimi|tartare|carpaccio' },
];

function findUntaggedIds(tag, predicate) {
  return getFoods()
    .filter((food) => predicate(food) && !food.tags.includes(tag))
    .map(({ id }) => id);
}

describe('food tags', () => {
  it('are all known', () => {
    expect(getFoods().flatMap(({ tags }) => tags.filter((tag) => !FOOD_TAGS.includes(tag)))).toEqual([]);
  });

  it.each(NAME_RULES)('include $tag when the name implies it', ({ tag, words, exceptions }) => {
    const pattern = new RegExp(`\\b(${words})(e?s)?\\b`, 'i');
    const ids = findUntaggedIds(tag, ({ name }) => pattern.test(deburr(`${name.es} ${name.en}`)));
    expect(ids.filter((id) => !exceptions?.test(id))).toEqual([]);
  });

  it.each([
    ['milk', 'lactose'],
    ['gluten', 'wheat'],
    ['redMeat', 'beef'],
    ['redMeat', 'pork'],
  ])('include %s with %s', (impliedTag, tag) => {
    expect(findUntaggedIds(impliedTag, ({ tags }) => tags.includes(tag))).toEqual([]);
  });

  it.each([
    ['meat', ['redMeat', 'poultry']],
    ['curedMeat', ['redMeat', 'poultry']],
    ['seafood', ['fish', 'shellfish']],
    ['egg', ['egg']],
    ['alcohol', ['alcohol']],
    ['sweetBread', ['wheat']],
  ])('of the group %s include one of %j', (group, expectedTags) => {
    const foods = getFoods().filter((food) => food.group === group);
    expect(foods.filter(({ tags }) => !expectedTags.some((tag) => tags.includes(tag)))).toEqual([]);
  });

  it('of a recipe include the tags of every nested ingredient', () => {
    for (const food of getFoods()) {
      const inheritedTags = getIngredientFoods(food).flatMap(({ tags }) => tags);
      expect(food.tags, food.id).toEqual(expect.arrayContaining(inheritedTags));
    }
  });

  it.each([
    ['mole-con-pollo', ['peanut', 'treeNut', 'sesame', 'wheat']],
    ['refried-beans', ['pork']],
    ['mexican-rice', ['poultry']],
    ['chile-relleno', ['egg', 'wheat']],
    ['albondigas', ['egg']],
    ['caesar-salad', ['fish', 'egg']],
    ['soy-sauce', ['wheat']],
    ['beer', ['gluten']],
  ])('of %s include the hidden ingredients %j', (id, expectedTags) => {
    expect(findFood(id).tags).toEqual(expect.arrayContaining(expectedTags));
  });
});
