import { z } from 'zod';
import { defineRecord } from '../sync/record-definition';
import { dateSchema, instantSchema } from '../time/calendar';

export const HABIT_MODULES = ['physical', 'mental', 'financial'] as const;
export type HabitModule = (typeof HABIT_MODULES)[number];

/** The marks of one date. Each module's field holds the instant at which it was finished. */
const dayMarksSchema = z.strictObject({
  date: dateSchema,
  physical: instantSchema.optional(),
  mental: instantSchema.optional(),
  financial: instantSchema.optional(),
});
export type DayMarks = z.infer<typeof dayMarksSchema>;

export const dayMarksRecord = defineRecord({
  schema: dayMarksSchema,
  getId: (marks) => marks.date,
  isWriteOnce: true,
});

/** Fields of every log that can earn a mark. */
export const logDatesShape = {
  /** The date that the log describes. */
  date: dateSchema,
  /** The device's date when the log was created. The log is back-dated if this differs from `date`. */
  loggedOn: dateSchema,
};
