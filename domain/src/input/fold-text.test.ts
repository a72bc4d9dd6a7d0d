import { expect, test } from 'vitest';
import { foldText } from './fold-text';

test.each([
  ['María NÚÑEZ', 'maria nunez'],
  ['Pingüino', 'pinguino'],
  ['Jose\u0301', 'jose'],
  ['', ''],
])('foldText maps %j to %j', (text, expected) => {
  expect(foldText(text)).toBe(expected);
});
