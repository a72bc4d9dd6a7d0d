import { randomInt, randomUUID } from 'node:crypto';
import { createEndpointError } from '@triada/domain/api/api-error';
import { createMealPlanEndpoint } from '@triada/domain/meal-plans/endpoints';
import { enforcePlanRules } from '@triada/domain/meal-plans/enforce-rules';
import {
  buildPlanRequest,
  buildPlanRules,
  findPlanFault,
  type PlanInputs,
} from '@triada/domain/meal-plans/plan-rules';
import { MEAL_PLAN_ID } from '@triada/domain/meal-plans/records';
import { findLatestWeightKg } from '@triada/domain/meals/latest-weight';
import { buildCreate } from '@triada/domain/sync/changes';
import type { Transaction } from '../../db/database';
import type { ServerContext } from '../../feature';
import type { Router } from '../../http/router';
import { pushAndPull } from '../../sync/push-and-pull';
import { listRecords } from '../../sync/read-records';
import { runWithSyncLock } from '../../sync/sync-lock';
import { callAi } from '../ai/call-ai';
import { requireCapability } from '../subscriptions/access';

const SEED_LIMIT = 2 ** 31;

async function loadPlanInputs(tx: Transaction, userId: string, now: Date): Promise<PlanInputs> {
  const [profile] = await listRecords(tx, userId, 'profile');
  const [diet = {}] = await listRecords(tx, userId, 'diet');
  const weightKg = findLatestWeightKg(await listRecords(tx, userId, 'bodyEntry'));
  if (!profile || weightKg === undefined)
    throw createEndpointError(createMealPlanEndpoint, 'profile_incomplete');
  return { ...profile, diet, weightKg, currentYear: now.getUTCFullYear() };
}

export function registerMealPlanRoutes(router: Router, context: ServerContext): void {
  router.addUserRoute(createMealPlanEndpoint, async ({ userId, now, runAsUser }) => {
    const { inputs, storedPlans } = await runAsUser(async (tx) => ({
      inputs: await loadPlanInputs(tx, userId, now),
      storedPlans: await listRecords(tx, userId, 'mealPlan'),
    }));
    const rules = buildPlanRules(inputs);
    const isFree = storedPlans.every((storedPlan) => findPlanFault(storedPlan, rules) !== null);
    if (!isFree) await runAsUser((tx) => requireCapability(tx, userId, 'newMealPlan', now));

    const plan = await callAi(context, {
      userId,
      methodName: 'planMeals',
      input: buildPlanRequest(inputs, rules, randomInt(SEED_LIMIT)),
      checkOutput: (proposal) => enforcePlanRules(proposal, rules, inputs.locale, now),
    });

    // Storing a free plan uses up the entitlement and survives a lost reply. Any other is left to the device,
    // so that cancelling keeps the previous plan.
    if (isFree) {
      const saves = [{ id: randomUUID(), changes: [buildCreate('mealPlan', MEAL_PLAN_ID, plan)] }];
      await runWithSyncLock({ userId, now, runAsUser }, (syncContext) =>
        pushAndPull(syncContext, { cursor: null, saves }, []),
      );
    }
    return plan;
  });
}
