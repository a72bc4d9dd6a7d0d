import { isAmbassadorPlan, planSchema, type Plan } from '@triada/domain/subscriptions/plans';
import { z } from 'zod';

/** Who a group of plans is for. It is also the Subscription screen's search parameter. */
export const audienceSchema = z.enum(['member', 'ambassador']);
export type Audience = z.infer<typeof audienceSchema>;

export const DEFAULT_PLANS: Record<Audience, Plan> = { member: 'member_monthly', ambassador: 'amb_basic' };

export function getAudience(plan: Plan): Audience {
  return isAmbassadorPlan(plan) ? 'ambassador' : 'member';
}

export function listPlans(audience: Audience): Plan[] {
  return planSchema.options.filter((plan) => getAudience(plan) === audience);
}
