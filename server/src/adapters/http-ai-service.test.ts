import { buildAiServer } from '@triada/dev/ai/ai-server';
import { planMeals } from '@triada/dev/ai/planner/plan-meals';
import { buildPlanRequest, buildPlanRules } from '@triada/domain/meal-plans/plan-rules';
import { buildPlanInputs } from '@triada/domain/testing/plan-fixtures';
import { afterAll, expect, test } from 'vitest';
import { createHttpAiService } from './http-ai-service';

const authorizationHeaders = [];
const aiServer = buildAiServer({ planMeals });
aiServer.addHook('onRequest', async ({ headers }) => void authorizationHeaders.push(headers.authorization));
const client = createHttpAiService({
  AI_URL: await aiServer.listen({ host: '127.0.0.1', port: 0 }),
  AI_TOKEN: 'token',
});
afterAll(() => aiServer.close());

const inputs = buildPlanInputs();
const request = buildPlanRequest(inputs, buildPlanRules(inputs), 1);
const { signal } = new AbortController();

test('a call over HTTP gives the result of a direct call', async () => {
  expect(await client.planMeals(request, signal)).toEqual(planMeals(request));
});

test('AI_TOKEN is sent as a bearer token', async () => {
  await client.planMeals(request, signal);
  expect(authorizationHeaders.at(-1)).toBe('Bearer token');
});

test("a refusal keeps the service's code", async () => {
  await expect(client.planMeals({}, signal)).rejects.toMatchObject({ status: 400, code: 'invalid_request' });
});

test('there is no client without AI_URL', () => {
  expect(createHttpAiService({})).toBeNull();
});
