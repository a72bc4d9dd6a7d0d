import {
  createPostEndpoint,
  deletePostEndpoint,
  listPostsEndpoint,
  setLikeEndpoint,
} from '@triada/domain/community/endpoints';
import type { ServerContext } from '../../feature';
import type { Router } from '../../http/router';
import { createPost } from './create-post';
import { deletePost } from './delete-post';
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

  router.addUserRoute(deletePostEndpoint, async (request) => {
    await deletePost(context, request, request.params.postId);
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
