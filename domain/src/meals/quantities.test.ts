import { expect, test } from 'vitest';
import { formatQuantity, stepQuantity } from './quantities';

test.each([
  [0.5, 'cup', '½'],
  [1.333, 'cup', '1⅓'],
  [2, 'piece', '2'],
  [72.5, 'g', '72.5'],
])('formatQuantity shows %d %s as "%s"', (qty, unit, expected) => {
  expect(formatQuantity({ qty, unit })).toBe(expected);
});

test.each([
  [2, 'piece', 'up', 3],
  [1, 'piece', 'down', 0.5],
  [0.5, 'cup', 'down', 0.25],
  [1, 'cup', 'up', 1.5],
  [72.5, 'g', 'down', 70],
])('stepQuantity steps %d %s %s to %d', (qty, unit, direction, expected) => {
  expect(stepQuantity({ qty, unit }, direction)).toBe(expected);
});
