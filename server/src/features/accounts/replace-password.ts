import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Transaction } from '../../db/database';
import { appendToLedger, type Ledger } from '../../db/ledger';
import type { ServerContext } from '../../feature';

/**
 * Keeps a restored backup from reviving a replaced password, with its sessions and its reset code. The new password
 * isn't in the backup, so the account has none until its owner resets it again.
 */
export const REPLACED_PASSWORDS_LEDGER: Ledger = {
  name: 'replaced-passwords',
  entrySchema: z.uuid(),
  isPermanent: true,
  async applyEntries(tx, passwordIds) {
    await sql`
      with cleared as (
        update users set password_hash = null, password_id = gen_random_uuid()
        where password_id = any (${passwordIds}::uuid[])
        returning id, email
      ), deleted_codes as (
        delete from email_codes where email in (select email from cleared)
      )
      delete from sessions where user_id in (select id from cleared)
    `.execute(tx);
  },
};

/** Sets an account's password and revokes its sessions. Returns its id, or null if no account has `email`. */
export async function replacePassword(
  tx: Transaction,
  { config, ports }: ServerContext,
  email: string,
  passwordHash: string,
): Promise<string | null> {
  const user = await tx
    .selectFrom('users')
    .select(['id', 'password_id'])
    .where('email', '=', email)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!user) return null;

  await tx
    .updateTable('users')
    .set({ password_hash: passwordHash, password_id: randomUUID() })
    .where('id', '=', user.id)
    .execute();
  await tx.deleteFrom('sessions').where('user_id', '=', user.id).execute();
  await appendToLedger(config, REPLACED_PASSWORDS_LEDGER, user.password_id, ports.getNow());
  return user.id;
}
