import type { ConfirmedRecord } from '@triada/domain/sync/protocol';
import { findRecordDefinition } from '@triada/domain/sync/record-registry';
import { sql } from 'kysely';
import type { Transaction } from '../../db/database';
import type { SyncContext } from '../../sync/record-listener';
import type { PhotoLocation } from './photo-files';

/** Lists the photos that a user's live records reference, or only `photoId`. Some may not be uploaded yet. */
export function listPhotos(tx: Transaction, userId: string, photoId?: string): Promise<PhotoLocation[]> {
  const query = tx
    .selectFrom('photo_references')
    .select(['user_id as userId', 'directory', 'photo_id as photoId'])
    .distinct()
    .where('user_id', '=', userId)
    .where('released_at', 'is', null)
    .orderBy('directory');
  return (photoId === undefined ? query : query.where('photo_id', '=', photoId)).execute();
}

/** Makes `photo_references` match the written `records`, and returns the number of references released. */
export async function updatePhotoReferences(
  { tx, actor, now }: SyncContext,
  records: ConfirmedRecord[],
): Promise<number> {
  const references = records.flatMap(({ type, id, data, fieldTimes }) => {
    const directory = findRecordDefinition(type)?.photoDirectory;
    // A removed field keeps its time, so a live record without one has never had a photo.
    const mayHaveReference = data === null || 'photoId' in fieldTimes;
    return directory && mayHaveReference ? [{ type, id, directory, photo_id: data?.photoId }] : [];
  });
  if (references.length === 0) return 0;

  const { rows: releasedRows } = await sql`
    with written as (
      select * from jsonb_to_recordset(${JSON.stringify(references)})
        as record (type text, id text, directory text, photo_id uuid)
    ), upserted as (
      insert into photo_references (user_id, record_type, record_id, photo_id, directory)
      select ${actor.id}, type, id, photo_id, directory from written where photo_id is not null
      on conflict (user_id, record_type, record_id, photo_id) do update set released_at = null
    )
    update photo_references as reference set released_at = ${now}
    from written
    where user_id = ${actor.id} and record_type = written.type and record_id = written.id
      and released_at is null and reference.photo_id is distinct from written.photo_id
    returning reference.photo_id
  `.execute(tx);
  return releasedRows.length;
}
