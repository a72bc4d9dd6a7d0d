export const PLAN_DAY_COUNT = 7;
export const MAX_MEALS_PER_DAY = 7;
export const MAX_ITEMS_PER_PLANNED_MEAL = 10;

/** `lunch` is the midday meal, which in Mexico is the comida. */
export const MEAL_NAMES = ['breakfast', 'lunch', 'dinner', 'snack'] as const;
export type MealName = (typeof MEAL_NAMES)[number];
