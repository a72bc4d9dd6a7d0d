import { pickBy } from 'es-toolkit/object';
import type { Food } from '../foods/food';
import { findFood } from '../foods/foods';
import { getForbiddenTags, isFoodAllowed } from '../foods/restrictions';
import { findFoodMentions } from '../meals/parser/mentions';
import type { MealItem } from '../meals/records';
import type { Diet, Profile } from '../profile/records';
import { isAvoided, type Avoidance } from './routine/avoidances';
import { readRestrictions } from './routine/read-routine';

/** What a user must not be given, from the profile and the routine text together. */
export interface FoodRestrictions {
  /** Only the flags that are set. */
  diet: Diet;
  avoidances: Avoidance[];
  precautions: Avoidance[];
  allowsFood: (food: Food) => boolean;
  allowsItem: (item: MealItem) => boolean;
}

export function buildFoodRestrictions(
  profile: Pick<Profile, 'routineText' | 'locale'>,
  profileDiet: Diet,
  stated = readRestrictions(profile),
): FoodRestrictions {
  const diet: Diet = { ...pickBy(profileDiet, (value) => value === true), ...stated.diet };
  const { gluten, pregnant, breastfeeding } = diet;

  // No exception in the text lifts these.
  const strictTags = getForbiddenTags({ ...profileDiet, gluten, pregnant, breastfeeding });
  const exclusions = [...stated.avoidances, ...stated.precautions];
  const allergies = stated.avoidances.filter(({ isAllergy }) => isAllergy);

  const dietTags = getForbiddenTags(stated.diet);
  for (const tag of stated.allowedTags) dietTags.delete(tag);
  const allTags = new Set([...strictTags, ...dietTags, ...exclusions.flatMap(({ tags }) => tags)]);

  function allowsFood(food: Food): boolean {
    if (!isFoodAllowed(food, strictTags)) return false;
    if (stated.allowedFoodIds.includes(food.id))
      return !allergies.some((allergy) => isAvoided(food, allergy));
    return isFoodAllowed(food, dietTags) && !exclusions.some((exclusion) => isAvoided(food, exclusion));
  }

  function allowsItem(item: MealItem): boolean {
    const food = findFood(item.foodId ?? '');
    if (food) return allowsFood(food) && isFoodAllowed(item, strictTags);

    // A food from a newer table has its tags. The ingredients of an estimate are unknown.
    const hasAllowedTags = item.isEstimate
      ? !stated.hasAllergy && allTags.size === 0
      : isFoodAllowed(item, allTags);
    return (
      hasAllowedTags &&
      findFoodMentions(item.name[profile.locale], profile.locale).every((mention) => allowsFood(mention.food))
    );
  }

  return { diet, avoidances: stated.avoidances, precautions: stated.precautions, allowsFood, allowsItem };
}
