import { createCommonError } from '@triada/domain/api/api-error';
import type { AiService } from '@triada/server/ports/ai-service';
import { adviseSales } from './advisor/advise-sales';
import { planMeals } from './planner/plan-meals';

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(createCommonError('unavailable'));
}

/**
 * The AI service that runs in this process, with no outside provider. Plate analysis is a parameter, so that
 * tests and benchmarks start without its model.
 */
export function createLocalAiService(
  analyzePlate: AiService['analyzePlate'] = rejectAsUnavailable,
): AiService {
  return {
    adviseSales: (request) => Promise.resolve(adviseSales(request)),
    analyzePlate,
    planMeals: (request) => Promise.resolve(planMeals(request)),
  };
}
