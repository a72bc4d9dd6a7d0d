import { expect, test } from 'vitest';
import { findFood } from '../../foods/foods';
import { MAX_ROUTINE_LENGTH } from '../../profile/records';
import { buildFoodRestrictions } from '../food-restrictions';

function isRefused(routineText, foodId) {
  return !buildFoodRestrictions({ routineText, locale: 'es' }, {}).allowsFood(findFood(foodId));
}

test.each([
  'tried salmon once never again',
  'had salmon one time and hated it',
  'probé el salmón una vez y nunca más',
  'cenaba salmón pero ya no, ahora avena',
  "I love salmon but it doesn't love me back",
  "I love salmon but I can't eat it anymore",
  "my wife eats a lot of salmon but I won't go near it",
  'mi esposo come salmón pero yo no',
  'Salmon? No.',
])('a refusal refers back to its food in "%s"', (text) => {
  expect(isRefused(text, 'salmon')).toBe(true);
});

test.each(['antes desayunaba atún', 'solía cenar atún', 'used to love tuna'])(
  'a past habit is a refusal in "%s"',
  (text) => {
    expect(isRefused(text, 'tuna')).toBe(true);
  },
);

test.each([
  'GI doc took me off wheat and milk',
  'doy pecho y mi bebé tiene APLV',
  'nursing, my baby has CMPA',
])('a medical restriction excludes milk in "%s"', (text) => {
  expect(isRefused(text, 'whole-milk')).toBe(true);
});

test.each(['atún 🤮', '❌ atún', 'brócoli 🤮 atún ❌', 'atún 🤮 brócoli ❌'])(
  'an emoji is a refusal in "%s"',
  (text) => {
    expect(isRefused(text, 'tuna')).toBe(true);
  },
);

test.each([
  'salí positivo a camarón',
  'tested positive for shrimp',
  'soy alegica al camarón',
  'allregic to shrimp',
  'los camarones me mandaron a urgencias',
  'con el camarón me salen granos',
  'I love shrimp but it puts me in the hospital',
  'had shrimp once and ended up in the ER',
])('an allergy extends to all shellfish in "%s"', (text) => {
  expect(isRefused(text, 'octopus')).toBe(true);
});

test.each([
  'salmon for dinner. Pollen gives me hives',
  'ceno salmón o nada',
  'como salmón y no ceno',
  'como salmón pero me duele la panza con el queso',
  'mi hijo es alérgico al salmón, yo no',
])('a refusal of something else keeps the food in "%s"', (text) => {
  expect(isRefused(text, 'salmon')).toBe(false);
});

test("another person's food is no exception to the user's refusal", () => {
  expect(isRefused("my husband eats chicken but I don't eat meat", 'chicken-breast')).toBe(true);
});

test('a refused list of the maximum length includes its last food', () => {
  const list = 'egg,'.repeat((MAX_ROUTINE_LENGTH - 'no tuna'.length) / 'egg,'.length);
  expect(isRefused(`no ${list}tuna`, 'tuna')).toBe(true);
});

test('a list of dealbreakers is refused', () => {
  expect(isRefused('deal breakers: eggs, tuna', 'tuna')).toBe(true);
});

test.each([
  'I prefer anything to oatmeal',
  "I'd eat anything before oatmeal",
  'prefiero cualquier cosa a la avena',
  'la avena es lo último que como',
  'oatmeal has to go',
  'oatmeal is too much',
  'I eat around the oatmeal',
])('harmless words make a refusal in "%s"', (text) => {
  expect(isRefused(text, 'oatmeal')).toBe(true);
});

test.each([
  'I prefer eggs to oatmeal',
  'eggs instead of oatmeal',
  'como huevo en vez de avena',
  'prefiero el huevo a la avena',
])('a comparison refuses only its second food in "%s"', (text) => {
  expect([isRefused(text, 'egg'), isRefused(text, 'oatmeal')]).toEqual([false, true]);
});

test.each([
  'rice for dinner papaya and apples make my mouth itch',
  'dinner baked cod allergies kiwi papaya',
  'pizza quesadillas cosas q no atún papaya',
  'tacos en la noche papaya nopales y berenjena nel',
  'tacos en la noche papaya champis y berenjena nel',
])('a refused list without punctuation is whole in "%s"', (text) => {
  expect(isRefused(text, 'papaya')).toBe(true);
});

test("a food doesn't take an adjective from the refusal in the next sentence", () => {
  expect(isRefused('I eat apples. Hard no on yogurt, avocado and kiwi', 'avocado')).toBe(true);
});
