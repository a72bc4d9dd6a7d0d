import { listMissingPhotosEndpoint, PHOTO_ROUTE } from '@triada/domain/photos/endpoints';
import type { PhotoSize } from '@triada/domain/photos/photo';
import type { ApiClient } from '../../api/api-client';
import { buildPath, sendHttpRequest, type ApiConnection, type HttpRequest } from '../../api/send-request';

const TRANSFER_TIMEOUT_MS = 120_000;

/** The signed-in user's photos on the server. */
export interface PhotoClient {
  uploadPhoto(photoId: string, jpeg: Uint8Array<ArrayBuffer>): Promise<void>;
  downloadPhoto(photoId: string, size: PhotoSize): Promise<Uint8Array<ArrayBuffer>>;
  listMissingPhotoIds(): Promise<string[]>;
}

export function transferBytes(
  apiConnection: ApiConnection,
  api: ApiClient,
  request: HttpRequest,
): Promise<ArrayBuffer> {
  const transfer = { ...request, signal: request.signal ?? api.signal, timeoutMs: TRANSFER_TIMEOUT_MS };
  return api.sendWithToken((accessToken) =>
    sendHttpRequest(apiConnection, { ...transfer, accessToken }, (response) => response.arrayBuffer()),
  );
}

export function createPhotoClient(apiConnection: ApiConnection, api: ApiClient, userId: string): PhotoClient {
  return {
    async uploadPhoto(photoId, jpeg) {
      const path = buildPath({ method: 'PUT', path: PHOTO_ROUTE }, { userId, photoId });
      await transferBytes(apiConnection, api, {
        method: 'PUT',
        path,
        body: { contentType: 'image/jpeg', content: jpeg },
      });
    },
    async downloadPhoto(photoId, size) {
      const path = buildPath({ method: 'GET', path: PHOTO_ROUTE }, { userId, photoId }, { size });
      return new Uint8Array(await transferBytes(apiConnection, api, { method: 'GET', path }));
    },
    listMissingPhotoIds: async () => (await api.callEndpoint(listMissingPhotosEndpoint, {})).photoIds,
  };
}
