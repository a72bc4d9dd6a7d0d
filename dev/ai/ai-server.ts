import {
  AI_METHOD_NAMES,
  AI_METHODS,
  type AiInput,
  type AiMethodName,
  type AiOutput,
} from '@triada/domain/ai/ai-methods';
import { createCommonError } from '@triada/domain/api/api-error';
import { registerErrorHandlers } from '@triada/server/http/error-handlers';
import type { AiService } from '@triada/server/ports/ai-service';
import Fastify, { type FastifyInstance } from 'fastify';

/** Fits a photo in base64. */
const MAX_BODY_BYTES = 16 * 1024 * 1024;

function callMethod<Name extends AiMethodName>(
  aiService: AiService,
  name: Name,
  body: unknown,
  signal: AbortSignal,
): Promise<AiOutput<Name>> {
  const input = AI_METHODS[name].input.safeParse(body);
  if (!input.success) throw createCommonError('invalid_request');
  return aiService[name](input.data as AiInput<Name>, signal);
}

/** Serves `aiService` with the protocol that the server expects of `AI_URL`. */
export function buildAiServer(aiService: AiService): FastifyInstance {
  const server = Fastify({ logger: { level: 'error' }, bodyLimit: MAX_BODY_BYTES });
  registerErrorHandlers(server);
  for (const name of AI_METHOD_NAMES) {
    server.post(`/${name}`, (request, reply) => {
      const controller = new AbortController();
      reply.raw.once('close', () => controller.abort());
      return callMethod(aiService, name, request.body, controller.signal);
    });
  }
  return server;
}
