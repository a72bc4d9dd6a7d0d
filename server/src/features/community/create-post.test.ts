import { randomUUID } from 'node:crypto';
import { acceptRules } from '@triada/dev/server/community';
import { startPlan } from '@triada/dev/store/plans';
import { MAX_POSTS_PER_DAY } from '@triada/domain/community/post';
import { buildCompleteDays } from '@triada/domain/testing/fixtures';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { startCommunityServer } from './testing/community-server';

const server = await startCommunityServer();
const author = await server.createAuthor();

test('posting needs a plan', async () => {
  const user = await server.createUser();
  await acceptRules(server.url, user);
  await expect(server.createPost(user)).rejects.toMatchObject({ code: 'plan_required' });
});

test('posting needs the rules to be accepted', async () => {
  const user = await server.createUser();
  await startPlan(server, user, 'member_monthly');
  await expect(server.createPost(user)).rejects.toMatchObject({ code: 'rules_not_accepted' });
});

test.each([
  ['no content', { text: '  ' }, 'invalid_request'],
  ['501 characters', { text: 'a'.repeat(501) }, 'invalid_request'],
  ['an insult', { text: 'Eres un idiota' }, 'abusive_text'],
  ['a medal that the author lacks', { medalCode: 'streak365' }, 'medal_not_earned'],
  ['a file that is no image', { images: [Buffer.from('text')] }, 'invalid_image'],
])('a post with %s is refused', async (_name, options, code) => {
  await expect(server.createPost(author, options)).rejects.toMatchObject({ code });
});

test('an author with an abusive name cannot post', async () => {
  const user = await server.createAuthor({ name: 'Pendejo' });
  await expect(server.createPost(user)).rejects.toMatchObject({ code: 'abusive_name' });
});

test('an earned medal can be posted without text', async () => {
  await server.pushChanges(author, buildCompleteDays('2026-03-09', 3));
  const postId = await server.createPost(author, { text: '', medalCode: 'streak3' });
  expect(await server.findPost(author, postId)).toMatchObject({ medalCode: 'streak3' });
});

test('concurrent requests with one id create one post', async () => {
  const user = await server.createAuthor();
  const postId = randomUUID();
  await Promise.all(range(5).map(() => server.createPost(user, { postId })));
  expect((await server.listPosts(user, { scope: 'own' })).items).toHaveLength(1);
});

test("another author's post id is refused", async () => {
  const postId = await server.createPost(author);
  await expect(server.createPost(await server.createAuthor(), { postId })).rejects.toMatchObject({
    status: 403,
  });
});

async function exhaustDailyLimit() {
  const user = await server.createAuthor();
  const postIds = await Promise.all(range(MAX_POSTS_PER_DAY).map(() => server.createPost(user)));
  return { user, postId: postIds[0] };
}

test('a post beyond the daily limit is refused', async () => {
  const { user } = await exhaustDailyLimit();
  await expect(server.createPost(user)).rejects.toMatchObject({ code: 'rate_limited' });
});

test('a retry succeeds at the daily limit', async () => {
  const { user, postId } = await exhaustDailyLimit();
  await expect(server.createPost(user, { postId })).resolves.toBe(postId);
});
