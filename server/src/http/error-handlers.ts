import { ApiError, createCommonError } from '@triada/domain/api/api-error';
import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { DatabaseError } from 'pg';
import { ConnectionUnavailableError } from '../db/kysely-pool';
import { sendErrorPage } from './error-page';

/** SQLSTATEs for a lost connection, a deadlock, exhausted resources, a timeout and a shutdown. */
const TRANSIENT_SQLSTATE_PATTERN = /^(08|40|53|55P03|57)/;

function convertToApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof ConnectionUnavailableError) return createCommonError('unavailable');
  if (error instanceof DatabaseError && TRANSIENT_SQLSTATE_PATTERN.test(error.code)) {
    return createCommonError('unavailable');
  }
  if (error.statusCode === 413) return createCommonError('too_large');
  const isClientError = error.statusCode !== undefined && error.statusCode < 500;
  return createCommonError(isClientError ? 'invalid_request' : 'internal');
}

export function sendErrorResponse(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, code } = convertToApiError(error);
  if (status >= 500 && !(error instanceof ApiError)) request.log.error(error, 'Request failed');
  if (request.headers.accept?.startsWith('text/html')) {
    void sendErrorPage(reply, status);
    return;
  }
  // A stream that fails before its first byte has set its own content type already.
  void reply.status(status).type('application/json').send({ code });
}

/** Makes every error response `{ code }`, or a web page for a browser, with no internal detail. */
export function registerErrorHandlers(server: FastifyInstance): void {
  server.setErrorHandler(sendErrorResponse);
  server.setNotFoundHandler(() => {
    throw createCommonError('not_found');
  });
}
