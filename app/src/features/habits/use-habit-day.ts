import { listCompleteDates, listMissingModules } from '@triada/domain/habits/completion';
import type { DayMarks, HabitModule } from '@triada/domain/habits/records';
import { streakOn, type Streak } from '@triada/domain/habits/streak';
import { useMemo } from 'react';
import { useRecords } from '../../sync/record-queries';
import { useToday } from '../../time/clock';

/** Today's progress, derived from the marks. */
export interface HabitDay {
  today: string;
  days: DayMarks[];
  completeDates: string[];
  missingModules: HabitModule[];
  streak: Streak;
}

export function useHabitDay(): HabitDay | undefined {
  const today = useToday();
  const days = useRecords('dayMarks');

  return useMemo(() => {
    if (!days) return undefined;
    const completeDates = listCompleteDates(days);
    const missingModules = listMissingModules(days.find((day) => day.date === today));
    return { today, days, completeDates, missingModules, streak: streakOn(completeDates, today) };
  }, [days, today]);
}
