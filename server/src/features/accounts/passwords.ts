import { hash, verify } from '@node-rs/argon2';

/**
 * Hashes with the library's default, Argon2id. Normalizing lets a password with "ñ" match on keyboards that
 * encode it differently.
 */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

/** Takes the same time when `passwordHash` is undefined, so that timing doesn't reveal who has an account. */
export async function verifyPassword(password: string, passwordHash: string | undefined): Promise<boolean> {
  if (passwordHash !== undefined) return verify(passwordHash, password.normalize('NFKC'));

  await hashPassword(password);
  return false;
}
