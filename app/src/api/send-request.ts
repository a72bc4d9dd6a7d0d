import { ApiError } from '@triada/domain/api/api-error';
import type { Endpoint, EndpointInput, EndpointOutput, EndpointParams } from '@triada/domain/api/endpoint';

const DEFAULT_TIMEOUT_MS = 20_000;

export interface ApiConnection {
  apiUrl: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
}

interface RequestOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
}

/** Requires `params` and `input` exactly when the endpoint declares them. */
export type EndpointRequest<Contract extends Endpoint> = RequestOptions &
  (Contract extends { params: object } ? { params: EndpointParams<Contract> } : unknown) &
  (Contract extends { input: object } ? { input: EndpointInput<Contract> } : unknown);

type UrlValues = Record<string, string | number | boolean | undefined>;

/** No response came from the API: the device is offline, the request timed out, or a proxy answered. */
export class NetworkError extends Error {}

function buildPath(endpoint: Endpoint, params: UrlValues = {}, input: UrlValues = {}): string {
  const path = endpoint.path.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
  if (endpoint.method !== 'GET') return path;

  const query = new URLSearchParams();
  for (const [name, value] of Object.entries(input)) {
    if (value !== undefined) query.append(name, String(value));
  }
  return `${path}?${query.toString()}`;
}

/** Rejects with an `ApiError` or a `NetworkError`. The output isn't validated, so a newer server may extend it. */
export async function sendRequest<Contract extends Endpoint>(
  { apiUrl, fetch }: ApiConnection,
  endpoint: Contract,
  request: EndpointRequest<Contract>,
  accessToken?: string,
): Promise<EndpointOutput<Contract>> {
  const { params, input } = request as { params?: UrlValues; input?: UrlValues };
  const hasBody = endpoint.method !== 'GET' && input !== undefined;

  // React Native has neither AbortSignal.timeout nor AbortSignal.any.
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, request.timeoutMs ?? DEFAULT_TIMEOUT_MS);
  request.signal?.addEventListener('abort', abortRequest);
  if (request.signal?.aborted) abortRequest();

  let response: Response;
  let body: unknown;
  try {
    response = await fetch(apiUrl + buildPath(endpoint, params, input), {
      method: endpoint.method,
      headers: {
        ...(hasBody && { 'content-type': 'application/json' }),
        ...(accessToken !== undefined && { authorization: `Bearer ${accessToken}` }),
      },
      body: hasBody ? JSON.stringify(input) : undefined,
      signal: controller.signal,
    });
    body = await response.json();
  } catch (error) {
    throw new NetworkError(`No JSON response for path=${endpoint.path}`, { cause: error });
  } finally {
    clearTimeout(timer);
    request.signal?.removeEventListener('abort', abortRequest);
  }

  if (!response.ok) throw new ApiError(response.status, (body as { code?: string }).code ?? 'internal');
  return body as EndpointOutput<Contract>;
}
