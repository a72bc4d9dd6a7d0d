import { z } from 'zod';
import { accountSchema } from '../accounts/account';
import { defineEndpoint } from '../api/endpoint';
import { planSchema } from './plans';
import { storeNameSchema } from './subscription';

/** An App Store receipt holds three certificates, and has about 6,000 characters. */
const MAX_RECEIPT_LENGTH = 20_000;

const storeParamsSchema = z.object({ store: storeNameSchema });

/** Called before the store's payment sheet opens, so that nobody pays for a purchase that would be refused. */
export const prepareOrderEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/stores/:store/orders',
  params: storeParamsSchema,
  input: z.object({ plan: planSchema, appTransactionId: z.string().max(100).optional() }),
  /** `trialRefusal` is a signed instruction that stops the App Store from granting a second trial. */
  output: z.object({ trialRefusal: z.string().optional() }),
  errors: { store_not_configured: 503 },
});

/** Verifies and records a purchase. Idempotent. The receipt is Apple's signed transaction or Google's token. */
export const submitReceiptEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/stores/:store/receipts',
  params: storeParamsSchema,
  input: z.object({
    receipt: z
      .string()
      .max(MAX_RECEIPT_LENGTH)
      .regex(/^\w[!-~]*$/),
  }),
  output: z.object({ account: accountSchema }),
  errors: {
    invalid_receipt: 400,
    test_purchase: 400,
    purchase_pending: 409,
    other_account: 409,
    store_not_configured: 503,
  },
});

/** Receives App Store Server Notifications V2, and Google Play's notifications through Pub/Sub push. */
export const storeNotificationEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/stores/:store/notifications',
  isPublic: true,
  params: storeParamsSchema,
  input: z.looseObject({}),
  output: z.object({}),
  errors: { store_not_configured: 503 },
});
