import { expect } from '@playwright/test';
import { PHONE_CONTEXT_OPTIONS } from '@triada/dev/preview/browser';
import { addDays, getInstant, getLocalDate } from '@triada/domain/time/calendar';

/** The date `dayOffset` days from today, in the test browser's time zone. */
export function getDate(dayOffset = 0) {
  return addDays(getLocalDate(new Date(), PHONE_CONTEXT_OPTIONS.timezoneId), dayOffset);
}

/** Starts the page's clock at the `HH:mm` `time` of today. Call it before the app loads. */
export function startClockAt(page, time) {
  return page.clock.install({
    time: getInstant({ date: getDate(), time }, PHONE_CONTEXT_OPTIONS.timezoneId),
  });
}

/** Opens `path` in the running app, as a link would. */
export function navigateTo(page, path) {
  return page.evaluate((href) => window.router.navigate(href), path);
}

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function clickButton(page, name) {
  return getButton(page, name).click();
}

export function getField(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

export function selectOption(page, name) {
  return page.getByRole('radio', { name, exact: true }).click();
}

export function openTab(page, name) {
  return page.getByRole('tab', { name, exact: true }).click();
}

/** Screens lower in the stack stay in the document, so this matches visible text only. */
export function expectText(page, text) {
  return expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

/** Makes the API unreachable while the app itself still loads. Returns a function that restores it. */
export async function blockApi(page) {
  await page.context().route('**/api/**', (route) => route.abort());
  return () => page.context().unroute('**/api/**');
}

/** Starts a sync now. After several failures, the app's own next retry can come later than a test's timeout. */
export function signalReconnection(page) {
  return page.evaluate(() => window.dispatchEvent(new Event('online')));
}

/** Waits until the outbox is empty. Starts on any tab, and ends on the Me tab. */
export async function waitForSync(page) {
  await openTab(page, 'Me');
  await expectText(page, 'Everything is backed up');
}

export async function openSettings(page) {
  await openTab(page, /^(Me|Yo)$/);
  await clickButton(page, /^(Settings|Ajustes)/);
}
