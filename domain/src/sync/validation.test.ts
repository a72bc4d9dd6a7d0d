import { expect, test } from 'vitest';
import { buildProfile, buildWorkout } from '../testing/fixtures';
import { validateRecord } from './validation';

const NOW = new Date('2027-03-10T12:00:00Z');
const journalEntry = { date: '2027-03-10', programmeDay: 1 };
const deeplyNested = JSON.parse(`${'['.repeat(5000)}${']'.repeat(5000)}`);

test.each([
  ['a valid workout', 'accepted', 'workout', 'a', buildWorkout()],
  ['a workout of 0 minutes', 'invalid', 'workout', 'a', buildWorkout({ minutes: 0 })],
  ['a workout of 601 minutes', 'invalid', 'workout', 'a', buildWorkout({ minutes: 601 })],
  ['a missing enum field', 'invalid', 'workout', 'a', buildWorkout({ activity: undefined })],
  ['an unknown enum value', 'later', 'workout', 'a', buildWorkout({ activity: 'rowing' })],
  ['an unknown field', 'later', 'workout', 'a', buildWorkout({ heartRate: 120 })],
  ['an unknown diet flag', 'later', 'diet', 'diet', { mustard: true }],
  ['an unknown type', 'later', 'constructor', 'a', {}],
  ['excessive nesting', 'invalid', 'workout', 'a', buildWorkout({ extra: deeplyNested })],
  ['a NUL character', 'invalid', 'journalEntry', 'a', { ...journalEntry, text: `${'a'.repeat(20)}\0` }],
  ['a lone surrogate', 'invalid', 'journalEntry', 'a', { ...journalEntry, text: `${'a'.repeat(20)}\ud83d` }],
  [
    '19 characters after trimming',
    'invalid',
    'journalEntry',
    'a',
    { ...journalEntry, text: ` ${'a'.repeat(19)} ` },
  ],
  ['marks under the id of another date', 'invalid', 'dayMarks', '2027-03-09', { date: '2027-03-10' }],
  ['a deletion of marks', 'not_allowed', 'dayMarks', '2027-03-10', null],
  ['a deletion of the profile', 'not_allowed', 'profile', 'profile', null],
  ['the profile of a minor', 'not_allowed', 'profile', 'profile', buildProfile({ birthYear: 2010 })],
])('%s has status %s', (_description, expected, type, id, data) => {
  expect(validateRecord({ type, id, data }, NOW)).toBe(expected);
});
