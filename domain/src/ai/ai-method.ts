import type { z } from 'zod';

export const AI_TIMEOUT_MS = 30_000;

/** The server retries a failed call once. No other layer retries. */
export const AI_ATTEMPT_COUNT = 2;

/** The contract of one method of the AI service. */
export interface AiMethod {
  input: z.ZodType;
  /** The server rejects a response that doesn't match. */
  output: z.ZodType;
  /** Per user. */
  maxCallsPerDay: number;
  /** HTTP status by error code, for refusals that reach the app as they are, without a retry. */
  errors: Record<string, number>;
}

/** Identity function that checks a contract and keeps its exact type. */
export function defineAiMethod<const Contract extends AiMethod>(contract: Contract): Contract {
  return contract;
}
