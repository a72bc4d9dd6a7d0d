import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildWorkout } from '../testing/fixtures';
import { addDays } from '../time/calendar';
import { countWeeklySets, getVolumeBand } from './muscle-volume';
import { buildExercise } from './testing/fixtures';

const buildChestWorkout = (date, setCount) =>
  buildWorkout({ date, exercises: [buildExercise({ setCount })] });

test.each([
  [0, 'none'],
  [1, 'moderate'],
  [9, 'moderate'],
  [10, 'high'],
])('%i sets are in the band "%s"', (setCount, expected) => {
  expect(getVolumeBand(setCount)).toBe(expected);
});

test('a week runs across the new year through Sunday, and restarts on Monday', () => {
  const workouts = [buildChestWorkout('2026-12-31', 6), buildChestWorkout('2027-01-03', 4)];
  expect(countWeeklySets(workouts, '2027-01-03').get('chest')).toBe(10);
  expect(countWeeklySets(workouts, '2027-01-04').size).toBe(0);
});

test('a set counts in exactly one week', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 3000 }), fc.integer({ min: -6, max: 6 }), (dayIndex, dayOffset) => {
      const date = addDays('2024-01-01', dayIndex);
      const workouts = [buildChestWorkout(addDays(date, dayOffset), 1)];
      const countedWeeks = [-7, 0, 7].filter((weekOffset) =>
        countWeeklySets(workouts, addDays(date, weekOffset)).has('chest'),
      );
      expect(countedWeeks).toHaveLength(1);
    }),
  );
});
