import { getDailyLesson, getProgrammeDay, type DailyLesson } from '@triada/domain/programme/daily-lesson';
import { MIND_WEEKS } from '@triada/domain/programme/mind/weeks';
import { MONEY_WEEKS } from '@triada/domain/programme/money/weeks';
import { useLocale } from '../../i18n/strings';
import type { HabitDay } from '../habits/use-habit-day';
import { useProfile } from '../profile/profile-context';

const WEEKS_BY_MODULE = { mental: MIND_WEEKS, financial: MONEY_WEEKS };

export type LessonModule = keyof typeof WEEKS_BY_MODULE;

export function useLesson(module: LessonModule, programmeDay: number): DailyLesson {
  const audience = { locale: useLocale(), country: useProfile().country };
  return getDailyLesson(WEEKS_BY_MODULE[module], programmeDay, audience);
}

export function useDailyLesson(module: LessonModule, { days, today }: HabitDay): DailyLesson {
  return useLesson(module, getProgrammeDay(days, module, today));
}
