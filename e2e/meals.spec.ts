import { expect } from '@playwright/test';
import { signIn } from '@triada/dev/preview/browser';
import { parseMeal } from '@triada/domain/meals/parser/parse-meal';
import { buildCreate } from '@triada/domain/sync/changes';
import { buildMealLog } from '@triada/domain/testing/fixtures';
import {
  clickButton,
  expectText,
  getButton,
  getDate,
  getField,
  openSettings,
  openTab,
  selectOption,
  startClockAt,
} from './support/app';
import { test } from './support/fixtures';
import { expectStreak } from './support/habits';
import { logEggs, typeMeal } from './support/meals';
import { restartApp } from './support/restart';

function buildMeal(id, date, time, text) {
  const items = parseMeal(text, 'en').recognized.map((entry) => entry.item);
  return buildCreate('mealLog', id, buildMealLog({ date, loggedOn: date, time, items }));
}

test('a new three-food meal takes four actions from Today', async ({ page, createUser }) => {
  await signIn(page, (await createUser()).email);

  await clickButton(page, /^Body\./);
  await clickButton(page, 'Add a meal');
  await expect(getField(page, 'What did you eat?')).toBeFocused();
  await page.keyboard.type('2 eggs, 3 corn tortillas and a banana');
  await clickButton(page, 'Save · 444 kcal');

  await expect(getButton(page, /^Egg, Corn tortilla, Banana.*444 kcal/)).toBeVisible();
});

test('Physical shows the day against the target', async ({ page, createUser }) => {
  const date = getDate();
  const changes = [
    buildCreate('bodyEntry', 'weight', { date, measuredAt: `${date}T14:00:00Z`, weightKg: 50 }),
    buildMeal('meal', date, '08:00', '2 eggs'),
  ];
  await signIn(page, (await createUser({ changes, profile: { activityLevel: 1 } })).email);
  await clickButton(page, /^Body\./);

  await expectText(page, '143 of 1,200 kcal');
  await expectText(page, '13 / 70 g');
  await expectText(page, 'Your target is the safe daily minimum.');
});

test('an edited item survives more typing and a restart', async ({ page, createUser }) => {
  await signIn(page, (await createUser()).email);
  await typeMeal(page, '2 eggs');
  await clickButton(page, /^Egg large/);
  await selectOption(page, 'g');
  await getField(page, 'Amount').fill('200,0');
  await clickButton(page, 'Done');
  await expect(getButton(page, 'Save · 286 kcal')).toBeVisible();

  await getField(page, 'What did you eat?').fill('a banana and 2 eggs');
  await clickButton(page, 'Increase Banana');
  await clickButton(page, 'Back');
  await restartApp(page, '/meals/new');
  await expect(getButton(page, 'Save · 496 kcal')).toBeVisible();
});

test('an unknown food is not saved away without a question', async ({ page, createUser }) => {
  await signIn(page, (await createUser()).email);
  await typeMeal(page, '2 eggs and zorblax');
  await clickButton(page, 'Save · 143 kcal');
  await clickButton(page, 'Keep editing');

  await clickButton(page, 'Add calories');
  await getField(page, 'Calories').fill('100');
  await clickButton(page, 'Add');
  await clickButton(page, 'Save · 243 kcal');
  await expect(getButton(page, /^Egg, zorblax/)).toBeVisible();
});

test('a food that the user creates is understood in the sentence', async ({ page, createUser }) => {
  await signIn(page, (await createUser()).email);
  await typeMeal(page, '2 zorblax');
  await clickButton(page, 'Create a food');
  await getField(page, 'Calories in one serving').fill('180');
  await clickButton(page, 'Save');

  await expect(getButton(page, 'Save · 360 kcal')).toBeVisible();
});

test('"Same as yesterday" adds the meal of this time of day', async ({ page, createUser }) => {
  const changes = [
    buildMeal('a', getDate(-1), '08:00', '2 eggs and a banana'),
    buildMeal('b', getDate(-1), '14:00', 'rice'),
  ];
  await startClockAt(page, '08:30');
  await signIn(page, (await createUser({ changes })).email);
  await typeMeal(page, '');
  await clickButton(page, 'Same as yesterday');

  await expect(getButton(page, 'Save · 248 kcal')).toBeVisible();
});

test('a meal can be edited, deleted and restored', async ({ page, createUser }) => {
  await signIn(page, (await createUser({ changes: [buildMeal('a', getDate(), '08:00', '2 eggs')] })).email);
  await clickButton(page, /^Body\./);
  await clickButton(page, /^Egg.*143 kcal/);
  await clickButton(page, /^Egg large/);
  await clickButton(page, 'Change to another food');
  await getField(page, 'Search foods').fill('banan');
  await clickButton(page, /^Banana 2 pieces/);
  await clickButton(page, 'Save · 210 kcal');

  await clickButton(page, /^Banana.*Breakfast/);
  await clickButton(page, 'Delete Banana');
  await expectText(page, 'Nothing logged yet');
  await clickButton(page, 'Undo');
  await expect(getButton(page, /^Banana.*210 kcal/)).toBeVisible();
});

test('a back-dated meal enters history and earns no mark', async ({ page, createUser }) => {
  const date = getDate(-1);
  const instant = `${date}T18:00:00Z`;
  const marks = buildCreate('dayMarks', date, { date, mental: instant, financial: instant });
  await signIn(page, (await createUser({ changes: [marks, buildMeal('a', date, '08:00', 'rice')] })).email);
  await clickButton(page, /^Body\./);
  await clickButton(page, 'Past days');
  await clickButton(page, 'Add a meal');
  await getField(page, 'What did you eat?').fill('2 eggs');
  await clickButton(page, 'Save · 143 kcal');
  await expect(getButton(page, 'Previous day')).toBeVisible();
  await expect(getButton(page, /^Egg.*143 kcal/)).toBeVisible();

  await restartApp(page, '/');
  await expectStreak(page, 0);
});

test('a stored meal switches language with the app', async ({ page, createUser }) => {
  await signIn(page, (await createUser()).email);
  await logEggs(page);
  await openSettings(page);
  await selectOption(page, 'Español');
  await clickButton(page, 'Atrás');
  await openTab(page, 'Hoy');
  await clickButton(page, /^Cuerpo\./);

  await expect(getButton(page, /^Huevo.*143 kcal/)).toBeVisible();
});

test('the suggested foods leave out what the routine forbids', async ({ page, createUser }) => {
  // Each time of day suggests at least one of these.
  const profile = { routineText: 'allergic to chicken and bananas' };
  await signIn(page, (await createUser({ profile })).email);
  await typeMeal(page, '');
  await expect(
    page.getByRole('button', { name: /^(Coffee|White rice|Corn tortilla)$/ }).first(),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: /^(Chicken breast|Banana)$/ })).toHaveCount(0);
});
