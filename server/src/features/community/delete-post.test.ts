import { expect, test } from 'vitest';
import { replayLedger } from '../../db/ledger';
import { communityFeature } from './feature';
import { startCommunityServer } from './testing/community-server';

const server = await startCommunityServer();
const author = await server.createAuthor();
const reader = await server.createUser();

function replayDeletions() {
  return replayLedger(server.db, server.context.config, communityFeature.ledger, new Date());
}

test('a deleted post leaves the feed', async () => {
  const postId = await server.createPost(author);
  await server.setLike(reader, postId);
  await server.deletePost(author, postId);
  expect(await server.findPost(reader, postId)).toBeUndefined();
});

test('only its author can delete a post', async () => {
  await expect(server.deletePost(reader, await server.createPost(author))).rejects.toMatchObject({
    status: 403,
  });
});

test('an author can delete a hidden post', async () => {
  const postId = await server.createPost(author);
  await server.db.updateTable('posts').set({ hidden_reason: 'abuse' }).where('id', '=', postId).execute();
  await server.deletePost(author, postId);
  expect(await server.findPost(author, postId, 'own')).toBeUndefined();
});

test('a deleted post stays deleted after a restore from backup', async () => {
  const post = { id: await server.createPost(author), author_id: author.account.id, text: 'Hello' };
  await server.deletePost(author, post.id);
  await server.db
    .insertInto('posts')
    .values({ ...post, created_at: new Date() })
    .execute();
  await replayDeletions();
  expect(await server.findPost(reader, post.id)).toBeUndefined();
});

test("a request to delete a reported post does not put another user's post in the ledger", async () => {
  const postId = await server.createPost(author);
  await server.reportPost(reader, postId, 'abuse');
  await server.deletePost(reader, postId);
  await replayDeletions();
  expect(await server.findPost(author, postId)).toBeDefined();
});
