import { z } from 'zod';

/** In ascending order of price. Each value is also the plan's product id in both stores. */
export const planSchema = z.enum(['member_monthly', 'amb_basic', 'amb_elite', 'amb_premium']);
export type Plan = z.infer<typeof planSchema>;

/** How many linked clients each plan covers. */
export const PLAN_SEAT_COUNTS: Record<Plan, number> = {
  member_monthly: 0,
  amb_basic: 50,
  amb_elite: 150,
  amb_premium: 500,
};

export function isAmbassadorPlan(plan: Plan): boolean {
  return PLAN_SEAT_COUNTS[plan] > 0;
}

export function isUpgrade(currentPlan: Plan, newPlan: Plan): boolean {
  return PLAN_SEAT_COUNTS[newPlan] > PLAN_SEAT_COUNTS[currentPlan];
}
