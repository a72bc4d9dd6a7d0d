import { listBlocksEndpoint, reportPostEndpoint, setBlockEndpoint } from '@triada/domain/community/endpoints';
import { expect, test } from 'vitest';
import { backUpDatabase, restartServer, restoreDatabase } from '../../testing/backups';
import { startCommunityServer } from './testing/community-server';

const server = await startCommunityServer();
const author = await server.createAuthor({ name: 'Beto' });

function setBlock(user, blockedUser, isBlocked = true) {
  return server.callEndpoint(setBlockEndpoint, {
    user,
    params: { authorId: blockedUser.account.id },
    input: { isBlocked },
  });
}

test('a report hides the post from its reporter only', async () => {
  const [reporter, otherReader] = [await server.createUser(), await server.createUser()];
  const postId = await server.createPost(author);
  await server.reportPost(reporter, postId, 'abuse');
  expect(await server.findPost(reporter, postId)).toBeUndefined();
  expect(await server.findPost(otherReader, postId)).toBeDefined();
});

test('a report can also block the author', async () => {
  const user = await server.createUser();
  const params = { postId: await server.createPost(author) };
  await server.callEndpoint(reportPostEndpoint, {
    user,
    params,
    input: { reason: 'abuse', shouldBlockAuthor: true },
  });
  expect(await server.callEndpoint(listBlocksEndpoint, { user })).toEqual({
    authors: [{ id: author.account.id, name: 'Beto' }],
  });
});

test('a block hides posts and photos in both directions', async () => {
  const blocker = await server.createAuthor();
  const [authorPost, blockerPost] = [
    await server.createPhotoPost(author),
    await server.createPhotoPost(blocker),
  ];
  await setBlock(blocker, author);

  for (const [user, post] of [
    [blocker, authorPost],
    [author, blockerPost],
  ]) {
    expect(await server.findPost(user, post.id)).toBeUndefined();
    expect((await server.requestPhoto(user, post)).statusCode).toBe(404);
  }
});

test('one unblock lifts a repeated block', async () => {
  const user = await server.createUser();
  const postId = await server.createPost(author);
  for (const isBlocked of [true, true, false]) await setBlock(user, author, isBlocked);
  expect(await server.findPost(user, postId)).toBeDefined();
});

test('a block stays in force after a restore from backup', async () => {
  const user = await server.createUser();
  const postId = await server.createPost(author);
  const backup = await backUpDatabase(server);
  await setBlock(user, author);
  await restoreDatabase(server, backup);
  expect(await server.findPost(user, postId)).toBeUndefined();
});

test('a restore skips the block of an author whose account is newer than the backup', async () => {
  const user = await server.createUser();
  const backup = await backUpDatabase(server);
  const newAuthor = await server.createAuthor();
  await server.createPost(newAuthor);
  await setBlock(user, newAuthor);
  await restoreDatabase(server, backup);
  expect(await server.callEndpoint(listBlocksEndpoint, { user })).toEqual({ authors: [] });
});

test('a lifted block stays lifted after a restart', async () => {
  const user = await server.createUser();
  const postId = await server.createPost(author);
  await setBlock(user, author, true);
  await setBlock(user, author, false);
  await restartServer(server);
  expect(await server.findPost(user, postId)).toBeDefined();
});

test('a user who never posted cannot be blocked, which would reveal their name', async () => {
  await expect(setBlock(author, await server.createUser())).rejects.toMatchObject({ status: 404 });
});

test.each(['post_likes', 'post_reports', 'user_blocks'])(
  'an author reads no row of %s about them',
  async (table) => {
    const user = await server.createUser();
    const postId = await server.createPost(author);
    await server.setLike(user, postId);
    const input = { reason: 'abuse', shouldBlockAuthor: true };
    await server.callEndpoint(reportPostEndpoint, { user, params: { postId }, input });

    const selectRows = (tx) => tx.selectFrom(table).selectAll().execute();
    expect(await server.runAsUser(user, selectRows)).toHaveLength(1);
    expect(await server.runAsUser(author, selectRows)).toEqual([]);
  },
);
