import { adviseSalesEndpoint, type Advice, type AdviceRequest } from '@triada/domain/advisor/contract';
import type { ServerFeature } from '../../feature';
import { callAi } from '../ai/call-ai';
import { requireCapability } from '../subscriptions/access';

function checkCustomerIds(advice: Advice, { stats }: AdviceRequest): Advice {
  for (const action of advice.actions) {
    if ('customerId' in action && !stats.customers.some(({ id }) => id === action.customerId)) {
      throw new Error(`The advice names an unknown customerId=${action.customerId}`);
    }
  }
  return advice;
}

export const advisorFeature: ServerFeature = {
  registerRoutes(router, context) {
    router.addUserRoute(adviseSalesEndpoint, async ({ input, userId, now, runAsUser }) => {
      await runAsUser((tx) => requireCapability(tx, userId, 'businessWrite', now));
      return callAi(context, {
        userId,
        methodName: 'adviseSales',
        input,
        checkOutput: (advice) => checkCustomerIds(advice, input),
      });
    });
  },
};
