import type { UserSession } from './router';

/**
 * Returns the user's id, or throws `unauthorized` if the session was revoked. A handler calls it before it acts
 * for the user in a system transaction, which makes no such check.
 */
export function verifySession({ runAsUser }: UserSession): Promise<string> {
  return runAsUser((_tx, actor) => Promise.resolve(actor.id));
}
