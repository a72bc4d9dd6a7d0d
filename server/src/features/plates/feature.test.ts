import { startPlan } from '@triada/dev/store/plans';
import { createImage, createRotatedJpegWithLocation, readImageMetadata } from '@triada/dev/testing/images';
import { startTestServer } from '@triada/dev/testing/test-server';
import { buildAiServer } from '@triada/dev/ai/ai-server';
import { ApiError } from '@triada/domain/api/api-error';
import { MAX_PHOTO_BYTES } from '@triada/domain/photos/photo';
import { analyzePlateMethod } from '@triada/domain/plates/analyze-plate-method';
import { analyzePlateEndpoint } from '@triada/domain/plates/endpoints';
import { buildDetectedFood } from '@triada/domain/testing/detected-foods';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { createHttpAiService } from '../../adapters/http-ai-service';

const analyzePlate = vi.fn();
const aiServer = buildAiServer({ analyzePlate });
const aiService = createHttpAiService({ AI_URL: await aiServer.listen({ host: '127.0.0.1', port: 0 }) });
const server = await startTestServer({ ports: { aiService } });
const jpeg = await createImage().jpeg().toBuffer();
let user;

beforeEach(async () => {
  analyzePlate.mockReset().mockResolvedValue({ items: [] });
  user = await server.createUser();
  await startPlan(server, user, 'member_monthly');
});
afterAll(() => aiServer.close());

function postImage(image) {
  const input = { locale: 'en', imageBase64: image.toString('base64') };
  return server.callEndpoint(analyzePlateEndpoint, { user, input });
}

test("returns the detected foods with the table's figures", async () => {
  const detected = buildDetectedFood('egg', { grams: 100, kcal: 1, alternativeFoodIds: ['omelet'] });
  analyzePlate.mockResolvedValue({ items: [detected] });
  expect(await postImage(jpeg)).toMatchObject({
    items: [{ item: { foodId: 'egg', kcal: 143 }, alternatives: [{ foodId: 'omelet' }] }],
  });
});

test('returns an empty list if no food was recognized', async () => {
  expect(await postImage(jpeg)).toEqual({ items: [] });
});

test('sends the AI service an upright JPEG with no metadata', async () => {
  await postImage(await createRotatedJpegWithLocation());
  const [{ imageBase64 }] = analyzePlate.mock.lastCall;
  const { format, width, height, exif } = await readImageMetadata(Buffer.from(imageBase64, 'base64'));
  expect({ format, width, height, exif }).toEqual({ format: 'jpeg', width: 300, height: 400 });
});

test('refuses a user with no plan before calling the AI service', async () => {
  user = await server.createUser();
  await expect(postImage(jpeg)).rejects.toMatchObject({ code: 'plan_required' });
  expect(analyzePlate).not.toHaveBeenCalled();
});

test.each([
  ['an empty file', 'invalid_image', Buffer.alloc(0)],
  ['a truncated JPEG', 'invalid_image', jpeg.subarray(0, 200)],
  ['a non-image of the maximum size', 'invalid_image', Buffer.alloc(MAX_PHOTO_BYTES)],
])('refuses %s with %s', async (_description, code, image) => {
  await expect(postImage(image)).rejects.toMatchObject({ code });
});

test('refuses an image with too many pixels', async () => {
  const image = await createImage(8000, 7000).jpeg().toBuffer();
  await expect(postImage(image)).rejects.toMatchObject({ code: 'too_many_pixels' });
});

test.each(['model_loading', 'queue_full'])('forwards %s without a retry', async (code) => {
  analyzePlate.mockRejectedValue(new ApiError(503, code));
  await expect(postImage(jpeg)).rejects.toMatchObject({ status: 503, code });
  expect(analyzePlate).toHaveBeenCalledOnce();
});

test('answers unavailable if the response of the AI service is malformed', async () => {
  analyzePlate.mockResolvedValue({ items: [buildDetectedFood('egg', { grams: -1 })] });
  await expect(postImage(jpeg)).rejects.toMatchObject({ code: 'unavailable' });
});

test('refuses a photo past the daily limit', async () => {
  await Promise.all(Array.from({ length: analyzePlateMethod.maxCallsPerDay }, () => postImage(jpeg)));
  await expect(postImage(jpeg)).rejects.toMatchObject({ code: 'rate_limited' });
});
