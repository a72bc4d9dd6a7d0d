import { z } from 'zod';
import { MAX_DAYS_AHEAD, streakOn } from '../habits/streak';
import { addDays } from '../time/calendar';

/** All that a coach may see of a linked client. Days are counted in the time zone of the client's last open. */
export const clientStatusSchema = z.object({
  id: z.uuid(),
  name: z.string(),
  openedToday: z.boolean(),
  streak: z.int(),
  daysSinceLastOpen: z.int(),
});
export type ClientStatus = z.infer<typeof clientStatusSchema>;

interface LatestStreak {
  streak: number;
  lastCompleteDate: string | null;
}

/** Returns the streak as it stood on its last complete date. A reader decides whether it has lapsed since. */
export function getLatestStreak(completeDates: string[], today: string): LatestStreak {
  const maxDate = addDays(today, MAX_DAYS_AHEAD);
  const countedDates = completeDates.filter((date) => date <= maxDate).sort();
  const lastCompleteDate = countedDates.at(-1) ?? null;
  return { streak: streakOn(countedDates, lastCompleteDate ?? today).current, lastCompleteDate };
}
