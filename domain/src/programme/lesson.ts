import type { Localized } from '../i18n/locale';
import type { Country } from '../profile/country';

/** Text that is the same in both countries, or one version for each. Paragraphs are separated by "\n\n". */
export type LessonText = string | Record<Country, string>;

export interface Lesson {
  title: LessonText;
  reading: LessonText;
  /** The reflection prompt of a Mind lesson, or the five-minute action of a Money lesson. */
  task: LessonText;
}

export interface ProgrammeWeek {
  theme: Localized;
  lessons: readonly Localized<Lesson>[];
}

export function resolveLessonText(text: LessonText, country: Country): string {
  return typeof text === 'string' ? text : text[country];
}
