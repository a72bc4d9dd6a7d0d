import { expect, onTestFinished, test, vi } from 'vitest';
import { getInstant, getLocalDateTime, getMonthRange, getWeekRange, timeZoneSchema } from './calendar';

test('an evening in Mexico City keeps its local date after UTC midnight', () => {
  expect(getLocalDateTime(new Date('2027-03-10T01:30:00Z'), 'America/Mexico_City')).toEqual({
    date: '2027-03-09',
    time: '19:30',
  });
});

test('the first hour of a day is hour 00', () => {
  expect(getLocalDateTime(new Date('2027-03-10T05:30:00Z'), 'America/New_York').time).toBe('00:30');
});

test('hour 24, as Hermes formats it on Android, is hour 00', () => {
  const formatGetter = vi.spyOn(Intl.DateTimeFormat.prototype, 'format', 'get');
  onTestFinished(() => formatGetter.mockRestore());
  formatGetter.mockReturnValue(() => '03/10/2027, 24:30');

  expect(getLocalDateTime(new Date('2027-03-10T05:30:00Z'), 'America/New_York').time).toBe('00:30');
});

test('getInstant applies daylight saving time', () => {
  const instant = getInstant({ date: '2027-03-15', time: '00:10' }, 'America/Chicago');
  expect(instant.toISOString()).toBe('2027-03-15T05:10:00.000Z');
});

test('a Sunday belongs to the week that started on the previous Monday', () => {
  expect(getWeekRange('2027-01-03')).toEqual({ from: '2026-12-28', to: '2027-01-03' });
});

test('getMonthRange clamps to the length of the target month', () => {
  expect(getMonthRange('2028-01-31', 1)).toEqual({ from: '2028-02-01', to: '2028-02-29' });
});

test('timeZoneSchema rejects an unknown time zone', () => {
  expect(timeZoneSchema.safeParse('America/Atlantis').success).toBe(false);
});
