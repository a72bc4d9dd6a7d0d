import { ApiError, createCommonError } from '@triada/domain/api/api-error';
import type { FastifyError, FastifyInstance } from 'fastify';

function convertToApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) return error;
  if (error.statusCode === 413) return createCommonError('too_large');
  const isClientError = error.statusCode !== undefined && error.statusCode < 500;
  return createCommonError(isClientError ? 'invalid_request' : 'internal');
}

/** Makes every error response `{ code }`, with no internal detail. */
export function registerErrorHandlers(server: FastifyInstance): void {
  server.setErrorHandler<FastifyError | ApiError>((error, request, reply) => {
    const { status, code } = convertToApiError(error);
    if (code === 'internal') request.log.error(error, 'Request failed');
    return reply.status(status).send({ code });
  });

  server.setNotFoundHandler(() => {
    throw createCommonError('not_found');
  });
}
