import type { FastifyBaseLogger } from 'fastify';
import type { Config } from './config';
import type { Transaction } from './db/database';
import type { Ledger } from './db/ledger';
import type { AccessTokens } from './http/access-tokens';
import type { RateLimiter } from './http/rate-limiter';
import type { Router } from './http/router';
import type { Ports } from './ports/ports';
import type { RecordListener } from './sync/record-listener';

export interface ServerContext {
  config: Config;
  ports: Ports;
  logger: FastifyBaseLogger;
  accessTokens: AccessTokens;
  rateLimiter: RateLimiter;
  runAsSystem: <Result>(name: string, callback: (tx: Transaction) => Promise<Result>) => Promise<Result>;
}

/** What a feature contributes to the server. */
export interface ServerFeature {
  registerRoutes?: (router: Router, context: ServerContext) => void;
  createRecordListeners?: (context: ServerContext) => RecordListener[];
  /** Replayed before the server accepts requests. */
  ledgers?: Ledger[];
  /** Purges expired data, in a system transaction. Must be idempotent. */
  sweep?: (tx: Transaction, context: ServerContext) => Promise<void>;
}
