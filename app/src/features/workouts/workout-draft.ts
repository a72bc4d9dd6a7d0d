import type { WorkoutFormValues } from '@triada/domain/workouts/workout-form';
import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import type { StoredValue } from '../../db/key-value-store';
import { useSession } from '../../sync/session-context';

export const WORKOUT_DRAFT_KEY = 'workout';

/** Gives other screens the draft that the new-workout form keeps. `hasExercises` updates on focus. */
export function useWorkoutDraft(): { draft: StoredValue<WorkoutFormValues>; hasExercises: boolean } {
  const { keyValues } = useSession();
  const draft = useMemo(
    () => keyValues.getEntry<WorkoutFormValues>(`draft:${WORKOUT_DRAFT_KEY}`),
    [keyValues],
  );
  const [hasExercises, setHasExercises] = useState(false);
  useFocusEffect(useCallback(() => setHasExercises((draft.get()?.exercises.length ?? 0) > 0), [draft]));
  return { draft, hasExercises };
}
