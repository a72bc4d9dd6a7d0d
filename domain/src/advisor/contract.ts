import { z } from 'zod';
import { defineAiMethod } from '../ai/ai-method';
import { defineEndpoint } from '../api/endpoint';
import { localeSchema } from '../i18n/locale';
import { createTextSchema } from '../input/text';
import { currencySchema } from '../profile/country';

export const ACTION_COUNT = 3;
export const MAX_QUESTION_LENGTH = 200;
const MAX_CUSTOMER_COUNT = 10_000;
const MAX_BODY_BYTES = 4 * 1024 * 1024;

/** Replaces each word of a customer's name in a question. */
export const CUSTOMER_PLACEHOLDER = '[customer]';
/** Replaces a year or the name of a month, which can also be a person's. */
export const DATE_PLACEHOLDER = '[date]';
/** Replaces any other number, and any word outside the vocabulary. */
export const UNKNOWN_PLACEHOLDER = '[unknown]';

const countSchema = z.int().min(0);
const moneyShape = { amountCents: z.int(), currency: currencySchema };

/** A customer's position in the request's list. It identifies nobody outside that request. */
const opaqueIdSchema = z.int().min(0);

const customerStatsSchema = z.object({
  id: opaqueIdSchema,
  /** `ageDays` is the age of the oldest unsettled debt. */
  debt: z.object({ ...moneyShape, ageDays: z.int() }).optional(),
  /** The nearest repurchase alert. The amount is the profit on the last purchase of that product. */
  repurchase: z.object({ ...moneyShape, daysLeft: z.int() }).optional(),
  profitPerSale: z.object(moneyShape).optional(),
  daysSinceLastSale: z.int().optional(),
  client: z.object({ daysSinceLastOpen: z.int(), streak: countSchema }).optional(),
});
export type CustomerStats = z.infer<typeof customerStatsSchema>;

const businessStatsSchema = z.object({
  isSetUp: z.boolean(),
  productCount: countSchema,
  customers: z.array(customerStatsSchema).max(MAX_CUSTOMER_COUNT),
});
export type BusinessStats = z.infer<typeof businessStatsSchema>;

const customerActionSchema = z.object({
  kind: z.enum(['repurchase', 'collectDebt', 'checkIn', 'followUp', 'congratulate']),
  customerId: opaqueIdSchema,
});
export type CustomerAction = z.infer<typeof customerActionSchema>;

const generalActionSchema = z.object({
  kind: z.enum(['setUp', 'addProducts', 'addCustomers', 'inviteClients', 'recordSale', 'reviewSales']),
});
export type GeneralAction = z.infer<typeof generalActionSchema>;

export type AdvisorAction = CustomerAction | GeneralAction;

/** Selects the figures that answer a question. The app computes them, so that no service can misstate one. */
const answerSchema = z.object({
  topic: z.enum([
    'debts',
    'repurchases',
    'inactive',
    'sales',
    'bestProduct',
    'bestCustomer',
    'customer',
    'actions',
    'unknown',
  ]),
  period: z.enum(['thisMonth', 'lastMonth']).optional(),
});
export type AdvisorAnswer = z.infer<typeof answerSchema>;

const adviceRequestSchema = z.object({
  locale: localeSchema,
  stats: businessStatsSchema,
  // At worst, each typed character becomes a placeholder and a space.
  question: createTextSchema(1, MAX_QUESTION_LENGTH * (CUSTOMER_PLACEHOLDER.length + 1)).optional(),
});
export type AdviceRequest = z.infer<typeof adviceRequestSchema>;

const adviceSchema = z.object({
  actions: z
    .array(z.discriminatedUnion('kind', [customerActionSchema, generalActionSchema]))
    .length(ACTION_COUNT),
  /** Present if the request had a question. */
  answer: answerSchema.optional(),
});
export type Advice = z.infer<typeof adviceSchema>;

export const adviseSalesMethod = defineAiMethod({
  input: adviceRequestSchema,
  output: adviceSchema,
  maxCallsPerDay: 500,
  errors: {},
});

export const adviseSalesEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/advice',
  maxBodyBytes: MAX_BODY_BYTES,
  input: adviceRequestSchema,
  output: adviceSchema,
  errors: {},
});
