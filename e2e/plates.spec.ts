import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { signIn } from '@triada/dev/preview/browser';
import { startPlan } from '@triada/dev/store/plans';
import { createImage } from '@triada/dev/testing/images';
import { ApiError } from '@triada/domain/api/api-error';
import { buildDetectedFood } from '@triada/domain/testing/detected-foods';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { blockApi, clickButton, expectText, getButton, getField } from './support/app';
import { test as base } from './support/fixtures';
import { denyCamera, expectImageSize, pickImage } from './support/photos';
import { restartApp } from './support/restart';

/** Two eggs of 143 kcal and three tortillas of 196 kcal. */
const BREAKFAST = [
  buildDetectedFood('egg', { alternativeFoodIds: ['omelet', 'scrambled-eggs'] }),
  buildDetectedFood('corn-tortilla'),
];

const test = base.extend({
  /** Handlers for the next calls of `analyzePlate`. When none is left, the answer is `BREAKFAST`. */
  aiResponses: [
    async ({ stack }, provide) => {
      const { aiService } = stack.server.fastify.context.ports;
      const originalMethod = aiService.analyzePlate;
      const handlers = [];
      aiService.analyzePlate = async () => handlers.shift()?.() ?? { items: BREAKFAST };
      await provide(handlers);
      aiService.analyzePlate = originalMethod;
    },
    { auto: true },
  ],

  /** A subscriber who is signed in, on the Body screen. */
  user: [
    async ({ page, stack, createUser }, provide) => {
      const user = await createUser();
      await startPlan(stack.server, user, 'member_monthly');
      await signIn(page, user.email);
      await clickButton(page, /^Body\./);
      await provide(user);
    },
    { auto: true },
  ],
});

async function submitPhoto(page) {
  await clickButton(page, 'Plate photo');
  await pickImage(page, 'Gallery', await createImage().jpeg().toBuffer());
}

function expectTotal(page, expectedText) {
  return expect(page.getByRole('status').filter({ hasText: 'kcal' })).toHaveText(expectedText);
}

test('check 10: with the camera denied, opening Plate Photo shows an explanation and the gallery', async ({
  page,
}) => {
  await denyCamera(page);
  await clickButton(page, 'Plate photo');

  await expectText(page, "doesn't have permission to use the camera");
  await pickImage(page, 'Gallery', await createImage().jpeg().toBuffer());
  await expectTotal(page, '339 kcal');
});

test('a photo is analyzed, corrected and saved as a meal with its photo', async ({ page, stack, user }) => {
  await submitPhoto(page);
  await expectTotal(page, '339 kcal');
  await expectText(page, /^Approximate$/);
  expect((await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze()).violations).toEqual([]);

  await clickButton(page, 'Omelet');
  await expectTotal(page, '368 kcal');
  await clickButton(page, 'Decrease Corn tortilla');
  await expectTotal(page, '303 kcal');
  await clickButton(page, /^Corn tortilla.*kcal/);
  await clickButton(page, 'Remove');
  await expectTotal(page, '172 kcal');
  await getField(page, 'What did you eat?').fill('a banana');
  await expectTotal(page, '277 kcal');
  await clickButton(page, 'Save to log');

  await clickButton(page, /Banana, Omelet.*277 kcal/);
  await page.getByRole('heading', { name: 'Edit meal' }).waitFor();
  await expectImageSize(page, 'Photo of your plate', '400×300');
  const { DATA_DIRECTORY } = stack.server.fastify.context.config;
  await expect
    .poll(() => readdir(DATA_DIRECTORY, { recursive: true }))
    .toContainEqual(expect.stringContaining(join('users', user.account.id, 'meals', '/')));
});

test('an empty result offers manual entry, which keeps the photo', async ({ page, aiResponses }) => {
  aiResponses.push(() => ({ items: [] }));
  await clickButton(page, 'Add a meal');
  await getField(page, 'What did you eat?').waitFor();
  await submitPhoto(page);
  await expectText(page, "Couldn't identify food");

  await clickButton(page, 'Enter it by hand');
  await getField(page, 'What did you eat?').fill('2 eggs');
  await clickButton(page, 'Save to log');
  await expect(getButton(page, /Photo of your plate.*Egg.*143 kcal/)).toBeVisible();
});

test('a corrupt file gets a file error', async ({ page }) => {
  await clickButton(page, 'Plate photo');
  await pickImage(page, 'Gallery', Buffer.from('not an image'));
  await expectText(page, "That file is damaged or isn't a photo");
});

test('a retry succeeds after being offline and after the model has loaded', async ({ page, aiResponses }) => {
  aiResponses.push(() => Promise.reject(new ApiError(503, 'model_loading')));
  const restoreApi = await blockApi(page);
  await submitPhoto(page);
  await expectText(page, 'Needs connection');

  await restoreApi();
  await clickButton(page, /Needs connection.*Try again/);
  await clickButton(page, /model is getting ready.*Try again/);
  await expectTotal(page, '339 kcal');
});

test('a cancelled analysis can be started again', async ({ page }) => {
  // The handler never answers, so the first request stays pending.
  await page.route('**/v1/plates/analysis', () => undefined, { times: 1 });
  const request = page.waitForRequest('**/v1/plates/analysis');
  await submitPhoto(page);
  await request;
  await clickButton(page, 'Cancel');

  await clickButton(page, 'Identify the food');
  await expectTotal(page, '339 kcal');
});

test('an unsaved plate survives a restart', async ({ page }) => {
  await submitPhoto(page);
  await clickButton(page, 'Omelet');
  await expectTotal(page, '368 kcal');
  await clickButton(page, 'Back');
  await page.getByRole('heading', { name: 'Body' }).waitFor();

  await restartApp(page);
  await clickButton(page, 'Plate photo');
  await expectTotal(page, '368 kcal');
  await expectImageSize(page, 'Photo of your plate', '400×300');
});

test("another photo replaces the first one's foods", async ({ page, aiResponses }) => {
  aiResponses.push(() => ({ items: [buildDetectedFood('banana')] }));
  await submitPhoto(page);
  await expectTotal(page, '105 kcal');

  await clickButton(page, 'Use another photo');
  await pickImage(page, 'Camera', await createImage().jpeg().toBuffer());
  await expectTotal(page, '339 kcal');
});
