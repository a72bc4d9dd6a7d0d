import { AI_ATTEMPT_COUNT, AI_TIMEOUT_MS, type AiMethod } from '@triada/domain/ai/ai-method';
import { AI_METHODS, type AiInput, type AiMethodName, type AiOutput } from '@triada/domain/ai/ai-methods';
import { ApiError, createCommonError } from '@triada/domain/api/api-error';
import { withTimeout } from 'es-toolkit';
import type { ServerContext } from '../../feature';
import type { AiService } from '../../ports/ai-service';

const MINUTES_PER_DAY = 24 * 60;

interface AiCall<Name extends AiMethodName, Result> {
  userId: string;
  methodName: Name;
  input: AiInput<Name>;
  /** Turns a well-formed response into the result. If it throws, the attempt has failed. */
  checkOutput: (output: AiOutput<Name>) => Result;
}

async function attemptCall<Name extends AiMethodName, Result>(
  aiService: AiService,
  { methodName, input, checkOutput }: AiCall<Name, Result>,
): Promise<Result> {
  const controller = new AbortController();
  try {
    const output = await withTimeout(() => aiService[methodName](input, controller.signal), AI_TIMEOUT_MS);
    return checkOutput(AI_METHODS[methodName].output.parse(output) as AiOutput<Name>);
  } finally {
    controller.abort();
  }
}

/**
 * Calls the AI service with the user's rate limit, the timeout and the retry. Throws `rate_limited`,
 * `unavailable` or one of the method's own errors. Call it between transactions, since it can take a minute.
 */
export async function callAi<Name extends AiMethodName, Result>(
  { ports, rateLimiter, logger }: ServerContext,
  call: AiCall<Name, Result>,
): Promise<Result> {
  if (!ports.aiService) throw createCommonError('unavailable');

  const { maxCallsPerDay, errors }: AiMethod = AI_METHODS[call.methodName];
  const rateLimit = { name: call.methodName, maxRequests: maxCallsPerDay, windowMinutes: MINUTES_PER_DAY };
  await rateLimiter.countRequest(rateLimit, call.userId);

  for (let attempt = 1; attempt <= AI_ATTEMPT_COUNT; attempt += 1) {
    try {
      return await attemptCall(ports.aiService, call);
    } catch (error) {
      if (error instanceof ApiError && Object.hasOwn(errors, error.code)) throw error;
      logger.warn({ err: error }, `AI call failed: method=${call.methodName} attempt=${attempt}`);
    }
  }
  throw createCommonError('unavailable');
}
