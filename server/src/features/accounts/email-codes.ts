import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import {
  EMAIL_CODE_LENGTH,
  EMAIL_CODE_TTL_MINUTES,
  type CodePurpose,
} from '@triada/domain/accounts/endpoints';
import type { Transaction } from '../../db/database';
import type { ServerContext } from '../../feature';

const MAX_ATTEMPTS_PER_CODE = 5;

interface CodeKey {
  email: string;
  purpose: CodePurpose;
}

/** Keyed, because an unkeyed hash of six digits could be reversed from a database dump. */
function hashCode(secret: string, { email, purpose }: CodeKey, code: string): Buffer {
  return createHmac('sha256', secret).update(`email-code:${purpose}:${email}:${code}`).digest();
}

/** Creates a code, replacing any earlier one for the same address and purpose. */
export async function createEmailCode(
  tx: Transaction,
  { config, ports }: ServerContext,
  key: CodeKey,
): Promise<string> {
  const code = String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(EMAIL_CODE_LENGTH, '0');
  const values = {
    code_hash: hashCode(config.TOKEN_SECRET, key, code),
    attempt_count: 0,
    expires_at: new Date(ports.getNow().getTime() + EMAIL_CODE_TTL_MINUTES * 60_000),
  };
  await tx
    .insertInto('email_codes')
    .values({ ...key, ...values })
    .onConflict((conflict) => conflict.columns(['email', 'purpose']).doUpdateSet(values))
    .execute();
  return code;
}

/** Returns whether `code` is valid, and deletes it if so. Commits by itself, so a failed attempt counts. */
export function redeemEmailCode(context: ServerContext, key: CodeKey, code: string): Promise<boolean> {
  return context.runAsSystem('redeem-code', async (tx) => {
    const storedCode = await tx
      .updateTable('email_codes')
      .set((eb) => ({ attempt_count: eb('attempt_count', '+', 1) }))
      .where((eb) => eb.and(key))
      .where('attempt_count', '<', MAX_ATTEMPTS_PER_CODE)
      .where('expires_at', '>', context.ports.getNow())
      .returning('code_hash')
      .executeTakeFirst();

    const codeHash = hashCode(context.config.TOKEN_SECRET, key, code);
    if (!storedCode || !timingSafeEqual(storedCode.code_hash, codeHash)) return false;

    await tx
      .deleteFrom('email_codes')
      .where((eb) => eb.and(key))
      .execute();
    return true;
  });
}
