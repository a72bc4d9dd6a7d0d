import { createApiClient } from '@triada/app/api/api-client';
import { createPhotoClient } from '@triada/app/features/photos/photo-client';
import type { Credentials } from '@triada/domain/accounts/endpoints';

/** Uploads a photo through the API. A record that references `photoId` must already be on the server. */
export function uploadPhoto(apiUrl: string, user: Credentials, photoId: string, jpeg: Buffer): Promise<void> {
  const apiConnection = { apiUrl, fetch };
  const client = createPhotoClient(
    apiConnection,
    createApiClient({ ...user, apiConnection }),
    user.account.id,
  );
  return client.uploadPhoto(photoId, new Uint8Array(jpeg));
}
