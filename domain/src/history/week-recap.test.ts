import { expect, test } from 'vitest';
import { summarizeWeek } from './week-recap';

const EMPTY_WEEK = { days: [], meals: [], workouts: [], moneyEntries: [] };
const INSTANT = '2027-03-09T18:00:00Z';

test('a partial day counts for the modules that it finished', () => {
  const days = [
    { date: '2027-03-08', physical: INSTANT, mental: INSTANT, financial: INSTANT },
    { date: '2027-03-09', mental: INSTANT },
  ];
  expect(summarizeWeek({ ...EMPTY_WEEK, days })).toMatchObject({
    doneDayCounts: { physical: 1, mental: 2, financial: 1 },
  });
});

test('active minutes include workouts too short for a mark', () => {
  const workouts = [{ minutes: 5 }, { minutes: 40 }];
  expect(summarizeWeek({ ...EMPTY_WEEK, workouts })).toMatchObject({ workoutCount: 2, activeMinutes: 45 });
});
