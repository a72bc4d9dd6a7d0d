import { expect, test } from 'vitest';
import { backUpDatabase, restartServer, restoreDatabase } from '../../testing/backups';
import { startCommunityServer } from './testing/community-server';

const server = await startCommunityServer();
const author = await server.createAuthor();
const reader = await server.createUser();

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
  const postId = await server.createPost(author);
  const backup = await backUpDatabase(server);
  await server.deletePost(author, postId);
  await restoreDatabase(server, backup);
  expect(await server.findPost(reader, postId)).toBeUndefined();
});

test("a request to delete a reported post does not put another user's post in the ledger", async () => {
  const postId = await server.createPost(author);
  await server.reportPost(reader, postId, 'abuse');
  await server.deletePost(reader, postId);
  await restartServer(server);
  expect(await server.findPost(author, postId)).toBeDefined();
});
