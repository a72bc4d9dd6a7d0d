import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, getLocalDate, listDates } from '../time/calendar';
import { streakOn } from './streak';

const TODAY = '2027-03-10';

function listRun(lastDate, length) {
  return listDates({ from: addDays(lastDate, 1 - length), to: lastDate });
}

const pastDatesArbitrary = fc.array(
  fc.integer({ min: -30, max: -1 }).map((offset) => addDays(TODAY, offset)),
);

test('a streak through yesterday is still current', () => {
  expect(streakOn(listRun('2027-03-09', 4), TODAY)).toEqual({ current: 4, best: 4 });
});

test('the current streak is 0 once the last complete date is before yesterday', () => {
  expect(streakOn(listRun('2027-03-08', 9), TODAY)).toEqual({ current: 0, best: 9 });
});

test('flying west keeps the streak', () => {
  const completedAt = new Date('2027-03-10T05:30:00Z');
  const dates = listRun(getLocalDate(completedAt, 'America/New_York'), 5);
  expect(streakOn(dates, getLocalDate(completedAt, 'America/Tijuana')).current).toBe(5);
  expect(streakOn([...dates, '2027-03-11'], '2027-03-11').current).toBe(6);
});

test('a date skipped across a clock change breaks the streak', () => {
  const dates = ['2027-03-14T05:30:00Z', '2027-03-15T05:10:00Z'].map((instant) =>
    getLocalDate(new Date(instant), 'America/Chicago'),
  );
  expect(streakOn(dates, '2027-03-15').current).toBe(1);
});

test('dates more than two days ahead are ignored', () => {
  expect(streakOn([...listRun(TODAY, 3), ...listRun('2027-03-20', 8)], TODAY)).toEqual({
    current: 3,
    best: 3,
  });
});

test('400 complete days give a streak of 400', () => {
  expect(streakOn(listRun(TODAY, 400), TODAY)).toEqual({ current: 400, best: 400 });
});

test('order and duplicates do not affect the result', () => {
  fc.assert(
    fc.property(pastDatesArbitrary, (dates) => {
      expect(streakOn([...dates, ...dates].reverse(), TODAY)).toEqual(streakOn(dates.toSorted(), TODAY));
    }),
  );
});

test('completing today increments the current streak by one', () => {
  fc.assert(
    fc.property(pastDatesArbitrary, (dates) => {
      expect(streakOn([...dates, TODAY], TODAY).current).toBe(streakOn(dates, TODAY).current + 1);
    }),
  );
});
