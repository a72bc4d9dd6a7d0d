import { listMissingModules } from '../habits/completion';
import type { DayMarks, HabitModule } from '../habits/records';
import { addDays, listDates, type LocalDateTime } from '../time/calendar';

/** A repeating notification can't skip a day, so each date has its own. iOS keeps at most 64 pending. */
const PLANNED_DAY_COUNT = 30;

export interface Reminder extends LocalDateTime {
  missingModules: HabitModule[];
}

/** Lists the reminders after `now`: one at `time` on each unfinished date. */
export function planReminders(days: readonly DayMarks[], time: string, now: LocalDateTime): Reminder[] {
  const from = time > now.time ? now.date : addDays(now.date, 1);
  const upcomingDays = days.filter((day) => day.date >= from);

  return listDates({ from, to: addDays(from, PLANNED_DAY_COUNT - 1) })
    .map((date) => {
      const marks = upcomingDays.find((day) => day.date === date);
      return { date, time, missingModules: listMissingModules(marks) };
    })
    .filter((reminder) => reminder.missingModules.length > 0);
}
