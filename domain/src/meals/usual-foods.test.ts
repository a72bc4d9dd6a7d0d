import { expect, test } from 'vitest';
import { buildCaloriesItem } from './items';
import { listStapleItems } from './staple-foods';
import { findPreviousDayMeal, listUsualItems } from './usual-foods';

const NOW = { date: '2027-03-10', time: '08:00' };

function buildMeal(date, time, name, kcal = 100) {
  return { date, time, items: [buildCaloriesItem(kcal, name)] };
}

function listUsualNames(meals, now = NOW) {
  return listUsualItems(meals, now).map((item) => item.name.en);
}

test('usual foods are ordered by how often they were eaten', () => {
  const meals = [
    buildMeal('2027-03-09', '08:00', 'Tea'),
    buildMeal('2027-03-08', '07:00', 'Oats'),
    buildMeal('2027-03-07', '09:00', 'Oats'),
  ];
  expect(listUsualNames(meals)).toEqual(['Oats', 'Tea']);
});

test('usual foods are those of the same time of day, across midnight too', () => {
  const meals = [buildMeal('2027-03-09', '23:30', 'Tacos'), buildMeal('2027-03-09', '14:00', 'Soup')];
  expect(listUsualNames(meals, { ...NOW, time: '00:30' })).toEqual(['Tacos']);
});

test('a usual food has its latest portion', () => {
  const meals = [
    buildMeal('2027-03-01', '08:00', 'Oats', 100),
    buildMeal('2027-03-09', '08:00', 'Oats', 200),
  ];
  expect(listUsualItems(meals, NOW)).toMatchObject([{ kcal: 200 }]);
});

test('the previous day offers its meal closest in time', () => {
  const meals = [
    buildMeal('2027-03-08', '08:00', 'Tea'),
    buildMeal('2027-03-09', '10:30', 'Apple'),
    buildMeal('2027-03-09', '07:00', 'Oats'),
  ];
  expect(findPreviousDayMeal(meals, NOW)).toBe(meals[2]);
});

test('staples leave out what the diet forbids', () => {
  const listStapleIds = (allowsFood) => listStapleItems('MX', 'snack', allowsFood).map((item) => item.foodId);
  expect(listStapleIds(() => true)).toContain('peanuts');
  expect(listStapleIds((food) => !food.tags.includes('peanut'))).not.toContain('peanuts');
});
