import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { EXAMPLE_OPERATOR } from '@triada/dev/example-operator';
import { signIn, submitSignIn } from '@triada/dev/preview/browser';
import { createAccount, DEV_PASSWORD } from '@triada/dev/server/create-account';
import { strFromU8, unzipSync } from 'fflate';
import { blockApi, clickButton, expectText, openSettings } from './support/app';
import { test } from './support/fixtures';
import { logWalk } from './support/workouts';
import { restartApp } from './support/restart';

const DELETED_NOTICE = 'its data is no longer on this phone';

async function deleteOnWebPage(page, serverUrl, email) {
  await page.goto(`${serverUrl}/delete-account?lang=en`);
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password').fill(DEV_PASSWORD);
  await page.getByRole('checkbox').check();
  await clickButton(page, 'Delete my account');
  await expectText(page, 'Your account has been deleted');
}

async function submitDeletion(page, password) {
  await page.getByLabel('Password', { exact: true }).fill(password);
  await clickButton(page, 'Delete permanently');
}

/** Ends on Settings with the API blocked. Returns a function that restores it. */
async function openSettingsWithUnsentWalk(page, email) {
  await signIn(page, email);
  const unblockApi = await blockApi(page);
  await logWalk(page);
  await openSettings(page);
  return unblockApi;
}

/** The device would skip onboarding if it still held the old account's profile. */
async function expectEmptyAccount(page) {
  await expectText(page, 'Before we start');
}

test('an export that fails offline succeeds on retry, with the work that was unsent', async ({
  page,
  createUser,
}) => {
  const unblockApi = await openSettingsWithUnsentWalk(page, (await createUser()).email);
  await clickButton(page, 'Export my data');
  await clickButton(page, 'Create my file');
  await expectText(page, 'Needs connection');

  await unblockApi();
  const [download] = await Promise.all([page.waitForEvent('download'), clickButton(page, 'Create my file')]);
  const files = unzipSync(await readFile(await download.path()));
  expect(JSON.parse(strFromU8(files['records/workout.json']))).toMatchObject([{ activity: 'walking' }]);
  await expectText(page, 'Your file was created.');
});

test('deleting in the app needs the password, and clears this device and another', async ({
  page,
  stack,
  createUser,
  openDevice,
}) => {
  const { email } = await createUser();
  const otherDevice = await openDevice();
  await signIn(otherDevice, email);
  await signIn(page, email);
  await openSettings(page);
  await clickButton(page, 'Delete my account');
  await expectText(page, 'keeps billing you');
  await submitDeletion(page, 'wrong password');
  await expectText(page, "That isn't your password.");

  await submitDeletion(page, DEV_PASSWORD);
  await expectText(page, DELETED_NOTICE);
  await restartApp(otherDevice);
  await expectText(otherDevice, DELETED_NOTICE);

  await createAccount(stack.server, { email });
  for (const device of [page, otherDevice]) {
    await submitSignIn(device, email);
    await expectEmptyAccount(device);
  }
});

test("a device that kept a deleted account's work gives none to a new account with its address", async ({
  page,
  stack,
  createUser,
  openDevice,
}) => {
  const { email } = await createUser();
  const unblockApi = await openSettingsWithUnsentWalk(page, email);
  await clickButton(page, 'Sign out');
  await clickButton(page, 'Keep and sign out');
  await clickButton(page, 'I already have an account');
  await unblockApi();

  await deleteOnWebPage(await openDevice(), stack.server.url, email);
  await createAccount(stack.server, { email });
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(DEV_PASSWORD);
  await clickButton(page, 'Sign in');
  await expectEmptyAccount(page);
});

test('a user who declines consent can read the notice and delete the account', async ({ page, stack }) => {
  await submitSignIn(page, (await createAccount(stack.server)).account.email);
  await expectEmptyAccount(page);
  await clickButton(page, 'Privacy notice');
  await expectText(page, 'Who is responsible');
  await clickButton(page, 'Back');
  await clickButton(page, 'Delete my account');
  await submitDeletion(page, DEV_PASSWORD);
  await expectText(page, DELETED_NOTICE);
});

test('a visitor reads the terms offline', async ({ page }) => {
  await blockApi(page);
  await page.goto('/');
  await clickButton(page, 'Terms of use');
  await expectText(page, EXAMPLE_OPERATOR.name);
});
