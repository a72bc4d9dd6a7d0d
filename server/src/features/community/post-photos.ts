import { createEndpointError } from '@triada/domain/api/api-error';
import { createPostEndpoint } from '@triada/domain/community/endpoints';
import { sql } from 'kysely';
import type { Transaction } from '../../db/database';
import type { ServerContext } from '../../feature';
import { deletePhoto, type PhotoLocation } from '../photos/photo-files';

const UNATTACHED_PHOTO_TTL_MS = 60 * 60_000;

export function locatePostPhoto(authorId: string, photoId: string): PhotoLocation {
  return { userId: authorId, directory: 'posts', photoId };
}

/** Throws `photo_missing` unless the transaction's user has uploaded each photo and posted none of them. */
export async function attachPhotos(tx: Transaction, postId: string, photoIds: string[]): Promise<void> {
  const { rows } = await sql`
    update post_photos set post_id = ${postId}, photo_number = array_position(${photoIds}::uuid[], id)
    where id = any (${photoIds}::uuid[]) and is_stored and post_id is null
    returning id
  `.execute(tx);
  if (rows.length !== photoIds.length) throw createEndpointError(createPostEndpoint, 'photo_missing');
}

/** Returns the photos of a post that is being deleted, whose files the caller should delete after committing. */
export async function detachPhotos(tx: Transaction, postId: string): Promise<PhotoLocation[]> {
  const photos = await tx
    .updateTable('post_photos')
    .set({ post_id: null, is_stored: false })
    .where('post_id', '=', postId)
    .returning(['author_id', 'id'])
    .execute();
  return photos.map((photo) => locatePostPhoto(photo.author_id, photo.id));
}

/** Returns false, and logs the error, if the files could not be deleted. */
export async function tryDeletePhoto(context: ServerContext, location: PhotoLocation): Promise<boolean> {
  try {
    await deletePhoto(context.config, location);
    return true;
  } catch (error) {
    context.logger.error(error, `Deleting post photoId=${location.photoId} failed. The sweep will retry`);
    return false;
  }
}

/** Purges the photos whose post was deleted or never created. */
export async function sweepPostPhotos(tx: Transaction, context: ServerContext): Promise<void> {
  const photos = await tx
    .selectFrom('post_photos')
    .select(['author_id', 'id'])
    .where('post_id', 'is', null)
    .where('uploaded_at', '<=', new Date(context.ports.getNow().getTime() - UNATTACHED_PHOTO_TTL_MS))
    .forUpdate()
    .skipLocked()
    .execute();

  for (const photo of photos) {
    if (await tryDeletePhoto(context, locatePostPhoto(photo.author_id, photo.id))) {
      await tx
        .deleteFrom('post_photos')
        .where((eb) => eb.and(photo))
        .execute();
    }
  }
}
