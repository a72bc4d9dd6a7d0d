import { getFoods } from '../foods/foods';
import { computeEnergyTarget, MIN_TARGET_KCAL, type EnergyInputs, type EnergyTarget } from '../meals/energy';
import type { Diet, Profile } from '../profile/records';
import { buildFoodRestrictions, type FoodRestrictions } from './food-restrictions';
import type { PlanRequest } from './plan-meals-method';
import { WEEKDAYS } from './plan-shape';
import { sumDayKcal, type MealPlan } from './records';
import type { StatedRestrictions } from './routine/stated-restrictions';

const KCAL_TOLERANCE = 0.05;

export interface PlanInputs
  extends EnergyInputs, Pick<Profile, 'locale' | 'country' | 'wakeTime' | 'routineText'> {
  diet: Diet;
}

/** What every plan of one user must satisfy. The server and the device derive it alike. */
export interface PlanRules extends FoodRestrictions {
  target: EnergyTarget;
  /** The range of each day of a new plan: near the target, and within the floor and the deficit caps. */
  minKcal: number;
  maxKcal: number;
  /** A stored plan fails under this. It allows for daily changes of weight, except at the floor. */
  minStoredKcal: number;
}

export function buildPlanRules(inputs: PlanInputs, stated?: StatedRestrictions): PlanRules {
  const restrictions = buildFoodRestrictions(inputs, inputs.diet, stated);
  const { diet } = restrictions;
  const target = computeEnergyTarget({ ...inputs, diet });
  // The target for losing weight is the lowest intake that the safety limits allow.
  const minSafeKcal = computeEnergyTarget({ ...inputs, diet, goal: 'lose' }).kcal;

  return {
    ...restrictions,
    target,
    minKcal: Math.max(Math.ceil(target.kcal * (1 - KCAL_TOLERANCE)), minSafeKcal),
    maxKcal: Math.floor(target.kcal * (1 + KCAL_TOLERANCE)),
    minStoredKcal: Math.max(minSafeKcal * (1 - KCAL_TOLERANCE), MIN_TARGET_KCAL[inputs.sex]),
  };
}

/** The request holds no name, age, height or weight. */
export function buildPlanRequest(
  { locale, country, wakeTime, routineText }: PlanInputs,
  { diet, allowsFood, target, minKcal, maxKcal }: PlanRules,
  seed: number,
): PlanRequest {
  return {
    locale,
    country,
    wakeTime,
    routineText,
    diet,
    forbiddenFoodIds: getFoods().flatMap((food) => (allowsFood(food) ? [] : food.id)),
    target: { kcal: target.kcal, minKcal, maxKcal, proteinG: target.proteinG },
    seed,
  };
}

export type PlanFault = 'forbiddenFood' | 'tooFewKcal';

/** Checks a stored plan against the user's current rules. */
export function findPlanFault(
  plan: MealPlan,
  rules: Pick<PlanRules, 'allowsItem' | 'minStoredKcal'>,
): PlanFault | null {
  const days = WEEKDAYS.map((weekday) => plan[weekday]);
  if (!days.flat().every((meal) => meal.items.every(rules.allowsItem))) return 'forbiddenFood';
  return days.some((day) => sumDayKcal(day) < rules.minStoredKcal) ? 'tooFewKcal' : null;
}
