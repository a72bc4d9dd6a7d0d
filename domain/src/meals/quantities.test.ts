import { expect, test } from 'vitest';
import { formatQuantity, parseQuantity, stepQuantity } from './quantities';

test.each([
  ['72,5', 72.5],
  ['72.5', 72.5],
  ['1 1/2', 1.5],
  ['1½', 1.5],
  ['1/0', null],
  ['-1', null],
  ['', null],
])('parseQuantity("%s") is %s', (text, expected) => {
  expect(parseQuantity(text)).toBe(expected);
});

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
