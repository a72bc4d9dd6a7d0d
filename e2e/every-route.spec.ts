import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { listRouteVisits } from '@triada/dev/demo/route-visits';
import { signIn, waitForScreen } from '@triada/dev/preview/browser';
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
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .exclude('aside')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

/** Waits for the URL first, so that the previous screen can't be checked in place of this one. */
async function replaceScreen(page, path) {
  await page.evaluate((href) => window.router.replace(href), path);
  await expect(page).toHaveURL(({ pathname }) => decodeURIComponent(pathname) === path);
  await waitForScreen(page);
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
      await replaceScreen(page, path);
      expect.soft(await listEnglishText(page), `English text on ${path}`).toEqual([]);
      expect.soft(await listSeriousViolations(page), `axe violations on ${path}`).toEqual([]);
    }
  });
}
