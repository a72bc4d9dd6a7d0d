import { createCommonError } from '@triada/domain/api/api-error';
import {
  createPostEndpoint,
  deletePostEndpoint,
  listPostsEndpoint,
  setLikeEndpoint,
} from '@triada/domain/community/endpoints';
import type { ServerContext } from '../../feature';
import type { Router } from '../../http/router';
import { createPost } from './create-post';
import { detachPhotos, tryDeletePhoto } from './post-photos';
import { listVisiblePosts, loadVisiblePost, lockPost } from './visible-posts';

export function registerPostRoutes(router: Router, context: ServerContext): void {
  router.addUserRoute(listPostsEndpoint, ({ input, runAsUser }) =>
    runAsUser((tx, actor) =>
      listVisiblePosts(tx, input.cursor, input.scope === 'own' ? actor.id : undefined),
    ),
  );

  router.addUserRoute(createPostEndpoint, async (request) => {
    await createPost(request, context.rateLimiter);
    return {};
  });

  router.addUserRoute(deletePostEndpoint, async ({ params: { postId }, runAsUser }) => {
    const photoLocations = await runAsUser(async (tx, actor) => {
      await lockPost(tx, postId);
      const post = await tx
        .selectFrom('visible_posts')
        .select('author_id')
        .where('id', '=', postId)
        .executeTakeFirst();
      if (post && post.author_id !== actor.id) throw createCommonError('not_allowed');

      const locations = await detachPhotos(tx, postId);
      await tx.deleteFrom('posts').where('id', '=', postId).execute();
      return locations;
    });
    for (const location of photoLocations) await tryDeletePhoto(context, location);
    return {};
  });

  router.addUserRoute(setLikeEndpoint, ({ params: { postId }, input: { isLiked }, runAsUser }) =>
    runAsUser(async (tx, actor) => {
      await lockPost(tx, postId);
      const post = await loadVisiblePost(tx, postId);
      if (post.isLiked === isLiked) return post;

      const like = { user_id: actor.id, post_id: postId };
      if (isLiked) await tx.insertInto('post_likes').values(like).execute();
      else
        await tx
          .deleteFrom('post_likes')
          .where((eb) => eb.and(like))
          .execute();
      return loadVisiblePost(tx, postId);
    }),
  );
}
