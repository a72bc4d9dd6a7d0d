import { AI_METHOD_NAMES } from '@triada/domain/ai/ai-methods';
import { ApiError } from '@triada/domain/api/api-error';
import { z } from 'zod';
import type { Config } from '../config';
import type { AiService } from '../ports/ai-service';

const errorBodySchema = z.object({ code: z.string() });

/** Posts each call as JSON to `{AI_URL}/{method name}`. Returns null if `AI_URL` is unset. */
export function createHttpAiService({
  AI_URL,
  AI_TOKEN,
}: Pick<Config, 'AI_URL' | 'AI_TOKEN'>): AiService | null {
  if (AI_URL === undefined) return null;
  const baseUrl = AI_URL.replace(/\/$/, '');

  async function postJson(methodName: string, input: unknown, signal: AbortSignal): Promise<unknown> {
    const response = await fetch(`${baseUrl}/${methodName}`, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        ...(AI_TOKEN !== undefined && { authorization: `Bearer ${AI_TOKEN}` }),
      },
      body: JSON.stringify(input),
      // A redirect would send health data to a host that the operator didn't choose.
      redirect: 'error',
      signal,
    });
    const body: unknown = await response.json();
    if (response.ok) return body;
    throw new ApiError(response.status, errorBodySchema.safeParse(body).data?.code ?? 'internal');
  }

  // `callAi` validates each response, which justifies the cast.
  return Object.fromEntries(AI_METHOD_NAMES.map((name) => [name, postJson.bind(null, name)])) as AiService;
}
