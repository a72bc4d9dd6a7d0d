import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { signIn } from '@triada/dev/preview/browser';
import { insertAmbassadors, insertClients } from '@triada/dev/server/bulk-users';
import { createCoach, getInviteCode, redeemCode } from '@triada/dev/server/relationships';
import { startPlan } from '@triada/dev/store/plans';
import { buildCreate } from '@triada/domain/sync/changes';
import { buildCompleteDays } from '@triada/domain/testing/fixtures';
import { completeOnboarding, confirmSignUpCode, requestSignUpCode } from './support/accounts';
import {
  blockApi,
  clickButton,
  expectText,
  getButton,
  getDate,
  getField,
  navigateTo,
  openTab,
} from './support/app';
import { test as base } from './support/fixtures';
import { getLastShare } from './support/share';
import { restartApp } from './support/restart';

const test = base.extend({
  /** An onboarded ambassador with 50 seats. */
  coach: async ({ stack, createUser }, provide) => {
    const user = await createUser({ profile: { name: 'Lupita' } });
    await startPlan(stack.server, user, 'amb_basic');
    await provide({ ...user, inviteCode: await getInviteCode(stack.server, user) });
  },
});

async function openAs(page, user, path) {
  await signIn(page, user.account.email);
  await navigateTo(page, path);
  return page;
}

async function enterCode(page, code) {
  await getField(page, 'Invitation code').fill(code);
  await clickButton(page, 'See the invitation');
}

test('check 7: a coach is denied body entries, and her list shows only the status', async ({
  page,
  stack,
  coach,
  createUser,
}) => {
  const entry = { date: getDate(), measuredAt: new Date().toISOString(), weightKg: 72.5 };
  const client = await createUser({
    profile: { name: 'Rosa Medina' },
    changes: [buildCreate('bodyEntry', 'weight', entry), ...buildCompleteDays(getDate(-1), 12)],
  });
  await redeemCode(stack.server, client, coach.inviteCode);

  const response = await page.request.get(`/api/v1/users/${client.account.id}/records/bodyEntry`, {
    headers: { authorization: `Bearer ${coach.accessToken}` },
  });
  expect(response.status()).toBe(403);

  await openAs(page, coach, '/business?view=clients');
  await expect(getButton(page, /^Rosa Medina/)).toHaveText(/^RM\s*Rosa Medina\s*Opened today\s*12$/);
});

test('check 8: signing up from an invite link, across a restart, makes a client with no paywall', async ({
  page,
  stack,
  coach,
  openDevice,
}) => {
  const email = `${randomUUID()}@example.com`;
  await page.goto(`/invite/${coach.inviteCode.toLowerCase()}`);
  await expectText(page, 'Lupita invited you to Triada');
  await clickButton(page, 'Create my account');
  await expect(getField(page, 'Invitation code (optional)')).toHaveValue(coach.inviteCode);
  await requestSignUpCode(page, email);
  await restartApp(page, '/');
  await confirmSignUpCode(page, stack.server.inbox, email);
  await expectText(page, 'All that your coach will see');
  await clickButton(page, 'Accept the invitation');
  await completeOnboarding(page);

  await page.getByRole('tablist').waitFor();
  await expect(page.getByText('Get more from Triada')).toBeHidden();
  await openTab(page, 'Me');
  await expectText(page, /^Client$/);
  await expectText(await openAs(await openDevice(), coach, '/business?view=clients'), 'Ana Beltrán');
});

test('sign-up tells a network failure from a bad code, and can go on without one', async ({
  page,
  stack,
}) => {
  const email = `${randomUUID()}@example.com`;
  await page.goto('/sign-up');
  await getField(page, 'Your name').fill('Ana');
  await getField(page, 'E-mail').fill(email);
  await getField(page, 'Invitation code (optional)').fill('abcd-2345');

  const unblockApi = await blockApi(page);
  await clickButton(page, 'Send me the code');
  await expectText(page, 'Needs connection');
  await expect(getButton(page, 'Continue without a code')).toBeHidden();

  await unblockApi();
  await restartApp(page);
  await clickButton(page, 'Send me the code');
  await expectText(page, "That code doesn't exist or has expired.");
  await clickButton(page, 'Continue without a code');
  await getField(page, 'Six-digit code').waitFor();
  await confirmSignUpCode(page, stack.server.inbox, email);
  await expect(getButton(page, 'Accept and continue')).toBeVisible();
});

test('a paying member enters a code later, sees her own row, and leaves', async ({
  page,
  stack,
  coach,
  createUser,
}) => {
  const member = await createUser({ changes: buildCompleteDays(getDate(-1), 2) });
  await startPlan(stack.server, member, 'member_monthly');
  await openAs(page, member, '/me');
  await clickButton(page, /^Invitation/);
  await enterCode(page, `https://triada.example/invite/${coach.inviteCode}`);
  await expectText(page, 'The store keeps billing you until you cancel it.');
  await clickButton(page, 'Accept the invitation');

  await expectText(page, 'All that your coach sees');
  await expectText(page, /^2 days$/);
  await clickButton(page, 'Leave my coach');
  await clickButton(page, 'Yes, leave');
  await expectText(page, 'Did someone invite you?');
});

test('a client is asked before moving, and both are told when there is no seat', async ({
  page,
  stack,
  coach,
  createUser,
  openDevice,
}) => {
  const bulkClient = { name: 'Client', coachId: coach.account.id, daysSinceLastOpen: 0, streak: 0 };
  await insertClients(stack.server, Array(50).fill(bulkClient));
  const client = await createUser();
  await redeemCode(stack.server, client, (await createCoach(stack.server, { name: 'Martha' })).inviteCode);

  await openAs(page, client, `/invite/${coach.inviteCode}`);
  await expectText(page, "You'll leave Martha");
  await clickButton(page, 'Yes, change coach');
  await expectText(page, 'Lupita has no seat left');
  await clickButton(page, 'Got it');
  await openTab(page, 'Me');
  await expect(getButton(page, /^My coach/)).toContainText('Martha');

  await expectText(
    await openAs(await openDevice(), coach, '/business?view=clients'),
    "1 person tried to join and couldn't.",
  );
});

test('a removed client is told', async ({ page, stack, coach, createUser, openDevice }) => {
  const client = await createUser({ profile: { name: 'Rosa Medina' } });
  await redeemCode(stack.server, client, coach.inviteCode);
  await openAs(page, coach, '/business?view=clients');
  await clickButton(page, /^Rosa Medina/);
  await clickButton(page, 'Remove from my subscription');
  await clickButton(page, 'Yes, remove');
  await expectText(page, 'Invite your first client');

  await expectText(await openAs(await openDevice(), client, '/'), 'Your coach has freed your seat');
});

test('an ambassador replaces her code, and shares the new one offline', async ({ page, stack, coach }) => {
  await openAs(page, coach, '/business');
  await clickButton(page, 'Invite a client');
  await clickButton(page, 'Replace the code');
  await clickButton(page, 'Yes, replace it');
  await expectText(page, 'Your new code is ready');
  const newCode = await getInviteCode(stack.server, coach);
  expect(newCode).not.toBe(coach.inviteCode);

  await blockApi(page);
  await restartApp(page);
  await expect(page.getByRole('img', { name: 'QR code of your invitation' })).toBeVisible();
  await clickButton(page, 'Share invitation');
  await expect.poll(async () => (await getLastShare(page))?.text).toContain(`/invite/${newCode}`);
});

test("the server's landing page copies the code", async ({ page, stack, coach }) => {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto(`${stack.server.url}/invite/${coach.inviteCode}`);
  await page.getByRole('link', { name: 'Español' }).click();
  await clickButton(page, 'Copiar código');
  await expectText(page, 'Se copió');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(coach.inviteCode);
});

test("the team tree expands to a member's own team", async ({ page, stack, coach }) => {
  const memberId = randomUUID();
  await insertAmbassadors(stack.server, [
    { id: memberId, name: 'Martha Cisneros', uplineId: coach.account.id, daysSinceJoining: 160 },
    { id: randomUUID(), name: 'Cecilia Franco', uplineId: memberId, daysSinceJoining: 35 },
  ]);
  const bulkClient = { name: 'Client', coachId: memberId, daysSinceLastOpen: 0, streak: 0 };
  await insertClients(stack.server, Array(17).fill(bulkClient));

  await openAs(page, coach, '/business?view=team');
  await clickButton(page, /^Martha Cisneros, 17 active clients/);
  await expectText(page, 'Cecilia Franco');
});
