import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findFood } from '../../foods/foods';
import { buildFoodRestrictions } from '../food-restrictions';

const MEALS = 'Up at 6. Cereal for breakfast, soup for lunch, rice for dinner.';
const MEATLESS_MEALS = 'Up at 6. Banana for breakfast, rice for lunch, tofu for dinner.';

function readRestrictions(routineText) {
  return buildFoodRestrictions({ routineText, locale: 'es' }, {});
}

function isAllowed(routineText, foodId) {
  return readRestrictions(routineText).allowsFood(findFood(foodId));
}

function listLabels(avoidances) {
  return avoidances.map(({ label }) => label.en);
}

test('any unknown word in a remark leaves its food out', () => {
  const arbitraryRemark = fc
    .tuple(
      fc.stringMatching(/^zx[a-z]{2,6}$/),
      fc.constantFrom(
        'WORD papaya',
        'papaya WORD',
        'la papaya es WORD',
        'papaya, WORD',
        'papaya. WORD',
        'WORD: kiwi, papaya',
        'papaya y kiwi WORD',
        'me encanta la papaya pero WORD',
      ),
    )
    .map(([word, template]) => template.replace('WORD', word));
  fc.assert(
    fc.property(arbitraryRemark, (remark) => {
      expect(isAllowed(`${MEALS} ${remark}`, 'papaya')).toBe(false);
    }),
  );
});

test.each([
  ['a remark after it', 'ceno pan la papaya nomás de olerla me retuerzo', 'papaya'],
  ['a remark before its list', 'doc took me off dairy and wheat', 'toast'],
  ['a remark after its meal', 'eggs in the morning turn my insides to lava', 'egg'],
  ['a remark that makes the user its object', 'milk goes right through me', 'whole-milk'],
  ['a remark that resembles a food', 'tengo vedados los nopales', 'cactus-paddles'],
  ['a verb that also names a food', 'a las 2 dan pescado y no lo trago', 'tuna'],
  ['a remark that runs into the day', 'adiós res, pollo y atún me levanto a las 6 y ceno pan', 'tuna'],
  ['a question', `${MEALS} Bananas? More like sadness`, 'banana'],
  ['a pronoun in the next sentence', 'Shrimp for dinner. It betrayed us', 'shrimp'],
  ['a heading above its line', `${MEALS}\nBlacklist\nkiwi\nmango`, 'mango'],
  ['a supposition', `${MEALS} I wish I could eat mango`, 'mango'],
  ['an activity that is a symptom', 'con la leche salgo corriendo', 'whole-milk'],
  ['another person after it', 'el atún se lo come mi esposo', 'tuna'],
  ['a word one letter from a known one', 'terminé con el atún', 'tuna'],
  ['another person', 'I cook fish for the kids', 'cod'],
  ["another person's allergy", 'my son is allergic to peanuts', 'peanuts'],
])('a food is left out because of %s', (_cause, text, foodId) => {
  expect(isAllowed(text, foodId)).toBe(false);
});

test.each([
  ['known words', 'usually grab some leftover grilled salmon at my desk', 'salmon'],
  ['a meal and one unknown word', 'ceno frijoles maneados', 'pinto-beans'],
  ['an unknown place', 'up at 5, coffee, a banana in the bucket loader, rice', 'banana'],
  ['an unknown food', 'up at 5, coffee, rice, steak and spaetzle', 'steak'],
  ['a word with swapped letters', 'I eat thier leftover pancakes', 'pancakes'],
  ['slang for a meal', 'up at 5. chow: eggs, bacon', 'egg'],
  ['slang for going to bed', 'dinner chicken and broccoli collapse at 10', 'broccoli'],
  ['the person who cooks it', 'mi jefa hace picadillo', 'picadillo'],
  ['the place that serves it', 'en la planta dan picadillo', 'picadillo'],
  ['a verb in the third person', 'Se despierta a las 7. Toma atole y come papaya', 'papaya'],
  ['a lifted diet', 'ya no soy vegetariana, volví a comer carne', 'steak'],
  ['a skipped meal', 'como picadillo y arroz y no ceno', 'white-rice'],
  [
    'praise and the refusal of another food',
    `${MEALS} Me gusta el pollo pero odio el atún`,
    'chicken-breast',
  ],
])('a food stays beside %s', (_neighbor, text, foodId) => {
  expect(isAllowed(text, foodId)).toBe(true);
});

test('an unclear food is reported apart from a refused one', () => {
  const { avoidances, precautions } = readRestrictions('I hate kiwi. Mango is the devil');
  expect([listLabels(avoidances), listLabels(precautions)]).toEqual([['Kiwi'], ['Mango']]);
});

test('a routine in known words has no precautions', () => {
  expect(readRestrictions(`${MEALS} I hate kiwi`).precautions).toEqual([]);
});

test('an unclear food extends to its allergen', () => {
  expect(isAllowed('shrimp turns me into a balloon', 'crab')).toBe(false);
});

test("an unclear food doesn't extend to an allergen that the user eats", () => {
  expect(isAllowed('Salmon for dinner. Tuna is the devil', 'cod')).toBe(true);
});

test("an unclear ingredient doesn't rule out a dish that the user eats", () => {
  expect(isAllowed('Ceno picadillo. La cebolla es mi karma', 'picadillo')).toBe(true);
});

test.each([
  ['no como atum', 'tuna'],
  ['odio los champis', 'mushrooms'],
])('the misspelled food of "%s" is left out', (text, foodId) => {
  expect(isAllowed(text, foodId)).toBe(false);
});

test("an allergy to something unknown leaves out the allergens that the user doesn't name", () => {
  const { precautions } = readRestrictions('Eggs, yogurt, steak and pasta for lunch. Allergic to mudbugs');
  expect(listLabels(precautions)).toEqual(['Fish', 'Shellfish', 'Peanut', 'Tree nuts', 'Soy', 'Sesame']);
});

test("a refusal of something unknown leaves out the animals that the user doesn't name", () => {
  const { precautions } = readRestrictions('Ceno caldo de pollo. No como bichos');
  expect(listLabels(precautions)).toEqual(['Pork', 'Beef', 'Fish', 'Shellfish']);
});

test('an allergy to a medicine leaves nothing out', () => {
  expect(readRestrictions(`${MEALS} Allergic to penicillin`).precautions).toEqual([]);
});

test('eating only some animals leaves out the others', () => {
  expect(isAllowed('I only eat chicken and fish', 'steak')).toBe(false);
});

test("an unclear remark doesn't leave out all vegetables", () => {
  expect(isAllowed('me urge meterle verduras a mi vida', 'broccoli')).toBe(true);
});

test('an introduction is no heading of refusals', () => {
  expect(readRestrictions('Soy apicultora. Avena. Pollo.').precautions).toEqual([]);
});

test.each(['Pure veg family', 'We keep ital', 'somos veggie'])('"%s" is a diet without meat', (text) => {
  expect(isAllowed(text, 'chicken-breast')).toBe(false);
});

test('meatless meals beside an unknown statement leave out meat and seafood', () => {
  const { precautions } = readRestrictions(`We follow ahimsa. ${MEATLESS_MEALS}`);
  expect(listLabels(precautions)).toEqual(['Pork', 'Beef', 'Poultry', 'Fish', 'Shellfish']);
});

test.each([
  ['no unknown statement', MEATLESS_MEALS],
  ['a meal with meat', `We follow ahimsa. ${MEATLESS_MEALS} Chicken on Sundays.`],
  ['a known diet', `Pescatarian beekeeper. ${MEATLESS_MEALS}`],
])('a routine with %s suggests no meatless diet', (_content, text) => {
  expect(readRestrictions(text).precautions).toEqual([]);
});

test('the variety of a food that follows an allergy is no allergy', () => {
  const { avoidances } = readRestrictions('Alergia al kiwi, tortilla solo de maíz');
  expect(listLabels(avoidances)).toEqual(['Kiwi']);
});

test('a food that is limited to another variety stays refused', () => {
  expect(isAllowed('no como kiwi, leche solo de almendra', 'whole-milk')).toBe(false);
});
