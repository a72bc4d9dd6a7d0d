import { expect, test } from 'vitest';
import { findFood } from '../foods/foods';
import { buildFoodRestrictions } from './food-restrictions';

function isAllowed(routineText, foodId, diet = {}) {
  return buildFoodRestrictions({ routineText, locale: 'es' }, diet).allowsFood(findFood(foodId));
}

test.each([
  ['soy alérgica al camarón', 'octopus'],
  ['mariscos no porque soy alérgica', 'taco-de-camaron'],
  ['la piña me saca ronchas', 'taco-al-pastor'],
  ['la piña me saca ronchas', 'hawaiian-pizza'],
  ['alérgica al kiwi', 'fruit-salad'],
  ['Alergias:\n- kiwi\n- fresa', 'licuado-de-fresa'],
  ['Soy alérgica a la fresa. Y al durazno', 'peach'],
  ['alergia fresa chocolate', 'strawberries'],
  ['si como fresas me enroncho', 'strawberries'],
  ['el pescado no me gusta y el hígado menos', 'beef-liver'],
  ['como de todo menos brócoli', 'broccoli-cheddar-soup'],
  ['pescado no como', 'tuna'],
  ['ya me tiene harta el pollo', 'tinga-de-pollo'],
  ['me encanta el queso pero me cae mal', 'quesadilla'],
  ['no como carne', 'chicken-breast'],
  ['soy vegetariana', 'chicken-breast'],
  ['Vegan. Tofu every day', 'honey'],
  ['im vegetarian chili for lunch', 'steak'],
  ['hate aguacate', 'guacamole'],
  ["can't stand mushrooms or olives", 'supreme-pizza'],
  ['tree nut allergy + soy allergy', 'tofu'],
  ['peanut, shellfish and egg allergies', 'peanut-butter'],
  ['I get sick from shrimp', 'shrimp'],
  ["I'm gluten and dairy free", 'toast'],
  ['im dairy free smoothie every day', 'greek-yogurt'],
  ['eggs and toast no dairy', 'whole-milk'],
  ['28 weeks pregnant', 'sashimi'],
  ['el puerco me lo quitó el doctor', 'carnitas'],
  ['el huevo no me gusta desayuno avena', 'egg'],
  ['doc wants dairy gone', 'whole-milk'],
  ['cilantro tastes like soap', 'pico-de-gallo'],
  ['si como cacahuate termino en el hospital', 'peanut-butter'],
  ['la leche me cae de la patada igual el queso', 'cheddar-cheese'],
  ['al pescado no le entro', 'tuna'],
  ['el cacahuate es mi kriptonita', 'peanuts'],
  ['ceno sopa el huevo lo tengo prohibidisimo', 'egg'],
  ['me and milk dont get along', 'whole-milk'],
  ['wheat messes me up', 'toast'],
  ['my mouth swells from pineapple and kiwi', 'kiwi'],
  ['last time i had shrimp i ended up in urgent care', 'octopus'],
  ['broccoli smells like feet', 'broccoli'],
  ['keto', 'white-rice'],
  ['GF since 2019', 'toast'],
  ['Allergies - tree nuts, coconut', 'coconut'],
  ['no como cacahuates ni ninguna clase de nuez', 'almonds'],
  ['no como carne. desayuno chilaquiles', 'chicken-breast'],
  ['ceno tinga sin ajo', 'camarones-al-mojo-de-ajo'],
  ["my daughter has a peanut allergy so we don't buy them", 'peanuts'],
  ['allergic to shellfish, shrimp is fine', 'shrimp'],
  ['lactose intolerant, that milk is fine', 'whole-milk'],
  ["I don't eat meat, my husband eats chicken", 'chicken-breast'],
])('"%s" forbids %s', (text, foodId) => {
  expect(isAllowed(text, foodId)).toBe(false);
});

test.each([
  ['alérgica a los mariscos, el pescado sí lo como', 'grilled-fish'],
  ['no como res pollo sí', 'chicken-breast'],
  ['no como carne, solo pollo', 'chicken-breast'],
  ['ceno pan y el huevo me cae mal', 'white-bread'],
  ['no puedo vivir sin café', 'coffee'],
  ['tacos sin cebolla', 'taco-de-bistec'],
  ['casi no como verduras', 'broccoli'],
  ['no tomo agua', 'lentil-soup'],
  ['no tomo leche, uso leche de almendra', 'almond-milk'],
  ['no soy vegetariana', 'steak'],
  ['my son is allergic to peanuts but I love them', 'peanuts'],
  ['my wife is vegan', 'egg'],
  ['no pork, eggs and toast for breakfast', 'egg'],
  ['nut allergy, peanuts are OK', 'peanuts'],
  ['vegetarian but I eat fish', 'salmon'],
  ['no dairy except yogurt', 'plain-yogurt'],
  ['I eat meat, eggs and dairy', 'whole-milk'],
  ['allergic to peanuts and have oatmeal every day', 'oatmeal'],
  ['ceno pan con leche el doctor me prohibio el platano', 'whole-milk'],
  ['theres a truck near the site that sells salmon', 'salmon'],
  ['el cafe es sagrado', 'coffee'],
  ['oatmeal keeps me full', 'oatmeal'],
  ['desayuno huevo me baño y salgo', 'egg'],
  ['trabajo en el hospital y como pollo', 'chicken-breast'],
  ['no white rice', 'brown-rice'],
  ['chicken with vegan cheese', 'chicken-breast'],
])('"%s" allows %s', (text, foodId) => {
  expect(isAllowed(text, foodId)).toBe(true);
});

test("an exception in the text doesn't lift a flag of the profile", () => {
  expect(isAllowed('yogurt is fine', 'plain-yogurt', { milk: true })).toBe(false);
});

test.each([
  ['nada de picante', 'pico-de-gallo'],
  ['nada de picante', 'huevos-a-la-mexicana'],
  ['nada de fritos', 'chile-relleno'],
  ['nada de embutidos', 'hawaiian-pizza'],
  ['nada de cítricos', 'jicama-y-pepino-con-chile'],
  ['no nightshades', 'marinara-sauce'],
  ['no cruciferous vegetables', 'coleslaw'],
  ['no coffee', 'cappuccino'],
  ['no mayo', 'tuna-sandwich'],
  ['no red meat', 'molletes'],
])('"%s" forbids %s, which contains it without naming it', (text, foodId) => {
  expect(isAllowed(text, foodId)).toBe(false);
});
