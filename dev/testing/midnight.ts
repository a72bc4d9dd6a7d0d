import { addDays, getInstant, getLocalDate } from '@triada/domain/time/calendar';
import { delay } from 'es-toolkit';

/** Covers a timer that fires early, and a database whose clock is slightly behind. */
const CLOCK_TOLERANCE_MS = 1000;

/**
 * Waits for midnight in `timeZone` if it is under `durationMs` away, so that the date doesn't change during a test.
 * A fake clock can't do this, because PostgreSQL's views read their own.
 */
export async function waitForStableDate(timeZone: string, durationMs: number): Promise<void> {
  const tomorrow = addDays(getLocalDate(new Date(), timeZone), 1);
  const remainingMs = getInstant({ date: tomorrow, time: '00:00' }, timeZone).getTime() - Date.now();
  if (remainingMs < durationMs) await delay(remainingMs + CLOCK_TOLERANCE_MS);
}
