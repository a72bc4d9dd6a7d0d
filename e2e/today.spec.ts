import { expect } from '@playwright/test';
import { signIn } from '@triada/dev/preview/browser';
import { buildCompleteDays } from '@triada/domain/testing/fixtures';
import { expectText, getButton, getDate } from './support/app';
import { test } from './support/fixtures';

test('a small phone shows all three module cards without scrolling', async ({ page, createUser }) => {
  // Day 83 has one of the longest lesson titles.
  const user = await createUser({ profile: { locale: 'es' }, changes: buildCompleteDays(getDate(-1), 82) });
  // 640 points, less Android's status bar and navigation bar.
  await page.setViewportSize({ width: 360, height: 568 });
  await signIn(page, user.email);

  for (const name of [/^Cuerpo\./, /^Mente\./, /^Dinero\./]) {
    await expect(getButton(page, name)).toBeInViewport({ ratio: 1 });
  }
});

test('the greeting keeps the name that follows an abbreviation', async ({ page, createUser }) => {
  await signIn(page, (await createUser({ profile: { name: 'Ma. Guadalupe Hernández' } })).email);
  await expectText(page, /^Hi, Ma\. Guadalupe$/);
});
