import { startPlan } from '@triada/dev/store/plans';
import { startTestServer } from '@triada/dev/testing/test-server';
import { createMealPlanEndpoint } from '@triada/domain/meal-plans/endpoints';
import { planMealsMethod } from '@triada/domain/meal-plans/plan-meals-method';
import { buildCreate, buildPatch } from '@triada/domain/sync/changes';
import { buildProfile } from '@triada/domain/testing/fixtures';
import { buildProposal, buildProposedItem } from '@triada/domain/testing/plan-fixtures';
import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';

// Proposes eggs to everyone.
const planMeals = vi.fn(async () => buildProposal([buildProposedItem('egg')]));
const server = await startTestServer({ ports: { aiService: { planMeals } } });

async function createOnboardedUser() {
  const user = await server.createUser();
  await server.pushChanges(user, [
    buildCreate('profile', 'profile', buildProfile()),
    buildCreate('diet', 'diet', { peanut: true }),
    buildCreate('bodyEntry', 'weight', {
      date: '2026-03-10',
      measuredAt: '2026-03-10T14:00:00Z',
      weightKg: 80,
    }),
  ]);
  return user;
}

function requestPlan(user) {
  return server.callEndpoint(createMealPlanEndpoint, { user });
}

async function createUserWithPlan() {
  const user = await createOnboardedUser();
  await requestPlan(user);
  return user;
}

test('the first plan is free, and reaches the device by sync if the reply is lost', async () => {
  const user = await createOnboardedUser();
  const plan = await requestPlan(user);
  const { records } = await server.pushChanges(user, [buildPatch('profile', 'profile', { units: 'us' })]);
  expect(records.find((record) => record.type === 'mealPlan').data).toEqual(plan);
});

test('a second plan needs a subscription', async () => {
  await expect(requestPlan(await createUserWithPlan())).rejects.toMatchObject({ code: 'plan_required' });
});

test("a failed request doesn't use up the free plan", async () => {
  const user = await createOnboardedUser();
  planMeals.mockResolvedValueOnce({}).mockResolvedValueOnce({});
  await expect(requestPlan(user)).rejects.toMatchObject({ code: 'unavailable' });
  await expect(requestPlan(user)).resolves.toHaveProperty('monday');
});

test.each([
  ['the profile', buildPatch('diet', 'diet', { egg: true })],
  ['the routine', buildPatch('profile', 'profile', { routineText: 'soy alérgica al huevo' })],
])('an allergy added to %s gives a free replacement without the allergen', async (_source, change) => {
  const user = await createUserWithPlan();
  await server.pushChanges(user, [change]);
  expect(JSON.stringify(await requestPlan(user))).not.toContain('"egg"');
});

test('a subscriber gets new plans up to the daily limit', async () => {
  const user = await createOnboardedUser();
  await startPlan(server, user, 'member_monthly');
  for (let count = 0; count < planMealsMethod.maxCallsPerDay; count += 1) await requestPlan(user);
  await expect(requestPlan(user)).rejects.toMatchObject({ code: 'rate_limited' });
});

test('a user without a profile is told so', async () => {
  await expect(requestPlan(await server.createUser())).rejects.toMatchObject({ code: 'profile_incomplete' });
});

test("the service gets only the contract's fields", async () => {
  await createUserWithPlan();
  const [input] = planMeals.mock.lastCall;
  expect(input).toEqual(planMealsMethod.input.parse(input));
});

test('no transaction is open while the service works', async () => {
  let openTransactions;
  planMeals.mockImplementationOnce(async () => {
    ({ rows: openTransactions } = await sql`
      select pid from pg_stat_activity where datname = current_database() and state = 'idle in transaction'
    `.execute(server.db));
    return buildProposal();
  });
  await createUserWithPlan();
  expect(openTransactions).toEqual([]);
});
