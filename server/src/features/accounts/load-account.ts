import type { Account } from '@triada/domain/accounts/account';
import type { Transaction } from '../../db/database';

/** Runs on every sync, as the user, and on sign-in, as the system. Keep it to one query. */
export function loadAccount(tx: Transaction, userId: string): Promise<Account> {
  return tx
    .selectFrom('users')
    .select(['id', 'email', 'name', 'role'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
}
