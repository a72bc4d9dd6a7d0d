export const WEEKDAYS = [
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
  'sunday',
] as const;
export type Weekday = (typeof WEEKDAYS)[number];

export function getWeekday(date: string): Weekday {
  return WEEKDAYS.at(new Date(date).getUTCDay() - 1) ?? 'monday';
}

export const PLAN_DAY_COUNT = WEEKDAYS.length;
export const MAX_MEALS_PER_DAY = 7;
export const MAX_ITEMS_PER_PLANNED_MEAL = 10;

/** `lunch` is the midday meal, which in Mexico is the comida. */
export const MAIN_MEAL_NAMES = ['breakfast', 'lunch', 'dinner'] as const;
export const MEAL_NAMES = [...MAIN_MEAL_NAMES, 'snack'] as const;
export type MealName = (typeof MEAL_NAMES)[number];
