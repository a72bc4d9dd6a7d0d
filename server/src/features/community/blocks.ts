import { createCommonError } from '@triada/domain/api/api-error';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Transaction } from '../../db/database';
import { appendToLedger, removeFromLedger, type Ledger } from '../../db/ledger';
import type { ServerContext } from '../../feature';

interface Block {
  blockerId: string;
  authorId: string;
}

export const BLOCKS_LEDGER: Ledger = {
  name: 'blocks',
  entrySchema: z.templateLiteral([z.uuid(), '_', z.uuid()]),
  isPermanent: false,
  async applyEntries(tx, entries) {
    // The joins skip accounts that were deleted, or created after the backup.
    await sql`
      insert into user_blocks (blocker_id, blocked_id)
      select blocker.id, author.id
      from unnest(${entries}::text[]) as entry
      join users as blocker on blocker.id = split_part(entry, '_', 1)::uuid
      join users as author on author.id = split_part(entry, '_', 2)::uuid
      on conflict do nothing
    `.execute(tx);
  },
};

function formatBlockEntry({ blockerId, authorId }: Block): string {
  return `${blockerId}_${authorId}`;
}

/** Throws `not_found` unless the author has a visible post, because the list of blocks reveals names. */
export async function blockAuthor(
  tx: Transaction,
  { config, ports }: ServerContext,
  block: Block,
): Promise<void> {
  const { blockerId, authorId } = block;
  if (authorId === blockerId) throw createCommonError('not_allowed');
  await tx
    .selectFrom('blocked_users')
    .select('id')
    .where('id', '=', authorId)
    .unionAll(tx.selectFrom('visible_posts').select('author_id as id').where('author_id', '=', authorId))
    .executeTakeFirstOrThrow(() => createCommonError('not_found'));
  await tx
    .insertInto('user_blocks')
    .values({ blocker_id: blockerId, blocked_id: authorId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await appendToLedger(config, BLOCKS_LEDGER, formatBlockEntry(block), ports.getNow());
}

export async function unblockAuthor(tx: Transaction, { config }: ServerContext, block: Block): Promise<void> {
  await removeFromLedger(tx, config, BLOCKS_LEDGER, [formatBlockEntry(block)]);
  await tx.deleteFrom('user_blocks').where('blocked_id', '=', block.authorId).execute();
}
