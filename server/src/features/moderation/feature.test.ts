import { createModeratorAccount } from '@triada/dev/demo/demo-accounts';
import { acceptRules } from '@triada/dev/server/community';
import { dismissHiddenNoticeEndpoint, getMembershipEndpoint } from '@triada/domain/community/endpoints';
import { REPORT_REASONS } from '@triada/domain/community/post';
import {
  listBansEndpoint,
  listLogEndpoint,
  listQueueEndpoint,
  reviewPostEndpoint,
  setBanEndpoint,
} from '@triada/domain/moderation/endpoints';
import { beforeEach, describe, expect, test } from 'vitest';
import { backUpDatabase, restartServer, restoreDatabase } from '../../testing/backups';
import { startCommunityServer } from '../community/testing/community-server';

const server = await startCommunityServer();
const moderator = await createModeratorAccount(server);
const [reporter, reader] = [await server.createUser(), await server.createUser()];
let author;
let post;

beforeEach(async () => {
  author = await server.createAuthor({ name: 'Beto' });
  post = await server.createPhotoPost(author);
  await server.reportPost(reporter, post.id, 'selling');
});

function reviewPost(action, user = moderator) {
  return server.callEndpoint(reviewPostEndpoint, {
    user,
    params: { postId: post.id },
    input: { action, reason: 'selling' },
  });
}

function setBan(isBanned, user = moderator) {
  return server.callEndpoint(setBanEndpoint, {
    user,
    params: { authorId: post.authorId },
    input: { isBanned },
  });
}

async function findInQueue(queue, user = moderator) {
  const { items } = await server.callEndpoint(listQueueEndpoint, { user, input: { queue } });
  return items.find(({ id }) => id === post.id);
}

async function hasHiddenNotice() {
  return (await server.callEndpoint(getMembershipEndpoint, { user: author })).hasHiddenNotice;
}

test.each([
  ['read the queue', () => findInQueue('reported', reader)],
  ['read the log', () => server.callEndpoint(listLogEndpoint, { user: reader })],
  ['read the bans', () => server.callEndpoint(listBansEndpoint, { user: reader })],
  ['hide a post', () => reviewPost('hide', reader)],
  ['ban an author', () => setBan(true, reader)],
])('only a moderator can %s', async (_name, sendRequest) => {
  await expect(sendRequest()).rejects.toMatchObject({ code: 'not_allowed' });
});

test('the queue counts each reporter once, by reason', async () => {
  await server.reportPost(reporter, post.id, 'selling');
  await server.reportPost(reader, post.id, 'selling');
  await server.reportPost(moderator, post.id, 'abuse');
  expect((await findInQueue('reported')).reasons).toEqual([
    { reason: 'selling', reportCount: 2 },
    { reason: 'abuse', reportCount: 1 },
  ]);
});

test('a hidden post moves from the feed and the queue to the hidden list', async () => {
  await reviewPost('hide');
  expect(await server.findPost(reader, post.id)).toBeUndefined();
  expect(await findInQueue('reported')).toBeUndefined();
  expect(await findInQueue('hidden')).toMatchObject({ photoIds: post.photoIds });
});

test("a hidden post's photo is served to moderators only", async () => {
  await reviewPost('hide');
  const responses = await Promise.all(
    [reader, author, moderator].map((user) => server.requestPhoto(user, post)),
  );
  expect(responses.map((response) => response.statusCode)).toEqual([404, 404, 200]);
});

test('the author sees why a post was hidden', async () => {
  await reviewPost('hide');
  expect(await server.findPost(author, post.id, 'own')).toMatchObject({ hiddenReason: 'selling' });
});

test('the author has a notice until dismissing it', async () => {
  await reviewPost('hide');
  expect(await hasHiddenNotice()).toBe(true);
  await server.callEndpoint(dismissHiddenNoticeEndpoint, { user: author });
  expect(await hasHiddenNotice()).toBe(false);
});

test('a restored post returns with its likes and photo', async () => {
  await server.setLike(reader, post.id);
  await reviewPost('hide');
  await reviewPost('restore');
  expect(await server.findPost(reader, post.id)).toMatchObject({ likeCount: 1 });
  expect((await server.requestPhoto(reader, post)).statusCode).toBe(200);
});

test('a dismissed post stays out of the queue until a new report', async () => {
  await reviewPost('dismiss');
  expect(await findInQueue('reported')).toBeUndefined();
  await server.reportPost(reader, post.id, 'abuse');
  expect(await findInQueue('reported')).toBeDefined();
});

test('a ban stops posting until it is lifted', async () => {
  await setBan(true);
  await expect(server.createPost(author)).rejects.toMatchObject({ code: 'posting_banned' });
  await setBan(false);
  await expect(server.createPost(author)).resolves.toBeDefined();
});

test('each action is logged once, even if repeated', async () => {
  await server.db.deleteFrom('moderation_log').execute();
  for (const action of ['dismiss', 'dismiss', 'hide', 'hide', 'restore', 'restore']) await reviewPost(action);
  for (const isBanned of [true, true, false, false]) await setBan(isBanned);

  const { items } = await server.callEndpoint(listLogEndpoint, { user: moderator });
  const names = { moderatorName: moderator.account.name, authorName: 'Beto' };
  expect(items).toMatchObject(
    ['unban', 'ban', 'restore', 'hide', 'dismiss'].map((action) => ({ action, ...names })),
  );
});

describe('after a restore from backup', () => {
  test.each(REPORT_REASONS)('a post stays hidden for the reason %s', async (reason) => {
    const backup = await backUpDatabase(server);
    const input = { action: 'hide', reason };
    await server.callEndpoint(reviewPostEndpoint, { user: moderator, params: { postId: post.id }, input });
    await restoreDatabase(server, backup);
    expect(await server.findPost(author, post.id, 'own')).toMatchObject({ hiddenReason: reason });
  });

  test("a hidden post's reports stay closed", async () => {
    const backup = await backUpDatabase(server);
    await reviewPost('hide');
    await restoreDatabase(server, backup);
    expect(await findInQueue('reported')).toBeUndefined();
  });

  test('a ban stays in force', async () => {
    const backup = await backUpDatabase(server);
    await setBan(true);
    await restoreDatabase(server, backup);
    await expect(server.createPost(author)).rejects.toMatchObject({ code: 'posting_banned' });
  });

  test('a ban stays in force for an author who accepted the rules after the backup', async () => {
    const user = await server.createUser();
    const backup = await backUpDatabase(server);
    await acceptRules(server.url, user);
    const params = { authorId: user.account.id };
    await server.callEndpoint(setBanEndpoint, { user: moderator, params, input: { isBanned: true } });
    await restoreDatabase(server, backup);
    expect(await server.callEndpoint(getMembershipEndpoint, { user })).toMatchObject({ isBanned: true });
  });
});

describe('after a restart', () => {
  test('a post that was hidden and then restored stays visible', async () => {
    await reviewPost('hide');
    await reviewPost('restore');
    await restartServer(server);
    expect(await server.findPost(reader, post.id)).toBeDefined();
  });

  test('a dismissed notice stays dismissed', async () => {
    await reviewPost('hide');
    await server.callEndpoint(dismissHiddenNoticeEndpoint, { user: author });
    await restartServer(server);
    expect(await hasHiddenNotice()).toBe(false);
  });

  test('a lifted ban stays lifted', async () => {
    await setBan(true);
    await setBan(false);
    await restartServer(server);
    await expect(server.createPost(author)).resolves.toBeDefined();
  });
});
