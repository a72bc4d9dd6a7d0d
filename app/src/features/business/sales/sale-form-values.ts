import { saleLineSchema, saleSchema, type Sale, type SaleLine } from '@triada/domain/business/records';
import { getSaleTotals } from '@triada/domain/business/sale-figures';
import { z } from 'zod';

export const PAYMENT_KINDS = ['paid', 'partial', 'credit'] as const;
type PaymentKind = (typeof PAYMENT_KINDS)[number];

const saleFieldsSchema = saleSchema
  .omit({ recordedAt: true })
  // A draft has no date until one is picked, so that it is dated when it is saved.
  .partial({ date: true })
  .extend({ paymentKind: z.enum(PAYMENT_KINDS) });
export type SaleFormValues = z.infer<typeof saleFieldsSchema>;

function hasValidDownPayment(values: SaleFormValues): boolean {
  const { paymentKind, downPaymentCents = 0 } = values;
  return (
    paymentKind !== 'partial' || (downPaymentCents > 0 && downPaymentCents < getSaleTotals(values).totalCents)
  );
}

export const saleFormSchema = saleFieldsSchema.refine(hasValidDownPayment, { path: ['downPaymentCents'] });

/** While the user types, a line's price can be null or unparsed text. */
export function hasValidPrice(line: SaleLine): boolean {
  return saleLineSchema.shape.priceChargedCents.safeParse(line.priceChargedCents).success;
}

function getPaymentKind(downPaymentCents: number | undefined): PaymentKind {
  if (downPaymentCents === undefined) return 'paid';
  return downPaymentCents === 0 ? 'credit' : 'partial';
}

export function convertToFormValues({
  customerId,
  date,
  currency,
  lines,
  downPaymentCents,
}: Sale): SaleFormValues {
  const paymentKind = getPaymentKind(downPaymentCents);
  return {
    customerId,
    date,
    currency,
    lines,
    paymentKind,
    ...(paymentKind === 'partial' && { downPaymentCents }),
  };
}

function getDownPaymentCents(values: SaleFormValues, paidLaterCents: number): number | undefined {
  if (values.paymentKind === 'credit') return 0;
  if (values.paymentKind === 'partial') return values.downPaymentCents;
  if (paidLaterCents === 0) return undefined;
  // Storing the sale as paid in full would count `paidLaterCents` twice.
  return Math.max(getSaleTotals(values).totalCents - paidLaterCents, 0);
}

/** `paidLaterCents` is the part of an edited sale that later payments have already settled. */
export function convertToSale(
  values: SaleFormValues,
  defaultDate: string,
  paidLaterCents = 0,
): Omit<Sale, 'id' | 'recordedAt'> {
  const { customerId, date = defaultDate, currency, lines } = values;
  return { customerId, date, currency, lines, downPaymentCents: getDownPaymentCents(values, paidLaterCents) };
}
