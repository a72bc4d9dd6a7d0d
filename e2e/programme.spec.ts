import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { signIn } from '@triada/dev/preview/browser';
import { buildCreate } from '@triada/domain/sync/changes';
import { buildCompleteDays, buildWorkout } from '@triada/domain/testing/fixtures';
import { addDays, getMonthRange, getWeekRange } from '@triada/domain/time/calendar';
import { clickButton, expectText, getButton, getDate, getField, openTab, selectOption } from './support/app';
import { test } from './support/fixtures';

const JOURNAL_TEXT = 'I finished the report before lunch.';

function buildJournalEntry(date, programmeDay, text = JOURNAL_TEXT) {
  return buildCreate('journalEntry', randomUUID(), { date, programmeDay, text });
}

function buildSaving(date, amountCents, currency = 'MXN') {
  return buildCreate('moneyEntry', randomUUID(), { date, kind: 'saving', amountCents, currency, note: '' });
}

test('a restarted programme shows the latest entry for the same lesson', async ({ page, createUser }) => {
  const changes = [
    ...buildCompleteDays(getDate(-1), 182),
    buildJournalEntry(getDate(-182), 1, 'My answer in the first round.'),
    buildJournalEntry(getDate(-91), 92, 'My answer in the second round.'),
    buildJournalEntry(getDate(-1), 182, 'My answer to another lesson.'),
  ];
  await signIn(page, (await createUser({ changes })).email);
  await clickButton(page, /^Mind\./);
  await expect(page.getByText(/^My answer/)).toHaveText('My answer in the second round.');
});

test("Mind's main button leads to the empty journal on a small phone", async ({ page, createUser }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await signIn(page, (await createUser()).email);
  await clickButton(page, /^Mind\./);
  await clickButton(page, 'Write my reflection');
  await expect(getField(page, 'Your journal')).toBeFocused();
  await expect(getField(page, 'Your journal')).toBeInViewport();
});

test('a journal entry can be edited and deleted', async ({ page, createUser }) => {
  await signIn(page, (await createUser({ changes: [buildJournalEntry(getDate(-3), 1)] })).email);
  await clickButton(page, /^Mind\./);
  await clickButton(page, /^Journal/);
  await clickButton(page, /before lunch/);
  await getField(page, 'Your journal').fill('I finished the report after dinner.');
  await clickButton(page, 'Save');

  await clickButton(page, /after dinner/);
  await getField(page, 'Your journal').fill('An edit that is never saved.');
  await clickButton(page, /^Delete/);
  await expectText(page, 'Nothing written yet');
});

test('Me opens the journal', async ({ page, createUser }) => {
  await signIn(page, (await createUser({ changes: [buildJournalEntry(getDate(-3), 1)] })).email);
  await openTab(page, 'Me');
  await clickButton(page, /^Journal/);
  await expectText(page, JOURNAL_TEXT);
});

test("crisis help lists the line of the user's country first", async ({ page, createUser }) => {
  await signIn(page, (await createUser({ profile: { country: 'US', usState: 'TX' } })).email);
  await clickButton(page, /^Mind\./);
  await clickButton(page, /^Need to talk/);
  await expect(getButton(page, /^Call/)).toHaveText(['Call 988', 'Call 911', 'Call 800 911 2000']);
});

test("the note on the day's action is kept with the money notes", async ({ page, createUser }) => {
  await signIn(page, (await createUser()).email);
  await clickButton(page, /^Money\./);
  await getField(page, 'Private note (optional)').fill('Total: 3,400');
  await clickButton(page, 'I did it');

  await clickButton(page, /^Money\. Done/);
  await clickButton(page, /^Money notes/);
  await page.getByRole('heading', { name: 'Money notes' }).waitFor();
  await expectText(page, 'Total: 3,400');
});

test("the goal counts savings in the user's currency from its start date", async ({ page, createUser }) => {
  const changes = [
    buildSaving(getDate(-40), 50_000),
    buildSaving(getDate(), 20_000),
    buildSaving(getDate(), 700, 'USD'),
  ];
  await signIn(page, (await createUser({ profile: { moneyGoal: 'A new stove' }, changes })).email);
  await clickButton(page, /^Money\./);
  await clickButton(page, /^A new stove/);
  await getField(page, 'Amount to save (optional)').fill('$1,000');
  await clickButton(page, 'Save');
  await expectText(page, '$700.00 of $1,000.00');

  await clickButton(page, /^A new stove/);
  await page.getByRole('checkbox', { name: 'Count only recent savings' }).click();
  await clickButton(page, 'Save');
  await expectText(page, '$200.00 of $1,000.00');
});

test('an entry of an earlier month can be corrected', async ({ page, createUser }) => {
  await signIn(
    page,
    (await createUser({ changes: [buildSaving(getMonthRange(getDate(), -1).to, 50_000)] })).email,
  );
  await clickButton(page, /^Money\./);
  await clickButton(page, /^All expenses and savings/);
  await clickButton(page, 'Previous month');
  await clickButton(page, /^Saving/);
  await selectOption(page, 'Expense');
  await clickButton(page, 'Save');
  await expectText(page, /^Spent\s*\$500\.00$/);
});

test('deleting a saving can be undone', async ({ page, createUser }) => {
  await signIn(page, (await createUser()).email);
  await clickButton(page, /^Money\./);
  await clickButton(page, 'Add an expense or saving');
  await selectOption(page, 'Saving');
  await getField(page, 'Amount').fill('1,160.5');
  await clickButton(page, 'Save');

  await clickButton(page, /^Saving/);
  await clickButton(page, 'Delete Saving');
  await expectText(page, '$0.00 saved so far');
  await clickButton(page, 'Undo');
  await expectText(page, '$1,160.50 saved so far');
});

test("the week strip opens the calendar, which shows a past day's detail", async ({ page, createUser }) => {
  const date = getMonthRange(getDate(), -1).from;
  await signIn(
    page,
    (await createUser({ changes: [...buildCompleteDays(date, 1), buildJournalEntry(date, 1)] })).email,
  );
  await clickButton(page, /^Sunday:/);
  await clickButton(page, 'Previous month');
  await clickButton(page, /3 of 3 done$/);
  await expectText(page, JOURNAL_TEXT);
});

test('the recap covers all three modules from Monday to Sunday', async ({ page, createUser }) => {
  const { from, to } = getWeekRange(getDate(-7));
  const changes = [
    ...buildCompleteDays(to, 2),
    buildCreate('workout', randomUUID(), buildWorkout({ date: from, loggedOn: from, minutes: 25 })),
    buildJournalEntry(to, 1),
    buildSaving(to, 30_000),
    buildSaving(addDays(to, 1), 99_900),
  ];
  await signIn(page, (await createUser({ changes })).email);
  await openTab(page, 'Me');
  await clickButton(page, /^Weekly recap/);
  await clickButton(page, 'Previous week');

  for (const text of ['2 full days', /^25\s*active minutes$/, JOURNAL_TEXT, /^Saved\s*\$300\.00$/]) {
    await expectText(page, text);
  }
});
