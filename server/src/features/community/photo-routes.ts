import { createCommonError } from '@triada/domain/api/api-error';
import {
  POST_PHOTO_ROUTE,
  POST_PHOTO_UPLOAD_ROUTE,
  postParamsSchema,
} from '@triada/domain/community/endpoints';
import { photoQuerySchema } from '@triada/domain/photos/endpoints';
import { MAX_PHOTO_BYTES, photoIdSchema } from '@triada/domain/photos/photo';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { z } from 'zod';
import type { ServerContext } from '../../feature';
import type { RateLimit } from '../../http/rate-limiter';
import type { Router, UserSession } from '../../http/router';
import { readPhoto, storePhoto, type PhotoLocation } from '../photos/photo-files';
import { requirePostingAccess } from './create-post';
import { locatePostPhoto } from './post-photos';
import { loadVisiblePost } from './visible-posts';

const UPLOAD_RATE_LIMIT: RateLimit = { name: 'post-photo', maxRequests: 100, windowMinutes: 24 * 60 };

const paramsSchema = postParamsSchema.extend({ photoId: photoIdSchema });

async function uploadPostPhoto(
  { config, ports, rateLimiter }: ServerContext,
  { userId, runAsUser }: UserSession,
  photoId: string,
  image: Buffer,
): Promise<void> {
  const now = ports.getNow();
  await rateLimiter.countRequest(UPLOAD_RATE_LIMIT, userId);
  // The row precedes the file, so that the sweep finds a file whose upload was interrupted.
  await runAsUser(async (tx) => {
    await requirePostingAccess(tx, userId, now);
    await tx
      .insertInto('post_photos')
      .values({ author_id: userId, id: photoId, uploaded_at: now })
      .onConflict((conflict) => conflict.columns(['author_id', 'id']).doUpdateSet({ uploaded_at: now }))
      .execute();
  });
  await storePhoto(config, locatePostPhoto(userId, photoId), image);
  await runAsUser((tx) =>
    tx.updateTable('post_photos').set({ is_stored: true }).where('id', '=', photoId).execute(),
  );
}

/** Throws `not_found` unless the photo's post is visible to the user. Moderators also see hidden posts' photos. */
async function locateVisiblePhoto(
  { runAsSystem }: ServerContext,
  { runAsUser }: UserSession,
  { postId, photoId }: z.infer<typeof paramsSchema>,
): Promise<PhotoLocation> {
  await runAsUser(async (tx, actor) => {
    if (actor.role !== 'moderator') await loadVisiblePost(tx, postId);
  });
  const photo = await runAsSystem('post-photo', (tx) =>
    tx
      .selectFrom('post_photos')
      .select('author_id')
      .where('post_id', '=', postId)
      .where('id', '=', photoId)
      .executeTakeFirstOrThrow(() => createCommonError('not_found')),
  );
  return locatePostPhoto(photo.author_id, photoId);
}

/** The photos feature registers the parser for image bodies. */
export function registerPostPhotoRoutes(router: Router, context: ServerContext): void {
  const server = router.server.withTypeProvider<ZodTypeProvider>();

  server.route({
    method: 'PUT',
    url: POST_PHOTO_UPLOAD_ROUTE,
    bodyLimit: MAX_PHOTO_BYTES,
    schema: { params: paramsSchema.pick({ photoId: true }) },
    onRequest: router.authenticateRequest,
    async handler(request) {
      if (!Buffer.isBuffer(request.body)) throw createCommonError('invalid_request');
      await uploadPostPhoto(context, router.getUserSession(request), request.params.photoId, request.body);
      return {};
    },
  });

  server.route({
    method: 'GET',
    url: POST_PHOTO_ROUTE,
    schema: { params: paramsSchema, querystring: photoQuerySchema },
    onRequest: router.authenticateRequest,
    async handler(request, reply) {
      const location = await locateVisiblePhoto(context, router.getUserSession(request), request.params);
      const jpeg = await readPhoto(context.config, location, request.query.size);
      return reply.type('image/jpeg').send(jpeg);
    },
  });
}
