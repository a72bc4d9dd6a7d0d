import fc from 'fast-check';
import { expect, test } from 'vitest';
import { streakOn } from '../habits/streak';
import { addDays } from '../time/calendar';
import { getLatestStreak } from './client-status';

const TODAY = '2027-03-10';

test("the stored streak, zeroed once it has lapsed, equals the owner's streak", () => {
  const dateArbitrary = fc.integer({ min: -8, max: 5 }).map((dayOffset) => addDays(TODAY, dayOffset));
  fc.assert(
    fc.property(fc.array(dateArbitrary), (completeDates) => {
      const { streak, lastCompleteDate } = getLatestStreak(completeDates, TODAY);
      const hasLapsed = lastCompleteDate === null || lastCompleteDate < addDays(TODAY, -1);
      expect(hasLapsed ? 0 : streak).toBe(streakOn(completeDates, TODAY).current);
    }),
  );
});
