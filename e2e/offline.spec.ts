import { expect } from '@playwright/test';
import { signIn, submitSignIn } from '@triada/dev/preview/browser';
import { buildCompleteDays } from '@triada/domain/testing/fixtures';
import {
  blockApi,
  clickButton,
  expectText,
  getButton,
  getDate,
  openSettings,
  signalReconnection,
  waitForSync,
} from './support/app';
import { test } from './support/fixtures';
import { expectStreak, finishFinancial, finishMental } from './support/habits';
import { logEggs } from './support/meals';
import { restartApp } from './support/restart';

test('check 9: a meal logged offline appears on a second device', async ({
  page,
  context,
  createUser,
  openDevice,
}) => {
  const user = await createUser();
  await signIn(page, user.email);
  await context.setOffline(true);
  await logEggs(page);
  await expect(getButton(page, /waiting to be sent/)).toBeVisible();

  await context.setOffline(false);
  await waitForSync(page);

  const secondDevice = await openDevice();
  await signIn(secondDevice, user.email);
  await clickButton(secondDevice, /^Body\./);
  await expectText(secondDevice, '143 kcal');
});

test('the app starts and saves with the API unreachable', async ({ page, createUser }) => {
  await signIn(page, (await createUser({ changes: buildCompleteDays(getDate(-1), 2) })).email);
  await blockApi(page);
  await restartApp(page);
  await expectStreak(page, 2);

  await logEggs(page);
  await restartApp(page);
  await expectText(page, 'One more meal');
});

test('sign-in says so when the API is unreachable', async ({ page }) => {
  await blockApi(page);
  await submitSignIn(page, 'rosa@example.com');
  await expect(page.getByRole('alert')).toHaveText("Can't sign in, retry");
});

test('writes queued when a session expires are sent only by the same account', async ({
  page,
  stack,
  createUser,
  openDevice,
}) => {
  const [user, otherUser] = [await createUser(), await createUser()];
  await signIn(page, user.email);
  const unblockApi = await blockApi(page);
  await finishMental(page);
  await finishFinancial(page);
  await logEggs(page);

  await stack.server.fastify.context.runAsSystem('test', (tx) =>
    tx.deleteFrom('sessions').where('user_id', '=', user.account.id).execute(),
  );
  await unblockApi();
  await signalReconnection(page);
  await expectText(page, 'Please sign in again');

  await signIn(page, otherUser.email);
  await expect(getButton(page, /Not done yet/)).toHaveCount(3);
  await openSettings(page);
  await clickButton(page, 'Sign out');
  await getButton(page, 'Create my account').waitFor();

  await signIn(page, user.email);
  await waitForSync(page);
  const secondDevice = await openDevice();
  await signIn(secondDevice, user.email);
  await expect(getButton(secondDevice, /\. Done\./)).toHaveCount(2);
  await expectText(secondDevice, 'One more meal');
});

for (const [choice, expectedDoneCount] of [
  ['Keep and sign out', 1],
  ['Discard and sign out', 0],
]) {
  test(`signing out with unsent work honours "${choice}"`, async ({ page, createUser }) => {
    const user = await createUser();
    await signIn(page, user.email);
    const unblockApi = await blockApi(page);
    await finishFinancial(page);
    await openSettings(page);
    await clickButton(page, 'Sign out');
    await expectText(page, /^\d changes? ha(s|ve)n't been sent/);
    await clickButton(page, choice);
    await getButton(page, 'Create my account').waitFor();

    await unblockApi();
    await signIn(page, user.email);
    await expect(getButton(page, /Not done yet/)).toHaveCount(3 - expectedDoneCount);
  });
}

test('a device whose clock is days ahead says so', async ({ page, createUser }) => {
  await page.clock.install({ time: `${getDate(5)}T18:00:00Z` });
  await signIn(page, (await createUser()).email);
  await expectText(page, "This phone's date looks wrong");
});

test('a second tab takes over from the first', async ({ page, context, createUser }) => {
  await signIn(page, (await createUser()).email);
  const secondTab = await context.newPage();
  await secondTab.goto('/');
  await expectText(secondTab, 'Hi, Rosa');
  await expectText(page, 'The app is open in another tab');
});
