import { expect, test } from 'vitest';
import { buildMonthGrid } from './month-grid';

test('a month that starts on Sunday starts in the last column', () => {
  expect(buildMonthGrid('2027-08-20')[0]).toEqual([null, null, null, null, null, null, '2027-08-01']);
});

test('a February that starts on Monday has four rows', () => {
  expect(buildMonthGrid('2027-02-10')).toHaveLength(4);
});

test('a leap year has February 29', () => {
  expect(buildMonthGrid('2028-02-01').flat()).toContain('2028-02-29');
});
