import { expect } from '@playwright/test';
import { signIn } from '@triada/dev/preview/browser';
import { clickButton, expectText, getButton, openSettings, openTab, startClockAt } from './support/app';
import { test } from './support/fixtures';
import { logWalk } from './support/workouts';

function getHealthSwitch(page) {
  return page.getByRole('switch', { name: 'Sync with Health Connect' });
}

async function clickInDevPanel(page, text) {
  await clickButton(page, 'dev');
  await page.getByText(text).click();
  await clickButton(page, 'dev');
}

async function returnToToday(page) {
  await clickButton(page, 'Back');
  await openTab(page, 'Today');
}

test("a watch's walk finishes Body once health sync is on", async ({ page, createUser }) => {
  // The walk ends now, and belongs to the day on which it started.
  await startClockAt(page, '12:00');
  await signIn(page, (await createUser()).email);
  await clickInDevPanel(page, 'Add a watch walk');
  await openSettings(page);
  await expect(getHealthSwitch(page)).not.toBeChecked();
  await getHealthSwitch(page).click();

  await returnToToday(page);
  await clickButton(page, /^Body\. Done/);
  await expect(getButton(page, /35 min · 2\.8 km From Health Connect$/)).toBeVisible();
});

test('a logged walk reaches the health platform without another tap', async ({ page, createUser }) => {
  await signIn(page, (await createUser()).email);
  await openSettings(page);
  await getHealthSwitch(page).click();
  await returnToToday(page);
  await logWalk(page);

  await clickButton(page, 'dev');
  await page.getByText('Health samples (1)').click();
  await expectText(page, 'walking, 25 min (this app)');
});

test('a denial turns health sync off, and logging keeps working', async ({ page, createUser }) => {
  await signIn(page, (await createUser()).email);
  await clickInDevPanel(page, 'Deny health access');
  await openSettings(page);
  await getHealthSwitch(page).click();
  await expectText(page, /^Sync is off because Triada has no permission/);
  await expect(getHealthSwitch(page)).not.toBeChecked();

  await returnToToday(page);
  await logWalk(page);
  await expect(getButton(page, /^Body\. Done/)).toBeVisible();
});
