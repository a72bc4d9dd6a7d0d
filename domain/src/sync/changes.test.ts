import { expect, test } from 'vitest';
import { applyChange, buildEdit, buildPatch } from './changes';

test('buildEdit includes only changed fields', () => {
  const change = buildEdit(
    'workout',
    'a',
    { activity: 'yoga', minutes: 20 },
    { activity: 'yoga', minutes: 30 },
  );
  expect(change.fields).toEqual({ minutes: 30 });
});

test('an edit that clears an optional field removes it', () => {
  const initialValues = { minutes: 20, distanceKm: 3 };
  const change = buildEdit('workout', 'a', initialValues, { minutes: 20 });
  expect(applyChange(initialValues, change)).toStrictEqual({ minutes: 20 });
});

test('a deleted record ignores later changes', () => {
  expect(applyChange(null, buildPatch('workout', 'a', { minutes: 30 }))).toBeNull();
});

test('a write-once record gains new fields and keeps existing values', () => {
  const change = buildPatch('dayMarks', 'a', { mental: 'second', physical: null, financial: 'second' });
  expect(applyChange({ mental: 'first', physical: 'first' }, change)).toEqual({
    mental: 'first',
    physical: 'first',
    financial: 'second',
  });
});
