import { describe, expect, test } from 'vitest';
import { findFood, getFoods } from '../../foods/foods';
import { convertCustomFood } from '../loggable-food';
import { getUnitGrams, isLiquid } from '../units';
import { FILLED_DISHES } from './filled-dishes';
import { extendTableIndex } from './food-index';
import { parseMeal } from './parse-meal';

function parseItems(text, locale = 'es', index = undefined) {
  return parseMeal(text, locale, index).recognized.map((entry) => entry.item);
}

function parsePortions(text) {
  return parseItems(text)
    .map(({ qty, unit, foodId }) => `${qty} ${unit} ${foodId}`)
    .join(', ');
}

function parseFoodIds(text, locale = 'es') {
  return parseItems(text, locale)
    .map((item) => item.foodId)
    .join(', ');
}

function parseUnrecognized(text) {
  return parseMeal(text, 'es').unrecognized.map(({ start, end }) => text.slice(start, end));
}

describe('amounts', () => {
  test.each([
    [
      '2 huevos con 3 tortillas y media taza de frijoles',
      '2 large egg, 3 piece corn-tortilla, 0.5 cup pinto-beans',
    ],
    ['6 oz chicken and a cup of rice', '6 oz chicken-breast, 1 cup white-rice'],
    ['taza y media de arroz', '1.5 cup white-rice'],
    ['one and a half cups of rice', '1.5 cup white-rice'],
    ['1 1/2 c rice', '1.5 cup white-rice'],
    ['1½ tacitas de arroz', '1.5 cup white-rice'],
    ['tres cuartos de taza de arroz', '0.75 cup white-rice'],
    ['72,5 g de arroz', '72.5 g white-rice'],
    ['72.5g rice', '72.5 g white-rice'],
    ['doscientos cincuenta gramos de salmón', '250 g salmon'],
    ['half a pound of salmon', '0.5 lb salmon'],
    ['medio litro de leche', '0.5 l whole-milk'],
    ['media docena de huevos', '6 large egg'],
    ['un plátano y medio', '1.5 piece banana'],
    ['un plátano y medio aguacate', '1 piece banana, 0.5 piece avocado'],
    ['2 o 3 tortillas', '2.5 piece corn-tortilla'],
    ['tortillas x4', '4 piece corn-tortilla'],
    ['pollo 200g arroz 100g', '200 g chicken-breast, 100 g white-rice'],
    ['200g pollo 100g arroz', '200 g chicken-breast, 100 g white-rice'],
    ['arroz (2 tazas)', '2 cup white-rice'],
    ['two 6 oz steaks', '12 oz steak'],
    ['a 12 oz can of soda', '12 flOz cola'],
    ['un refresco de 600', '600 ml cola'],
    ['una manzana chica', '1 small apple'],
    ['un poco de arroz', '0.5 cup white-rice'],
    ['2 tacos, one chicken one beef', '1 piece taco-de-pollo, 1 piece taco-de-bistec'],
    ['tres tamales dos verdes y uno de dulce', '2 piece tamal-de-pollo, 1 piece tamal-de-dulce'],
    ['2 slices of pizza 1 cheese 1 pepperoni', '1 slice cheese-pizza, 1 slice pepperoni-pizza'],
    ['2 tacos and a steak', '2 piece taco-de-bistec, 1 piece steak'],
    ['6 oz. chicken, 2 tbsp. Greek yogurt', '6 oz chicken-breast, 2 tbsp greek-yogurt'],
    ['8 fl. oz. milk', '8 flOz whole-milk'],
    ['200 gr. de pollo', '200 g chicken-breast'],
    ['pollo 200 g. Arroz', '200 g chicken-breast, 1 cup white-rice'],
    ['1. apple 2. banana 3. coffee', '1 piece apple, 1 piece banana, 1 cup coffee'],
    ['huevo 1. Tortilla 2.', '1 large egg, 2 piece corn-tortilla'],
    ['lentil soup, large bowl', '1.25 bowl lentil-soup'],
    ['manzana (chica)', '1 small apple'],
    ['3 eggs, scrambled', '3 piece scrambled-eggs'],
    ['a large fries', '1.25 serving french-fries'],
    ['10 fries', '10 piece french-fries'],
    ['a 6 inch italian sub', '1 piece italian-sub'],
    ['un cuarto de melón', '2 slice cantaloupe'],
    ['hot cakes con miel, fueron 4', '4 piece pancakes, 1 tbsp honey'],
    ['frijoles con tortillas, 4', '0.5 cup pinto-beans, 4 piece corn-tortilla'],
    ['frijoles con 3 de harina', '0.5 cup pinto-beans, 3 piece flour-tortilla'],
    ['barbacoa, 3 tacos', '3 piece taco-de-barbacoa'],
    ['40 g de avena', '40 g oats'],
    ['100 g de avena cocida', '100 g oatmeal'],
    ['250 g de avena', '250 g oatmeal'],
    ['café sin azúcar 2 tazas', '2 cup coffee'],
    ['café sin azúcar ni leche, medio litro', '0.5 l coffee'],
    ['quesadilla de pollo', '1 piece quesadilla-de-pollo'],
    ['quesadillitas de pollo', '2 piece quesadilla-de-pollo'],
    ['4 de pastor', '4 piece taco-al-pastor'],
    ['protein shake with 2 scoops whey', '2 scoop whey-protein'],
    ['omelet de 3 claras', '3 piece egg-white'],
    ['half a pizza', '4 slice cheese-pizza'],
    ['personal pizza', '2 slice cheese-pizza'],
    ['2 personal pepperoni pizzas', '4 slice pepperoni-pizza'],
    ['point five cups of rice', '0.5 cup white-rice'],
    ['uno punto dos cinco tazas de arroz', '1.25 cup white-rice'],
    ['1 taza de piña y 1/2 de yogurt', '1 cup pineapple, 0.5 cup plain-yogurt'],
    ['1 taza de arroz y 1/4 de aguacate', '1 cup white-rice, 0.25 piece avocado'],
    ['media caguama', '470 ml beer'],
    ['3 egg omelette', '1.5 piece omelet'],
    ['café con 3 de azúcar', '1 cup coffee, 3 tsp sugar'],
    ['a las 8 y media tortillas', '3 piece corn-tortilla'],
    ['2 tacos de bistec y 1 de suadero', '2 piece taco-de-bistec, 1 piece taco-de-suadero'],
    ['3 tacos, 2 de bistec y uno de suadero', '2 piece taco-de-bistec, 1 piece taco-de-suadero'],
  ])('reads "%s"', (text, expected) => {
    expect(parsePortions(text)).toBe(expected);
  });

  test('weighs 100 ml of every drink as about 100 g', () => {
    const misweighedIds = getFoods()
      .filter((food) => isLiquid(food) && Math.abs(getUnitGrams(food, 'ml') - 1) > 0.15)
      .map(({ id }) => id);
    expect(misweighedIds).toEqual([]);
  });

  test('reads calories without a food', () => {
    expect(parseItems('300 calorías')).toMatchObject([{ kcal: 300, grams: 0 }]);
  });

  test('prefers stated calories to those of the table', () => {
    expect(parseItems('bagel 200 kcal')).toMatchObject([{ foodId: 'bagel', qty: 1, kcal: 200 }]);
  });
});

describe('foods', () => {
  test.each([
    ['me comí unos huevitos, frijolitos y un cafecito', 'egg, pinto-beans, coffee'],
    ['for lunch I had some chiken w/ brocoli', 'chicken-breast, broccoli'],
    ['uebos, seboya, arros, sanaoria', 'egg, onion, white-rice, carrot'],
    ['bnaana and avacado', 'banana, avocado'],
    ['pan cakes with peanutbutter', 'pancakes, peanut-butter'],
    ['oatmeal con banana', 'oatmeal, banana'],
    ['caldo de chicken', 'caldo-de-pollo'],
    ['chicken rice beans', 'chicken-breast, white-rice, pinto-beans'],
    ['eggs turkey bacon toast', 'egg, turkey-bacon, toast'],
    ['café con leche', 'coffee-with-milk'],
    ['café y leche', 'coffee, whole-milk'],
    ['café con leche de almendra', 'coffee, almond-milk'],
    ['pechuga asada de pollo', 'chicken-breast'],
    ['turkey sandwich on rye bread', 'turkey-sandwich'],
    ['hamburguesa con papas', 'hamburger, french-fries'],
    ['veggie burger on a whole wheat bun', 'veggie-burger'],
    ['tuna salad on 2 slices of rye', 'tuna-salad, rye-bread'],
    ['quesadillas con tortilla de harina', 'quesadilla'],
    ['caldo de pollo con verduras', 'caldo-de-pollo'],
    ['una bolsa de papas fritas', 'potato-chips'],
    ['un platanito', 'banana'],
    ['a blueberry scone', 'scone'],
    ['burrito bowl with chicken, black beans and corn', 'chicken-burrito-bowl'],
    ['hevo', 'egg'],
    ['chips and queso', 'tortilla-chips, queso-dip'],
    ['chicken and waffles', 'chicken-and-waffles'],
    ['beef stew with potatoes and carrots', 'beef-stew'],
    ['picadillo con 2 papas', 'picadillo, potato'],
    ['picadillo con arroz', 'picadillo, white-rice'],
    ['2 tunas', 'prickly-pear'],
    ['tuna con mayonesa light', 'tuna, light-mayonnaise'],
    ['hoy no desayuné', ''],
  ])('reads "%s"', (text, expected) => {
    expect(parseFoodIds(text)).toBe(expected);
  });

  test.each(['es', 'en'])('reads every %s name and alias as its own food', (locale) => {
    const misreadNames = getFoods().flatMap((food) =>
      [food.name[locale], ...food.aliases[locale]].filter((name) => parseFoodIds(name, locale) !== food.id),
    );
    expect(misreadNames).toEqual([]);
  });

  test('reports an ingredient that its dish already counts', () => {
    expect(parseMeal('picadillo con papa', 'es')).toMatchObject({
      recognized: [{ item: { foodId: 'picadillo' } }],
      included: [{ foodText: 'papa' }],
    });
  });

  test('composes a dish that the table lacks, with the tags of its filling', () => {
    expect(parseItems('3 tacos de salmón')).toMatchObject([
      { name: { es: 'Taco de salmón', en: 'Salmon taco' }, qty: 3, tags: ['fish'], isEstimate: true },
    ]);
  });

  test('subtracts the sugar of a drink that is taken without it', () => {
    const [sweetened, unsweetened] = parseItems('agua de pepino, agua de pepino sin azúcar');
    expect(unsweetened.kcal).toBeLessThan(sweetened.kcal / 4);
  });

  test('composes dishes only from foods of the table', () => {
    const foodIds = FILLED_DISHES.flatMap((dish) => Object.keys(dish.baseGrams));
    expect(foodIds.filter((id) => !findFood(id))).toEqual([]);
  });
});

describe('what is not understood', () => {
  test.each([
    ['2 huevos y 3 zorblax', ['3 zorblax']],
    ['pollo zorblax', ['zorblax']],
    ['arroz y 🍣', ['🍣']],
    ['900 kg de arroz', ['900 kg de arroz']],
    ['0 huevos', ['0 huevos']],
  ])('reports part of "%s"', (text, expected) => {
    expect(parseUnrecognized(text)).toEqual(expected);
  });

  test.each(['café sin azúcar ni leche', 'coffee without sugar or milk'])(
    'excludes the negated foods of "%s"',
    (text) => {
      expect(parseMeal(text, 'es')).toMatchObject({
        recognized: [{ item: { foodId: 'coffee' } }],
        excluded: [{}, {}],
      });
    },
  );

  test.each(['yogur de guayaba', 'stawberries'])('flags the food of "%s" as the closest one', (text) => {
    expect(parseMeal(text, 'es').recognized).toMatchObject([{ doubt: 'food', foodText: text }]);
  });

  test('flags a count of a food that has no piece weight', () => {
    expect(parseMeal('20 lentejas', 'es').recognized).toMatchObject([{ doubt: 'amount', item: { qty: 1 } }]);
  });
});

describe('custom foods', () => {
  const index = extendTableIndex(
    [
      { id: 'soup', name: 'Sopa de mi mamá', kcal: 250 },
      { id: 'own-granola', name: 'Granola', kcal: 200, grams: 50 },
    ].map(convertCustomFood),
  );

  test('are counted in servings', () => {
    expect(parseItems('2 platos de sopa de mi mama', 'es', index)).toMatchObject([
      { foodId: 'soup', kcal: 500, grams: 0 },
    ]);
  });

  test('take priority over the table', () => {
    expect(parseItems('100 g granola', 'es', index)).toMatchObject([{ foodId: 'own-granola', kcal: 400 }]);
  });

  test('stay out of the shared index', () => {
    expect(parseFoodIds('granola')).toBe('granola');
  });
});
