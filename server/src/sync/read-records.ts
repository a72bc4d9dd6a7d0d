import type { RecordOf, RecordType } from '@triada/domain/sync/record-registry';
import { sql } from 'kysely';
import type { Transaction } from '../db/database';

/** Lists a user's live records of one type, or only the one with `recordId`. */
export async function listRecords<Type extends RecordType>(
  tx: Transaction,
  userId: string,
  type: Type,
  recordId?: string,
): Promise<RecordOf<Type>[]> {
  const idFilter = recordId === undefined ? sql`` : sql`and id = ${recordId}`;
  const { rows } = await sql<{ record: RecordOf<Type> }>`
    select data || jsonb_build_object('id', id) as record
    from records
    where user_id = ${userId} and type = ${type} and data is not null ${idFilter}
  `.execute(tx);
  return rows.map((row) => row.record);
}
