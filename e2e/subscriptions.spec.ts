import { expect } from '@playwright/test';
import { signIn } from '@triada/dev/preview/browser';
import { sendStoreEvent, startPlan } from '@triada/dev/store/plans';
import {
  clickButton,
  expectText,
  getButton,
  getDate,
  navigateTo,
  openTab,
  selectOption,
} from './support/app';
import { test } from './support/fixtures';
import { restartApp } from './support/restart';

function formatDate(dayOffset) {
  return new Date(getDate(dayOffset)).toLocaleDateString('en-US', { dateStyle: 'medium', timeZone: 'UTC' });
}

async function openSubscription(page, user) {
  await signIn(page, user.email);
  await openTab(page, 'Me');
  await clickButton(page, /^Subscription/);
}

async function clickPanelButton(page, name) {
  await clickButton(page, 'dev');
  await clickButton(page, name);
  await clickButton(page, 'dev');
}

async function setPaymentResult(page, result) {
  await clickButton(page, 'dev');
  await page.getByLabel('Payment result').selectOption(result);
  await clickButton(page, 'dev');
}

test('check 11: a user who has used the trial is offered none', async ({ page, stack, createUser }) => {
  const user = await createUser();
  // The store would still grant one, as it would after a change of store account.
  await stack.server.fastify.context.runAsSystem('test', (tx) =>
    tx.updateTable('users').set({ trial_used: true }).where('id', '=', user.account.id).execute(),
  );
  await openSubscription(page, user);

  await expect(getButton(page, 'Subscribe')).toBeVisible();
  await expect(page.getByText(/trial|free days|days free/i)).toHaveCount(0);
  await clickButton(page, 'Subscribe');
  await expectText(page, `Renews on ${formatDate(30)}`);
});

test('trial, active, upgrade with credit, cancel, grace, expired, subscribed again', async ({
  page,
  createUser,
}) => {
  await openSubscription(page, await createUser());
  await selectOption(page, 'For my business');
  await expectText(page, 'Includes $48.14 IVA');
  await clickButton(page, 'Start my 14 free days');
  await expectText(page, `Your trial ends on ${formatDate(14)}`);

  await clickPanelButton(page, 'Renew');
  await expectText(page, `Renews on ${formatDate(30)}`);

  await selectOption(page, /^Ambassador Elite/);
  await clickButton(page, 'Change to Ambassador Elite');
  await expectText(page, 'Google Play credits the unused part');
  await clickButton(page, 'Continue to Google Play');
  // Elite costs just over twice as much, so 30 unused days become a few minutes under 15.
  await expectText(page, new RegExp(`Renews on (${formatDate(15)}|${formatDate(14)})`));

  page.once('dialog', (dialog) => dialog.accept());
  await clickButton(page, 'Manage in Google Play');
  await expectText(page, "It won't renew. You keep everything until");

  await clickPanelButton(page, 'End the period');
  await expectText(page, /^Grace period$/);

  await clickPanelButton(page, 'Expire');
  await expectText(page, /^Expired$/);

  await clickButton(page, 'Subscribe');
  await expectText(page, `Renews on ${formatDate(30)}`);
  await clickButton(page, 'Back');
  await expectText(page, 'Ambassador Elite · Active');
  await expectText(page, /^Ambassador$/);
});

test('dismissed, failed and pending purchases each get their own message', async ({ page, createUser }) => {
  await openSubscription(page, await createUser({ profile: { country: 'US', usState: 'TX' } }));
  await expectText(page, '$8.49 with estimated TX tax (6.25%)');

  for (const [result, message] of [
    ['dismissed', 'You closed the purchase'],
    ['failed', "Google Play couldn't complete the purchase"],
    ['pending', 'Your payment is pending'],
  ]) {
    await setPaymentResult(page, result);
    await clickButton(page, 'Start my 14 free days');
    await expectText(page, message);
  }

  await clickPanelButton(page, 'Complete the payment');
  await expectText(page, 'Your trial ends on');
  await expect(page.getByText('Your payment is pending')).toBeHidden();
});

test('a purchase that never reached the server arrives after a restart', async ({ page, createUser }) => {
  await openSubscription(page, await createUser());
  await page.route('**/receipts', (route) => route.abort());
  await clickButton(page, 'Start my 14 free days');
  await expectText(page, 'Your purchase is safe');

  await page.goto('about:blank');
  await page.unroute('**/receipts');
  await page.goto('/subscription');
  await expectText(page, 'Your trial ends on');
});

test('an App Store downgrade waits for the renewal', async ({ page, createUser }) => {
  await page.addInitScript(() => localStorage.setItem('store:name', 'apple'));
  await openSubscription(page, await createUser());
  await selectOption(page, 'For my business');
  await clickButton(page, 'Start my 14 free days');
  await expectText(page, 'Your trial ends on');

  await selectOption(page, 'For me');
  await clickButton(page, 'Change to Personal');
  await expectText(page, `You keep your current plan until ${formatDate(14)}`);
  await expectText(page, 'your business becomes read-only');
  await clickButton(page, 'Continue to App Store');
  await expectText(page, `Changes to Personal on ${formatDate(14)}`);
});

test('a locked feature explains itself, leads to the offer and opens after the purchase', async ({
  page,
  stack,
  createUser,
}) => {
  const user = await createUser();
  await startPlan(stack.server, user, 'member_monthly');
  await sendStoreEvent(stack.server, user, 'refund');
  await signIn(page, user.email);
  await navigateTo(page, '/progress/new?view=photos');
  await expectText(page, 'New progress photos need a subscription');

  await clickButton(page, 'See plans');
  await clickButton(page, 'Subscribe');
  await expectText(page, 'Your plan is ready');
  await clickButton(page, 'Back');
  await expect(getButton(page, /gallery/i)).toBeVisible();
});

test('the offer on Today stays hidden once dismissed', async ({ page, createUser }) => {
  await signIn(page, (await createUser()).email);
  await expect(getButton(page, 'Try 14 days free')).toBeVisible();
  await expect(getButton(page, 'I have an invitation')).toBeVisible();
  await clickButton(page, 'Hide this offer');
  await openTab(page, 'Me');

  await restartApp(page, '/');
  await expect(getButton(page, /^Money/)).toBeVisible();
  await expect(getButton(page, 'Hide this offer')).toBeHidden();
});

test('a client sees prices only once her coverage has ended', async ({ page, stack, createUser }) => {
  const [coach, client] = [await createUser({ profile: { name: 'Lupita' } }), await createUser()];
  await startPlan(stack.server, coach, 'amb_basic');
  await stack.server.fastify.context.runAsSystem('test', (tx) =>
    tx
      .insertInto('coach_links')
      .values({ client_id: client.account.id, ambassador_id: coach.account.id, created_at: new Date() })
      .execute(),
  );
  await openSubscription(page, client);
  await expectText(page, "You hold a seat in Lupita's subscription");
  await expect(page.getByText(/\$\d|days free|See plans/)).toHaveCount(0);

  await sendStoreEvent(stack.server, coach, 'expire');
  await restartApp(page);
  await expectText(page, '$129.00');
});

test('a new ambassador is led to her business', async ({ page, createUser }) => {
  await openSubscription(page, await createUser());
  await selectOption(page, 'For my business');
  await clickButton(page, 'Start my 14 free days');
  await clickButton(page, 'Go to my business');
  await expect(getButton(page, /Set up my business/)).toBeVisible();
});
