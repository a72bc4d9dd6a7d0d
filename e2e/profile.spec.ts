import { expect } from '@playwright/test';
import { openHeadlessDevice } from '@triada/dev/devices/headless-device';
import { signIn, submitSignIn } from '@triada/dev/preview/browser';
import { createAccount } from '@triada/dev/server/create-account';
import { acceptConsents, completeOnboarding, continueToStep } from './support/accounts';
import {
  clickButton,
  expectText,
  getField,
  openSettings,
  openTab,
  selectOption,
  waitForSync,
} from './support/app';
import { test } from './support/fixtures';
import { restartApp } from './support/restart';

async function startOnboarding(page, server) {
  const user = await createAccount(server);
  await submitSignIn(page, user.account.email);
  return user;
}

async function pullRecords(server, user, type) {
  const device = await openHeadlessDevice(server.url, user);
  await device.synchronize();
  return device.store.listRecords(type);
}

async function openProfile(page) {
  await openTab(page, 'Me');
  await clickButton(page, /^Profile/);
}

test('onboarding asks for no body data until all consents are given', async ({ page, stack }) => {
  await startOnboarding(page, stack.server);
  await page.getByRole('checkbox', { name: /18 or older/ }).click();
  await clickButton(page, 'Accept and continue');
  await expect(page.getByRole('alert')).toContainText('all three need to be checked');
});

test("onboarding's weight becomes the first body entry", async ({ page, stack }) => {
  const user = await startOnboarding(page, stack.server);
  await completeOnboarding(page);
  await waitForSync(page);
  expect(await pullRecords(stack.server, user, 'bodyEntry')).toMatchObject([{ weightKg: 72.5 }]);
});

test('onboarding resumes after a restart', async ({ page, stack }) => {
  await startOnboarding(page, stack.server);
  await acceptConsents(page);
  await selectOption(page, 'Mexico');
  await continueToStep(page, 2);

  await restartApp(page);
  await expectText(page, 'Step 2 of 5');
  await clickButton(page, 'Back');
  await expect(page.getByRole('radio', { name: 'Mexico' })).toBeChecked();
});

test('a user can sign out of an unfinished onboarding', async ({ page, stack }) => {
  await startOnboarding(page, stack.server);
  await acceptConsents(page);
  await expectText(page, 'Step 1 of 5');
  await clickButton(page, 'Sign out');
  await expectText(page, 'I already have an account');
});

test('onboarding shows a missing goal without scrolling on a small phone', async ({ page, stack }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await startOnboarding(page, stack.server);
  await acceptConsents(page);
  await selectOption(page, 'Mexico');
  await continueToStep(page, 2);
  await selectOption(page, 'Female');
  await clickButton(page, 'Continue');
  await expect(page.getByText('Choose one.')).toBeInViewport();
});

test('onboarding in the US requires a state', async ({ page, stack }) => {
  await startOnboarding(page, stack.server);
  await acceptConsents(page);
  await clickButton(page, 'Continue');
  await expect(page.getByRole('alert')).toHaveText('Choose one.');
});

test('onboarding refuses 55.0 lb and accepts 55.2 lb', async ({ page, stack }) => {
  await startOnboarding(page, stack.server);
  await acceptConsents(page);
  await clickButton(page, 'State: Choose');
  await selectOption(page, 'Texas');
  await continueToStep(page, 2);
  await selectOption(page, 'Male');
  await selectOption(page, 'Maintain');
  await getField(page, 'Year of birth').fill('1990');
  await getField(page, 'Feet').fill('6');
  await getField(page, 'Weight').fill('55.0');
  await clickButton(page, 'Continue');
  await expect(page.getByRole('alert')).toHaveText('Type a weight from 55.2 to 771.6 lb.');

  await getField(page, 'Weight').fill('55.2');
  await continueToStep(page, 3);
});

test('saving the profile in other units keeps an untouched height', async ({ page, stack, createUser }) => {
  const user = await createUser({ profile: { heightCm: 182 } });
  await signIn(page, user.email);
  await openSettings(page);
  await selectOption(page, 'Pounds and feet');
  await expect(page.getByRole('radio', { name: 'Pounds and feet' })).toBeChecked();
  await clickButton(page, 'Back');

  await openProfile(page);
  await expect(getField(page, 'Feet')).toHaveValue('6');
  await expect(getField(page, 'Inches')).toHaveValue('0');
  await selectOption(page, 'Maintain');
  await clickButton(page, 'Save');
  await waitForSync(page);
  expect(await pullRecords(stack.server, user, 'profile')).toMatchObject([
    { heightCm: 182, goal: 'maintain' },
  ]);
});

test('leaving an edited profile asks first', async ({ page, createUser }) => {
  await signIn(page, (await createUser()).email);
  await openProfile(page);
  await getField(page, 'Your name').fill('Rosa María');
  await clickButton(page, 'Back');
  await clickButton(page, 'Keep editing');
  await expect(getField(page, 'Your name')).toHaveValue('Rosa María');

  await clickButton(page, 'Back');
  await clickButton(page, 'Discard');
  await expect(page.getByRole('heading', { name: 'Me', exact: true })).toBeVisible();
});
