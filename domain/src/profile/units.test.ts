import fc from 'fast-check';
import { expect, test } from 'vitest';
import { WEIGHT_LIMITS_KG, weightKgSchema } from '../progress/records';
import {
  convertFromMetric,
  convertLimits,
  convertToFeetAndInches,
  convertToMetric,
  DISPLAY_UNITS,
  parseHeightCm,
} from './units';

const pounds = DISPLAY_UNITS.us.weight;

test('any weight in pounds round-trips through kilograms', () => {
  fc.assert(
    fc.property(fc.integer({ min: 552, max: 7716 }), (tenths) => {
      expect(convertFromMetric(convertToMetric(tenths / 10, pounds), pounds)).toBe(tenths / 10);
    }),
  );
});

test.each([
  [55.0, false],
  [55.2, true],
])('a weight of %d lb has validity %s', (weightLb, expected) => {
  expect(weightKgSchema.safeParse(convertToMetric(weightLb, pounds)).success).toBe(expected);
});

test('displayed limits round inward', () => {
  expect(convertLimits(WEIGHT_LIMITS_KG, pounds)).toEqual({ min: 55.2, max: 771.6 });
});

test.each(['162', '162 cm', '1.62', '1,62 m'])('the height %j is 162 cm', (text) => {
  expect(parseHeightCm(text)).toBe(162);
});

test('182 cm carries to 6 ft 0 in', () => {
  expect(convertToFeetAndInches(182)).toEqual({ feet: 6, inches: 0 });
});
