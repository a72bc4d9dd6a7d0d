import { expect } from '@playwright/test';
import { signIn } from '@triada/dev/preview/browser';
import { clickButton, getField, openTab } from './support/app';
import { test } from './support/fixtures';

const DARK_INK_COLOR = 'rgb(242, 244, 241)';

test('an unsaved edit survives the switch to dark mode', async ({ page, createUser }) => {
  await signIn(page, (await createUser()).email);
  await openTab(page, 'Me');
  await clickButton(page, /^Profile/);
  await getField(page, 'Your name').fill('Rosa María');

  await page.emulateMedia({ colorScheme: 'dark' });

  await expect(getField(page, 'Your name')).toHaveCSS('color', DARK_INK_COLOR);
  await expect(getField(page, 'Your name')).toHaveValue('Rosa María');
});
