import { getEpochDay } from '../time/calendar';

/** Travelling west can put a complete date up to two days ahead. Later dates come from a wrong clock. */
export const MAX_DAYS_AHEAD = 2;

export interface Streak {
  current: number;
  best: number;
}

/** Computes the streak as seen on `today`. `completeDates` may be unsorted and contain duplicates. */
export function streakOn(completeDates: string[], today: string): Streak {
  const todayEpochDay = getEpochDay(today);
  const epochDays = [...new Set(completeDates)]
    .map(getEpochDay)
    .filter((epochDay) => epochDay <= todayEpochDay + MAX_DAYS_AHEAD)
    .sort((left, right) => left - right);

  let best = 0;
  let runLength = 0;
  let lastEpochDay = -Infinity;
  for (const epochDay of epochDays) {
    runLength = epochDay === lastEpochDay + 1 ? runLength + 1 : 1;
    best = Math.max(best, runLength);
    lastEpochDay = epochDay;
  }

  return { current: lastEpochDay >= todayEpochDay - 1 ? runLength : 0, best };
}
