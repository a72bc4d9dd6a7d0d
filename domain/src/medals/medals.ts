import { z } from 'zod';
import { streakOn } from '../habits/streak';
import { addDays } from '../time/calendar';
import { LOG_MEDAL_CODES, type MedalAward } from './records';

const STREAK_MEDAL_CODES = ['streak3', 'streak7', 'streak30', 'streak100', 'streak365'] as const;

const STREAK_TARGETS = { streak3: 3, streak7: 7, streak30: 30, streak100: 100, streak365: 365 };

export const medalCodeSchema = z.enum([...STREAK_MEDAL_CODES, ...LOG_MEDAL_CODES]);
export type MedalCode = z.infer<typeof medalCodeSchema>;

export interface Medal {
  code: MedalCode;
  /** Undefined while the medal is locked. */
  earnedOn?: string;
  /** The current streak and the one that earns the medal. Only streak medals have it. */
  progress?: { current: number; target: number };
}

interface MedalInputs {
  completeDates: string[];
  awards: readonly MedalAward[];
}

/** Finds the first date that ends `length` consecutive days. `sortedDates` must have no duplicates. */
function findStreakEnd(sortedDates: string[], length: number): string | undefined {
  return sortedDates.find((date, index) => sortedDates[index - length + 1] === addDays(date, 1 - length));
}

/** Lists every medal, earned or locked, as of `today`. The device and the server both decide with it. */
export function listMedals({ completeDates, awards }: MedalInputs, today: string): Medal[] {
  const { current, best } = streakOn(completeDates, today);
  const sortedDates = [...new Set(completeDates)].sort();

  const streakMedals = STREAK_MEDAL_CODES.map((code) => {
    const target = STREAK_TARGETS[code];
    const earnedOn = best >= target ? findStreakEnd(sortedDates, target) : undefined;
    return { code, earnedOn, progress: { current, target } };
  });
  const logMedals = LOG_MEDAL_CODES.map((code) => ({
    code,
    earnedOn: awards.find((award) => award.code === code)?.earnedOn,
  }));
  return [...streakMedals, ...logMedals];
}

export function listEarnedCodes(medals: readonly Medal[]): MedalCode[] {
  return medals.filter((medal) => medal.earnedOn !== undefined).map((medal) => medal.code);
}
