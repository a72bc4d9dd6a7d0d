import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildCompleteDays } from '../testing/fixtures';
import { getInstant, getLocalDateTime } from '../time/calendar';
import { planReminders } from './reminder-plan';

const TODAY = '2027-03-10';
const EVENING = { date: TODAY, time: '18:00' };
const COMPLETE_TODAY = buildCompleteDays(TODAY, 1).map((change) => change.fields);

test("today's reminder lists the modules that are left", () => {
  const days = [{ date: TODAY, mental: `${TODAY}T15:00:00Z` }];
  expect(planReminders(days, '20:00', EVENING)[0]).toEqual({
    date: TODAY,
    time: '20:00',
    missingModules: ['physical', 'financial'],
  });
});

test('a day complete at 18:00 has no reminder at 20:00, and tomorrow has one', () => {
  const dates = planReminders(COMPLETE_TODAY, '20:00', EVENING).map((reminder) => reminder.date);
  expect(dates.slice(0, 2)).toEqual(['2027-03-11', '2027-03-12']);
});

test.each(['America/Tijuana', 'America/New_York', 'Europe/Madrid'])(
  'a complete day has no reminder after a change of zone to %s',
  (timeZone) => {
    const now = getLocalDateTime(getInstant(EVENING, 'America/Mexico_City'), timeZone);
    expect(planReminders(COMPLETE_TODAY, '20:00', now)[0]).toMatchObject({
      date: '2027-03-11',
      time: '20:00',
    });
  },
);

test('a date completed before flying west has no reminder when it comes again', () => {
  const reminders = planReminders(COMPLETE_TODAY, '22:00', { date: '2027-03-09', time: '21:30' });
  expect(reminders.slice(0, 2).map((reminder) => reminder.date)).toEqual(['2027-03-09', '2027-03-11']);
});

test('no reminder is planned in the past', () => {
  const instants = fc.date({ min: new Date('2027-01-01'), max: new Date('2028-01-01'), noInvalidDate: true });
  fc.assert(
    fc.property(instants, instants, (now, reminderInstant) => {
      const { time } = getLocalDateTime(reminderInstant, 'UTC');
      const [firstReminder] = planReminders([], time, getLocalDateTime(now, 'America/Mexico_City'));
      expect(getInstant(firstReminder, 'America/Mexico_City').getTime()).toBeGreaterThan(now.getTime());
    }),
  );
});
