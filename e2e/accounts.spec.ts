import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { createModeratorAccount } from '@triada/dev/demo/demo-accounts';
import { signIn } from '@triada/dev/preview/browser';
import { readEmailCode } from '@triada/dev/server/inbox';
import { completeOnboarding, confirmSignUpCode, requestSignUpCode } from './support/accounts';
import { clickButton, expectText, getField, waitForSync } from './support/app';
import { test } from './support/fixtures';
import { expectStreak, finishFinancial, finishMental } from './support/habits';
import { restartApp } from './support/restart';
import { logWalk } from './support/workouts';

test('a new user signs up, completes a day, and finds it on a second device', async ({
  page,
  stack,
  openDevice,
}) => {
  const email = `${randomUUID()}@example.com`;
  await page.goto('/');
  await clickButton(page, 'Create my account');
  await requestSignUpCode(page, email);
  await confirmSignUpCode(page, stack.server.inbox, email);
  await completeOnboarding(page);

  await finishMental(page);
  await finishFinancial(page);
  await logWalk(page);
  await expectStreak(page, 1);
  await waitForSync(page);

  const secondDevice = await openDevice();
  await signIn(secondDevice, email);
  await expectText(secondDevice, 'Hi, Ana');
  await expectStreak(secondDevice, 1);
});

test('a half-finished sign-up survives a restart', async ({ page, stack }) => {
  const email = `${randomUUID()}@example.com`;
  await page.goto('/sign-up');
  await requestSignUpCode(page, email);

  await restartApp(page, '/');
  await confirmSignUpCode(page, stack.server.inbox, email);
  await expectText(page, 'Before we start');
});

test('a sign-up whose response was lost succeeds on the next tap', async ({ page, stack }) => {
  const email = `${randomUUID()}@example.com`;
  await page.goto('/sign-up');
  await requestSignUpCode(page, email);
  await page.route('**/auth/sign-up', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await confirmSignUpCode(page, stack.server.inbox, email);
  await expectText(page, 'Needs connection');

  await clickButton(page, 'Create my account');
  await expectText(page, 'Before we start');
});

test('a forgotten password is reset with an e-mailed code', async ({ page, stack, createUser }) => {
  const { email } = await createUser();
  await page.goto('/sign-in');
  await clickButton(page, 'I forgot my password');
  // The sign-in screen has a field of the same name.
  await expect(page).toHaveURL(/reset-password/);
  await getField(page, 'E-mail').fill(email);
  await clickButton(page, 'Send me the code');
  await getField(page, 'Choose a password').fill('a new password');
  await getField(page, 'Six-digit code').fill(readEmailCode(stack.server.inbox, email));
  await clickButton(page, 'Save and sign in');
  await expectText(page, 'Hi, Rosa');
});

test('Welcome switches language', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('radio', { name: 'Español' }).click();
  await expectText(page, 'Crear mi cuenta');
});

test('a moderator skips onboarding', async ({ page, stack }) => {
  await signIn(page, (await createModeratorAccount(stack.server)).account.email);
  await expect(page.getByRole('tab', { name: 'Me', exact: true })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Today' })).toBeHidden();
});
