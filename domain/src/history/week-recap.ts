import { sumBy } from 'es-toolkit/math';
import type { DayMarks, HabitModule } from '../habits/records';
import { summarizeMoney, type MoneySummary } from '../programme/money-summary';
import type { MoneyEntry } from '../programme/records';

/** The records of one week. */
interface WeekRecords {
  days: readonly DayMarks[];
  meals: readonly unknown[];
  workouts: readonly { minutes: number }[];
  moneyEntries: readonly MoneyEntry[];
}

export interface WeekRecap {
  doneDayCounts: Record<HabitModule, number>;
  mealCount: number;
  workoutCount: number;
  activeMinutes: number;
  moneySummaries: MoneySummary[];
}

export function summarizeWeek({ days, meals, workouts, moneyEntries }: WeekRecords): WeekRecap {
  const countDoneDays = (module: HabitModule): number =>
    days.filter((day) => day[module] !== undefined).length;
  return {
    doneDayCounts: {
      physical: countDoneDays('physical'),
      mental: countDoneDays('mental'),
      financial: countDoneDays('financial'),
    },
    mealCount: meals.length,
    workoutCount: workouts.length,
    activeMinutes: sumBy(workouts, (workout) => workout.minutes),
    moneySummaries: summarizeMoney(moneyEntries),
  };
}
