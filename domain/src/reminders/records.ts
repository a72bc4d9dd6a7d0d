import { z } from 'zod';
import { defineRecord } from '../sync/record-definition';
import { timeSchema } from '../time/calendar';

export const REMINDER_SETTINGS_ID = 'reminderSettings';
export const DEFAULT_REMINDER_TIME = '20:00';

/** The record doesn't exist until the user has accepted or declined reminders. */
export const reminderSettingsRecord = defineRecord({
  schema: z.strictObject({ isEnabled: z.boolean(), time: timeSchema.optional() }),
  getId: () => REMINDER_SETTINGS_ID,
});
