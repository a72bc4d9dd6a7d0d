import { attempt } from 'es-toolkit';
import { errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import { StoreVerificationError, type NotificationRequest, type PurchaseReference } from '../../ports/store';

const SUBSCRIPTION_REVOKED = 12;
const PRODUCT_TYPE_SUBSCRIPTION = 1;

const pushBodySchema = z.object({ message: z.object({ data: z.string() }) });

const notificationSchema = z.object({
  packageName: z.string(),
  eventTimeMillis: z.coerce.number(),
  subscriptionNotification: z.object({ notificationType: z.number(), purchaseToken: z.string() }).optional(),
  voidedPurchaseNotification: z
    .object({ purchaseToken: z.string(), orderId: z.string(), productType: z.number() })
    .optional(),
});

/** The authentication settings of the Pub/Sub push subscription. */
export interface PushIdentity {
  audience: string;
  /** Google signs a token for any audience on anyone's request, so the service account's address is the proof. */
  email: string;
  getKey: JWTVerifyGetKey;
}

async function authenticatePush(
  authorization: string,
  { audience, email, getKey }: PushIdentity,
): Promise<void> {
  const { payload } = await jwtVerify(authorization.replace(/^Bearer /, ''), getKey, {
    algorithms: ['RS256'],
    issuer: 'https://accounts.google.com',
    audience,
    requiredClaims: ['exp'],
  }).catch((error: unknown) => {
    throw error instanceof errors.JOSEError
      ? new StoreVerificationError(`Invalid push token: code=${error.code}`)
      : error;
  });

  if (payload.email !== email || payload.email_verified !== true) {
    throw new StoreVerificationError('The push token belongs to another service account');
  }
}

function parseNotification(body: unknown): z.infer<typeof notificationSchema> {
  const [, notification] = attempt(() => {
    const json = Buffer.from(pushBodySchema.parse(body).message.data, 'base64').toString();
    return notificationSchema.parse(JSON.parse(json));
  });
  if (!notification) throw new StoreVerificationError('The push message holds no Google Play notification');
  return notification;
}

export async function verifyPlayNotification(
  { body, authorization = '' }: NotificationRequest,
  packageName: string,
  push: PushIdentity,
): Promise<PurchaseReference | null> {
  await authenticatePush(authorization, push);
  const notification = parseNotification(body);
  if (notification.packageName !== packageName) return null;

  const { subscriptionNotification: change, voidedPurchaseNotification: voided } = notification;
  const refundedAt = new Date(notification.eventTimeMillis).toISOString();
  if (voided?.productType === PRODUCT_TYPE_SUBSCRIPTION) {
    return { id: voided.purchaseToken, refund: { refundedAt, orderId: voided.orderId } };
  }
  if (change?.notificationType === SUBSCRIPTION_REVOKED)
    return { id: change.purchaseToken, refund: { refundedAt } };
  return change ? { id: change.purchaseToken } : null;
}
