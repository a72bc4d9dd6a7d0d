import { expect } from '@playwright/test';
import { signIn } from '@triada/dev/preview/browser';
import { startPlan } from '@triada/dev/store/plans';
import { enforcePlanRules } from '@triada/domain/meal-plans/enforce-rules';
import { buildPlanRules } from '@triada/domain/meal-plans/plan-rules';
import { buildCreate } from '@triada/domain/sync/changes';
import { buildPlanInputs, buildProposal, buildProposedItem } from '@triada/domain/testing/plan-fixtures';
import { blockApi, clickButton, expectText, getButton, getDate, getField, selectOption } from './support/app';
import { test } from './support/fixtures';

const PLAN_URL = '**/v1/meal-plans';

function buildWeight() {
  return buildCreate('bodyEntry', 'weight', {
    date: getDate(-1),
    measuredAt: `${getDate(-1)}T14:00:00Z`,
    weightKg: 80,
  });
}

/** A weight, and a plan with a boiled egg in every breakfast. */
function buildPlanChanges() {
  const rules = buildPlanRules(buildPlanInputs({ currentYear: new Date().getFullYear() }));
  const plan = enforcePlanRules(buildProposal([buildProposedItem('boiled-egg')]), rules, 'en', new Date());
  return [buildWeight(), buildCreate('mealPlan', 'mealPlan', plan)];
}

async function openPlan(page) {
  await clickButton(page, /^Body\./);
  await clickButton(page, 'View plan');
}

function getVisibleText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

test('the first plan is made from the routine without holding up Today', async ({ page, createUser }) => {
  const heldRoutes = [];
  await page.route(PLAN_URL, (route) => heldRoutes.push(route));
  const profile = { routineText: 'Up at 5:30. Waffles for breakfast. I hate fish.' };
  await signIn(page, (await createUser({ profile, changes: [buildWeight()] })).email);
  await clickButton(page, /^Body\./);
  await expectText(page, 'Putting your week together');

  await expect.poll(() => heldRoutes.length).toBe(1);
  await heldRoutes[0].continue();
  await clickButton(page, 'View plan');
  await selectOption(page, /^Monday/);
  await expectText(page, /6:15\sAM · Breakfast/);
  // Once in Monday's breakfast, and once under "What I understood".
  await expect(getVisibleText(page, 'Waffle')).toHaveCount(2);
});

test('a planned meal is logged offline in two actions from Today', async ({ page, createUser }) => {
  await signIn(page, (await createUser({ changes: buildPlanChanges() })).email);
  await blockApi(page);

  await clickButton(page, /^Body\./);
  await expect(getButton(page, 'I ate this')).toBeInViewport();
  await clickButton(page, 'I ate this');

  await clickButton(page, 'View plan');
  await expect(getVisibleText(page, 'Logged')).toHaveCount(1);
});

test('a food in unclear words is listed as left out', async ({ page, createUser }) => {
  const profile = { routineText: 'Waffles for breakfast. I hate kiwi. Shrimp is my kryptonite.' };
  await signIn(page, (await createUser({ profile, changes: buildPlanChanges() })).email);
  await openPlan(page);

  await expectText(page, "Left out because I wasn't sure you eat it");
  await expectText(page, 'Shrimp · Shellfish');
});

test('a food is swapped for an equivalent', async ({ page, createUser }) => {
  await signIn(page, (await createUser({ changes: buildPlanChanges() })).email);
  await openPlan(page);
  await getButton(page, 'Swap').first().click();
  await selectOption(page, 'Banana');
  const equivalent = page.getByRole('dialog').getByRole('button', { name: /kcal$/ }).first();
  const [equivalentName] = (await equivalent.innerText()).split('\n');
  await equivalent.click();

  await expect(getVisibleText(page, 'Banana')).toHaveCount(0);
  await expect(getVisibleText(page, equivalentName)).toHaveCount(1);
});

test('regenerating offline keeps the plan, and works from the edited routine once online', async ({
  page,
  stack,
  createUser,
}) => {
  const user = await createUser({ changes: buildPlanChanges() });
  await startPlan(stack.server, user, 'member_monthly');
  await signIn(page, user.email);
  await openPlan(page);
  const restoreApi = await blockApi(page);
  await clickButton(page, 'Regenerate');
  await getField(page, 'What is a usual day like?').fill('I wake up at 9. Pancakes for breakfast.');
  await clickButton(page, 'Regenerate');
  await expectText(page, 'Needs connection');
  await clickButton(page, 'Back');
  await expectText(page, 'Boiled egg');

  await restoreApi();
  await clickButton(page, 'Regenerate');
  await expect(getField(page, 'What is a usual day like?')).toHaveValue(/Pancakes/);
  await clickButton(page, 'Regenerate');
  await expectText(page, /9:45\sAM · Breakfast/);
});

test('cancelling a regeneration keeps the plan', async ({ page, stack, createUser }) => {
  const user = await createUser({ changes: buildPlanChanges() });
  await startPlan(stack.server, user, 'member_monthly');
  await signIn(page, user.email);
  await page.route(PLAN_URL, () => undefined);
  await openPlan(page);
  await clickButton(page, 'Regenerate');
  await expectText(page, 'What is a usual day like?');
  await clickButton(page, 'Regenerate');
  await clickButton(page, 'Cancel');
  await clickButton(page, 'Back');
  await expectText(page, 'Boiled egg');
});

test('a new allergy flags the plan offline, and replacing it is free', async ({ page, createUser }) => {
  await signIn(page, (await createUser({ changes: buildPlanChanges() })).email);
  const restoreApi = await blockApi(page);
  await openPlan(page);
  await clickButton(page, 'Regenerate');
  await clickButton(page, 'Update my allergies or routine');
  await page.getByRole('checkbox', { name: 'Egg' }).click();
  await clickButton(page, 'Save');
  await expectText(page, "Don't eat this");
  await expect(getVisibleText(page, 'No egg')).toHaveCount(1); // Only under "What I understood".

  await restoreApi();
  await clickButton(page, /Replace my plan/);
  await expect(getVisibleText(page, 'Boiled egg')).toHaveCount(0);
});

test('after a failed first plan, "Create your plan" shows the error and retries', async ({
  page,
  createUser,
}) => {
  await page.route(PLAN_URL, (route) => route.fulfill({ status: 503, json: { code: 'unavailable' } }));
  await signIn(page, (await createUser({ changes: [buildWeight()] })).email);
  await clickButton(page, /^Body\./);
  await clickButton(page, /^Create your plan/);
  await clickButton(page, 'Create your plan');
  await expectText(page, "That isn't available right now");

  await page.unroute(PLAN_URL);
  await clickButton(page, /Try again$/);
  await expectText(page, 'it is at most 20% below what you burn');
});
