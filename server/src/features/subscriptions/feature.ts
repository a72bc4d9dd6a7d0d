import type { ServerFeature } from '../../feature';
import { scheduleReconciliation } from './reconcile-purchases';
import { registerSubscriptionRoutes } from './routes';

export const subscriptionsFeature: ServerFeature = {
  registerRoutes(router, context) {
    registerSubscriptionRoutes(router, context);
    scheduleReconciliation(router.server, context);
  },
};
