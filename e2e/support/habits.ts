import { expect } from '@playwright/test';
import { clickButton, getField } from './app';

export async function finishMental(page) {
  await clickButton(page, /^Mind\./);
  await getField(page, 'Your journal').fill('Planning the week, before the house wakes up.');
  await clickButton(page, 'Save and finish');
}

export async function finishFinancial(page) {
  await clickButton(page, /^Money\./);
  await clickButton(page, 'I did it');
}

export function expectStreak(page, dayCount) {
  return expect(page.getByRole('img', { name: `${dayCount} day streak`, exact: true })).toBeVisible();
}
