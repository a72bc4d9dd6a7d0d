export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

/** Converts `HH:mm` to minutes from midnight. */
export function parseDayMinutes(time: string): number {
  return Number(time.slice(0, 2)) * MINUTES_PER_HOUR + Number(time.slice(3));
}

/** Converts minutes from midnight to `HH:mm`, wrapping past the end of the day. */
export function formatDayMinutes(minutes: number): string {
  return new Date(minutes * 60_000).toISOString().slice(11, 16);
}

/** Returns the minutes from `startMinutes` until the clock next shows `endMinutes`. */
export function getMinutesUntil(startMinutes: number, endMinutes: number): number {
  return (endMinutes - startMinutes + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}
