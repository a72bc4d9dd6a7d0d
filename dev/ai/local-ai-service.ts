import { createCommonError } from '@triada/domain/api/api-error';
import type { AiService } from '@triada/server/ports/ai-service';

/** The AI service that runs in this process, with no outside provider. */
export function createLocalAiService(): AiService {
  return {
    planMeals: () => Promise.reject(createCommonError('unavailable')),
  };
}
