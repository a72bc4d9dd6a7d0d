import { z } from 'zod';
import { defineEndpoint } from '../api/endpoint';
import { PHOTO_SIZES, photoIdSchema } from './photo';

/** PUT takes the image's bytes as its body, and GET returns a JPEG. Only the owner may call either. */
export const PHOTO_ROUTE = '/v1/users/:userId/photos/:photoId';

export const photoParamsSchema = z.object({ userId: z.uuid(), photoId: photoIdSchema });

export const photoQuerySchema = z.object({ size: z.enum(PHOTO_SIZES).default('full') });

/** HTTP status by error code, for an image that the server will never accept. */
export const IMAGE_ERRORS = { too_large: 413, too_many_pixels: 413, invalid_image: 422 };

/** Lists the photos that the user's records reference and the server has no file for. */
export const listMissingPhotosEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/photos/missing',
  output: z.object({ photoIds: z.array(photoIdSchema) }),
  errors: {},
});
