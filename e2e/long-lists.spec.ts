import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { signIn } from '@triada/dev/preview/browser';
import { buildCreate } from '@triada/domain/sync/changes';
import { buildLine, buildSale } from '@triada/domain/testing/business-fixtures';
import { range } from 'es-toolkit';
import { clickButton, getDate, openTab, selectOption } from './support/app';
import { openBusiness, test } from './support/business';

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

test("Sales scrolls to the month's first sale", async ({ page, createSeller }) => {
  const date = getDate(0);
  const sales = range(10, 50).map((minute) => {
    const lines = [buildLine({ productName: `Product ${minute}` })];
    return buildCreate(
      'sale',
      randomUUID(),
      buildSale({ date, lines, recordedAt: `${date}T06:${minute}:00.000Z` }),
    );
  });
  const customer = buildCreate('customer', 'ana', { name: 'Ana' });
  await openBusiness(page, await createSeller({ changes: [customer, ...sales] }));
  await selectOption(page, 'Sales');

  await scrollUntilVisible(page, page.getByText('Today · Product 10'));
});
