import { describe, expect, it } from 'vitest';
import { resolveLessonText } from '../lesson';
import { MIND_WEEKS } from './weeks';

function countWords(text: string) {
  return text.trim().split(/\s+/).length;
}

function splitSentences(text: string) {
  return text.split(/(?<=[.?!]"?)\s+/);
}

function findDuplicates(values: string[]) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

describe('MIND_WEEKS', () => {
  it('has 13 weeks of 7 lessons', () => {
    expect(MIND_WEEKS.map((week) => week.lessons.length)).toEqual(Array(13).fill(7));
  });

  describe.each([
    ['en', 'US'],
    ['en', 'MX'],
    ['es', 'US'],
    ['es', 'MX'],
  ] as const)('with locale %s and country %s', (locale, country) => {
    const themes = MIND_WEEKS.map((week) => week.theme[locale]);
    const lessons = MIND_WEEKS.flatMap((week) => week.lessons.map((lesson) => lesson[locale]));
    const titles = lessons.map((lesson) => resolveLessonText(lesson.title, country));
    const readings = lessons.map((lesson) => resolveLessonText(lesson.reading, country));
    const tasks = lessons.map((lesson) => resolveLessonText(lesson.task, country));

    it('has themes of 1 to 14 characters', () => {
      expect(themes.filter((theme) => theme === '' || theme.length > 14)).toEqual([]);
    });

    it('has titles of 1 to 32 characters', () => {
      expect(titles.filter((title) => title === '' || title.length > 32)).toEqual([]);
    });

    it('has readings of 80 to 140 words', () => {
      const invalidReadings = readings.filter((reading) => {
        const wordCount = countWords(reading);
        return wordCount < 80 || wordCount > 140;
      });

      expect(invalidReadings).toEqual([]);
    });

    it('has reflection prompts of 1 to 120 characters', () => {
      expect(tasks.filter((task) => task === '' || task.length > 120)).toEqual([]);
    });

    it('has unique themes', () => {
      expect(findDuplicates(themes)).toEqual([]);
    });

    it('has unique titles', () => {
      expect(findDuplicates(titles)).toEqual([]);
    });

    it('has no duplicate sentence in readings and prompts', () => {
      expect(findDuplicates([...readings, ...tasks].flatMap(splitSentences))).toEqual([]);
    });
  });
});
