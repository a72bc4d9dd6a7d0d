import type { AiService } from '@triada/server/ports/ai-service';
import { planMeals } from './planner/plan-meals';

/** The AI service that runs in this process, with no outside provider. */
export function createLocalAiService(): AiService {
  return {
    planMeals: (request) => Promise.resolve(planMeals(request)),
  };
}
