import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { parseCents, parseNumber } from './numbers';

describe('parseNumber', () => {
  test.each([
    ['72,5', 72.5],
    ['72.5', 72.5],
    [' 72 ', 72],
    ['.5', 0.5],
    ['72.', 72],
    ['0,250', 0.25],
    ['8.875', 8.875],
    ['1,200', 1200],
    ['34 1/2', 34.5],
    ['34-1/2', 34.5],
    ['34 y 1/2', 34.5],
    ['34½', 34.5],
    ['34 ⅜', 34.375],
    ['34 11/16', 34.6875],
    ['3/4', 0.75],
  ])('parses %j as %d', (text, expected) => {
    expect(parseNumber(text)).toBe(expected);
  });

  test.each(['', '.', 'abc', '-5', '1e3', '7,2,5', '7 2', '1/0', '-1/2', '341/2'])('rejects %j', (text) => {
    expect(parseNumber(text)).toBeNull();
  });
});

describe('parseCents', () => {
  test('returns null or a non-negative safe integer for any text', () => {
    const unit = fc.oneof(
      { weight: 9, arbitrary: fc.constantFrom(..."0159.,' $-e", '000', '9'.repeat(15), 'MXN', 'pesos') },
      fc.string({ unit: 'binary', maxLength: 1 }),
    );
    fc.assert(
      fc.property(fc.string({ unit }), (text) => {
        expect(parseCents(text) ?? 0).toSatisfy((cents) => Number.isSafeInteger(cents) && cents >= 0);
      }),
      { numRuns: 2000 },
    );
  });

  test.each([
    ['1,160.00', 116000],
    ['$1,160', 116000],
    ['116,5', 11650],
    ['1.160,50', 116050],
    ['1 160.50 MXN', 116050],
    ['US$19.90', 1990],
    ['250 pesos', 25000],
  ])('parses %j as %d cents', (text, expected) => {
    expect(parseCents(text)).toBe(expected);
  });

  test.each(['', '$', '1.160', '-20', '1$2', '9'.repeat(20)])('rejects %j', (text) => {
    expect(parseCents(text)).toBeNull();
  });

  test.each(['es-MX', 'en-US'])('round-trips any amount formatted for %s', (languageTag) => {
    const formatter = new Intl.NumberFormat(languageTag, { style: 'currency', currency: 'MXN' });
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 1e11 }), (cents) => {
        expect(parseCents(formatter.format(cents / 100))).toBe(cents);
      }),
    );
  });
});
