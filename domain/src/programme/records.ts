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

/** The optional note on a Money lesson's action. */
export const actionNoteSchema = journalEntrySchema.extend({
  text: createTextSchema(1, JOURNAL_LENGTH_LIMITS.max),
});

export const actionNoteRecord = defineRecord({ schema: actionNoteSchema });

const amountCentsSchema = z.int().positive().max(MAX_AMOUNT_CENTS);

export const moneyEntrySchema = z.strictObject({
  date: dateSchema,
  kind: z.enum(['expense', 'saving']),
  amountCents: amountCentsSchema,
  currency: currencySchema,
  note: createTextSchema(0, MAX_MONEY_NOTE_LENGTH),
});
export type MoneyEntry = z.infer<typeof moneyEntrySchema>;

export const moneyEntryRecord = defineRecord({ schema: moneyEntrySchema });

/** The amount behind the money goal. Each currency has its own, so a change of country can't relabel it. */
export const savingsTargetSchema = z.strictObject({
  currency: currencySchema,
  amountCents: amountCentsSchema.optional(),
  /** Savings dated earlier don't count toward the amount. */
  startDate: dateSchema.optional(),
});

export const savingsTargetRecord = defineRecord({
  schema: savingsTargetSchema,
  getId: (target) => target.currency,
});
