import {
  CATALOG_EXERCISES,
  convertCustomExercise,
  createExerciseSearch,
} from '@triada/domain/workouts/exercise-search';
import type { Exercise, MuscleGroup } from '@triada/domain/workouts/records';
import { partition } from 'es-toolkit/array';
import { useMemo } from 'react';
import { useStrings } from '../../../i18n/strings';
import { useRecords } from '../../../sync/record-queries';
import { muscleStrings } from '../muscle-strings';
import { useRecentWorkouts } from '../workout-queries';

export interface ExerciseFilter {
  query: string;
  muscleGroup?: MuscleGroup;
}

export interface ExerciseOption {
  exercise: Exercise;
  isCustom: boolean;
  isRecent: boolean;
}

/** Lists the custom and catalog exercises that match `filter`, recently used ones first. */
export function useExerciseOptions({ query, muscleGroup }: ExerciseFilter): ExerciseOption[] {
  const t = useStrings(muscleStrings);
  const customExercises = useRecords('customExercise');
  const recentWorkouts = useRecentWorkouts() ?? [];
  const searchExercises = useMemo(() => {
    const exercises = [...(customExercises ?? []).map(convertCustomExercise), ...CATALOG_EXERCISES];
    return createExerciseSearch(exercises, (group) => t(`muscle.${group}`));
  }, [customExercises, t]);

  const customIds = new Set(customExercises?.map(({ id }) => id));
  const recentIds = new Set(
    recentWorkouts.flatMap(({ exercises = [] }) => exercises.map(({ exerciseId }) => exerciseId)),
  );
  const options = searchExercises(query)
    .filter((exercise) => muscleGroup === undefined || exercise.muscleGroup === muscleGroup)
    .map((exercise) => ({
      exercise,
      isCustom: customIds.has(exercise.exerciseId),
      isRecent: recentIds.has(exercise.exerciseId),
    }));
  return partition(options, (option) => option.isRecent).flat();
}
