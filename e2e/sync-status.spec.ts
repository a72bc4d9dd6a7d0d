import { expect } from '@playwright/test';
import { signIn } from '@triada/dev/preview/browser';
import { startPlan } from '@triada/dev/store/plans';
import { createImage } from '@triada/dev/testing/images';
import { clickButton, expectText, getButton, openTab, selectOption, waitForSync } from './support/app';
import { test } from './support/fixtures';
import { expectImageSize, pickImage } from './support/photos';

test('a photo that the server refuses is announced on Today, and can be removed', async ({
  page,
  stack,
  createUser,
}) => {
  const user = await createUser();
  await startPlan(stack.server, user, 'member_monthly');
  await page.route('**/users/*/photos/*', (route) => route.continue({ postData: 'corrupt' }));
  await signIn(page, user.email);
  await openTab(page, 'Progress');
  await selectOption(page, 'Photos');
  await getButton(page, 'Add a photo').first().click();
  await pickImage(page, 'Gallery', await createImage().jpeg().toBuffer());
  await expectImageSize(page, 'Photo', '400×300');
  await clickButton(page, 'Save');

  await openTab(page, 'Today');
  await clickButton(page, /Take a look/);
  await expectText(page, "This photo couldn't be backed up");
  await clickButton(page, 'Remove photo');
  await expectText(page, 'Everything is backed up');
});

test('an app that stays open past midnight reports an open on the new date', async ({ page, createUser }) => {
  await page.clock.install({ time: '2027-03-09T23:50:00-06:00' });
  await signIn(page, (await createUser()).email);
  await waitForSync(page);

  const openReport = page.waitForRequest((request) => request.postData()?.includes('lastOpen'));
  await page.clock.fastForward('11:00');
  expect((await openReport).postDataJSON().lastOpen.ageMs).toBeLessThan(60_000);
});
