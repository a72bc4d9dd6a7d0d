import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { openPath, signIn } from '@triada/dev/preview/browser';
import { waitForIdleDatabase } from '@triada/dev/preview/database-activity';
import { buildCompleteDays } from '@triada/domain/testing/fixtures';
import { blockApi, clickButton, expectText, getButton, getDate, openTab } from './support/app';
import { test } from './support/fixtures';
import { getLastShare } from './support/share';
import { logWalk } from './support/workouts';

async function openMedals(page) {
  await openTab(page, 'Me');
  await clickButton(page, /^Medals/);
}

/** Doesn't wait, because a banner closes by itself and a retrying assertion would always pass. */
function countBanners(page) {
  return getButton(page, /^New medal!/).count();
}

test('a medal earned offline is celebrated once, without blocking the screen', async ({
  page,
  createUser,
}) => {
  await signIn(page, (await createUser()).email);
  await blockApi(page);
  await logWalk(page);
  await expect(getButton(page, 'New medal! First workout')).toBeVisible();

  await waitForIdleDatabase(page);
  await openPath(page, '/medals');
  await expectText(page, '1 of 7 earned');
  expect(await countBanners(page)).toBe(0);
});

test('a new device celebrates none of the medals in the history', async ({ page, createUser }) => {
  await signIn(page, (await createUser({ changes: buildCompleteDays(getDate(-1), 400) })).email);
  await openMedals(page);
  await expectText(page, '5 of 7 earned');
  expect(await countBanners(page)).toBe(0);
});

test('a locked medal shows the progress of the current streak', async ({ page, createUser }) => {
  await signIn(page, (await createUser({ changes: buildCompleteDays(getDate(-1), 4) })).email);
  await openMedals(page);
  await expectText(page, '4 of 7 days');
});

test('an earned medal is shared as an image with a caption', async ({ page, createUser }) => {
  await signIn(page, (await createUser({ changes: buildCompleteDays(getDate(-1), 3) })).email);
  await openMedals(page);
  await clickButton(page, '3-day streak');
  const [download] = await Promise.all([page.waitForEvent('download'), clickButton(page, 'Share')]);

  expect((await readFile(await download.path())).toString('latin1', 1, 4)).toBe('PNG');
  expect(await getLastShare(page)).toMatchObject({ text: 'I earned a medal on Triada: 3-day streak.' });
});
