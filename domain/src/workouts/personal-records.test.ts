import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findNewRecord } from './personal-records';

test.each([
  ['a heavier load', { reps: 3, loadKg: 62.5 }, { reps: 8, loadKg: 60 }, 'load'],
  ['more reps at the same load', { reps: 9, loadKg: 60 }, { reps: 8, loadKg: 60 }, 'oneRepMax'],
  ['more reps with a 1 kg dumbbell', { reps: 11, loadKg: 1 }, { reps: 10, loadKg: 1 }, 'oneRepMax'],
  ['more reps with body weight', { reps: 21 }, { reps: 20 }, 'reps'],
  ['a light set with many reps', { reps: 15, loadKg: 30 }, { reps: 8, loadKg: 60 }, undefined],
  ['135 lb retyped in kilograms', { reps: 8, loadKg: 61.24 }, { reps: 8, loadKg: 61.23497 }, undefined],
])('classifies %s', (_description, set, earlierSet, expectedKind) => {
  expect(findNewRecord([set], [earlierSet])?.kind).toBe(expectedKind);
});

test('a first attempt is no record', () => {
  expect(findNewRecord([{ reps: 8, loadKg: 60 }], [])).toBeUndefined();
});

test('repeating earlier sets is never a record', () => {
  const setsArbitrary = fc.array(fc.record({ reps: fc.integer({ min: 1, max: 50 }), loadKg: fc.nat(300) }));
  fc.assert(
    fc.property(setsArbitrary, setsArbitrary, (sets, otherSets) => {
      expect(findNewRecord(sets, [...otherSets, ...sets])).toBeUndefined();
    }),
  );
});
