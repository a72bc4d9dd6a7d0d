import { emailSchema } from '@triada/domain/accounts/endpoints';
import type { Transaction } from '../../db/database';

/** Returns false if no member has `email`. Clients and ambassadors are excluded: they would lose their role. */
export async function grantModeratorRole(tx: Transaction, email: string): Promise<boolean> {
  const result = await tx
    .updateTable('users')
    .set({ role: 'moderator' })
    .where('email', '=', emailSchema.parse(email))
    .where('role', 'in', ['member', 'moderator'])
    .executeTakeFirst();
  return result.numUpdatedRows > 0;
}
