import { buildProposal } from '@triada/domain/testing/plan-fixtures';
import { afterEach, expect, test, vi } from 'vitest';
import { callAi } from './call-ai';

afterEach(() => vi.useRealTimers());

function callService(aiService, checkOutput = (output) => output.days.length) {
  const context = { ports: { aiService }, rateLimiter: { countRequest: vi.fn() }, logger: { warn: vi.fn() } };
  return callAi(context, { userId: 'user', methodName: 'planMeals', input: {}, checkOutput });
}

test('with no service, a call is unavailable', async () => {
  await expect(callService(null)).rejects.toMatchObject({ code: 'unavailable' });
});

test('a failed attempt is retried', async () => {
  const planMeals = vi
    .fn()
    .mockRejectedValueOnce(new Error('Connection reset'))
    .mockResolvedValue(buildProposal());
  expect(await callService({ planMeals })).toBe(7);
});

test('a malformed response is retried exactly once', async () => {
  const planMeals = vi.fn().mockResolvedValue({ days: [] });
  await expect(callService({ planMeals })).rejects.toMatchObject({ code: 'unavailable' });
  expect(planMeals).toHaveBeenCalledTimes(2);
});

test('each attempt is aborted after 30 seconds', async () => {
  vi.useFakeTimers({ now: 0 });
  const abortTimes = [];
  const planMeals = (_input, signal) =>
    new Promise(() => signal.addEventListener('abort', () => abortTimes.push(Date.now())));

  await Promise.all([
    expect(callService({ planMeals })).rejects.toMatchObject({ code: 'unavailable' }),
    vi.runAllTimersAsync(),
  ]);
  expect(abortTimes).toEqual([30_000, 60_000]);
});
