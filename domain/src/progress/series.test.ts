import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../time/calendar';
import { findNearestWeight, sortNewestFirst } from './entries';
import { buildSeries, downsampleSeries } from './series';

const FIRST_DATE = '2027-01-01';

/** Each reading is `[dayIndex, value]`. Later readings of one day have later times. */
function createSeries(readings, metric = 'weightKg') {
  const entries = readings.map(([dayIndex, value], index) => {
    const date = addDays(FIRST_DATE, dayIndex);
    return { date, measuredAt: new Date(Date.parse(date) + index).toISOString(), [metric]: value };
  });
  return buildSeries(sortNewestFirst(entries), metric);
}

const seriesArbitrary = fc
  .array(fc.tuple(fc.nat(2000), fc.integer({ min: 25, max: 350 })), { minLength: 1, size: 'medium' })
  .map((readings) => createSeries(readings));

test("a day's last reading represents it", () => {
  expect(
    createSeries([
      [0, 80],
      [0, 79],
    ]),
  ).toMatchObject([{ date: FIRST_DATE, value: 79, trend: 79 }]);
});

test('an entry without the metric adds no point', () => {
  expect(createSeries([[0, undefined]])).toEqual([]);
});

test('a one-day spike of 2 kg moves the trend by 0.27 kg', () => {
  expect(
    createSeries([
      [0, 80],
      [1, 82],
    ])[1].trend,
  ).toBeCloseTo(80.27);
});

test('the trend restarts at the new reading after a long gap', () => {
  expect(
    createSeries([
      [0, 90],
      [120, 80],
    ])[1].trend,
  ).toBeCloseTo(80);
});

test('a circumference is not smoothed', () => {
  expect(
    createSeries(
      [
        [0, 90],
        [1, 88],
      ],
      'waistCm',
    )[1].trend,
  ).toBe(88);
});

test('the trend stays between the lowest and the highest reading', () => {
  fc.assert(
    fc.property(seriesArbitrary, (series) => {
      const values = series.map((point) => point.value);
      for (const { trend } of series) {
        expect(trend).toBeGreaterThanOrEqual(Math.min(...values));
        expect(trend).toBeLessThanOrEqual(Math.max(...values));
      }
    }),
  );
});

test('downsampling never exceeds maxPointCount', () => {
  fc.assert(
    fc.property(seriesArbitrary, fc.integer({ min: 2, max: 30 }), (series, maxPointCount) => {
      expect(downsampleSeries(series, maxPointCount).length).toBeLessThanOrEqual(maxPointCount);
    }),
  );
});

test('downsampling keeps the first and the last point', () => {
  fc.assert(
    fc.property(seriesArbitrary, (series) => {
      const points = downsampleSeries(series, 5);
      expect([points[0], points.at(-1)]).toEqual([series[0], series.at(-1)]);
    }),
  );
});

test.each([
  [2, 80],
  [4, 78],
  [12, 78],
  [13, undefined],
])('the nearest weight to day %i is %s', (dayIndex, expectedWeightKg) => {
  const series = createSeries([
    [0, 80],
    [5, 78],
  ]);
  expect(findNearestWeight(series, addDays(FIRST_DATE, dayIndex))?.value).toBe(expectedWeightKg);
});
