import { randomUUID } from 'node:crypto';
import { PAGE_SIZE } from '@triada/domain/community/page';
import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { startCommunityServer } from './testing/community-server';

const server = await startCommunityServer();
const author = await server.createAuthor();
const readers = await Promise.all(range(6).map(() => server.createUser()));
const [reader] = readers;

/** Bypasses the daily limit. All posts get the same time, so that a time can't serve as the cursor. */
async function insertPosts(postCount) {
  const post = { author_id: author.account.id, text: 'Hello', created_at: new Date(0) };
  const posts = range(postCount).map(() => ({ ...post, id: randomUUID() }));
  await server.db.insertInto('posts').values(posts).execute();
  return posts.map(({ id }) => id).reverse();
}

describe('paging', () => {
  async function readAllPages(afterPage) {
    const postIds = [];
    let cursor;
    do {
      const page = await server.listPosts(reader, { cursor });
      postIds.push(...page.items.map((post) => post.id));
      await afterPage(page);
      cursor = page.nextCursor;
    } while (cursor !== null);
    return postIds;
  }

  test.each([
    ['posts arrive', () => Promise.all(range(4).map(() => insertPosts(2)))],
    ["each page's last post is deleted", (page) => server.deletePost(author, page.items.at(-1).id)],
  ])('neither skips nor repeats while %s', async (_name, afterPage) => {
    await server.db.deleteFrom('posts').execute();
    const expectedIds = await insertPosts(PAGE_SIZE * 5);
    expect(await readAllPages(afterPage)).toEqual(expectedIds);
  });
});

describe('likes', () => {
  test('repeated concurrent likes count once per user', async () => {
    const [postId] = await insertPosts(1);
    await Promise.all(readers.flatMap((user) => range(5).map(() => server.setLike(user, postId))));
    expect(await server.findPost(reader, postId)).toMatchObject({ likeCount: readers.length, isLiked: true });
  });

  test('concurrent likes and unlikes leave the count equal to the number of likers', async () => {
    const [postId] = await insertPosts(1);
    await Promise.all(
      range(9).flatMap((index) => readers.map((user) => server.setLike(user, postId, index % 2 === 0))),
    );
    const posts = await Promise.all(readers.map((user) => server.findPost(user, postId)));
    expect(posts[0].likeCount).toBe(posts.filter((post) => post.isLiked).length);
  });

  test('a repeated unlike removes only the own like', async () => {
    const [postId] = await insertPosts(1);
    for (const user of [author, reader]) await server.setLike(user, postId);
    await server.setLike(reader, postId, false);
    expect(await server.setLike(reader, postId, false)).toEqual({ likeCount: 1, isLiked: false });
  });

  test("a deleted account's like is no longer counted", async () => {
    const [postId] = await insertPosts(1);
    const deletedUser = await server.createUser();
    for (const user of [deletedUser, reader]) await server.setLike(user, postId);
    await server.db.deleteFrom('users').where('id', '=', deletedUser.account.id).execute();
    expect(await server.findPost(reader, postId)).toMatchObject({ likeCount: 1 });
  });
});

test.each([
  ['amb_basic', true],
  ['member_monthly', false],
])('a post by a subscriber to %s has isAmbassador=%s', async (plan, isAmbassador) => {
  const postId = await server.createPost(await server.createAuthor({ plan }));
  expect(await server.findPost(reader, postId)).toMatchObject({ isAmbassador });
});
