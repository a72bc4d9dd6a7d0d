import { clickButton, getField, selectOption } from './app';

/** Starts on Today. */
export async function openWorkoutForm(page, activityName) {
  await clickButton(page, /^Body\./);
  await clickButton(page, 'Log a workout');
  await selectOption(page, activityName);
}

/** Ends on Body. */
export async function saveNewWorkout(page) {
  await clickButton(page, 'Save');
  await page.getByRole('heading', { name: 'Body' }).waitFor();
}

/** Starts and ends on Today. */
export async function logWalk(page, minutes = 25) {
  await openWorkoutForm(page, 'Walking');
  await getField(page, 'Minutes').fill(String(minutes));
  await saveNewWorkout(page);
  await clickButton(page, 'Back');
}

/** Searches for `query` and adds the exercise called `name`. Returns its card. */
export async function addExercise(page, name, query = name) {
  await clickButton(page, 'Add exercises');
  await getField(page, 'Search exercises').fill(query);
  await page.getByRole('checkbox').getByText(name, { exact: true }).click();
  await clickButton(page, 'Add 1 exercise');
  return page.getByRole('group', { name, exact: true });
}
