import { FifoMap } from 'toad-cache';
import type { AccessTokens, TokenClaims } from './access-tokens';

const MAX_CACHED_TOKEN_COUNT = 5000;

/**
 * Checks each token's signature once, which otherwise takes a tenth of a sync's time. A revoked session is still
 * refused, because every transaction looks the session up.
 */
export function createCachedTokenVerifier(
  accessTokens: AccessTokens,
  getNow: () => Date,
): AccessTokens['verifyHeader'] {
  const claimsByHeader = new FifoMap<TokenClaims>(MAX_CACHED_TOKEN_COUNT);

  return async (authorizationHeader = '') => {
    const cachedClaims = claimsByHeader.get(authorizationHeader);
    if (cachedClaims && getNow().getTime() < cachedClaims.expiresAtMs) return cachedClaims;

    const claims = await accessTokens.verifyHeader(authorizationHeader);
    claimsByHeader.set(authorizationHeader, claims);
    return claims;
  };
}
