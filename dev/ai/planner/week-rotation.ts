import type { Food } from '@triada/domain/foods/food';
import { PLAN_DAY_COUNT, type MealName } from '@triada/domain/meal-plans/plan-shape';
import { partition, range } from 'es-toolkit';
import { isTreat } from './food-roles';
import type { OwnMeal } from './own-meals';

/** Day indexes in the order in which own meals take them. They differ by meal, so that every day gets some. */
const DAY_ORDERS: Record<MealName, number[]> = {
  breakfast: [0, 2, 4, 6, 1, 3, 5],
  lunch: [0, 1, 3, 5, 2, 6, 4],
  dinner: [1, 3, 4, 6, 0, 5, 2],
  snack: [0, 2, 3, 5, 1, 4, 6],
};

const MAX_REPEAT_COUNT = 4;
const MAX_TREAT_REPEAT_COUNT = 2;
/** These name no food in particular, so on most days a particular one replaces them. */
const GENERIC_FOOD_IDS = ['fruit', 'vegetables'];

/** Returns the user's own foods for `name` on each day. A day with none is left to the menus. */
export function rotateOwnMeals(allOwnMeals: readonly OwnMeal[], name: MealName): Food[][] {
  const [occasionalMeals, regularMeals] = partition(
    allOwnMeals.filter((meal) => meal.name === name),
    (meal) => meal.occasion !== undefined,
  );
  const mealsByDay = new Map<number, OwnMeal>();
  const listFreeDays = (): number[] => DAY_ORDERS[name].filter((dayIndex) => !mealsByDay.has(dayIndex));

  for (const meal of occasionalMeals) {
    const freeDays = listFreeDays();
    const dayIndex = freeDays.find((freeDay) => freeDay === meal.occasion?.dayIndex) ?? freeDays.at(-1);
    if (dayIndex !== undefined) mealsByDay.set(dayIndex, meal);
  }

  // One day stays free for something new, unless each own meal needs its own.
  const dayCount = Math.max(
    Math.min(regularMeals.length * MAX_REPEAT_COUNT, PLAN_DAY_COUNT - 1),
    regularMeals.length,
  );
  const regularDays = listFreeDays()
    .slice(0, dayCount)
    .sort((first, second) => first - second);
  const dailyDrinks = regularMeals
    .flatMap(({ foods }) => foods)
    .filter((food) => food.group === 'drink' && !isTreat(food) && food.serving.kcal < 100);

  return range(PLAN_DAY_COUNT).map((dayIndex) => {
    const position = regularDays.indexOf(dayIndex);
    const foods = regularMeals[position % regularMeals.length]?.foods;
    if (position === -1 || !foods) return mealsByDay.get(dayIndex)?.foods ?? dailyDrinks.slice(0, 1);

    const repeatIndex = Math.floor(position / regularMeals.length);
    const hasTreats = repeatIndex % (MAX_REPEAT_COUNT / MAX_TREAT_REPEAT_COUNT) === 0;
    return foods.filter(
      (food) => (hasTreats || !isTreat(food)) && (repeatIndex === 0 || !GENERIC_FOOD_IDS.includes(food.id)),
    );
  });
}
