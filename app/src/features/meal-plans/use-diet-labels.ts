import {
  ALLERGIES,
  DIET_STYLES,
  INTOLERANCES,
  MATERNAL_STATES,
  type Diet,
} from '@triada/domain/profile/records';
import { useStrings } from '../../i18n/strings';
import { profileStrings } from '../profile/strings';
import { mealPlanStrings } from './strings';

/** Returns a short label for each flag that is set: "Sin lactosa", "Vegana". */
export function useDietLabels(diet: Diet): string[] {
  const t = useStrings(mealPlanStrings);
  const tProfile = useStrings(profileStrings);
  return [
    ...MATERNAL_STATES.filter((flag) => diet[flag]).map((flag) => t(`maternal.${flag}`)),
    ...DIET_STYLES.filter((flag) => diet[flag]).map((flag) => tProfile(`diet.${flag}`)),
    ...[...ALLERGIES, ...INTOLERANCES]
      .filter((flag) => diet[flag])
      .map((flag) => t('without', { food: tProfile(`diet.${flag}`).toLowerCase() })),
  ];
}
