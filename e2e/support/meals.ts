import { clickButton, getField } from './app';

/** Logs two eggs, 143 kcal. Starts and ends on Today. */
export async function logEggs(page) {
  await clickButton(page, /^Body\./);
  await clickButton(page, 'Add a meal');
  await getField(page, 'What did you eat?').fill('2 eggs');
  await getField(page, 'Calories').fill('143');
  await clickButton(page, 'Save');
  await page.getByRole('heading', { name: 'Body' }).waitFor();
  await clickButton(page, 'Back');
}
