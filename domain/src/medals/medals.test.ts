import fc from 'fast-check';
import { expect, test } from 'vitest';
import { streakOn } from '../habits/streak';
import { addDays, listDates } from '../time/calendar';
import { listEarnedCodes, listMedals } from './medals';

const TODAY = '2027-03-10';

function listStreakDates(lastDate, dayCount) {
  return listDates({ from: addDays(lastDate, 1 - dayCount), to: lastDate });
}

function listMedalsForDates(completeDates) {
  return listMedals({ completeDates, awards: [] }, TODAY);
}

test.each([3, 7, 30, 100, 365])('the %i-day medal is earned on that day and no sooner', (target) => {
  const code = `streak${target}`;
  expect(listEarnedCodes(listMedalsForDates(listStreakDates(TODAY, target - 1)))).not.toContain(code);
  expect(listEarnedCodes(listMedalsForDates(listStreakDates(TODAY, target)))).toContain(code);
});

test('a second streak keeps the date of the first medal', () => {
  const [medal] = listMedalsForDates([...listStreakDates(TODAY, 3), ...listStreakDates('2027-01-03', 3)]);
  expect(medal).toMatchObject({ code: 'streak3', earnedOn: '2027-01-03' });
});

test('progress follows the current streak, not the best one', () => {
  const medals = listMedalsForDates([...listStreakDates('2027-01-20', 20), ...listStreakDates(TODAY, 2)]);
  expect(medals.find((medal) => medal.code === 'streak30').progress).toEqual({ current: 2, target: 30 });
});

test('dates from a wrong clock earn nothing', () => {
  expect(listEarnedCodes(listMedalsForDates(listStreakDates('2030-01-01', 7)))).toEqual([]);
});

test('a medal is dated on the day that its streak was first reached', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(20), { maxLength: 40, size: 'max' }), (dayOffsets) => {
      const dates = [...listStreakDates(TODAY, 3), ...dayOffsets.map((offset) => addDays(TODAY, -offset))];
      const [{ earnedOn }] = listMedalsForDates(dates);
      const earlierDates = dates.filter((date) => date < earnedOn);
      expect(streakOn(earlierDates, TODAY).best).toBe(2);
      expect(streakOn([...earlierDates, earnedOn], TODAY).best).toBe(3);
    }),
  );
});
