import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { listRouteVisits } from '@triada/dev/demo/route-visits';
import { openPath, signIn } from '@triada/dev/preview/browser';
import { expectText, openSettings, selectOption } from './support/app';
import { loadEnglishDetector } from './support/english-text';
import { test } from './support/fixtures';

const isEnglishText = await loadEnglishDetector();

async function listEnglishText(page) {
  const lines = (await page.locator('body').innerText()).split('\n');
  const labels = await page
    .locator('[aria-label]:visible')
    .evaluateAll((elements) => elements.map((element) => element.ariaLabel));
  return [...lines, ...labels].map((text) => text.trim()).filter(isEnglishText);
}

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().exclude('aside').analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

async function switchFromEnglishToSpanish(page) {
  await selectOption(page, 'English');
  await expect.poll(() => listEnglishText(page)).not.toEqual([]);
  await selectOption(page, 'Español');
  await expect.poll(() => listEnglishText(page)).toEqual([]);
}

for (const role of [null, 'ambassador', 'client', 'moderator']) {
  test(`check 12: every route of ${role ?? 'a visitor'} renders accessibly in Spanish`, async ({
    page,
    stack,
    demoAccounts,
  }) => {
    test.setTimeout(15 * 60_000);
    if (role) {
      await signIn(page, demoAccounts[role].account.email);
      await openSettings(page);
    } else {
      await page.goto('/');
    }
    await switchFromEnglishToSpanish(page);
    if (role) await expectText(page, 'Triada da orientación general, no es consejo médico.');

    const visits = await listRouteVisits(stack.server.url, demoAccounts);
    for (const { path } of visits.filter((visit) => visit.role === role)) {
      await openPath(page, path);
      expect.soft(await listEnglishText(page), `English text on ${path}`).toEqual([]);
      expect.soft(await listSeriousViolations(page), `axe violations on ${path}`).toEqual([]);
    }
  });
}
