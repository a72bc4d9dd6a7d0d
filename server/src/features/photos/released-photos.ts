import { sql, type Expression, type SqlBool } from 'kysely';
import type { Transaction } from '../../db/database';
import type { ServerContext } from '../../feature';
import { acquireSyncLock } from '../../sync/sync-lock';
import { deletePhoto, type PhotoLocation } from './photo-files';

/** A released reference outlives any upload that was in progress, so that the sweep removes a late file. */
const RELEASED_REFERENCE_TTL_MS = 10 * 60_000;

/** Lists the photos that have a released reference matching `condition`, and no live one. */
async function listReleasedPhotos(tx: Transaction, condition: Expression<SqlBool>): Promise<PhotoLocation[]> {
  const { rows } = await sql<PhotoLocation>`
    select user_id as "userId", directory, photo_id as "photoId"
    from photo_references as released
    where released_at is not null and ${condition} and not exists (
      select from photo_references as live
      where (live.user_id, live.photo_id, live.directory) = (released.user_id, released.photo_id, released.directory)
        and live.released_at is null
    )
  `.execute(tx);
  return rows;
}

/** Waits for the user's running sync to commit or roll back, then deletes the files that no record references. */
export async function deleteReleasedPhotos(context: ServerContext, userId: string): Promise<void> {
  const locations = await context.runAsSystem('released-photos', async (tx) => {
    await acquireSyncLock(tx, userId);
    return listReleasedPhotos(tx, sql`user_id = ${userId}`);
  });
  for (const location of locations) await deletePhoto(context.config, location);
}

/** Deletes any file that `deleteReleasedPhotos` missed, and then the expired references. */
export async function sweepReleasedPhotos(tx: Transaction, context: ServerContext): Promise<void> {
  const cutoff = new Date(context.ports.getNow().getTime() - RELEASED_REFERENCE_TTL_MS);
  const failedPhotoIds: string[] = [];
  for (const location of await listReleasedPhotos(tx, sql`released_at <= ${cutoff}`)) {
    await deletePhoto(context.config, location).catch((error: unknown) => {
      context.logger.error(error, `Deleting photoId=${location.photoId} failed. The next sweep will retry`);
      failedPhotoIds.push(location.photoId);
    });
  }
  await sql`
    delete from photo_references where released_at <= ${cutoff} and photo_id != all (${failedPhotoIds}::uuid[])
  `.execute(tx);
}
