import {
  buildPlanRules,
  findPlanFault,
  type PlanFault,
  type PlanRules,
} from '@triada/domain/meal-plans/plan-rules';
import { MEAL_PLAN_ID, type MealPlan } from '@triada/domain/meal-plans/records';
import { DIET_ID } from '@triada/domain/profile/records';
import { useMemo } from 'react';
import { useRecord } from '../../sync/record-queries';
import { useToday } from '../../time/clock';
import { useWeightKg } from '../meals/use-energy-target';
import { useProfile } from '../profile/profile-context';
import { useStatedRestrictions } from './use-stated-restrictions';

export interface CheckedPlan {
  status: 'ready';
  plan: MealPlan;
  rules: PlanRules;
  fault: PlanFault | null;
}

type MealPlanState = CheckedPlan | { status: 'loading' | 'noWeight' | 'noPlan' };

/** Returns the stored plan, checked against the profile as it is on this device now. */
export function useMealPlan(): MealPlanState {
  const profile = useProfile();
  const stated = useStatedRestrictions();
  const today = useToday();
  const weightKg = useWeightKg(today);
  const diet = useRecord('diet', DIET_ID);
  const plan = useRecord('mealPlan', MEAL_PLAN_ID);

  return useMemo(() => {
    if (weightKg === undefined || diet === undefined || plan === undefined) return { status: 'loading' };
    if (weightKg === null) return { status: 'noWeight' };
    if (plan === null) return { status: 'noPlan' };
    const rules = buildPlanRules(
      {
        ...profile,
        diet: diet ?? {},
        weightKg,
        currentYear: Number(today.slice(0, 4)),
      },
      stated,
    );
    return { status: 'ready', plan, rules, fault: findPlanFault(plan, rules) };
  }, [profile, stated, today, weightKg, diet, plan]);
}
