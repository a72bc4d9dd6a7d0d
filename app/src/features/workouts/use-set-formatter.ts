import { convertFromMetric } from '@triada/domain/profile/units';
import type { ExerciseSet } from '@triada/domain/workouts/records';
import { useStrings } from '../../i18n/strings';
import { useDisplayUnits } from '../profile/profile-context';
import { exerciseStrings } from './exercise-strings';

/** Plates come in steps of 1.25 kg. */
export const LOAD_DECIMAL_COUNT = 2;

/** Returns a function that formats a set as "60 kg × 8", as "60 × 8" if compact, or as "8 reps" with no load. */
export function useSetFormatter(style: 'full' | 'compact' = 'full'): (set: ExerciseSet) => string {
  const t = useStrings(exerciseStrings);
  const { weight } = useDisplayUnits();
  const unitSuffix = style === 'full' ? ` ${weight.symbol}` : '';

  return ({ reps, loadKg }) =>
    loadKg
      ? `${convertFromMetric(loadKg, weight, LOAD_DECIMAL_COUNT)}${unitSuffix} × ${reps}`
      : t('repCount', { count: reps });
}
