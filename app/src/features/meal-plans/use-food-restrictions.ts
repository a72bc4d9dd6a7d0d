import { buildFoodRestrictions, type FoodRestrictions } from '@triada/domain/meal-plans/food-restrictions';
import { DIET_ID } from '@triada/domain/profile/records';
import { useRecord } from '../../sync/record-queries';
import { useProfile } from '../profile/profile-context';
import { useStatedRestrictions } from './use-stated-restrictions';

/** Returns what the user must not be offered, or undefined while loading. */
export function useFoodRestrictions(): FoodRestrictions | undefined {
  const profile = useProfile();
  const stated = useStatedRestrictions();
  const diet = useRecord('diet', DIET_ID);
  return diet === undefined ? undefined : buildFoodRestrictions(profile, diet ?? {}, stated);
}
