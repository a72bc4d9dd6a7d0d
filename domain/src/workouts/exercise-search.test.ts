import { expect, test } from 'vitest';
import { CATALOG_EXERCISES, createExerciseSearch } from './exercise-search';
import { workoutExerciseSchema } from './records';

const searchExercises = createExerciseSearch(CATALOG_EXERCISES, (muscleGroup) => muscleGroup);

test.each([
  ['jalon al pecho', 'Lat pulldown'],
  ['JALÓN AL PECHO', 'Lat pulldown'],
  ['lat pull down', 'Lat pulldown'],
  ['sentadillas bulgaras', 'Bulgarian split squat'],
  ['sentadilla', 'Barbell squat'],
  ['squats', 'Barbell squat'],
  ['press banca', 'Barbell bench press'],
  ['bench', 'Barbell bench press'],
  ['pushups', 'Push-up'],
  ['flexiones', 'Push-up'],
  ['pullup', 'Pull-up'],
  ['peso muerto', 'Deadlift'],
  ['rdl', 'Romanian deadlift'],
  ['dumbell curl', 'Dumbbell curl'],
  ['bicep curl', 'Dumbbell curl'],
  ['elevacion lateral', 'Dumbbell lateral raise'],
  ['hip thrust', 'Barbell hip thrust'],
])('"%s" ranks %s first', (query, expectedName) => {
  expect(searchExercises(query)[0]?.name.en).toBe(expectedName);
});

test.each(['es', 'en'])('every %s name ranks its own exercise first', (locale) => {
  for (const exercise of CATALOG_EXERCISES) expect(searchExercises(exercise.name[locale])[0]).toBe(exercise);
});

test('an unknown word matches nothing', () => {
  expect(searchExercises('xylophone')).toEqual([]);
});

test('every catalog exercise can be stored in a workout', () => {
  const invalidExercises = CATALOG_EXERCISES.filter(
    (exercise) => !workoutExerciseSchema.safeParse({ ...exercise, sets: [{ reps: 1 }] }).success,
  );
  expect(invalidExercises).toEqual([]);
});
