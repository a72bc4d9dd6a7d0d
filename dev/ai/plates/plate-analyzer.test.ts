import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createImage } from '../../testing/images';
import { MAX_QUEUE_LENGTH, RELOAD_DELAY_MS, startPlateAnalyzer } from './plate-analyzer';

const input = { locale: 'en', imageBase64: (await createImage().jpeg().toBuffer()).toString('base64') };
const { signal } = new AbortController();
const classifyPixels = vi.fn();
const loadClassifier = vi.fn();

beforeEach(() => {
  vi.useFakeTimers({ toFake: ['setTimeout'] });
  vi.spyOn(console, 'error').mockReturnValue();
  classifyPixels.mockReset().mockResolvedValue(new Float32Array(1000));
  loadClassifier.mockReset().mockResolvedValue(classifyPixels);
});
afterEach(() => vi.useRealTimers());

async function startAndWaitForLoad() {
  const analyzePlate = startPlateAnalyzer(loadClassifier);
  await vi.advanceTimersByTimeAsync(0);
  return analyzePlate;
}

test('answers model_loading while the model loads', async () => {
  const analyzePlate = startPlateAnalyzer(loadClassifier);
  await expect(analyzePlate(input, signal)).rejects.toMatchObject({ code: 'model_loading' });
});

test('answers unavailable if the model failed to load', async () => {
  loadClassifier.mockRejectedValue(new Error('ENOENT'));
  const analyzePlate = await startAndWaitForLoad();
  await expect(analyzePlate(input, signal)).rejects.toMatchObject({ code: 'unavailable' });
});

test('retries a failed load after the reload delay', async () => {
  loadClassifier.mockRejectedValueOnce(new Error('ENOENT'));
  const analyzePlate = await startAndWaitForLoad();
  await vi.advanceTimersByTimeAsync(RELOAD_DELAY_MS);
  expect(await analyzePlate(input, signal)).toEqual({ items: [] });
});

test('reloads the model after inference fails', async () => {
  classifyPixels.mockRejectedValueOnce(new Error('Out of memory'));
  const analyzePlate = await startAndWaitForLoad();
  await expect(analyzePlate(input, signal)).rejects.toMatchObject({ code: 'unavailable' });
  await vi.advanceTimersByTimeAsync(RELOAD_DELAY_MS);
  expect(loadClassifier).toHaveBeenCalledTimes(2);
});

test('refuses only the photo that exceeds the queue length', async () => {
  const analyzePlate = await startAndWaitForLoad();
  const acceptedCalls = Array.from({ length: 1 + MAX_QUEUE_LENGTH }, () => analyzePlate(input, signal));
  await expect(analyzePlate(input, signal)).rejects.toMatchObject({ code: 'queue_full' });
  await expect(Promise.all(acceptedCalls)).resolves.toHaveLength(1 + MAX_QUEUE_LENGTH);
});

test('skips inference for an aborted call', async () => {
  const analyzePlate = await startAndWaitForLoad();
  await expect(analyzePlate(input, AbortSignal.abort())).rejects.toMatchObject({ name: 'AbortError' });
  expect(classifyPixels).not.toHaveBeenCalled();
});
