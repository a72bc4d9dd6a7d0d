import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildWorkout } from '../testing/fixtures';
import { buildWorkoutMerges } from './duplicates';

const workoutsArbitrary = fc
  .array(
    fc.record({
      startMinute: fc.nat(120),
      minutes: fc.integer({ min: 1, max: 60 }),
      source: fc.constantFrom(undefined, 'healthKit'),
    }),
  )
  .map((rows) =>
    rows.map(({ startMinute, ...fields }, index) =>
      buildWorkout({
        ...fields,
        id: `workout-${index}`,
        startedAt: new Date(Date.UTC(2027, 2, 10, 14, startMinute)).toISOString(),
      }),
    ),
  );

function listDeletedIds(workouts) {
  return buildWorkoutMerges(workouts)
    .filter((change) => change.fields.softDeletedData)
    .map((change) => change.id);
}

test("merging never deletes the user's own log", () => {
  fc.assert(
    fc.property(workoutsArbitrary, (workouts) => {
      const deletedIds = listDeletedIds(workouts);
      expect(workouts.filter(({ id, source }) => !source && deletedIds.includes(id))).toEqual([]);
    }),
  );
});

test('every device deletes the same imports, in whatever order it lists them', () => {
  fc.assert(
    fc.property(workoutsArbitrary, (workouts) => {
      expect(listDeletedIds(workouts.toReversed())).toEqual(listDeletedIds(workouts));
    }),
  );
});

test('a second merge changes nothing', () => {
  fc.assert(
    fc.property(workoutsArbitrary, (workouts) => {
      const deletedIds = listDeletedIds(workouts);
      expect(buildWorkoutMerges(workouts.filter(({ id }) => !deletedIds.includes(id)))).toEqual([]);
    }),
  );
});
