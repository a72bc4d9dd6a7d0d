import { getPhotoFileName, type PhotoSize } from '@triada/domain/photos/photo';
import { uniq } from 'es-toolkit/array';
import type { ApiConnection } from '../../api/send-request';
import type { PhotoFiles } from '../../ports/photo-files';
import type { Session } from '../../sync/session';
import { createPostClient } from './post-client';

const MAX_CACHED_FILES = 100;

/**
 * Returns the URI of a post's photo, downloading it if necessary. The latest downloads are kept in the
 * account's directory, so they show offline and signing out deletes them.
 */
export async function loadPostPhotoUri(
  session: Session,
  ports: { apiConnection: ApiConnection; photoFiles: PhotoFiles },
  { postId, photoId, size }: { postId: string; photoId: string; size: PhotoSize },
): Promise<string | null> {
  const directory = ports.photoFiles.openDirectory(session.databaseName);
  // Authors choose their photos' ids, so only the post's id makes the name unique.
  const fileName = `post-${postId}-${getPhotoFileName(photoId, size)}`;
  const cachedUri = await directory.findFileUri(fileName);
  if (cachedUri !== null) return cachedUri;

  const jpeg = await createPostClient(ports.apiConnection, session.api).downloadPhoto(postId, photoId, size);
  const cacheIndex = session.keyValues.getEntry<string[]>('postPhotoFileNames');
  const fileNames = uniq([fileName, ...(cacheIndex.get() ?? [])]);
  await cacheIndex.set(fileNames.slice(0, MAX_CACHED_FILES));
  for (const evictedName of fileNames.slice(MAX_CACHED_FILES)) await directory.deleteFile(evictedName);

  await directory.writeFile(fileName, jpeg);
  return directory.findFileUri(fileName);
}
