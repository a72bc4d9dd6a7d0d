import { MEAL_PLAN_ID } from '@triada/domain/meal-plans/records';
import { buildCreate } from '@triada/domain/sync/changes';
import type { Change } from '@triada/domain/sync/protocol';
import { createLocalPlan } from '../ai/planner/create-local-plan';
import type { Persona } from './personas';

export function buildMealPlanChange({ profile, diet, endWeightKg }: Persona): Change {
  const { plan } = createLocalPlan({
    ...profile,
    diet,
    weightKg: endWeightKg,
    currentYear: new Date().getUTCFullYear(),
  });
  return buildCreate('mealPlan', MEAL_PLAN_ID, plan);
}
