import { z } from 'zod';
import { createTextSchema } from '../input/text';
import { currencySchema } from '../profile/country';
import { defineRecord } from '../sync/record-definition';
import { dateSchema } from '../time/calendar';

export const JOURNAL_LENGTH_LIMITS = { min: 20, max: 5000 };
export const MAX_MONEY_NOTE_LENGTH = 200;
const MAX_AMOUNT_CENTS = 10_000_000_000;

export const journalEntrySchema = z.strictObject({
  date: dateSchema,
  /** One-based day of the programme that the entry answers. It keeps growing after the programme restarts. */
  programmeDay: z.int().min(1),
  text: createTextSchema(JOURNAL_LENGTH_LIMITS.min, JOURNAL_LENGTH_LIMITS.max),
});

export const journalEntryRecord = defineRecord({ schema: journalEntrySchema });

export const moneyEntrySchema = z.strictObject({
  date: dateSchema,
  kind: z.enum(['expense', 'saving']),
  amountCents: z.int().positive().max(MAX_AMOUNT_CENTS),
  currency: currencySchema,
  note: createTextSchema(0, MAX_MONEY_NOTE_LENGTH),
});

export const moneyEntryRecord = defineRecord({ schema: moneyEntrySchema });
