import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MAX_ROUTINE_LENGTH } from '../../profile/records';
import { readRestrictions, readRoutine } from './read-routine';

function readText(routineText) {
  return readRoutine({ routineText, locale: 'es', wakeTime: '07:07' });
}

function listMeals(routineText) {
  return readText(routineText).usualMeals.map(({ name, foods }) => [name, ...foods.map(({ id }) => id)]);
}

test.each([
  ['me levanto a las 5 y media', '05:30'],
  ['me paro al cuarto para las 6', '05:45'],
  ['a las 5:30 suena el despertador', '05:30'],
  ['me duermo a las 11 y me levanto a las 6', '06:00'],
  ['los sábados me levanto a las 10, entre semana a las 6', '06:00'],
  ['trabajo de noche y me levanto a las 3', '15:00'],
  ['me levanto a medio día', '12:00'],
  ['I work 7p-7a, up around 3', '15:00'],
  ['work graveyard sleep till 3pm', '15:00'],
  ['bartender so my morning is 1pm', '13:00'],
  ['my morning is 2 eggs', '07:07'],
  ['wake up 620', '06:20'],
  ['get up at ten past six', '06:10'],
  ['I get up for work at 4', '04:00'],
  ['alarm at 5:30 but I get up at 6', '06:00'],
  ['Wake up 8 at night', '20:00'],
  ['Swim coach, 5:20. Banana, then a bagel', '05:20'],
  ['welder. 530. coffee, burger', '05:30'],
  ['desayuno a las 9 huevo', '07:07'],
  ['pick up the kids at 3', '07:07'],
  ['', '07:07'],
])('the wake time of "%s" is %s', (text, expected) => {
  expect(readText(text).wakeTime).toBe(expected);
});

test('Spanish verbs give the meal of the foods after them', () => {
  expect(listMeals('desayuno avena como pollo con arroz y ceno frijoles')).toEqual([
    ['breakfast', 'oatmeal'],
    ['lunch', 'chicken-breast', 'white-rice'],
    ['dinner', 'pinto-beans'],
  ]);
});

test('English phrases give the meal of the foods before them', () => {
  expect(listMeals('oatmeal, a turkey sandwich for lunch, salmon, rice and broccoli for dinner')).toEqual([
    [undefined, 'oatmeal'],
    ['lunch', 'turkey-sandwich'],
    ['dinner', 'salmon', 'white-rice', 'broccoli'],
  ]);
});

test.each([
  ['almuerzo huevo y en la comida pollo', 'breakfast'],
  ['almuerzo huevo y desayuno avena', 'lunch'],
])('the almuerzo of "%s" is %s', (text, expected) => {
  expect(listMeals(text)[0]).toEqual([expected, 'egg']);
});

test('a meal time takes the half of the day that fits the meal', () => {
  expect(readText('me levanto a las 6, desayuno a las 8, como a las 3 y ceno a las 9').mealTimes).toEqual({
    breakfast: '08:00',
    lunch: '15:00',
    dinner: '21:00',
  });
});

test.each([
  ['no desayuno', ['breakfast']],
  ['I skip lunch', ['lunch']],
  ['no time for breakfast', ['breakfast']],
  ['I never skip breakfast', []],
  ['no ceno pesado', []],
  ['no desayuno huevo', []],
])('the skipped meals of "%s" are %j', (text, expected) => {
  expect(readText(text).skippedMeals).toEqual(expected);
});

test.each([
  ['tengo 5 meses de embarazo', { pregnant: true }],
  ['le doy pecho a mi bebé', { breastfeeding: true }],
  ['my wife is pregnant', {}],
  ['ya no estoy embarazada', {}],
])('the maternal flags of "%s" are %j', (text, expected) => {
  expect(readRestrictions({ routineText: text, locale: 'es' }).diet).toEqual(expected);
});

test('any sequence of cue words is read without an error', () => {
  const words =
    'no|ni|sin|menos|si|como|ceno|for lunch|a las 12|wake|my son is|allergy|me cae mal|huevo|pan|y|,|.|:|\n|🥑'.split(
      '|',
    );
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...words), { maxLength: 20 }), (sequence) => {
      const routineText = sequence.join(' ');
      expect(readText(routineText).wakeTime).toMatch(/^\d\d:\d\d$/);
      expect(() => readRestrictions({ routineText, locale: 'en' })).not.toThrow();
    }),
  );
});

test('any Unicode text is read without an error', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: MAX_ROUTINE_LENGTH, size: 'max' }), (routineText) => {
      expect(() => [readText(routineText), readRestrictions({ routineText, locale: 'es' })]).not.toThrow();
    }),
  );
});

test.each(['9', 'a', ' ', '1:', 'no ', 'y ', 'a las ', 'alergia al ', 'huevo, '])(
  'finds the wake time after ten times the length limit of "%s"',
  (fragment) => {
    const padding = fragment.repeat((10 * MAX_ROUTINE_LENGTH) / fragment.length);
    expect(readText(`${padding}. Me levanto a las 5:30`).wakeTime).toBe('05:30');
  },
);

test('"roll out of bed" names no bread', () => {
  expect(listMeals('I roll out of bed at 8')).toEqual([]);
});
