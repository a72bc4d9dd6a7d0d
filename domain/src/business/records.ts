import { z } from 'zod';
import { localeSchema } from '../i18n/locale';
import { roundToDecimals } from '../input/numbers';
import { countrySchema, currencySchema } from '../profile/country';
import { nameSchema } from '../profile/records';
import { defineRecord, ignoreRepeatedImport } from '../sync/record-definition';
import { dateSchema, instantSchema } from '../time/calendar';

export const BUSINESS_SETTINGS_ID = 'business';

export const DISCOUNT_LEVELS = [25, 35, 42, 50] as const;
export const STANDARD_IVA_PCT = 16;
export const MAX_TAX_PCT = 30;
export const TAX_PCT_DECIMAL_COUNT = 3;
export const QUANTITY_LIMITS = { min: 1, max: 99 };
export const DAYS_SUPPLY_LIMITS = { min: 1, max: 365 };
export const MAX_LINES_PER_SALE = 30;
export const MAX_AMOUNT_CENTS = 1_000_000_000;

const amountCentsSchema = z.int().positive().max(MAX_AMOUNT_CENTS);
const referenceSchema = z.string().min(1).max(120);
const discountPctSchema = z.literal(DISCOUNT_LEVELS);
const taxPctSchema = z
  .number()
  .min(0)
  .max(MAX_TAX_PCT)
  .refine((taxPct) => roundToDecimals(taxPct, TAX_PCT_DECIMAL_COUNT) === taxPct);
const daysSupplySchema = z.int().min(DAYS_SUPPLY_LIMITS.min).max(DAYS_SUPPLY_LIMITS.max);

export const businessSettingsSchema = z.strictObject({
  /** Sets the currency and the tax rule of new products and sales. */
  country: countrySchema,
  discountPct: discountPctSchema,
  /** 0 for a Mexican seller who doesn't separate IVA. */
  taxPct: taxPctSchema,
});
export type BusinessSettings = z.infer<typeof businessSettingsSchema>;

export const businessSettingsRecord = defineRecord({
  schema: businessSettingsSchema,
  getId: () => BUSINESS_SETTINGS_ID,
});

export const productSchema = z.strictObject({
  name: nameSchema,
  /** Before tax and before the seller's discount. */
  listPriceCents: amountCentsSchema,
  currency: currencySchema,
  daysSupply: daysSupplySchema,
  /** Overrides the rate in the business settings. */
  taxPct: taxPctSchema.optional(),
});
export type Product = z.infer<typeof productSchema> & { id: string };

export const productRecord = defineRecord({ schema: productSchema });

const datedAmountShape = { date: dateSchema, amountCents: amountCentsSchema, currency: currencySchema };

export const customerSchema = z.strictObject({
  name: nameSchema,
  phone: z.e164().optional(),
  /** The language of message drafts. Defaults to the seller's. */
  locale: localeSchema.optional(),
  /** Debt from before the first recorded sale. It counts as owed, never as sales or profit. */
  openingBalance: z.strictObject(datedAmountShape).optional(),
  /** The linked client's card that this typed card was joined to. */
  joinedToId: referenceSchema.optional(),
  isArchived: z.boolean().optional(),
  /** Absent for a card that was entered in a form. */
  source: z.enum(['pastedList']).optional(),
});
export type CustomerCard = z.infer<typeof customerSchema> & { id: string };

export const customerRecord = defineRecord({ schema: customerSchema, filterFields: ignoreRepeatedImport });

/** A line copies the terms that it was sold with, so that later edits of a product never change past profit. */
export const saleLineSchema = z.strictObject({
  productId: referenceSchema,
  productName: nameSchema,
  listPriceCents: amountCentsSchema,
  discountPct: discountPctSchema,
  taxPct: taxPctSchema,
  daysSupply: daysSupplySchema,
  qty: z.int().min(QUANTITY_LIMITS.min).max(QUANTITY_LIMITS.max),
  /** The total of the line: with IVA in Mexico, before sales tax in the US. */
  priceChargedCents: amountCentsSchema,
});
export type SaleLine = z.infer<typeof saleLineSchema>;

export const saleSchema = z.strictObject({
  customerId: referenceSchema,
  date: dateSchema,
  /** Orders the sales of one date. */
  recordedAt: instantSchema,
  currency: currencySchema,
  lines: z.array(saleLineSchema).min(1).max(MAX_LINES_PER_SALE),
  /** Paid at the time of sale: 0 if sold on credit, absent if paid in full. */
  downPaymentCents: z.int().min(0).max(MAX_AMOUNT_CENTS).optional(),
});
export type Sale = z.infer<typeof saleSchema> & { id: string };

export const saleRecord = defineRecord({ schema: saleSchema });

/** A later payment. It belongs to the customer, not to a sale. */
export const paymentSchema = z.strictObject({ customerId: referenceSchema, ...datedAmountShape });
export type Payment = z.infer<typeof paymentSchema> & { id: string };

export const paymentRecord = defineRecord({ schema: paymentSchema });

const alertStateSchema = z.strictObject({
  alertId: referenceSchema,
  /** One field, so that concurrent edits can't pair one occurrence with another's snooze. */
  suppression: z
    .strictObject({
      /** Identifies the occurrence of the alert that is hidden. */
      sinceDate: dateSchema,
      /** The date on which a snoozed alert returns. Absent if it was dismissed. */
      untilDate: dateSchema.optional(),
    })
    .optional(),
});
export type AlertState = z.infer<typeof alertStateSchema>;

export const alertStateRecord = defineRecord({ schema: alertStateSchema, getId: (state) => state.alertId });
