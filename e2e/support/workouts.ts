import { clickButton, getField, selectOption } from './app';

/** Starts and ends on Today. */
export async function logWalk(page, minutes = 25) {
  await clickButton(page, /^Body\./);
  await clickButton(page, 'Log a workout');
  await selectOption(page, 'Walking');
  await getField(page, 'Minutes').fill(String(minutes));
  await clickButton(page, 'Save');
  await page.getByRole('heading', { name: 'Body' }).waitFor();
  await clickButton(page, 'Back');
}
