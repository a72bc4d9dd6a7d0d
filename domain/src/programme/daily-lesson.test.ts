import { expect, test } from 'vitest';
import { getDailyLesson, getProgrammeDay, PROGRAMME_LENGTH_DAYS } from './daily-lesson';
import { MIND_WEEKS } from './mind/weeks';
import { MONEY_WEEKS } from './money/weeks';

const AUDIENCE = { locale: 'en', country: 'US' };

function buildMentalMarks(dates) {
  return dates.map((date) => ({ date, mental: `${date}T18:00:00Z` }));
}

test('missed days skip no lesson', () => {
  expect(getProgrammeDay(buildMentalMarks(['2027-01-01', '2027-02-01']), 'mental', '2027-03-10')).toBe(3);
});

test("today's mark keeps today's lesson", () => {
  expect(getProgrammeDay(buildMentalMarks(['2027-03-10']), 'mental', '2027-03-10')).toBe(1);
});

test('each module advances by its own marks', () => {
  expect(getProgrammeDay(buildMentalMarks(['2027-03-09']), 'financial', '2027-03-10')).toBe(1);
});

test.each([
  ['Mind', MIND_WEEKS],
  ['Money', MONEY_WEEKS],
])('%s restarts after its last day', (_name, weeks) => {
  const { title } = getDailyLesson(weeks, 1, AUDIENCE);
  expect(getDailyLesson(weeks, PROGRAMME_LENGTH_DAYS + 1, AUDIENCE).title).toBe(title);
});
