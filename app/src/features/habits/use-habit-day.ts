import { listCompleteDates, listMissingModules } from '@triada/domain/habits/completion';
import type { DayMarks, HabitModule } from '@triada/domain/habits/records';
import { streakOn, type Streak } from '@triada/domain/habits/streak';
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

// Several mounted components derive the same value, and deriving it takes time proportional to the history.
const habitDayCache = new WeakMap<DayMarks[], HabitDay>();

function getHabitDay(days: DayMarks[], today: string): HabitDay {
  const cachedDay = habitDayCache.get(days);
  if (cachedDay?.today === today) return cachedDay;

  const completeDates = listCompleteDates(days);
  const missingModules = listMissingModules(days.find((day) => day.date === today));
  const habitDay = { today, days, completeDates, missingModules, streak: streakOn(completeDates, today) };
  habitDayCache.set(days, habitDay);
  return habitDay;
}

export function useHabitDay(): HabitDay | undefined {
  const today = useToday();
  const days = useRecords('dayMarks');
  return days && getHabitDay(days, today);
}
