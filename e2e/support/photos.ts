import { expect } from '@playwright/test';
import { clickButton } from './app';

/** Taps `buttonName`, and answers the browser's file chooser with `buffer`. */
export async function pickImage(page, buttonName, buffer, mimeType = 'image/jpeg') {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, buttonName);
  await (await fileChooser).setFiles({ name: 'image', mimeType, buffer });
}

export async function denyCamera(page) {
  await clickButton(page, 'dev');
  await page.getByRole('checkbox', { name: 'Deny the camera permission' }).check();
  await clickButton(page, 'dev');
}

/** Waits until the visible image named `name` has decoded at `expectedSize`, such as '300×400'. */
export function expectImageSize(page, name, expectedSize) {
  const image = page.getByAltText(name, { exact: true }).filter({ visible: true }).last();
  return expect
    .poll(() => image.evaluate((element) => `${element.naturalWidth}×${element.naturalHeight}`))
    .toBe(expectedSize);
}
