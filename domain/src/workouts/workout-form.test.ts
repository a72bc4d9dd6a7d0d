import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildWorkout } from '../testing/fixtures';
import { buildExercise } from './testing/fixtures';
import { convertFromFormValues, convertToFormValues } from './workout-form';

const AFTER_MIDNIGHT = { instant: '2027-03-11T06:10:00.000Z', timeZone: 'America/Mexico_City' };

test('a workout that just ended at 00:10 belongs to the new day', () => {
  const workout = convertFromFormValues({ activity: 'walking', minutes: 30, exercises: [] }, AFTER_MIDNIGHT);
  expect(workout).toMatchObject({ date: '2027-03-11', startedAt: '2027-03-11T05:40:00.000Z' });
});

test('an untouched form keeps every load and distance exactly', () => {
  const valueArbitrary = fc.double({ min: 0.01, max: 500, noNaN: true });
  fc.assert(
    fc.property(valueArbitrary, valueArbitrary, (loadKg, distanceKm) => {
      const { loggedOn, ...workout } = buildWorkout({ distanceKm, exercises: [buildExercise({ loadKg })] });
      const values = convertToFormValues(workout, AFTER_MIDNIGHT.timeZone);
      expect(convertFromFormValues(values, AFTER_MIDNIGHT)).toEqual(workout);
    }),
  );
});
