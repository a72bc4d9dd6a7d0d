import { expect } from '@playwright/test';
import { PHONE_CONTEXT_OPTIONS } from '@triada/dev/preview/browser';
import { addDays, getLocalDate } from '@triada/domain/time/calendar';

/** The date `dayOffset` days from today, in the test browser's time zone. */
export function getDate(dayOffset = 0) {
  return addDays(getLocalDate(new Date(), PHONE_CONTEXT_OPTIONS.timezoneId), dayOffset);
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

/** Waits until the outbox is empty. Starts on any tab, and ends on the Me tab. */
export async function waitForSync(page) {
  await openTab(page, 'Me');
  await expectText(page, 'Everything is backed up');
}

export async function openSettings(page) {
  await openTab(page, /^(Me|Yo)$/);
  await clickButton(page, /^(Settings|Ajustes)/);
}
