// The `photos` table has a row for each photo that may have a file on this device.
import type { PhotoRecord } from '@triada/domain/photos/photo-removal';
import { selectJsonRows, type LocalDatabase } from '../../db/local-database';

/** `refused` means that the server will never accept the file. */
export type UploadStatus = 'unsent' | 'sent' | 'refused';

/** Older thumbnails are downloaded when they are first shown. */
const MAX_PREFETCHED_THUMBNAILS = 500;

const VISIBLE_IDS = `select data ->> 'photoId' from records where data ->> 'photoId' is not null`;
const CONFIRMED_IDS = `select data ->> 'photoId' from confirmed_records where data ->> 'photoId' is not null`;
const OUTBOX_IDS = `select fields ->> 'photoId' from outbox_changes where fields ->> 'photoId' is not null`;

// A record whose deletion can still be undone is invisible, but it is confirmed or in the outbox.
const IS_UNREFERENCED = `id not in (${CONFIRMED_IDS}) and id not in (${OUTBOX_IDS})`;

const PHOTO_ID_QUERIES = {
  /** The server accepts a photo only after the record that references it. */
  uploadable: `select id from photos
    where status = 'unsent' and id in (${CONFIRMED_IDS}) and id in (${VISIBLE_IDS}) order by rowid`,
  prefetchable: `with newest (id) as (${VISIBLE_IDS} order by date desc limit ${MAX_PREFETCHED_THUMBNAILS})
    select id from newest where id not in (select id from photos)`,
  /** Had a record, which has been deleted or given another photo. */
  released: `select id from photos where status != 'unsent' and ${IS_UNREFERENCED}`,
  /** In no record and no stored draft. Includes a photo that only an open screen holds. */
  abandoned: `select id from photos
    where ${IS_UNREFERENCED} and not exists (select 1 from key_values where instr(value, photos.id))`,
};

export function listPhotoIds(
  database: LocalDatabase,
  filter: keyof typeof PHOTO_ID_QUERIES,
): Promise<string[]> {
  return selectJsonRows(database, `select json_quote(id) as json from (${PHOTO_ID_QUERIES[filter]})`);
}

/** Keeps the status of a photo that already has a row. */
export function insertPhoto(database: LocalDatabase, photoId: string, status: UploadStatus): Promise<void> {
  return database.executeStatement('insert or ignore into photos values (?, ?)', [photoId, status]);
}

/** Lists the visible records whose photo the server refused. */
export function listRefusedPhotoRecords(database: LocalDatabase): Promise<PhotoRecord[]> {
  return selectJsonRows(
    database,
    `select json_object('type', type, 'record', json(data)) as json from records
    where data ->> 'photoId' is not null and data ->> 'photoId' in (select id from photos where status = 'refused')
    order by date`,
  );
}
