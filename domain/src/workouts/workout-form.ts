import { z } from 'zod';
import {
  dateSchema,
  getInstant,
  getLocalDate,
  getLocalDateTime,
  timeSchema,
  type LocalDateTime,
} from '../time/calendar';
import {
  DISTANCE_ACTIVITIES,
  exerciseSetSchema,
  workoutExerciseSchema,
  workoutSchema,
  type ExerciseSet,
  type Workout,
  type WorkoutExercise,
} from './records';
import { getStartInstant } from './workout-interval';

const formSetSchema = exerciseSetSchema.extend({ loadKg: exerciseSetSchema.shape.loadKg.nullable() });
export type FormSet = z.infer<typeof formSetSchema>;

/** Empty fields are null, because a form library would replace undefined with the field's initial value. */
export const workoutFormSchema = workoutSchema.pick({ activity: true, minutes: true }).extend({
  distanceKm: workoutSchema.shape.distanceKm.nullable(),
  exercises: z.array(workoutExerciseSchema.extend({ sets: z.array(formSetSchema) })),
  /** Empty for a workout that ends when it is saved. */
  start: z.object({ date: dateSchema, time: timeSchema }).nullish(),
});
export type WorkoutFormValues = z.infer<typeof workoutFormSchema>;
export type FormExercise = WorkoutFormValues['exercises'][number];

interface ZonedInstant {
  instant: string;
  timeZone: string;
}

export function convertToFormExercise({
  exerciseId,
  name,
  muscleGroup,
  sets,
}: WorkoutExercise): FormExercise {
  return { exerciseId, name, muscleGroup, sets: sets.map(({ reps, loadKg = null }) => ({ reps, loadKg })) };
}

/** The values of a new workout that repeats `workout`. */
export function buildRepeatValues(workout: Workout): WorkoutFormValues {
  return {
    activity: workout.activity,
    minutes: workout.minutes,
    distanceKm: workout.distanceKm ?? null,
    exercises: workout.exercises?.map(convertToFormExercise) ?? [],
    start: null,
  };
}

export function convertToFormValues(workout: Workout, timeZone: string): WorkoutFormValues {
  return { ...buildRepeatValues(workout), start: getLocalStart(workout, timeZone) };
}

export function getLocalStart(
  { date, startedAt }: Pick<Workout, 'date' | 'startedAt'>,
  timeZone: string,
): LocalDateTime {
  return { date, time: getLocalDateTime(new Date(startedAt), timeZone).time };
}

function convertFormSet({ reps, loadKg }: FormSet): ExerciseSet {
  return loadKg ? { reps, loadKg } : { reps };
}

/** Leaves out the sets of an unsubmitted form that are empty or hold invalid text. */
export function listValidSets(formSets: readonly FormSet[]): ExerciseSet[] {
  return formSets.filter((set) => formSetSchema.safeParse(set).success).map(convertFormSet);
}

/** A workout with no `start` takes today's date, even if it began before midnight. */
export function convertFromFormValues(
  values: WorkoutFormValues,
  now: ZonedInstant,
): Omit<Workout, 'loggedOn'> {
  const { activity, minutes, distanceKm, start } = values;
  const exercises = values.exercises.map((exercise) => ({
    ...exercise,
    sets: exercise.sets.map(convertFormSet),
  }));
  return {
    date: start?.date ?? getLocalDate(new Date(now.instant), now.timeZone),
    startedAt: start ? getInstant(start, now.timeZone).toISOString() : getStartInstant(now.instant, minutes),
    activity,
    minutes,
    distanceKm: DISTANCE_ACTIVITIES.includes(activity) ? (distanceKm ?? undefined) : undefined,
    exercises: exercises.length > 0 ? exercises : undefined,
  };
}
