import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { encodeDataUri } from '@triada/dev/devices/memory-photo-files';
import { signIn } from '@triada/dev/preview/browser';
import { startPlan } from '@triada/dev/store/plans';
import { createImage, createRotatedJpegWithLocation } from '@triada/dev/testing/images';
import { buildCreate } from '@triada/domain/sync/changes';
import {
  blockApi,
  clickButton,
  expectText,
  getButton,
  getDate,
  getField,
  openSettings,
  openTab,
  selectOption,
  signalReconnection,
  waitForSync,
} from './support/app';
import { test } from './support/fixtures';
import { denyCamera, expectImageSize, pickImage } from './support/photos';
import { restartApp } from './support/restart';

function buildEntry(dayOffset, fields) {
  const date = getDate(dayOffset);
  return buildCreate('bodyEntry', randomUUID(), { date, measuredAt: `${date}T14:00:00Z`, ...fields });
}

async function openProgress(page, user, view = 'Weight') {
  await signIn(page, user.email);
  await openTab(page, 'Progress');
  await selectOption(page, view);
}

async function saveWeight(page, text) {
  await getField(page, 'Weight').fill(text);
  await clickButton(page, 'Save');
}

test.describe('entries', () => {
  test('"72,5" saved at 19:30 in Mexico City is 72.5 kg on that date', async ({ page, createUser }) => {
    await page.clock.install({ time: '2027-03-09T19:30:00-06:00' });
    await openProgress(page, await createUser());
    await getButton(page, 'Add weight').first().click();
    await saveWeight(page, '72,5');
    await expect(getButton(page, 'Today 72.5 kg')).toBeVisible();

    await page.clock.setSystemTime('2027-03-20T12:00:00Z');
    await restartApp(page);
    await expect(getButton(page, 'Mar 9 72.5 kg')).toBeVisible();
    await expect(page.getByRole('img', { name: 'Weight chart, from 72.5 kg (Mar 9)' })).toBeVisible();
  });

  test('55.0 lb is refused and 55.2 lb is saved', async ({ page, createUser }) => {
    await openProgress(
      page,
      await createUser({ profile: { units: 'us' }, changes: [buildEntry(0, { weightKg: 80 })] }),
    );
    await clickButton(page, 'Today 176.4 lb');
    await saveWeight(page, '55.0');
    await expect(page.getByRole('alert')).toContainText('55.2');
    await saveWeight(page, '55.2');
    await expect(getButton(page, 'Today 55.2 lb')).toBeVisible();
  });

  test('a weight can be typed with a fraction', async ({ page, createUser }) => {
    await openProgress(page, await createUser());
    await getButton(page, 'Add weight').first().click();
    await saveWeight(page, '72 1/2');
    await expect(getButton(page, 'Today 72.5 kg')).toBeVisible();
  });

  test('a weight that is not a number gets an error that says so', async ({ page, createUser }) => {
    await openProgress(page, await createUser());
    await getButton(page, 'Add weight').first().click();
    await saveWeight(page, '721/2');
    await expect(page.getByRole('alert')).toHaveText("We couldn't read that as a number.");
  });

  test('187.4 lb is unchanged after ten unit switches and saves', async ({ page, createUser }) => {
    test.slow();
    await openProgress(page, await createUser({ profile: { units: 'us' } }));
    await getButton(page, 'Add weight').first().click();
    await saveWeight(page, '187.4');

    for (let index = 0; index < 10; index += 1) {
      const isMetric = index % 2 === 0;
      await openSettings(page);
      await selectOption(page, isMetric ? 'Kilos and cm' : 'Pounds and feet');
      await clickButton(page, 'Back');
      await openTab(page, 'Progress');
      await clickButton(page, isMetric ? 'Today 85 kg' : 'Today 187.4 lb');
      await clickButton(page, 'Save');
    }
    await expect(getButton(page, 'Today 187.4 lb')).toBeVisible();
  });

  test('deleting an entry with unsaved edits can be undone', async ({ page, createUser }) => {
    await openProgress(
      page,
      await createUser({ changes: [buildEntry(0, { weightKg: 80, source: 'healthKit' })] }),
    );
    const row = getButton(page, 'Today From Apple Health 80 kg');
    await row.click();
    await getField(page, 'Waist').fill('90');
    await clickButton(page, 'Delete entry');
    await expectText(page, "Start with today's weight");
    await clickButton(page, 'Undo');
    await expect(row).toBeVisible();
  });

  test('the cursor selects the reading that is nearest in time', async ({ page, createUser }) => {
    const changes = [
      buildEntry(-80, { weightKg: 90 }),
      buildEntry(-79, { weightKg: 90 }),
      buildEntry(-78, { weightKg: 90 }),
      buildEntry(-30, { weightKg: 85 }),
      buildEntry(0, { weightKg: 80 }),
    ];
    await openProgress(page, await createUser({ changes }));
    await page.getByRole('img', { name: 'Weight chart' }).hover();
    await page.mouse.down();
    await expectText(page, 'Trend 85 kg');
  });

  test('before and after shows the change between the selected photos', async ({ page, createUser }) => {
    const changes = [
      buildEntry(-40, { weightKg: 80, photoId: randomUUID(), pose: 'side' }),
      buildEntry(-10, { weightKg: 78, photoId: randomUUID(), pose: 'side' }),
      buildEntry(0, { weightKg: 76.5, photoId: randomUUID(), pose: 'side' }),
    ];
    await openProgress(page, await createUser({ changes }), 'Photos');
    await clickButton(page, /^Before and after/);
    await expectText(page, '−3.5 kg over 40 days');
    await page.getByRole('radiogroup', { name: 'Before' }).getByRole('radio').nth(1).click();
    await expectText(page, '−1.5 kg over 10 days');
  });

  test('a new photo needs a plan', async ({ page, createUser }) => {
    await openProgress(page, await createUser(), 'Photos');
    await getButton(page, 'Add a photo').first().click();
    await expectText(page, 'New progress photos need a subscription');
    await expect(getButton(page, 'Camera')).toBeHidden();
  });
});

test.describe('adding a photo', () => {
  let user;
  test.beforeEach(async ({ page, stack, createUser }) => {
    user = await createUser();
    await startPlan(stack.server, user, 'member_monthly');
    await openProgress(page, user, 'Photos');
    await getButton(page, 'Add a photo').first().click();
  });

  test('a photo taken offline survives a restart and reaches a second device', async ({
    page,
    openDevice,
  }) => {
    const restoreApi = await blockApi(page);
    await pickImage(page, 'Camera', await createRotatedJpegWithLocation());
    await expectImageSize(page, 'Photo', '300×400');
    await clickButton(page, 'Save');
    await expectImageSize(page, 'Front photo', '300×400');
    await restartApp(page);
    await expectImageSize(page, 'Front photo', '300×400');

    await restoreApi();
    await signalReconnection(page);
    await waitForSync(page);
    const secondPage = await openDevice();
    await openProgress(secondPage, user, 'Photos');
    await expectImageSize(secondPage, 'Front photo', '300×400');
  });

  test('with the camera denied, the gallery supplies a mislabelled JPEG, which is shrunk', async ({
    page,
  }) => {
    await denyCamera(page);
    await clickButton(page, 'Camera');
    await expectText(page, "doesn't have permission to use the camera");
    await pickImage(page, 'Gallery', await createImage(2000, 500).jpeg().toBuffer(), 'image/heic');
    await expectImageSize(page, 'Photo', '1600×400');
  });

  test('a corrupt file gets a file error', async ({ page }) => {
    await pickImage(page, 'Gallery', Buffer.from('corrupt'));
    await expectText(page, "That file is damaged or isn't a photo");
  });

  test('a pending camera result is recovered after a restart', async ({ page }) => {
    await Promise.all([page.waitForEvent('filechooser'), clickButton(page, 'Camera')]);
    const imageUri = encodeDataUri(await createImage().jpeg().toBuffer());
    await page.evaluate((uri) => localStorage.setItem('camera:pendingImage', uri), imageUri);
    await restartApp(page, '/');
    await expectImageSize(page, 'Photo', '400×300');
  });

  test("signing out removes the device's photo files", async ({ page }) => {
    const listDirectories = () => page.evaluate(() => caches.keys());
    await pickImage(page, 'Gallery', await createImage().jpeg().toBuffer());
    await expectImageSize(page, 'Photo', '400×300');
    await clickButton(page, 'Save');
    expect(await listDirectories()).toHaveLength(1);

    await openSettings(page);
    await clickButton(page, 'Sign out');
    await expect.poll(listDirectories).toEqual([]);
  });
});
