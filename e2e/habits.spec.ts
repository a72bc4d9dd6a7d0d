import { expect } from '@playwright/test';
import { signIn } from '@triada/dev/preview/browser';
import { buildMark } from '@triada/domain/habits/marks';
import { buildCompleteDays } from '@triada/domain/testing/fixtures';
import { clickButton, expectText, getButton, getDate, getField, openTab, startClockAt } from './support/app';
import { test } from './support/fixtures';
import { expectStreak, finishFinancial, finishMental } from './support/habits';
import { logEggs } from './support/meals';
import { restartApp } from './support/restart';
import { logWalk } from './support/workouts';

function buildPhysicalAndMentalMarks() {
  const now = { date: getDate(), instant: new Date().toISOString() };
  return [buildMark('physical', now), buildMark('mental', now)];
}

test('check 1: the third module extends a streak of 4 to 5', async ({ page, createUser }) => {
  const user = await createUser({
    changes: [...buildCompleteDays(getDate(-1), 4), ...buildPhysicalAndMentalMarks()],
  });
  await signIn(page, user.email);
  await expectStreak(page, 4);

  await finishFinancial(page);
  await expectStreak(page, 5);
});

test('check 2: a missed day restarts the streak at 1 and keeps the best at 9', async ({
  page,
  createUser,
}) => {
  await signIn(page, (await createUser({ changes: buildCompleteDays(getDate(-2), 9) })).email);
  await logEggs(page);
  await logEggs(page);
  await finishMental(page);
  await finishFinancial(page);

  await expectStreak(page, 1);
  await openTab(page, 'Me');
  await expectText(page, /^9\s*best streak$/);
});

test('the date turns over at midnight while the app is open', async ({ page, createUser }) => {
  const user = await createUser({ changes: buildPhysicalAndMentalMarks() });
  await startClockAt(page, '23:58');
  await signIn(page, user.email);
  await expect(getButton(page, /\. Done\./)).toHaveCount(2);

  await page.clock.fastForward('03:00');
  await finishFinancial(page);
  await expect(getButton(page, /\. Done\./)).toHaveAccessibleName(/^Money/);
  await expectStreak(page, 0);
});

test('the Body card says what is missing after one meal', async ({ page, createUser }) => {
  await signIn(page, (await createUser()).email);
  await logEggs(page);
  await expectText(page, 'One more meal, or 10 minutes of activity');
});

test('a 10-minute workout finishes Body', async ({ page, createUser }) => {
  await signIn(page, (await createUser()).email);
  await logWalk(page, 10);
  await expect(getButton(page, /^Body\. Done/)).toBeVisible();
});

test('a journal entry under 20 characters is refused beside its field', async ({ page, createUser }) => {
  await signIn(page, (await createUser()).email);
  await clickButton(page, /^Mind\./);
  await getField(page, 'Your journal').fill(`Too short${' '.repeat(20)}`);
  await clickButton(page, 'Save and finish');
  await expect(page.getByRole('alert')).toContainText('Write at least 20 characters');
});

test('a journal draft survives a restart', async ({ page, createUser }) => {
  await signIn(page, (await createUser()).email);
  await clickButton(page, /^Mind\./);
  await getField(page, 'Your journal').fill('Half a thought');
  await clickButton(page, 'Back');
  await finishFinancial(page);
  await getButton(page, /^Money\. Done/).waitFor();

  await restartApp(page, '/mental');
  await expect(getField(page, 'Your journal')).toHaveValue('Half a thought');
});
