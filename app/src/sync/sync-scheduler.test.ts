import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { startSyncScheduler } from './sync-scheduler';

beforeEach(() => {
  vi.useFakeTimers({ now: 0 });
  // The longest delay that the jitter allows.
  vi.spyOn(Math, 'random').mockReturnValue(1);
});
afterEach(() => vi.useRealTimers());

function startFailingScheduler() {
  const attemptSeconds = [];
  const scheduler = startSyncScheduler(() => {
    attemptSeconds.push(Date.now() / 1000);
    return Promise.reject(new Error('offline'));
  });
  return { scheduler, attemptSeconds };
}

test('the delay between retries doubles up to two minutes', async () => {
  const { attemptSeconds } = startFailingScheduler();
  await vi.advanceTimersByTimeAsync(400_000);
  expect(attemptSeconds).toEqual([0, 2, 6, 14, 30, 62, 126, 246, 366]);
});

test('a request does not wait for the next retry', async () => {
  const { scheduler, attemptSeconds } = startFailingScheduler();
  await vi.advanceTimersByTimeAsync(7000);
  scheduler.requestSync();
  await vi.advanceTimersByTimeAsync(1000);
  expect(attemptSeconds).toEqual([0, 2, 6, 7.15]);
});
