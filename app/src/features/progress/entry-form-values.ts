import { bodyEntrySchema, type BodyEntry } from '@triada/domain/progress/records';
import { getInstant } from '@triada/domain/time/calendar';
import type { z } from 'zod';
import { getDeviceTime } from '../../time/clock';

/** A new entry has no `date` until the user picks one, so that a draft or an open form never keeps an old day. */
export const entryFormSchema = bodyEntrySchema
  .omit({ measuredAt: true, source: true })
  .partial({ date: true });
export type EntryFormValues = z.infer<typeof entryFormSchema>;

/** Returns the current time for today, which is the default, and noon for any other date. */
export function getEntryTime(date?: string): Pick<BodyEntry, 'date' | 'measuredAt'> {
  const now = getDeviceTime();
  if (date === undefined || date === now.date) return { date: now.date, measuredAt: now.instant };
  return { date, measuredAt: getInstant({ date, time: '12:00' }, now.timeZone).toISOString() };
}
