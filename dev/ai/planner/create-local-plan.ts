import { enforcePlanRules } from '@triada/domain/meal-plans/enforce-rules';
import {
  buildPlanRequest,
  buildPlanRules,
  type PlanInputs,
  type PlanRules,
} from '@triada/domain/meal-plans/plan-rules';
import type { MealPlan } from '@triada/domain/meal-plans/records';
import { planMeals } from './plan-meals';

/** Runs the server's steps around the local planner, with no server or database. */
export function createLocalPlan(inputs: PlanInputs, seed = 1): { plan: MealPlan; rules: PlanRules } {
  const rules = buildPlanRules(inputs);
  const proposal = planMeals(buildPlanRequest(inputs, rules, seed));
  return { rules, plan: enforcePlanRules(proposal, rules, inputs.locale, new Date()) };
}
