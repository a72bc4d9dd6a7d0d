import {
  formatDayMinutes,
  getMinutesUntil,
  MINUTES_PER_HOUR,
  parseDayMinutes,
} from '@triada/domain/meal-plans/day-minutes';
import { MAIN_MEAL_NAMES, type MealName } from '@triada/domain/meal-plans/plan-shape';
import type { Routine } from '@triada/domain/meal-plans/routine/read-routine';
import type { Country } from '@triada/domain/profile/country';
import { clamp, maxBy, sortBy, sumBy, uniqBy } from 'es-toolkit';

export interface MealSlot {
  name: MealName;
  time: string;
  kcal: number;
}

interface TimedMeal {
  name: MealName;
  /** Since waking. */
  hours: number;
}

/** The customary clock hour of each meal, and its weight in the day's energy. */
const CUSTOMS = {
  MX: { lunchHour: 14.5, dinnerHour: 20.5, weights: { breakfast: 28, lunch: 38, dinner: 24, snack: 10 } },
  US: { lunchHour: 12.5, dinnerHour: 19, weights: { breakfast: 26, lunch: 31, dinner: 33, snack: 10 } },
};

const BREAKFAST_HOURS = 0.75;
const LUNCH_HOURS = { min: 5, max: 8 };
const DINNER_HOURS = { min: 11, max: 14 };
const MIN_GAP_HOURS = 3;
/** A day gets one snack, and one more from each of these targets up. */
const EXTRA_SNACK_KCAL = [1800, 2900];

function roundToQuarter(hours: number): number {
  return Math.round(hours * 4) / 4;
}

function timeMainMeals({ wakeTime, mealTimes, skippedMeals }: Routine, country: Country): TimedMeal[] {
  const wakeMinutes = parseDayMinutes(wakeTime);
  const wakeHour = wakeMinutes / MINUTES_PER_HOUR;
  const [statedBreakfast, statedLunch, statedDinner] = MAIN_MEAL_NAMES.map((name) => {
    const time = mealTimes[name];
    return time === undefined
      ? undefined
      : getMinutesUntil(wakeMinutes, parseDayMinutes(time)) / MINUTES_PER_HOUR;
  });
  const alignToClock = (hours: number): number => roundToQuarter(wakeHour + hours) - wakeHour;

  const { lunchHour, dinnerHour } = CUSTOMS[country];
  const breakfast = statedBreakfast ?? alignToClock(BREAKFAST_HOURS);
  const usualLunch = Math.max(
    clamp(lunchHour - wakeHour, LUNCH_HOURS.min, LUNCH_HOURS.max),
    breakfast + MIN_GAP_HOURS,
  );
  const lunch = statedLunch ?? alignToClock(Math.min(usualLunch, (statedDinner ?? Infinity) - MIN_GAP_HOURS));
  const usualDinner = clamp(dinnerHour - wakeHour, DINNER_HOURS.min, DINNER_HOURS.max);
  const hours = {
    breakfast,
    lunch,
    dinner: statedDinner ?? alignToClock(Math.max(usualDinner, lunch + MIN_GAP_HOURS + 1)),
  };

  const names = MAIN_MEAL_NAMES.filter((name) => !skippedMeals.includes(name));
  const meals = (names.length === 0 ? MAIN_MEAL_NAMES : names).map((name) => ({ name, hours: hours[name] }));
  return sortBy(
    uniqBy(meals, (meal) => meal.hours),
    ['hours'],
  );
}

/** Adds a snack in the middle of the longest gap, or after the last meal if no gap is long enough. */
function addSnack(meals: readonly TimedMeal[]): TimedMeal[] {
  const gaps = meals.map(({ hours }, index) => ({
    start: hours,
    length: (meals[index + 1]?.hours ?? hours + MIN_GAP_HOURS + 1) - hours,
  }));
  const { start, length } = maxBy(gaps, (gap) => gap.length) ?? { start: 0, length: 0 };
  return sortBy<TimedMeal>(
    [...meals, { name: 'snack', hours: start + roundToQuarter(length / 2) }],
    ['hours'],
  );
}

/** Returns the meals of a day in order from waking, each with its part of `targetKcal`. */
export function buildSchedule(routine: Routine, country: Country, targetKcal: number): MealSlot[] {
  let meals = timeMainMeals(routine, country);
  const snackCount =
    1 +
    EXTRA_SNACK_KCAL.filter((kcal) => (targetKcal * MAIN_MEAL_NAMES.length) / meals.length >= kcal).length;
  for (let count = 0; count < snackCount; count += 1) meals = addSnack(meals);

  const { weights } = CUSTOMS[country];
  const totalWeight = sumBy(meals, ({ name }) => weights[name]);
  return meals.map(({ name, hours }) => ({
    name,
    time: formatDayMinutes(Math.round(parseDayMinutes(routine.wakeTime) + hours * MINUTES_PER_HOUR)),
    kcal: (targetKcal * weights[name]) / totalWeight,
  }));
}
