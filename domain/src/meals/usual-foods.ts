import { minBy, orderBy } from 'es-toolkit/array';
import type { FoodMeal } from '../foods/food';
import { addDays, getEpochDay, type LocalDateTime } from '../time/calendar';
import type { MealItem, MealLog } from './records';

type PastMeal = Pick<MealLog, 'date' | 'time' | 'items'>;

const MINUTES_PER_DAY = 1440;
/** Meals within this many minutes of each other count as the same time of day. */
const SAME_MEAL_MINUTES = 180;
const RECENCY_HALF_LIFE_DAYS = 14;

function getMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

function getMinutesApart(firstTime: string, secondTime: string): number {
  const minutes = Math.abs(getMinuteOfDay(firstTime) - getMinuteOfDay(secondTime));
  return Math.min(minutes, MINUTES_PER_DAY - minutes);
}

function listMealsNearTime<Meal extends PastMeal>(meals: readonly Meal[], time: string): Meal[] {
  return meals.filter((meal) => getMinutesApart(meal.time, time) <= SAME_MEAL_MINUTES);
}

export function getMealAtTime(time: string): FoodMeal {
  if (time >= '04:00' && time < '11:00') return 'breakfast';
  if (time >= '12:00' && time < '16:30') return 'lunch';
  return time >= '18:00' && time < '23:00' ? 'dinner' : 'snack';
}

/** Identifies the food of an item across meals. */
export function getItemFoodKey(item: MealItem): string {
  return item.foodId ?? item.name.en;
}

/** Lists the foods eaten around `time`, most frequent and recent first, each with its latest portion. */
export function listUsualItems(meals: readonly PastMeal[], { date, time }: LocalDateTime): MealItem[] {
  const usageByFood = new Map<string, { item: MealItem; score: number }>();
  for (const meal of orderBy(listMealsNearTime(meals, time), ['date'], ['desc'])) {
    const ageDays = Math.abs(getEpochDay(date) - getEpochDay(meal.date));
    for (const item of meal.items) {
      const usage = usageByFood.get(getItemFoodKey(item)) ?? { item, score: 0 };
      usage.score += 0.5 ** (ageDays / RECENCY_HALF_LIFE_DAYS);
      usageByFood.set(getItemFoodKey(item), usage);
    }
  }
  return orderBy([...usageByFood.values()], ['score'], ['desc']).map((usage) => usage.item);
}

/** Finds the meal of the day before `date` that was closest to `time`. */
export function findPreviousDayMeal<Meal extends PastMeal>(
  meals: readonly Meal[],
  { date, time }: LocalDateTime,
): Meal | undefined {
  const previousDate = addDays(date, -1);
  const candidates = listMealsNearTime(meals, time).filter((meal) => meal.date === previousDate);
  return minBy(candidates, (meal) => getMinutesApart(meal.time, time));
}
