import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { signIn } from '@triada/dev/preview/browser';
import { buildCreate } from '@triada/domain/sync/changes';
import { range } from 'es-toolkit';
import { clickButton, getDate, openTab } from './support/app';
import { test } from './support/fixtures';

async function scrollUntilVisible(page, locator) {
  await page.mouse.move(200, 600);
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(locator).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [100] });
}

test('Progress lists the latest weights, and scrolls to the oldest on request', async ({
  page,
  createUser,
}) => {
  const changes = range(60).map((index) => {
    const date = getDate(-index);
    return buildCreate('bodyEntry', randomUUID(), {
      date,
      measuredAt: `${date}T14:00:00Z`,
      weightKg: 70 + index,
    });
  });
  await signIn(page, (await createUser({ changes })).email);
  await openTab(page, 'Progress');
  await expect(page.getByRole('button', { name: /\d\skg$/ })).toHaveCount(5);

  await clickButton(page, 'See all 60 entries');
  await scrollUntilVisible(page, page.getByRole('button', { name: /129\skg$/ }));
});
