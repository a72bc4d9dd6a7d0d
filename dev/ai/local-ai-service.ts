import type { AiService } from '@triada/server/ports/ai-service';
import { adviseSales } from './advisor/advise-sales';
import { planMeals } from './planner/plan-meals';

/** The AI service that runs in this process, with no outside provider. */
export function createLocalAiService(): AiService {
  return {
    adviseSales: (request) => Promise.resolve(adviseSales(request)),
    planMeals: (request) => Promise.resolve(planMeals(request)),
  };
}
