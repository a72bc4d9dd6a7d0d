import type { Endpoint } from './endpoint';

/** HTTP status by error code, for the errors that any endpoint can return. */
const COMMON_ERRORS = {
  invalid_request: 400,
  unauthorized: 401,
  not_allowed: 403,
  plan_required: 403,
  not_found: 404,
  too_large: 413,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
};
export type CommonErrorCode = keyof typeof COMMON_ERRORS;

/** An error response. The body is `{ "code": code }`, and the app chooses the message. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;

  constructor(status: number, code: string) {
    super(`API error: status=${status} code=${code}`);
    this.status = status;
    this.code = code;
  }
}

export function createCommonError(code: CommonErrorCode): ApiError {
  return new ApiError(COMMON_ERRORS[code], code);
}

export function createEndpointError<Code extends string>(
  endpoint: Omit<Endpoint, 'errors'> & { errors: Record<Code, number> },
  code: NoInfer<Code>,
): ApiError {
  return new ApiError(endpoint.errors[code], code);
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}
