import { describe, expect, test } from 'vitest';
import { localeSchema } from '../../i18n/locale';
import { countrySchema } from '../../profile/country';
import { resolveLessonText } from '../lesson';
import { MONEY_WEEKS } from './weeks';

const MAX_THEME_LENGTH = 14;
const MAX_TITLE_LENGTH = 32;
const MIN_READING_WORDS = 55;
const MAX_READING_WORDS = 110;
const MAX_TASK_WORDS = 32;

const OTHER_COUNTRY_TERMS = {
  US: /\b(pesos?|quincenas?|aguinaldo|predial|[Mm]eses sin intereses|Afore|Buen Fin|Buró|CAT|CLABE|CNBV|CONDUSEF|CONSAR|CURP|DIF|IMSS|Infonavit|IPAB|ISR|IVA|PRODECON|PROFECO|RFC|SAT|SPEI)\b/,
  MX: /\b(dollars?|dólar(es)?|paychecks?|overdraft|211|401\(k|APR|Black Friday|CFPB|FDIC|IRA|IRS|Medicaid|Medicare|NCUA|ssa\.gov|VITA)\b/,
};

function countWords(text: string) {
  return text.split(/\s+/).length;
}

function splitSentences(text: string) {
  return text.split(/(?<=[.?!]"?)\s+/);
}

function findDuplicates(values: string[]) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

test('the programme has 13 weeks of 7 lessons', () => {
  expect(MONEY_WEEKS.map((week) => week.lessons.length)).toEqual(Array(13).fill(7));
});

describe.each(localeSchema.options)('locale %s', (locale) => {
  test(`themes have at most ${MAX_THEME_LENGTH} characters`, () => {
    const themes = MONEY_WEEKS.map((week) => week.theme[locale]);

    expect(themes.filter((theme) => theme.length > MAX_THEME_LENGTH)).toEqual([]);
  });

  describe.each(countrySchema.options)('country %s', (country) => {
    const lessons = MONEY_WEEKS.flatMap((week) => week.lessons).map((lesson) => lesson[locale]);
    const titles = lessons.map((lesson) => resolveLessonText(lesson.title, country));
    const readings = lessons.map((lesson) => resolveLessonText(lesson.reading, country));
    const tasks = lessons.map((lesson) => resolveLessonText(lesson.task, country));

    test('titles are unique', () => {
      expect(findDuplicates(titles)).toEqual([]);
    });

    test(`titles have at most ${MAX_TITLE_LENGTH} characters`, () => {
      expect(titles.filter((title) => title.length > MAX_TITLE_LENGTH)).toEqual([]);
    });

    test(`readings have at least ${MIN_READING_WORDS} words`, () => {
      expect(readings.filter((reading) => countWords(reading) < MIN_READING_WORDS)).toEqual([]);
    });

    test(`readings have at most ${MAX_READING_WORDS} words`, () => {
      expect(readings.filter((reading) => countWords(reading) > MAX_READING_WORDS)).toEqual([]);
    });

    test(`tasks have at most ${MAX_TASK_WORDS} words`, () => {
      expect(tasks.filter((task) => countWords(task) > MAX_TASK_WORDS)).toEqual([]);
    });

    test('no sentence is repeated', () => {
      expect(findDuplicates([...readings, ...tasks].flatMap(splitSentences))).toEqual([]);
    });

    test("no text names the other country's currency or institutions", () => {
      const texts = [...titles, ...readings, ...tasks];

      expect(texts.filter((text) => OTHER_COUNTRY_TERMS[country].test(text))).toEqual([]);
    });
  });
});
