import type { Food, FoodGroup } from '@triada/domain/foods/food';
import { getFoods } from '@triada/domain/foods/foods';
import { MAIN_MEAL_NAMES, type MealName } from '@triada/domain/meal-plans/plan-shape';
import { getNameTerms } from '@triada/domain/meals/parser/food-names';
import { findFoodMentions } from '@triada/domain/meals/parser/mentions';
import type { UsualMeal } from '@triada/domain/meal-plans/routine/usual-meals';
import { maxBy, uniq } from 'es-toolkit';
import { hasRole, includesRole } from './food-roles';

export type OwnMeal = UsualMeal & { name: MealName };

const MAX_OWN_FOOD_COUNT = 5;
const UNPLANNED_GROUPS: readonly FoodGroup[] = ['alcohol', 'ingredient'];
const UNPLANNED_FOOD_IDS = ['water', 'salt'];
const FILLING_GROUPS: readonly FoodGroup[] = ['meat', 'seafood', 'egg', 'plantProtein', 'legume'];
const SUBSTITUTED_GROUPS: readonly FoodGroup[] = [
  'dish',
  'soup',
  'legume',
  'starch',
  'tortilla',
  'bread',
  'cereal',
  'drink',
  'milk',
];

/** Finds an allowed food of the same kind: a bean taco for a steak taco, gluten-free toast for toast. */
function findSubstitute(food: Food, isAllowed: (food: Food) => boolean): Food | undefined {
  if (!SUBSTITUTED_GROUPS.includes(food.group)) return undefined;
  const listKeys = ({ name }: Food): string[] => getNameTerms(name.es).map(({ key }) => key);
  const keys = listKeys(food);
  const candidates = getFoods().filter(
    (other) => other.group === food.group && isAllowed(other) && listKeys(other)[0] === keys[0],
  );
  return maxBy(candidates, (other) => listKeys(other).filter((key) => keys.includes(key)).length);
}

/** Finds the allowed food that a dish is named after: the chickpeas of a chickpea curry. */
function findFilling(food: Food, isAllowed: (food: Food) => boolean): Food | undefined {
  if (food.group !== 'dish' && food.group !== 'stew') return undefined;
  return getNameTerms(food.name.en)
    .flatMap(({ text }) => findFoodMentions(text, 'en'))
    .find(
      (mention) =>
        !mention.isApproximate && FILLING_GROUPS.includes(mention.food.group) && isAllowed(mention.food),
    )?.food;
}

/** Splits a list of foods so that each part has one main food at most. */
function splitAtMainFoods(meal: UsualMeal): UsualMeal[] {
  const parts: Food[][] = [];
  for (const food of meal.foods) {
    const part = parts.at(-1);
    const fitsPart =
      part && part.length < MAX_OWN_FOOD_COUNT && !(hasRole(food, 'main') && includesRole(part, 'main'));
    if (fitsPart) part.push(food);
    else parts.push([food]);
  }
  return parts.map((foods) => ({ ...meal, foods }));
}

function findLeadFood(foods: readonly Food[]): Food | undefined {
  return (
    foods.find((food) => hasRole(food, 'main')) ?? foods.find((food) => hasRole(food, 'base')) ?? foods[0]
  );
}

/** Guesses the meal of foods that the text gives none, from the order of the text and when they are usually eaten. */
function inferMealName(
  foods: readonly Food[],
  previousName: MealName | undefined,
  filledNames: readonly MealName[],
  mealNames: readonly MealName[],
): MealName {
  const suitableNames = findLeadFood(foods)?.meals ?? [];
  const candidates = MAIN_MEAL_NAMES.filter(
    (name) => mealNames.includes(name) && suitableNames.includes(name),
  );
  if (!includesRole(foods, 'main', 'base', 'savory') && suitableNames.includes('snack'))
    return (previousName ?? 'breakfast') === 'breakfast' &&
      candidates.includes('breakfast') &&
      foods[0]?.group !== 'nuts'
      ? 'breakfast'
      : 'snack';

  const previousIndex = MAIN_MEAL_NAMES.findIndex((name) => name === previousName);
  const openNames = candidates.filter((name) => !filledNames.includes(name));
  return (
    openNames.find((name) => MAIN_MEAL_NAMES.indexOf(name) >= previousIndex) ??
    openNames[0] ??
    candidates.find((name) => name === previousName) ??
    candidates[0] ??
    'snack'
  );
}

/** Turns the routine's meals into ones that can be planned: allowed foods, one main food, and one of `mealNames`. */
export function listOwnMeals(
  usualMeals: readonly UsualMeal[],
  mealNames: readonly MealName[],
  isAllowed: (food: Food) => boolean,
): OwnMeal[] {
  const parts = usualMeals.flatMap((meal) => {
    const foods = meal.foods
      .filter((food) => !UNPLANNED_GROUPS.includes(food.group) && !UNPLANNED_FOOD_IDS.includes(food.id))
      .flatMap((food) =>
        isAllowed(food) ? food : (findSubstitute(food, isAllowed) ?? findFilling(food, isAllowed) ?? []),
      );
    return splitAtMainFoods({ ...meal, foods: uniq(foods) });
  });

  const ownMeals: OwnMeal[] = [];
  for (const part of parts) {
    const previous = ownMeals.at(-1);
    const filledNames = [...parts, ...ownMeals].flatMap(({ name, foods }) =>
      name && includesRole(foods, 'main', 'base') ? name : [],
    );
    const statedName = mealNames.find((name) => name === part.name);

    // "Eggs, toast, coffee" is one meal.
    const isSideOfPrevious =
      previous !== undefined &&
      part.name === undefined &&
      part.occasion === previous.occasion &&
      part.foods.length === 1 &&
      previous.foods.length < MAX_OWN_FOOD_COUNT &&
      part.foods.every(
        (food) =>
          !hasRole(food, 'main') &&
          !['cereal', 'soup'].includes(food.group) &&
          food.meals.includes(previous.name),
      );
    if (isSideOfPrevious) previous.foods = uniq([...previous.foods, ...part.foods]);
    else
      ownMeals.push({
        ...part,
        name: statedName ?? inferMealName(part.foods, previous?.name, filledNames, mealNames),
      });
  }
  return ownMeals;
}
