import { roundToDecimals } from '@triada/domain/input/numbers';
import { convertToMetric, DISPLAY_UNITS } from '@triada/domain/profile/units';
import { buildCreate } from '@triada/domain/sync/changes';
import type { Change } from '@triada/domain/sync/protocol';
import { CATALOG_EXERCISES } from '@triada/domain/workouts/exercise-search';
import type { Workout, WorkoutExercise } from '@triada/domain/workouts/records';
import type { HistoryDay } from './history-day';

type RoutineEntry = [exerciseId: string, setCount: number, finalLoadKg?: number];

/** Keyed by day of the week, where Monday is 1. */
const ROUTINES: Partial<Record<number, RoutineEntry[]>> = {
  1: [
    ['Barbell_Bench_Press_-_Medium_Grip', 4, 80],
    ['Incline_Dumbbell_Press', 3, 28],
    ['Butterfly', 3, 55],
    ['Side_Lateral_Raise', 3, 10],
    ['Triceps_Pushdown', 3, 30],
  ],
  3: [
    ['Barbell_Squat', 4, 100],
    ['Leg_Press', 3, 160],
    ['Leg_Extensions', 3, 55],
    ['Romanian_Deadlift', 3, 80],
    ['Barbell_Hip_Thrust', 3, 110],
  ],
  5: [
    ['Wide-Grip_Lat_Pulldown', 4, 65],
    ['Seated_Cable_Rows', 3, 60],
    ['Dumbbell_Bicep_Curl', 3, 15],
    ['Crunches', 3],
  ],
};

const MIN_LIFTER_ACTIVITY_LEVEL = 3;
const LOAD_STEPS_KG = { metric: 2.5, us: convertToMetric(5, DISPLAY_UNITS.us.weight) };
const WALKING_KM_PER_MINUTE = 0.085;

function buildExercise(
  [exerciseId, setCount, finalLoadKg]: RoutineEntry,
  { persona, progress, random }: HistoryDay,
): WorkoutExercise {
  const exercise = CATALOG_EXERCISES.find((candidate) => candidate.exerciseId === exerciseId);
  if (!exercise) throw new Error(`The catalog has no exerciseId=${exerciseId}`);

  const stepKg = LOAD_STEPS_KG[persona.profile.units];
  const loadFactor = (persona.profile.sex === 'male' ? 1 : 0.5) * (0.7 + 0.3 * progress);
  const loadKg = finalLoadKg && Math.round((finalLoadKg * loadFactor) / stepKg) * stepKg;
  const firstSetReps = random.nextInteger(10, 12);
  return {
    ...exercise,
    sets: Array.from({ length: setCount }, (_, index) => ({ reps: firstSetReps - index, loadKg })),
  };
}

function buildSession(day: HistoryDay): Omit<Workout, 'date' | 'loggedOn' | 'startedAt'> | null {
  const { persona, date, random } = day;
  const routine = ROUTINES[new Date(date).getUTCDay()];
  if (routine && persona.profile.activityLevel >= MIN_LIFTER_ACTIVITY_LEVEL) {
    const exercises = routine.map((entry) => buildExercise(entry, day));
    return { activity: 'weights', minutes: random.nextInteger(9, 13) * 5, exercises };
  }

  if (random.nextBoolean(0.4)) return null;
  const activity = random.pickItem(['walking', 'walking', 'dance', 'cycling'] as const);
  const minutes = random.nextInteger(4, 10) * 5;
  const distanceKm = activity === 'walking' ? roundToDecimals(minutes * WALKING_KM_PER_MINUTE, 1) : undefined;
  return { activity, minutes, distanceKm };
}

export function buildWorkoutChanges(day: HistoryDay): Change[] {
  const session = buildSession(day);
  if (!session) return [];
  const dates = { date: day.date, loggedOn: day.date, startedAt: day.getInstantAt('18:00') };
  return [buildCreate('workout', day.random.nextUuid(), { ...session, ...dates })];
}
