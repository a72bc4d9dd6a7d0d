import { createHash } from 'node:crypto';
import { isIPv6 } from 'node:net';
import { createCommonError } from '@triada/domain/api/api-error';
import ipaddr from 'ipaddr.js';
import { sql } from 'kysely';
import type { Database } from '../db/database';

export interface RateLimit {
  name: string;
  maxRequests: number;
  windowMinutes: number;
}

/**
 * Fixed-window counters in PostgreSQL, shared by all server processes. Each call takes its own connection, so
 * that a rollback doesn't undo the count. Call it outside transactions, or a full pool would deadlock.
 */
export interface RateLimiter {
  /** Counts a request by `subject` (a user id, e-mail or IP address), and throws `rate_limited` if it exceeds the limit. */
  countRequest(limit: RateLimit, subject: string): Promise<void>;
  resetCount(limit: RateLimit, subject: string): Promise<void>;
}

/** An IPv6 subscriber controls a whole /64, so all of its addresses count as one. */
function normalizeSubject(subject: string): string {
  if (!isIPv6(subject)) return subject;
  const address = ipaddr.process(subject);
  // A dual-stack listener reports IPv4 clients as mapped addresses, which all share one /64.
  if (address.kind() === 'ipv4') return address.toString();
  return ipaddr.IPv6.networkAddressFromCIDR(`${subject}/64`).toString();
}

function hashKey(limit: RateLimit, subject: string): Buffer {
  return createHash('sha256')
    .update(`${limit.name}:${normalizeSubject(subject)}`)
    .digest();
}

export function createRateLimiter(db: Database, getNow: () => Date): RateLimiter {
  return {
    async countRequest(limit, subject) {
      const now = getNow();
      const expiresAt = new Date(now.getTime() + limit.windowMinutes * 60_000);
      const isWindowOpen = sql`rate_limits.expires_at > ${now}`;
      const counter = await db
        .insertInto('rate_limits')
        .values({ key_hash: hashKey(limit, subject), request_count: 1, expires_at: expiresAt })
        .onConflict((conflict) =>
          conflict.column('key_hash').doUpdateSet({
            request_count: sql`case when ${isWindowOpen} then rate_limits.request_count + 1 else 1 end`,
            expires_at: sql`case when ${isWindowOpen} then rate_limits.expires_at else excluded.expires_at end`,
          }),
        )
        .returning('request_count')
        .executeTakeFirstOrThrow();

      if (counter.request_count > limit.maxRequests) throw createCommonError('rate_limited');
    },

    async resetCount(limit, subject) {
      await db.deleteFrom('rate_limits').where('key_hash', '=', hashKey(limit, subject)).execute();
    },
  };
}
