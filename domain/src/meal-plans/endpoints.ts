import { defineEndpoint } from '../api/endpoint';
import { mealPlanSchema } from './records';

/** Makes a plan from the user's synced profile, diet and weight. The caller saves it as the `mealPlan` record. */
export const createMealPlanEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/meal-plans',
  output: mealPlanSchema,
  errors: { profile_incomplete: 409 },
});
