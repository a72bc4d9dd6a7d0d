import { createCommonError } from '@triada/domain/api/api-error';
import {
  RECORD_REGISTRY,
  type RecordData,
  type RecordOf,
  type RecordType,
} from '@triada/domain/sync/record-registry';
import { isSoftDeleted } from '@triada/domain/sync/soft-deletion';
import { sql } from 'kysely';
import type { Transaction } from '../db/database';

/**
 * Lists a user's live records of one type, or only the one with `recordId`. Throws `not_allowed` if one doesn't match
 * this release's schema: a restore stores those unchecked, and skipping one could drop an allergy.
 */
export async function listRecords<Type extends RecordType>(
  tx: Transaction,
  userId: string,
  type: Type,
  recordId?: string,
): Promise<RecordOf<Type>[]> {
  const idFilter = recordId === undefined ? sql`` : sql`and id = ${recordId}`;
  const { rows } = await sql<{ id: string; data: RecordData<Type> }>`
    select id, data from records
    where user_id = ${userId} and type = ${type} and data is not null ${idFilter}
  `.execute(tx);
  const { schema } = RECORD_REGISTRY[type];
  if (rows.some(({ data }) => !schema.safeParse(data).success)) throw createCommonError('not_allowed');
  return rows.filter(({ data }) => !isSoftDeleted(data)).map(({ id, data }) => ({ ...data, id }));
}
