import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { z } from 'zod';

export const MS_PER_DAY = 86_400_000;

/** A calendar date, `YYYY-MM-DD`, with no time zone. Dates compare correctly as strings. */
export const dateSchema = z.iso.date().refine((date) => date >= '1900-01-01');

/** A UTC instant in ISO 8601 format. */
export const instantSchema = z.iso
  .datetime()
  .max(32)
  .refine((instant) => instant >= '1900-01-01');

/** A wall-clock time, `HH:mm`. */
export const timeSchema = z.iso.time({ precision: -1 });

export const timeZoneSchema = z.string().max(64).refine(isTimeZone);

export interface DateRange {
  from: string;
  to: string;
}

export interface LocalDateTime {
  date: string;
  time: string;
}

// Constructing an Intl formatter costs far more than using one.
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const cacheKey = timeZone.toLowerCase();
  const formatter =
    formattersByTimeZone.get(cacheKey) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
  formattersByTimeZone.set(cacheKey, formatter);
  return formatter;
}

function isTimeZone(timeZone: string): boolean {
  try {
    getFormatter(timeZone);
    return true;
  } catch {
    return false;
  }
}

export function getLocalDateTime(instant: Date, timeZone: string): LocalDateTime {
  // Reads "MM/DD/YYYY, HH:mm" with `format`, which every Hermes platform implements.
  const digitGroups = getFormatter(timeZone).format(instant).split(/\D+/);
  const [month = '', day = '', year = '', hour = '', minute = ''] = digitGroups;
  // Hermes on Android numbers the hours from 1 to 24, even with `hourCycle: 'h23'`.
  return { date: `${year}-${month}-${day}`, time: `${hour === '24' ? '00' : hour}:${minute}` };
}

export function getLocalDate(instant: Date, timeZone: string): string {
  return getLocalDateTime(instant, timeZone).date;
}

export function getInstant({ date, time }: LocalDateTime, timeZone: string): Date {
  return fromZonedTime(`${date}T${time}`, timeZone);
}

/** Number of days from 1970-01-01 to `date`. */
export function getEpochDay(date: string): number {
  return Date.parse(date) / MS_PER_DAY;
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * MS_PER_DAY).toISOString().slice(0, 10);
}

/** The Monday-to-Sunday week that contains `date`, in every locale. */
export function getWeekRange(date: string): DateRange {
  const daysSinceMonday = (new Date(date).getUTCDay() + 6) % 7;
  return { from: addDays(date, -daysSinceMonday), to: addDays(date, 6 - daysSinceMonday) };
}

/** The calendar month `monthOffset` months after the one that contains `date`. */
export function getMonthRange(date: string, monthOffset = 0): DateRange {
  const year = Number(date.slice(0, 4));
  const monthIndex = Number(date.slice(5, 7)) - 1 + monthOffset;
  return {
    from: new Date(Date.UTC(year, monthIndex, 1)).toISOString().slice(0, 10),
    to: new Date(Date.UTC(year, monthIndex + 1, 0)).toISOString().slice(0, 10),
  };
}

export function listDates({ from, to }: DateRange): string[] {
  const length = getEpochDay(to) - getEpochDay(from) + 1;
  return Array.from({ length }, (_, index) => addDays(from, index));
}
