import { clickButton, getField } from './app';

/** Opens the meal screen from Today, and types `text`. */
export async function typeMeal(page, text) {
  await clickButton(page, /^Body\./);
  await clickButton(page, 'Add a meal');
  await getField(page, 'What did you eat?').fill(text);
}

/** Logs two eggs, 143 kcal. Starts and ends on Today. */
export async function logEggs(page) {
  await typeMeal(page, '2 eggs');
  await clickButton(page, 'Save · 143 kcal');
  await page.getByRole('heading', { name: 'Body' }).waitFor();
  await clickButton(page, 'Back');
}
