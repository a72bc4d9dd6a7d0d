import { expect } from '@playwright/test';
import { DEV_PASSWORD } from '@triada/dev/server/create-account';
import { requestSignUpCode } from './support/accounts';
import { clickButton, expectText, getField, openSettings } from './support/app';
import { test } from './support/fixtures';
import { restartApp } from './support/restart';

/** Starts a sign-up with an address that has an account, and signs in from its code step. */
async function signInFromSignUp(page, email) {
  await page.goto('/sign-up');
  await requestSignUpCode(page, email);
  await clickButton(page, 'I already have an account');
  await page.getByLabel('Password', { exact: true }).fill(DEV_PASSWORD);
  await clickButton(page, 'Sign in');
}

test('a sign-up with a registered address continues as a sign-in', async ({ page, createUser }) => {
  await signInFromSignUp(page, (await createUser()).email);
  await expectText(page, 'Hi, Rosa');
});

test("an abandoned sign-up is not shown to the device's next user", async ({ page, createUser }) => {
  await signInFromSignUp(page, (await createUser()).email);
  await openSettings(page);
  await clickButton(page, 'Sign out');
  await clickButton(page, 'Create my account');
  await expect(getField(page, 'E-mail')).toHaveValue('');
});

test('a password reset starts from the address typed at sign-in', async ({ page }) => {
  await page.goto('/sign-in');
  await getField(page, 'E-mail').fill('ana+home@example.com');
  await clickButton(page, 'I forgot my password');
  await expectText(page, 'Change your password');
  await expect(getField(page, 'E-mail')).toHaveValue('ana+home@example.com');
});

test('a half-finished password reset survives a restart', async ({ page, createUser }) => {
  const { email } = await createUser();
  await page.goto('/reset-password');
  await getField(page, 'E-mail').fill(email);
  await clickButton(page, 'Send me the code');
  await getField(page, 'Six-digit code').waitFor();

  await restartApp(page, '/');
  await expectText(page, `We wrote to ${email}`);
});
