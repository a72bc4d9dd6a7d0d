import type { Role } from '@triada/domain/accounts/account';
import { createCommonError } from '@triada/domain/api/api-error';
import { jwtVerify, SignJWT } from 'jose';
import type { SessionClaims } from '../db/transactions';

const ACCESS_TOKEN_TTL_MS = 15 * 60_000;

export interface TokenClaims extends SessionClaims {
  expiresAtMs: number;
}

export interface AccessTokens {
  signToken(claims: SessionClaims & { role: Role }): Promise<string>;
  /** Throws `unauthorized` unless the header holds a valid bearer token. */
  verifyHeader(authorizationHeader: string | undefined): Promise<TokenClaims>;
}

export async function createAccessTokens(secret: string, getNow: () => Date): Promise<AccessTokens> {
  const algorithm = { name: 'HMAC', hash: 'SHA-256' };
  const key = await crypto.subtle.importKey('raw', Buffer.from(secret), algorithm, false, ['sign', 'verify']);

  return {
    signToken: ({ userId, sessionId, role }) =>
      new SignJWT({ sid: sessionId, role })
        .setProtectedHeader({ alg: 'HS256' })
        .setSubject(userId)
        .setExpirationTime(new Date(getNow().getTime() + ACCESS_TOKEN_TTL_MS))
        .sign(key),

    async verifyHeader(authorizationHeader = '') {
      try {
        const token = authorizationHeader.replace(/^Bearer /i, '');
        const { payload } = await jwtVerify<{ sub: string; sid: string; exp: number }>(token, key, {
          algorithms: ['HS256'],
          currentDate: getNow(),
        });
        return { userId: payload.sub, sessionId: payload.sid, expiresAtMs: payload.exp * 1000 };
      } catch {
        throw createCommonError('unauthorized');
      }
    },
  };
}
