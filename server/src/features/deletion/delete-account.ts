import { MS_PER_DAY } from '@triada/domain/time/calendar';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Transaction } from '../../db/database';
import { appendToLedger, type Ledger } from '../../db/ledger';
import type { ServerContext } from '../../feature';
import { acquireSyncLock } from '../../sync/sync-lock';
import { deleteUserPhotos } from '../photos/photo-files';
import { releaseClients } from '../subscriptions/relationships';

const PHOTO_PURGE_WINDOW_MS = 30 * MS_PER_DAY;

/** Foreign keys to `users` remove the other rows, free the purchases and make the downline roots. */
async function deleteAccountRows(tx: Transaction, userIds: string[], now: Date): Promise<void> {
  // The row lock keeps a client from linking between the release and the deletion.
  const users = await tx
    .selectFrom('users')
    .select(['id', 'email'])
    .where(sql<boolean>`id = any(${userIds}::uuid[])`)
    .orderBy('id')
    .forUpdate()
    .execute();
  for (const { id, email } of users) {
    await releaseClients(tx, id, now);
    await tx.deleteFrom('email_codes').where('email', '=', email).execute();
    await tx.deleteFrom('users').where('id', '=', id).execute();
  }
  await sql`
    insert into deleted_accounts (id, deleted_at)
    select id, ${now} from unnest(${userIds}::uuid[]) as id order by id
    on conflict do nothing
  `.execute(tx);
}

/** Keeps a restored backup from bringing a deleted account back. */
export const DELETED_ACCOUNTS_LEDGER: Ledger = {
  name: 'deleted-accounts',
  entrySchema: z.uuid(),
  isPermanent: true,
  applyEntries: deleteAccountRows,
};

async function purgePhotos({ config, logger }: ServerContext, userId: string): Promise<void> {
  try {
    await deleteUserPhotos(config, userId);
  } catch (error) {
    logger.error(error, `Deleting the photos of userId=${userId} failed. The sweep will retry`);
  }
}

export async function deleteAccount(context: ServerContext, userId: string): Promise<void> {
  const now = context.ports.getNow();
  await context.runAsSystem('delete-account', async (tx) => {
    // A running sync locks records and then the user, which would deadlock with the cascade.
    await acquireSyncLock(tx, userId);
    await deleteAccountRows(tx, [userId], now);
    await appendToLedger(context.config, DELETED_ACCOUNTS_LEDGER, userId, now);
  });
  await purgePhotos(context, userId);
}

/** Repeats recent purges, for files left by a failed purge, an upload in progress or a restored volume. */
export async function sweepDeletedAccounts(tx: Transaction, context: ServerContext): Promise<void> {
  const cutoff = new Date(context.ports.getNow().getTime() - PHOTO_PURGE_WINDOW_MS);
  const accounts = await tx
    .selectFrom('deleted_accounts')
    .select('id')
    .where('deleted_at', '>', cutoff)
    .execute();
  for (const { id } of accounts) await purgePhotos(context, id);
}
