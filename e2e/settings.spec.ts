import { expect } from '@playwright/test';
import { createModeratorAccount } from '@triada/dev/demo/demo-accounts';
import { signIn } from '@triada/dev/preview/browser';
import { buildCompleteDays } from '@triada/domain/testing/fixtures';
import { expectText, getButton, getDate, openTab } from './support/app';
import { test } from './support/fixtures';

test("a moderator's Settings row names only the settings that she has", async ({ page, stack }) => {
  await signIn(page, (await createModeratorAccount(stack.server)).account.email);
  await openTab(page, 'Me');
  await expect(getButton(page, /^Settings/)).toHaveAccessibleName('Settings Language and account');
});

test('Me counts one complete day in the singular', async ({ page, createUser }) => {
  await signIn(page, (await createUser({ changes: buildCompleteDays(getDate(-1), 1) })).email);
  await openTab(page, 'Me');
  await expectText(page, /^1\s*full day$/);
});
