import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { acceptRules, createPost, reportPost, setLike } from '@triada/dev/server/community';
import { startPlan } from '@triada/dev/store/plans';
import { createImage } from '@triada/dev/testing/images';
import { startTestServer } from '@triada/dev/testing/test-server';
import { deletePostEndpoint, listPostsEndpoint } from '@triada/domain/community/endpoints';

/** A test server with shorthands for the community's requests. */
export async function startCommunityServer() {
  const server = await startTestServer();
  const listPosts = (user, input = {}) => server.callEndpoint(listPostsEndpoint, { user, input });

  async function findPost(user, postId, scope = 'all') {
    return (await listPosts(user, { scope })).items.find((post) => post.id === postId);
  }

  return {
    ...server,
    listPosts,
    findPost,
    createPost: createPost.bind(null, server.url),
    setLike: setLike.bind(null, server.url),
    reportPost: reportPost.bind(null, server.url),
    deletePost: (user, postId) => server.callEndpoint(deletePostEndpoint, { user, params: { postId } }),
    async createAuthor({ plan = 'member_monthly', ...accountOptions } = {}) {
      const author = await server.createUser(accountOptions);
      await startPlan(server, author, plan);
      await acceptRules(server.url, author);
      return author;
    },
    async createPhotoPost(author, images?) {
      const options = { images: images ?? [await createImage().jpeg().toBuffer()] };
      return findPost(author, await createPost(server.url, author, options));
    },
    requestPhoto: (user, post, photoIndex = 0) =>
      server.fastify.inject({
        url: `/v1/community/posts/${post.id}/photos/${post.photoIds[photoIndex]}`,
        headers: { authorization: `Bearer ${user.accessToken}` },
      }),
    listPhotoFiles: (user) =>
      readdir(join(server.context.config.DATA_DIRECTORY, 'users', user.account.id, 'posts')),
  };
}
