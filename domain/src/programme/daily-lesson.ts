import type { DayMarks, HabitModule } from '../habits/records';
import type { Locale } from '../i18n/locale';
import type { Country } from '../profile/country';
import { resolveLessonText, type ProgrammeWeek } from './lesson';

const LESSONS_PER_WEEK = 7;

export const PROGRAMME_LENGTH_DAYS = 13 * LESSONS_PER_WEEK;

export interface DailyLesson {
  programmeDay: number;
  theme: string;
  title: string;
  paragraphs: string[];
  task: string;
}

/** The programme advances by days done, so a missed day skips nothing. Today's mark doesn't advance it. */
export function getProgrammeDay(days: readonly DayMarks[], module: HabitModule, today: string): number {
  return days.filter((day) => day.date < today && day[module] !== undefined).length + 1;
}

/** Returns the lesson for the one-based `programmeDay`. The programme restarts after its last week. */
export function getDailyLesson(
  weeks: readonly ProgrammeWeek[],
  programmeDay: number,
  { locale, country }: { locale: Locale; country: Country },
): DailyLesson {
  const dayIndex = programmeDay - 1;
  const week = weeks[Math.floor(dayIndex / LESSONS_PER_WEEK) % weeks.length];
  const lesson = week?.lessons[dayIndex % LESSONS_PER_WEEK]?.[locale];
  if (!week || !lesson) throw new RangeError(`No lesson exists for programmeDay=${programmeDay}`);

  return {
    programmeDay,
    theme: week.theme[locale],
    title: resolveLessonText(lesson.title, country),
    paragraphs: resolveLessonText(lesson.reading, country).split('\n\n'),
    task: resolveLessonText(lesson.task, country),
  };
}
