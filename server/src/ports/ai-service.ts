import type { AiInput, AiMethodName, AiOutput } from '@triada/domain/ai/ai-methods';

/**
 * One function for each entry of `AI_METHODS`. `signal` aborts when the server stops waiting. To refuse a call,
 * a function throws an `ApiError` with a code from its method's `errors`. Features use it through `callAi`.
 */
export type AiService = {
  [Name in AiMethodName]: (input: AiInput<Name>, signal: AbortSignal) => Promise<AiOutput<Name>>;
};
