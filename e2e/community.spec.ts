import { expect } from '@playwright/test';
import { createModeratorAccount } from '@triada/dev/demo/demo-accounts';
import { PERSONAS } from '@triada/dev/demo/personas';
import { seedProgressPhotos } from '@triada/dev/demo/progress-photos';
import { signIn } from '@triada/dev/preview/browser';
import { acceptRules, createPost } from '@triada/dev/server/community';
import { startPlan } from '@triada/dev/store/plans';
import { createImage } from '@triada/dev/testing/images';
import { range } from 'es-toolkit';
import {
  blockApi,
  clickButton,
  expectText,
  getButton,
  getField,
  navigateTo,
  openTab,
  selectOption,
} from './support/app';
import { test as base } from './support/fixtures';
import { expectImageSize, pickImage } from './support/photos';
import { logWalk } from './support/workouts';
import { restartApp } from './support/restart';

const TEXT_LABEL = 'What would you like to share?';

// The tests of one worker share a feed, so each author has a distinct name.
const test = base.extend({
  createAuthor: ({ stack, createUser }, provide) =>
    provide(async (name, { hasAcceptedRules = true } = {}) => {
      const author = await createUser({ profile: { name } });
      await startPlan(stack.server, author, 'member_monthly');
      if (hasAcceptedRules) await acceptRules(stack.server.url, author);
      return author;
    }),
});

function getPosts(page, authorName) {
  return page.getByRole('article', { name: `Post by ${authorName}` });
}

async function openCommunity(page, user) {
  await signIn(page, user.account.email);
  await openTab(page, 'Community');
}

test('a medal is earned, posted, liked, reported, hidden and restored', async ({
  page,
  stack,
  createAuthor,
  createUser,
  openDevice,
}) => {
  test.slow();
  const [readerPage, moderatorPage] = [await openDevice(), await openDevice()];
  const [ownPost, readerPost, queuedPost] = [page, readerPage, moderatorPage].map((device) =>
    getPosts(device, 'Irma Vega'),
  );

  await test.step('the author earns a medal and posts it', async () => {
    await signIn(page, (await createAuthor('Irma Vega', { hasAcceptedRules: false })).email);
    await logWalk(page);
    await navigateTo(page, '/medals?medal=firstWorkout');
    await clickButton(page, 'Post to the community');
    await clickButton(page, 'I accept the rules');
    await getField(page, TEXT_LABEL).fill('My first walk');
    await clickButton(page, 'Post');
    await expect(ownPost).toContainText('First workout');
  });

  await test.step('a reader without a plan likes it and reports it', async () => {
    await openCommunity(readerPage, await createUser());
    await readerPost.getByRole('checkbox').click();
    await clickButton(readerPost, /^Options/);
    await clickButton(readerPage, /^Report post/);
    await clickButton(readerPage, 'Selling, recruiting or spam');
    await clickButton(readerPage, 'Send report');
    await expectText(readerPage, 'Thank you.');
    await expect(readerPost).toBeHidden();
  });

  await test.step('a moderator hides it', async () => {
    await signIn(moderatorPage, (await createModeratorAccount(stack.server)).account.email);
    await clickButton(moderatorPage, 'Open Moderation');
    await expect(queuedPost).toContainText('1 report');
    await clickButton(queuedPost, 'Hide');
    await clickButton(moderatorPage, 'Promises of earnings');
    await expectText(moderatorPage, 'Post hidden');
  });

  await test.step('the author is told why', async () => {
    await openTab(page, 'Today');
    await openTab(page, 'Community');
    await clickButton(page, /A moderator hid one of your posts/);
    await expect(ownPost).toContainText('Reason: Promises of earnings');
  });

  await test.step('the moderator restores it with its like', async () => {
    await selectOption(moderatorPage, 'Hidden');
    await clickButton(queuedPost, 'Restore');
    await expectText(moderatorPage, 'Post restored');
    await selectOption(page, 'Everyone');
    await expect(ownPost.getByRole('checkbox', { name: 'Like. 1 like' })).toBeEnabled();
  });
});

test('a moderator hides an unreported post from the feed', async ({ page, stack, createAuthor }) => {
  await createPost(stack.server.url, await createAuthor('Dana Cole'));
  await openCommunity(page, await createModeratorAccount(stack.server));
  await clickButton(page, 'Options for the post by Dana Cole');
  await clickButton(page, 'Promises of earnings');
  await expectText(page, 'Post hidden');
  await expect(getPosts(page, 'Dana Cole')).toBeHidden();
});

test('rapid taps on Like end in the state of the last tap', async ({ page, stack, createAuthor }) => {
  const author = await createAuthor('Olga Paz');
  await createPost(stack.server.url, author);
  await openCommunity(page, author);
  const likeButton = getPosts(page, 'Olga Paz').getByRole('checkbox');
  let responseCount = 0;
  page.on('response', (response) => (responseCount += Number(response.url().endsWith('/like'))));

  await likeButton.click({ clickCount: 7 });
  await expect.poll(() => responseCount).toBe(7);
  await restartApp(page);
  await expect(likeButton).toBeChecked();
  await expect(likeButton).toHaveText('1');
});

test('a draft survives a lost response and a restart, and is posted once', async ({ page, createAuthor }) => {
  await openCommunity(page, await createAuthor('Nora Gil'));
  await clickButton(page, 'New post');
  await getField(page, TEXT_LABEL).fill('Sunrise walk');
  await pickImage(page, /gallery/i, await createImage().jpeg().toBuffer());
  await getButton(page, 'Remove photo').waitFor();
  await page.route('**/community/posts/*', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await clickButton(page, 'Post');
  await expectText(page, 'draft is saved');

  await restartApp(page);
  await clickButton(page, 'Post');
  await expect(getPosts(page, 'Nora Gil')).toHaveText([/Sunrise walk/]);
  await expectImageSize(getPosts(page, 'Nora Gil'), 'Photo', '400×300');
});

test('abusive text is refused beside its field, and kept', async ({ page, createAuthor }) => {
  await openCommunity(page, await createAuthor('Raúl Mena'));
  await clickButton(page, 'New post');
  await getField(page, TEXT_LABEL).fill('Eres un idiota');
  await clickButton(page, 'Post');
  await expect(page.getByRole('alert')).toContainText('Please reword it');
  await expect(getField(page, TEXT_LABEL)).toHaveValue('Eres un idiota');
});

test('two progress photos are posted as before and after', async ({ page, stack, createAuthor }) => {
  const author = await createAuthor('Eva Luna');
  await seedProgressPhotos(stack.server.url, author, PERSONAS.client);
  await openCommunity(page, author);
  await clickButton(page, 'New post');
  await clickButton(page, 'Before and after');
  const photos = page.getByRole('dialog').getByRole('checkbox');
  await photos.first().click();
  await photos.last().click();
  await clickButton(page, 'Use these photos');
  await clickButton(page, 'Post');

  for (const label of ['Before', 'After'])
    await expect(getPosts(page, 'Eva Luna').getByAltText(label)).toBeVisible();
});

test('after a restart offline, the feed shows cached posts and photos', async ({
  page,
  stack,
  createAuthor,
}) => {
  const author = await createAuthor('Sara Ruiz');
  await createPost(stack.server.url, author, { images: [await createImage().jpeg().toBuffer()] });
  await openCommunity(page, author);
  await expectImageSize(getPosts(page, 'Sara Ruiz'), 'Photo', '400×300');

  await blockApi(page);
  await restartApp(page);
  await expectText(page, 'Not up to date');
  await expectImageSize(getPosts(page, 'Sara Ruiz'), 'Photo', '400×300');
});

test("a blocked author's posts are hidden until unblocking", async ({
  page,
  stack,
  createAuthor,
  createUser,
}) => {
  await createPost(stack.server.url, await createAuthor('Hugo Rey'));
  await openCommunity(page, await createUser());
  await clickButton(page, 'Options for the post by Hugo Rey');
  await clickButton(page, /^Block Hugo Rey/);
  await expectText(page, 'You blocked Hugo Rey');
  await expect(getPosts(page, 'Hugo Rey')).toBeHidden();

  for (const name of ['Community rules', 'Blocked people', 'Unblock', 'Back', 'Back'])
    await clickButton(page, name);
  await expect(getPosts(page, 'Hugo Rey')).toBeVisible();
});

test('scrolling loads the next page', async ({ page, stack, createAuthor }) => {
  const reader = await createAuthor('Luz Mora');
  await createPost(stack.server.url, reader);
  for (const name of ['Ana Sol', 'Leo Mar']) {
    const author = await createAuthor(name);
    await Promise.all(range(10).map(() => createPost(stack.server.url, author)));
  }
  await openCommunity(page, reader);
  await getPosts(page, 'Leo Mar').first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    expect(await getPosts(page, 'Luz Mora').count()).toBe(1);
  }).toPass();
});

test('an author deletes an own post', async ({ page, createAuthor }) => {
  await openCommunity(page, await createAuthor('Inés Rico'));
  await clickButton(page, 'New post');
  await getField(page, TEXT_LABEL).fill('Posted by mistake');
  await clickButton(page, 'Post');
  await selectOption(page, 'My posts');
  await clickButton(page, 'Delete post');
  await clickButton(page, 'Delete');
  await expectText(page, "You haven't posted yet");
});
