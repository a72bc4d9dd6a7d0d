import { HABIT_MODULES, type DayMarks, type HabitModule } from './records';

export const REQUIRED_WORKOUT_MINUTES = 10;
export const REQUIRED_MEAL_COUNT = 2;

interface DatedLog {
  date: string;
  loggedOn: string;
}

export interface PhysicalLogs {
  meals: readonly DatedLog[];
  workouts: readonly (DatedLog & { minutes: number })[];
}

/** A back-dated log enters history and earns no mark. */
export function isSameDayLog(log: DatedLog): boolean {
  return log.date === log.loggedOn;
}

/** Lists the dates on which the given logs finish the physical module. */
export function listPhysicalDoneDates({ meals, workouts }: PhysicalLogs): string[] {
  const doneDates = new Set<string>();

  for (const workout of workouts.filter(isSameDayLog)) {
    if (workout.minutes >= REQUIRED_WORKOUT_MINUTES) doneDates.add(workout.date);
  }

  const mealCountsByDate = new Map<string, number>();
  for (const { date } of meals.filter(isSameDayLog)) {
    const mealCount = (mealCountsByDate.get(date) ?? 0) + 1;
    mealCountsByDate.set(date, mealCount);
    if (mealCount >= REQUIRED_MEAL_COUNT) doneDates.add(date);
  }

  return [...doneDates];
}

export function listMissingModules(marks: DayMarks | undefined): HabitModule[] {
  return HABIT_MODULES.filter((module) => marks?.[module] === undefined);
}

export function isDayComplete(marks: DayMarks): boolean {
  return listMissingModules(marks).length === 0;
}

export function listCompleteDates(days: readonly DayMarks[]): string[] {
  return days.filter(isDayComplete).map((day) => day.date);
}
