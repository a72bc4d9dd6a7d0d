import { createCommonError } from '@triada/domain/api/api-error';
import {
  listMissingPhotosEndpoint,
  PHOTO_ROUTE,
  photoParamsSchema,
  photoQuerySchema,
} from '@triada/domain/photos/endpoints';
import { MAX_PHOTO_BYTES } from '@triada/domain/photos/photo';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { z } from 'zod';
import type { ServerContext } from '../../feature';
import type { RateLimit } from '../../http/rate-limiter';
import type { Router, UserSession } from '../../http/router';
import { deletePhoto, filterMissingPhotos, readPhoto, storePhoto, type PhotoLocation } from './photo-files';
import { listPhotos } from './photo-references';

const UPLOAD_RATE_LIMIT: RateLimit = { name: 'photo-upload', maxRequests: 1000, windowMinutes: 60 };

/** Per account. Five photos a day reach it in over ten years. */
const MAX_PHOTO_COUNT = 20_000;

/** The content decides an image's format, because galleries mislabel files. */
const IMAGE_CONTENT_TYPE_PATTERN = /^(image\/|application\/octet-stream)/;

/** Throws `not_allowed` for another user's photo, and `not_found` unless a live record references it. */
function locateOwnPhoto(
  { runAsUser }: UserSession,
  { userId, photoId }: z.infer<typeof photoParamsSchema>,
): Promise<PhotoLocation> {
  return runAsUser(async (tx, actor) => {
    if (userId !== actor.id) throw createCommonError('not_allowed');
    const [location] = await listPhotos(tx, actor.id, photoId);
    if (!location) throw createCommonError('not_found');
    return location;
  });
}

/** Throws `too_large` if the user's records reference more than `MAX_PHOTO_COUNT` photos. */
async function checkPhotoCount({ userId, runAsUser }: UserSession): Promise<void> {
  const excessPhoto = await runAsUser((tx) =>
    tx
      .selectFrom('photo_references')
      .select('photo_id')
      .where('user_id', '=', userId)
      .where('released_at', 'is', null)
      .offset(MAX_PHOTO_COUNT)
      .limit(1)
      .executeTakeFirst(),
  );
  if (excessPhoto) throw createCommonError('too_large');
}

export function registerPhotoRoutes(router: Router, context: ServerContext): void {
  const { config, rateLimiter, runAsSystem } = context;
  const server = router.server.withTypeProvider<ZodTypeProvider>();
  server.addContentTypeParser(IMAGE_CONTENT_TYPE_PATTERN, { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );

  // No plan is required: the photo may have been queued offline while the user had one.
  server.route({
    method: 'PUT',
    url: PHOTO_ROUTE,
    bodyLimit: MAX_PHOTO_BYTES,
    schema: { params: photoParamsSchema },
    onRequest: router.authenticateRequest,
    async handler(request) {
      const session = router.getUserSession(request);
      const location = await locateOwnPhoto(session, request.params);
      if (!Buffer.isBuffer(request.body)) throw createCommonError('invalid_request');
      await checkPhotoCount(session);
      await rateLimiter.countRequest(UPLOAD_RATE_LIMIT, location.userId);
      await storePhoto(config, location, request.body);

      // The record may have been deleted while the file was being written.
      const [liveLocation] = await runAsSystem('photo-upload', (tx) =>
        listPhotos(tx, location.userId, location.photoId),
      );
      if (liveLocation) return {};
      await deletePhoto(config, location);
      throw createCommonError('not_found');
    },
  });

  server.route({
    method: 'GET',
    url: PHOTO_ROUTE,
    schema: { params: photoParamsSchema, querystring: photoQuerySchema },
    onRequest: router.authenticateRequest,
    async handler(request, reply) {
      const location = await locateOwnPhoto(router.getUserSession(request), request.params);
      const jpeg = await readPhoto(config, location, request.query.size);
      return reply.type('image/jpeg').send(jpeg);
    },
  });

  router.addUserRoute(listMissingPhotosEndpoint, async ({ userId, runAsUser }) => {
    const locations = await runAsUser((tx) => listPhotos(tx, userId));
    const missingLocations = await filterMissingPhotos(config, userId, locations);
    return { photoIds: missingLocations.map((location) => location.photoId) };
  });
}
