import { createMealPlanEndpoint } from '@triada/domain/meal-plans/endpoints';
import { MEAL_PLAN_ID, type MealPlan } from '@triada/domain/meal-plans/records';
import { buildCreate } from '@triada/domain/sync/changes';
import type { Session } from '../../sync/session';
import { callAiEndpoint } from '../ai/call-ai-endpoint';

/** Requests a plan and saves it. The previous plan stays if the request fails or is cancelled. */
export async function createPlan(session: Session, signal: AbortSignal): Promise<MealPlan> {
  const plan = await callAiEndpoint(session, createMealPlanEndpoint, { signal });
  await session.store.saveChanges([buildCreate('mealPlan', MEAL_PLAN_ID, plan)]);
  return plan;
}
