import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../time/calendar';
import { buildDateAxis, buildValueAxis } from './axes';

test.each([
  { values: [179.6, 186], ticks: [180, 182, 184, 186] },
  { values: [72.5], ticks: [72, 72.5, 73] },
  { values: [70, 70], ticks: [69, 70, 71] },
])('values $values get the ticks $ticks', ({ values, ticks }) => {
  expect(buildValueAxis(values).ticks).toEqual(ticks);
});

const valuesArbitrary = fc.array(fc.double({ min: 3, max: 772, noNaN: true }), { minLength: 1 });

test('the value axis encloses every value', () => {
  fc.assert(
    fc.property(valuesArbitrary, (values) => {
      const { min, max } = buildValueAxis(values);
      expect(values.filter((value) => value < min || value > max)).toEqual([]);
    }),
  );
});

test('the value axis has two to four ticks', () => {
  fc.assert(
    fc.property(valuesArbitrary, (values) => {
      expect([2, 3, 4]).toContain(buildValueAxis(values).ticks.length);
    }),
  );
});

test.each([
  ['2026-12-09', 'day', ['2026-12-09', '2026-12-19', '2026-12-29', '2027-01-08']],
  ['2026-10-09', 'month', ['2026-11-01', '2026-12-01', '2027-01-01']],
  ['2026-01-08', 'month', ['2026-04-01', '2026-07-01', '2026-10-01', '2027-01-01']],
  ['2022-01-08', 'year', ['2024-01-01', '2026-01-01']],
])('the range from %s to 2027-01-08 gets %s ticks', (from, precision, ticks) => {
  expect(buildDateAxis({ from, to: '2027-01-08' })).toEqual({ precision, ticks });
});

test('any date range of a week or more gets one to five ticks', () => {
  fc.assert(
    fc.property(fc.nat(365), fc.integer({ min: 6, max: 8000 }), (dayIndex, dayCount) => {
      const to = addDays('2027-01-01', dayIndex);
      const { ticks } = buildDateAxis({ from: addDays(to, -dayCount), to });
      expect([1, 2, 3, 4, 5]).toContain(ticks.length);
    }),
  );
});
