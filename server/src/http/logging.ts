import { pickBy } from 'es-toolkit';
import { LogController, type FastifyReply, type FastifyRequest, type FastifyServerOptions } from 'fastify';
import type { Config } from '../config';

const MAX_CAUSE_DEPTH = 3;

/** Properties of Node, pg, SMTP and HTTP errors that hold identifiers and never values. */
const LOGGED_ERROR_PROPERTIES = [
  'code',
  'syscall',
  'routine',
  'table',
  'constraint',
  'responseCode',
  'status',
];

/** Omits the message, because pg, zod, SMTP and JSON errors quote the data that caused them. */
export function serializeError(error: unknown, depth = 0): Record<string, unknown> {
  if (!(error instanceof Error)) return { type: typeof error };

  const stackLines = (error.stack ?? '').replace(error.message, '').split('\n');
  return {
    type: error.constructor.name,
    ...pickBy(error, (_value, name) => LOGGED_ERROR_PROPERTIES.includes(name)),
    stack: stackLines.filter((line) => line.startsWith('    at ')).join('\n'),
    ...(error.cause !== undefined &&
      depth < MAX_CAUSE_DEPTH && { cause: serializeError(error.cause, depth + 1) }),
  };
}

/** Identifies a request by its route's pattern, because a URL can hold an invite code or a user's id. */
export function describeRequest(request: FastifyRequest): { method: string; route: string } {
  return { method: request.method, route: request.routeOptions.url ?? 'unmatched' };
}

/** Writes one line per request, and replaces Fastify's lines that include a URL or an error's message. */
class PrivateLogController extends LogController {
  constructor() {
    super({ disableRequestLogging: true });
  }

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const durationMs = Math.round(reply.elapsedTime);
    reply.log.info(
      { req: request, status: reply.statusCode, durationMs, ...(error && { err: error }) },
      'Request completed',
    );
  }

  override headersAlreadySent(error: Error, request: FastifyRequest): void {
    request.log.warn({ req: request, err: error }, 'Reply was already sent');
  }
}

export function buildLoggingOptions({
  LOG_LEVEL,
}: Config): Pick<FastifyServerOptions, 'logger' | 'logController'> {
  return {
    logController: new PrivateLogController(),
    logger: {
      level: LOG_LEVEL,
      serializers: {
        req: describeRequest,
        // Fastify's type requires these three properties.
        err: (error) => ({ type: '', message: '', stack: '', ...serializeError(error) }),
      },
      hooks: {
        // Given an error and no message, pino would use the error's message.
        logMethod(args, writeLine) {
          const hasMessage = args.some((argument) => typeof argument === 'string');
          writeLine.apply(this, hasMessage ? args : [args[0], 'Error']);
        },
      },
    },
  };
}
