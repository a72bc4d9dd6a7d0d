import { test as base, expect } from '@playwright/test';
import { seedDemoData } from '@triada/dev/demo/seed';
import { uploadChanges } from '@triada/dev/devices/headless-device';
import { PHONE_CONTEXT_OPTIONS } from '@triada/dev/preview/browser';
import { trackDatabaseActivity } from '@triada/dev/preview/database-activity';
import { startPreviewStack } from '@triada/dev/preview/preview-stack';
import { createAccount } from '@triada/dev/server/create-account';
import { waitForStableDate } from '@triada/dev/testing/midnight';
import { buildCreate } from '@triada/domain/sync/changes';
import { buildProfile } from '@triada/domain/testing/fixtures';

function collectConsoleProblems(context, problems) {
  context.on('weberror', (webError) => problems.push(webError.error().stack));
  context.on('console', (message) => {
    // Chromium logs every failed request, including the refusals and outages that tests cause.
    const isFailedRequest = message.text().startsWith('Failed to load resource');
    if (['error', 'warning'].includes(message.type()) && !isFailedRequest) problems.push(message.text());
  });
}

export const test = base.extend({
  /** The app and a real server on a temporary database, shared by one worker's tests. */
  stack: [
    async ({}, provide) => {
      const stack = await startPreviewStack();
      await provide(stack);
      await stack.close();
    },
    { scope: 'worker' },
  ],

  /** The demo accounts. Tests share them, so a test that writes should call `createUser` instead. */
  demoAccounts: [
    async ({ stack }, provide) => provide(await seedDemoData(stack.server)),
    { scope: 'worker' },
  ],

  /** Keeps "today" the same from a test's set-up to its last assertion. The wait is not part of its timeout. */
  stableDate: [
    async ({}, provide, testInfo) => {
      await waitForStableDate(PHONE_CONTEXT_OPTIONS.timezoneId, testInfo.timeout);
      await provide();
    },
    { auto: true, timeout: 0 },
  ],

  baseURL: ({ stack }, provide) => provide(stack.appUrl),

  context: async ({ context }, provide) => {
    await trackDatabaseActivity(context);
    await provide(context);
  },

  /** Fails any test during which a page logged a warning or an error. */
  consoleProblems: [
    async ({ context }, provide) => {
      const problems = [];
      collectConsoleProblems(context, problems);
      await provide(problems);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],

  /** Creates an onboarded account whose history is `changes`. */
  createUser: ({ stack }, provide) =>
    provide(async ({ profile = {}, changes = [] } = {}) => {
      const user = await createAccount(stack.server);
      await uploadChanges(stack.server.url, user, [
        buildCreate('profile', 'profile', buildProfile(profile)),
        ...changes,
      ]);
      return { ...user, email: user.account.email };
    }),

  /** Opens another device: a page in a browser context of its own. */
  openDevice: async ({ browser, consoleProblems }, provide) => {
    const contexts = [];
    await provide(async (contextOptions) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      collectConsoleProblems(context, consoleProblems);
      await trackDatabaseActivity(context);
      return context.newPage();
    });
    for (const context of contexts) await context.close();
  },
});
