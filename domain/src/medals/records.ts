import { z } from 'zod';
import { defineRecord } from '../sync/record-definition';
import { dateSchema } from '../time/calendar';

/** Medals earned by a log. They are stored, so that they outlive it. Streak medals are derived from the marks. */
export const LOG_MEDAL_CODES = ['firstWorkout', 'firstPhoto'] as const;

const medalAwardSchema = z.strictObject({ code: z.enum(LOG_MEDAL_CODES), earnedOn: dateSchema });
export type MedalAward = z.infer<typeof medalAwardSchema>;

export const medalAwardRecord = defineRecord({
  schema: medalAwardSchema,
  getId: (award) => award.code,
  isWriteOnce: true,
});
