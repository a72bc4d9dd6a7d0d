import {
  createPostEndpoint,
  POST_PHOTO_ROUTE,
  POST_PHOTO_UPLOAD_ROUTE,
} from '@triada/domain/community/endpoints';
import type { PostContent } from '@triada/domain/community/post';
import type { PhotoSize } from '@triada/domain/photos/photo';
import type { ApiClient } from '../../api/api-client';
import { buildPath, type ApiConnection } from '../../api/send-request';
import { transferBytes } from '../photos/photo-client';

interface NewPost extends Omit<PostContent, 'photoIds'> {
  postId: string;
  photos: { photoId: string; jpeg: Uint8Array<ArrayBuffer> }[];
}

export interface PostClient {
  /** Uploads the photos, then creates the post. Safe to repeat with the same ids. */
  createPost(post: NewPost, signal?: AbortSignal): Promise<void>;
  downloadPhoto(postId: string, photoId: string, size: PhotoSize): Promise<Uint8Array<ArrayBuffer>>;
}

export function createPostClient(apiConnection: ApiConnection, api: ApiClient): PostClient {
  return {
    async createPost({ postId, photos, text, medalCode }, signal) {
      for (const { photoId, jpeg } of photos) {
        const path = buildPath({ method: 'PUT', path: POST_PHOTO_UPLOAD_ROUTE }, { photoId });
        const body = { contentType: 'image/jpeg', content: jpeg };
        await transferBytes(apiConnection, api, { method: 'PUT', path, body, signal });
      }
      const input = { text, medalCode, photoIds: photos.map((photo) => photo.photoId) };
      await api.callEndpoint(createPostEndpoint, { params: { postId }, input, signal });
    },
    async downloadPhoto(postId, photoId, size) {
      const path = buildPath({ method: 'GET', path: POST_PHOTO_ROUTE }, { postId, photoId }, { size });
      return new Uint8Array(await transferBytes(apiConnection, api, { method: 'GET', path }));
    },
  };
}
