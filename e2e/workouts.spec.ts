import { expect } from '@playwright/test';
import { PHONE_CONTEXT_OPTIONS, signIn } from '@triada/dev/preview/browser';
import { buildCreate } from '@triada/domain/sync/changes';
import { buildWorkout } from '@triada/domain/testing/fixtures';
import { getInstant } from '@triada/domain/time/calendar';
import { buildExercise } from '@triada/domain/workouts/testing/fixtures';
import {
  blockApi,
  clickButton,
  expectText,
  getButton,
  getDate,
  getField,
  navigateTo,
  selectOption,
} from './support/app';
import { test } from './support/fixtures';
import { addExercise, openWorkoutForm, saveNewWorkout } from './support/workouts';
import { restartApp } from './support/restart';

const BAND_FILLS = { none: '#5B675F40', moderate: '#B93C1A80', high: '#B93C1A' };

function buildBenchWorkout(date, exerciseOptions?) {
  const dates = { date, loggedOn: date, startedAt: `${date}T18:00:00.000Z` };
  const exercises = [buildExercise(exerciseOptions)];
  return buildCreate('workout', date, buildWorkout({ ...dates, activity: 'weights', exercises }));
}

function expectBand(page, slug, band) {
  return expect(page.locator(`path#${slug}`).first()).toHaveAttribute('fill', BAND_FILLS[band]);
}

async function addSets(card, setCount) {
  for (let index = 0; index < setCount; index += 1) await clickButton(card, 'Add set');
}

test('check 3: 3 sets of chest and 4 of triceps shade both in the 1–9 band', async ({ page, createUser }) => {
  await signIn(page, (await createUser()).email);
  await blockApi(page);
  await openWorkoutForm(page, 'Weights');
  await addSets(await addExercise(page, 'Barbell bench press'), 2);
  await addSets(await addExercise(page, 'Triceps pushdown', 'extension de triceps'), 3);
  await saveNewWorkout(page);
  await clickButton(page, 'Muscle Map');

  await expectText(page, /^Chest\s*3 sets$/);
  await expectText(page, /^Triceps\s*4 sets$/);
  await expectBand(page, 'chest', 'moderate');
  await expectBand(page, 'triceps', 'moderate');
  await expectBand(page, 'biceps', 'none');
});

for (const locale of ['en', 'es']) {
  test(`the Muscle Map's week ends on Sunday night in ${locale}`, async ({ page, createUser }) => {
    const changes = [
      buildBenchWorkout('2026-12-31', { setCount: 6 }),
      buildBenchWorkout('2027-01-03', { setCount: 4 }),
    ];
    const user = await createUser({ profile: { locale }, changes });
    await page.clock.install({
      time: getInstant({ date: '2027-01-03', time: '23:55' }, PHONE_CONTEXT_OPTIONS.timezoneId),
    });
    await signIn(page, user.email);
    await navigateTo(page, '/workouts/muscles');
    await expectBand(page, 'chest', 'high');

    await page.clock.fastForward('06:00');
    await expectBand(page, 'chest', 'none');
    await clickButton(page, /^(Previous week|Semana anterior)$/);
    await expectBand(page, 'chest', 'high');
  });
}

test('a walk takes two taps from Today', async ({ page, createUser }) => {
  await signIn(page, (await createUser()).email);
  await clickButton(page, /^Body\./);
  await clickButton(page, 'Walking 30 min');

  await clickButton(page, 'Back');
  await expect(getButton(page, /^Body\. Done/)).toBeVisible();
});

test('a draft with a catalog and a custom exercise survives a restart, uncounted', async ({
  page,
  createUser,
}) => {
  await signIn(page, (await createUser()).email);
  await openWorkoutForm(page, 'Weights');
  const card = await addExercise(page, 'Leg press');
  await getField(card, 'Set 1 load in kg').fill('90');
  await addSets(card, 1);
  await clickButton(page, 'Add exercises');
  await getField(page, 'Search exercises').fill('Water jug swing');
  await clickButton(page, 'Create your own');
  await selectOption(page, 'Glutes');
  await clickButton(page.getByRole('dialog'), 'Save');
  await clickButton(page, 'Add 1 exercise');
  await expect(page.getByRole('group', { name: 'Water jug swing' })).toBeVisible();
  await clickButton(page, 'Back');
  await expectText(page, "You have a workout that isn't saved yet.");

  await restartApp(page, '/');
  await expect(getButton(page, /^Body\./)).not.toHaveAccessibleName(/\. Done/);
  await clickButton(page, /^Body\./);
  await clickButton(page, /Continue workout$/);
  await expect(getField(card, 'Set 2 load in kg')).toHaveValue('90');
  await expect(page.getByRole('group', { name: 'Water jug swing' })).toBeVisible();
});

test('sets start from last time, and "72,5" is a personal record of 72.5 kg', async ({
  page,
  createUser,
}) => {
  await signIn(page, (await createUser({ changes: [buildBenchWorkout(getDate(-3))] })).email);
  await openWorkoutForm(page, 'Weights');
  const card = await addExercise(page, 'Barbell bench press', 'press banca');
  await expect(getField(card, 'Set 3 load in kg')).toHaveValue('60');

  await getField(card, 'Set 3 load in kg').fill('72,5');
  await expectText(page, 'Heaviest yet: 72.5 kg × 8');
  await saveNewWorkout(page);
  await expectText(page, 'Workout saved, with a personal record!');
});

test('a load in pounds keeps its value through an edit in kilograms and a repeat', async ({
  page,
  createUser,
}) => {
  const date = getDate(-3);
  await signIn(
    page,
    (await createUser({ changes: [buildBenchWorkout(date, { loadKg: 187.4 * 0.45359237 })] })).email,
  );
  await navigateTo(page, `/workouts/${date}`);
  await clickButton(page, 'Edit workout');
  await expect(getField(page, 'Set 2 load in kg')).toHaveValue('85');
  await getField(page, 'Set 2 reps').fill('5');
  await clickButton(page, 'Remove set 1');
  await clickButton(page, 'Save');
  await expectText(page, '85 kg × 5');

  await navigateTo(page, '/settings');
  await selectOption(page, /^Pounds/);
  await expect(page.getByRole('radio', { name: /^Pounds/ })).toBeChecked();
  await restartApp(page, `/workouts/${date}`);
  await clickButton(page, 'Repeat this workout');
  await expect(getField(page, 'Set 1 load in lb')).toHaveValue('187.4');
  await expect(getField(page, 'Set 1 reps')).toHaveValue('5');
});

test('601 minutes are refused beside the field, and the typed distance is kept', async ({
  page,
  createUser,
}) => {
  await signIn(page, (await createUser({ profile: { units: 'us' } })).email);
  await openWorkoutForm(page, 'Cycling');
  await getField(page, 'Minutes').fill('601');
  await getField(page, 'Distance (optional)').fill('72,5');
  await clickButton(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText('Type whole minutes, from 1 to 600.');

  await getField(page, 'Minutes').fill('240');
  await saveNewWorkout(page);
  await expectText(page, '240 min · 72.5 mi');
});

test('a workout that was edited and then deleted can be restored', async ({ page, createUser }) => {
  await signIn(page, (await createUser({ changes: [buildBenchWorkout(getDate(-3))] })).email);
  await clickButton(page, /^Body\./);
  await clickButton(page, 'Workout history');
  await clickButton(page, /^Weights/);
  await clickButton(page, 'Edit workout');
  await getField(page, 'Minutes').fill('50');
  await clickButton(page, 'Save');
  await clickButton(page, 'Delete Weights');
  await expectText(page, 'No workouts yet');

  await clickButton(page, 'Undo');
  await expect(getButton(page, /^Weights/)).toBeVisible();
});
