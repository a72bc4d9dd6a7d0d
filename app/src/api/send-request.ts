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

export function buildPath(
  endpoint: Pick<Endpoint, 'method' | 'path'>,
  params: UrlValues = {},
  input: UrlValues = {},
): string {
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

export interface HttpRequest extends RequestOptions {
  method: Endpoint['method'];
  path: string;
  body?: { contentType: string; content: string | Uint8Array<ArrayBuffer> };
  accessToken?: string;
}

/** On Android, Expo's `fetch` resolves with the bytes received so far if the connection drops during the body. */
function assertBodyComplete(response: Response, body: unknown): void {
  if (!(body instanceof ArrayBuffer)) return;
  const contentLength = Number(response.headers.get('content-length'));
  if (body.byteLength < contentLength)
    throw new Error(`The body has byteLength=${body.byteLength}, under contentLength=${contentLength}`);
}

/** Resolves with what `readBody` reads from a successful response. Rejects with an `ApiError` or a `NetworkError`. */
export async function sendHttpRequest<Body>(
  { apiUrl, fetch }: ApiConnection,
  { method, path, body, accessToken, signal, timeoutMs = DEFAULT_TIMEOUT_MS }: HttpRequest,
  readBody: (response: Response) => Promise<Body>,
): Promise<Body> {
  // React Native has neither AbortSignal.timeout nor AbortSignal.any.
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  signal?.addEventListener('abort', abortRequest);
  if (signal?.aborted) abortRequest();

  try {
    const response = await fetch(apiUrl + path, {
      method,
      headers: {
        ...(body && { 'content-type': body.contentType }),
        ...(accessToken !== undefined && { authorization: `Bearer ${accessToken}` }),
      },
      body: body?.content,
      signal: controller.signal,
    });
    if (response.ok) {
      const responseBody = await readBody(response);
      assertBodyComplete(response, responseBody);
      return responseBody;
    }

    const { code = 'internal' } = (await response.json()) as { code?: string };
    throw new ApiError(response.status, code);
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new NetworkError(`No API response for path=${path}`, { cause: error });
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
}

/** Calls a JSON endpoint. The output isn't validated, so a newer server may extend it. */
export function sendRequest<Contract extends Endpoint>(
  connection: ApiConnection,
  endpoint: Contract,
  request: EndpointRequest<Contract>,
  accessToken?: string,
): Promise<EndpointOutput<Contract>> {
  const { params, input } = request as { params?: UrlValues; input?: UrlValues };
  const hasBody = endpoint.method !== 'GET' && input !== undefined;
  const httpRequest: HttpRequest = {
    method: endpoint.method,
    path: buildPath(endpoint, params, input),
    body: hasBody ? { contentType: 'application/json', content: JSON.stringify(input) } : undefined,
    accessToken,
    signal: request.signal,
    timeoutMs: request.timeoutMs,
  };
  return sendHttpRequest(
    connection,
    httpRequest,
    (response) => response.json() as Promise<EndpointOutput<Contract>>,
  );
}
