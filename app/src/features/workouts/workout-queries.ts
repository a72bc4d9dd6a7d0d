import type { RecordOf } from '@triada/domain/sync/record-registry';
import type { ExerciseSet, Workout } from '@triada/domain/workouts/records';
import { orderBy, uniqBy } from 'es-toolkit/array';
import { selectJsonRows, type LocalDatabase } from '../../db/local-database';
import { useLocalQuery } from '../../sync/record-queries';
import type { RecordFilter } from '../../sync/record-store';

export type UsualWorkout = Pick<Workout, 'activity' | 'minutes'>;

const RECENT_WORKOUT_COUNT = 40;
export const DEFAULT_WORKOUT: UsualWorkout = { activity: 'walking', minutes: 30 };

interface ExerciseSession {
  date: string;
  sets: ExerciseSet[];
}

/** Lists workouts, newest first. */
export function useWorkouts(filter: RecordFilter): RecordOf<'workout'>[] | undefined {
  return useLocalQuery({
    key: ['workouts', filter],
    recordTypes: ['workout'],
    load: async ({ store }) =>
      orderBy(await store.listRecords('workout', filter), ['date', 'startedAt'], ['desc']),
  });
}

export function useRecentWorkouts(): RecordOf<'workout'>[] | undefined {
  return useWorkouts({ limit: RECENT_WORKOUT_COUNT });
}

/** Lists the activities that the user logged recently, newest first, each with its last duration. */
export function useUsualWorkouts(): UsualWorkout[] | undefined {
  const loggedWorkouts = useRecentWorkouts()?.filter((workout) => workout.source === undefined);
  return loggedWorkouts && uniqBy([...loggedWorkouts, DEFAULT_WORKOUT], ({ activity }) => activity);
}

/** Lists the sessions of one exercise, newest first. With no `startedBefore`, lists all of them. */
export function listExerciseSessions(
  database: LocalDatabase,
  exerciseId: string,
  startedBefore?: string,
): Promise<ExerciseSession[]> {
  // The `instr` test spares SQLite from parsing the workouts that lack the exercise.
  return selectJsonRows(
    database,
    `select json_object('date', date, 'sets', exercise.value -> 'sets') as json
    from records, json_each(records.data, '$.exercises') as exercise
    where records.type = 'workout' and instr(records.data, ?1) and exercise.value ->> 'exerciseId' = ?1
      and (?2 is null or records.data ->> 'startedAt' < ?2)
    order by date desc, records.data ->> 'startedAt' desc`,
    [exerciseId, startedBefore ?? null],
  );
}

export function useExerciseSessions(
  exerciseId: string,
  startedBefore?: string,
): ExerciseSession[] | undefined {
  return useLocalQuery({
    key: ['exerciseSessions', exerciseId, startedBefore],
    recordTypes: ['workout'],
    load: ({ database }) => listExerciseSessions(database, exerciseId, startedBefore),
  });
}

export function listSessionSets(sessions: readonly ExerciseSession[]): ExerciseSet[] {
  return sessions.flatMap((session) => session.sets);
}
