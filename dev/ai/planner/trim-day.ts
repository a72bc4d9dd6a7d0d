import type { Food } from '@triada/domain/foods/food';
import { listServableItems } from '@triada/domain/meal-plans/portions';
import { maxBy, sumBy } from 'es-toolkit';
import type { DraftMeal } from './solve-portions';

/** The smallest portions may fill this much of the target, which leaves the solver room to choose. */
const MAX_FILLED_FRACTION = 0.95;

/** Removes sides until the day can fit a low target, and the user's own only when no other is left. */
export function trimDay(meals: DraftMeal[], ownFoods: readonly Food[], targetKcal: number): DraftMeal[] {
  const getMinKcal = (food: Food): number => listServableItems(food, targetKcal)[0]?.kcal ?? 0;
  const sumMinKcal = (meal: DraftMeal): number => sumBy(meal.foods, getMinKcal);
  if (sumBy(meals, sumMinKcal) <= targetKcal * MAX_FILLED_FRACTION) return meals;

  const sides = meals.flatMap((meal) => meal.foods.slice(1).map((food) => ({ meal, food })));
  const addedSides = sides.filter(({ food }) => !ownFoods.includes(food) && food.group !== 'vegetable');
  const removal = maxBy(
    addedSides.length > 0 ? addedSides : sides,
    ({ meal, food }) => (getMinKcal(food) * sumMinKcal(meal)) / meal.kcal,
  );
  if (!removal) return meals;

  const foods = removal.meal.foods.filter((food) => food !== removal.food);
  return trimDay(
    meals.map((meal) => (meal === removal.meal ? { ...meal, foods } : meal)),
    ownFoods,
    targetKcal,
  );
}
