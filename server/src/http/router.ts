import type { Endpoint, EndpointInput, EndpointOutput, EndpointParams } from '@triada/domain/api/endpoint';
import type { FastifyInstance, FastifyRequest, RouteOptions } from 'fastify';
import type { RawBuilder } from 'kysely';
import type { Database } from '../db/database';
import { runAsUser, type SessionClaims, type UserCallback } from '../db/transactions';
import type { AccessTokens } from './access-tokens';
import { createCachedTokenVerifier } from './cached-token-verifier';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Absent for a route that has no JSON contract. */
    endpoint?: Endpoint;
  }
}

export interface PublicRequest<Contract extends Endpoint> {
  input: EndpointInput<Contract>;
  params: EndpointParams<Contract>;
  headers: FastifyRequest['headers'];
  ipAddress: string;
  now: Date;
}

export interface UserSession {
  userId: string;
  /** Opens a transaction as the requesting user. Do slow work, such as outside calls, between transactions. */
  runAsUser: <Result>(
    callback: UserCallback<Result>,
    setupExpressions?: RawBuilder<unknown>,
  ) => Promise<Result>;
}

export type UserRequest<Contract extends Endpoint> = PublicRequest<Contract> & UserSession;

export interface Router {
  addPublicRoute<Contract extends Endpoint & { isPublic: true }>(
    endpoint: Contract,
    handler: (request: PublicRequest<Contract>) => Promise<EndpointOutput<Contract>>,
  ): void;
  addUserRoute<Contract extends Endpoint & { isPublic?: false }>(
    endpoint: Contract,
    handler: (request: UserRequest<Contract>) => Promise<EndpointOutput<Contract>>,
  ): void;
  /** For routes that have no JSON contract, such as files and web pages. */
  server: FastifyInstance;
  /** An `onRequest` hook, so that a request with no valid token is refused before its body is read. */
  authenticateRequest: (request: FastifyRequest) => Promise<void>;
  /** Returns the session of a request that passed `authenticateRequest`. */
  getUserSession: (request: FastifyRequest) => UserSession;
}

interface RouterOptions {
  server: FastifyInstance;
  db: Database;
  accessTokens: AccessTokens;
  countUserRequest: (userId: string) => void;
  getNow: () => Date;
}

function buildRouteOptions(endpoint: Endpoint): Omit<RouteOptions, 'handler'> {
  const inputLocation = endpoint.method === 'GET' ? 'querystring' : 'body';
  return {
    method: endpoint.method,
    url: endpoint.path,
    bodyLimit: endpoint.maxBodyBytes,
    config: { endpoint },
    schema: {
      ...(endpoint.params && { params: endpoint.params }),
      ...(endpoint.input && { [inputLocation]: endpoint.input }),
      response: { 200: endpoint.output },
    },
  };
}

export function createRouter({ server, db, accessTokens, countUserRequest, getNow }: RouterOptions): Router {
  const verifyHeader = createCachedTokenVerifier(accessTokens, getNow);
  server.decorateRequest('claims', null);

  async function authenticateRequest(request: FastifyRequest): Promise<void> {
    const claims = await verifyHeader(request.headers.authorization);
    countUserRequest(claims.userId);
    request.setDecorator('claims', claims);
  }

  function getUserSession(request: FastifyRequest): UserSession {
    const claims = request.getDecorator<SessionClaims>('claims');
    return {
      userId: claims.userId,
      runAsUser: (callback, setupExpressions) => runAsUser(db, claims, callback, setupExpressions),
    };
  }

  // Fastify has validated the request against the endpoint's schemas, which justifies the casts.
  function readRequest<Contract extends Endpoint>(request: FastifyRequest): PublicRequest<Contract> {
    return {
      input: (request.body ?? request.query) as EndpointInput<Contract>,
      params: request.params as EndpointParams<Contract>,
      headers: request.headers,
      ipAddress: request.ip,
      now: getNow(),
    };
  }

  return {
    server,
    authenticateRequest,
    getUserSession,
    addPublicRoute(endpoint, handler) {
      server.route({ ...buildRouteOptions(endpoint), handler: (request) => handler(readRequest(request)) });
    },
    addUserRoute(endpoint, handler) {
      server.route({
        ...buildRouteOptions(endpoint),
        onRequest: authenticateRequest,
        handler: (request) =>
          handler({ ...readRequest<typeof endpoint>(request), ...getUserSession(request) }),
      });
    },
  };
}
