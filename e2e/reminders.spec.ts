import { expect } from '@playwright/test';
import { signIn } from '@triada/dev/preview/browser';
import { buildMark } from '@triada/domain/habits/marks';
import { buildCreate } from '@triada/domain/sync/changes';
import { buildCompleteDays } from '@triada/domain/testing/fixtures';
import {
  clickButton,
  expectText,
  getButton,
  getDate,
  openSettings,
  openTab,
  selectOption,
  startClockAt,
} from './support/app';
import { test } from './support/fixtures';
import { finishFinancial, finishMental } from './support/habits';
import { listNotifications, setNotificationPermission, tapNotification } from './support/notifications';

const REMINDER_AT_20 = buildCreate('reminderSettings', 'reminderSettings', {
  isEnabled: true,
  time: '20:00',
});

function buildTodayMarks(modules) {
  return modules.map((module) => buildMark(module, { date: getDate(), instant: new Date().toISOString() }));
}

async function signInAt18(page, user) {
  await startClockAt(page, '18:00');
  await signIn(page, user.email);
}

function expectNextReminder(page) {
  return expect.poll(async () => (await listNotifications(page, 'scheduled'))[0]);
}

test('the reminder is offered after the first module, not at launch', async ({ page, createUser }) => {
  await signInAt18(page, await createUser());
  await getButton(page, /^Mind\./).waitFor();
  await expect(getButton(page, 'Remind me')).toBeHidden();

  await finishMental(page);
  page.once('dialog', (dialog) => dialog.accept());
  await clickButton(page, 'Remind me');
  await expectNextReminder(page).toMatchObject({
    date: getDate(),
    time: '20:00',
    title: 'Body and Money are left today',
  });
});

test('a tap on the reminder opens the only module left', async ({ page, createUser }) => {
  await signInAt18(
    page,
    await createUser({ changes: [REMINDER_AT_20, ...buildTodayMarks(['physical', 'mental'])] }),
  );
  await setNotificationPermission(page, 'granted');
  await expectNextReminder(page).toMatchObject({ date: getDate() });
  await page.clock.fastForward('02:00:00');

  await tapNotification(page, 'Shown: Only Money is left today');
  await expect(getButton(page, 'I did it')).toBeVisible();
});

test('a tap on a reminder of several modules returns to Today', async ({ page, createUser }) => {
  await signInAt18(page, await createUser({ changes: [REMINDER_AT_20] }));
  await setNotificationPermission(page, 'granted');
  await openSettings(page);

  await tapNotification(page, 'Body, Mind and Money are left today');
  await expect(getButton(page, /^Mind\./)).toBeVisible();
  await expect(page.getByRole('tablist', { includeHidden: true })).toHaveCount(1);
});

test('a day finished at 18:00 stays quiet, also after a change of zone', async ({
  openDevice,
  createUser,
}) => {
  // Chromium allows one time zone override per page, so this device's context must not set its own.
  const page = await openDevice({ timezoneId: undefined });
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setTimezoneOverride', { timezoneId: 'America/Mexico_City' });
  await signInAt18(
    page,
    await createUser({ changes: [REMINDER_AT_20, ...buildTodayMarks(['physical', 'mental'])] }),
  );
  await setNotificationPermission(page, 'granted');

  await finishFinancial(page);
  await expectNextReminder(page).toMatchObject({ date: getDate(1), time: '20:00' });

  await devTools.send('Emulation.setTimezoneOverride', { timezoneId: 'America/Tijuana' });
  await page.clock.fastForward('01:00');
  await expectNextReminder(page).toMatchObject({
    date: getDate(1),
    time: '20:00',
    timeZone: 'America/Tijuana',
  });
});

test('scheduled reminders follow the time and language in Settings', async ({ page, createUser }) => {
  await signInAt18(
    page,
    await createUser({ changes: [REMINDER_AT_20, ...buildCompleteDays(getDate(-1), 4)] }),
  );
  await setNotificationPermission(page, 'granted');
  await openSettings(page);
  await clickButton(page, /^Reminder time/);
  await page.locator('input[type=time]').fill('21:30');
  await clickButton(page, 'Done');
  await selectOption(page, 'Español');

  await expectNextReminder(page).toMatchObject({
    time: '21:30',
    title: 'Hoy te esperan Cuerpo, Mente y Dinero',
    body: 'Todavía alcanzas a llevar tu racha a 5 días.',
  });
});

test('with permission denied, the reminder shows in the app until the day is finished', async ({
  page,
  createUser,
}) => {
  await signInAt18(page, await createUser({ changes: buildTodayMarks(['physical', 'mental']) }));
  await openSettings(page);
  page.once('dialog', (dialog) => dialog.dismiss());
  await page.getByRole('switch', { name: 'Daily reminder' }).click();
  await expectText(page, 'your reminder shows inside the app');
  await clickButton(page, 'Back');
  await openTab(page, 'Today');
  const reminder = getButton(page, /^Only Money is left today/);
  await expect(reminder).toBeHidden();

  await page.clock.fastForward('02:00:00');
  await reminder.click();
  await clickButton(page, 'I did it');
  await expectText(page, 'Day complete');
  await expect(reminder).toBeHidden();
  expect(await listNotifications(page, 'scheduled')).toEqual([]);
});

test('signing out cancels the reminders', async ({ page, createUser }) => {
  await signIn(page, (await createUser({ changes: [REMINDER_AT_20] })).email);
  await setNotificationPermission(page, 'granted');
  await expectNextReminder(page).toBeDefined();

  await openSettings(page);
  await clickButton(page, 'Sign out');
  await expectNextReminder(page).toBeUndefined();
});
