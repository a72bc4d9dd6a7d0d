import { refreshEndpoint } from '@triada/domain/accounts/endpoints';
import { ApiError, hasErrorCode } from '@triada/domain/api/api-error';
import type { Endpoint, EndpointOutput } from '@triada/domain/api/endpoint';
import { sendRequest, type ApiConnection, type EndpointRequest } from './send-request';

/** Calls the API as the signed-in user. */
export interface ApiClient {
  callEndpoint: <Contract extends Endpoint>(
    endpoint: Contract,
    request: EndpointRequest<Contract>,
  ) => Promise<EndpointOutput<Contract>>;
  /** For requests with no JSON contract. Retries once with a new token if `send` rejects with `unauthorized`. */
  sendWithToken: <Result>(send: (accessToken: string) => Promise<Result>) => Promise<Result>;
  /** Aborts when the session closes. Pass it to a request that `sendWithToken` sends. */
  signal?: AbortSignal;
}

export interface ApiClientOptions {
  apiConnection: ApiConnection;
  refreshToken: string;
  accessToken?: string;
  /** Aborts every request that has no signal of its own. */
  signal?: AbortSignal;
  /** Called with the error code when the server refuses the refresh token. */
  onSessionEnded?: (errorCode: string) => void;
  onTokenRefreshed?: (accessToken: string) => void;
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const { apiConnection, refreshToken, signal } = options;
  let accessToken = options.accessToken;
  let pendingRefresh: Promise<string> | null = null;

  async function requestAccessToken(): Promise<string> {
    try {
      ({ accessToken } = await sendRequest(apiConnection, refreshEndpoint, {
        input: { refreshToken },
        signal,
      }));
      options.onTokenRefreshed?.(accessToken);
      return accessToken;
    } catch (error) {
      if (error instanceof ApiError && error.code in refreshEndpoint.errors)
        options.onSessionEnded?.(error.code);
      throw error;
    } finally {
      pendingRefresh = null;
    }
  }

  async function sendWithToken<Result>(send: (accessToken: string) => Promise<Result>): Promise<Result> {
    if (accessToken !== undefined) {
      try {
        return await send(accessToken);
      } catch (error) {
        if (!hasErrorCode(error, 'unauthorized')) throw error;
      }
    }
    pendingRefresh ??= requestAccessToken();
    return send(await pendingRefresh);
  }

  return {
    signal,
    sendWithToken,
    callEndpoint: (endpoint, request) =>
      sendWithToken((token) =>
        sendRequest(apiConnection, endpoint, { ...request, signal: request.signal ?? signal }, token),
      ),
  };
}
