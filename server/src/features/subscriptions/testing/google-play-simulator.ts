import { auth } from '@googleapis/androidpublisher';
import Fastify from 'fastify';
import { createLocalJWKSet, exportJWK, generateKeyPair, SignJWT } from 'jose';
import { afterAll } from 'vitest';
import { createGooglePlay } from '../../../adapters/stores/google-play';

const PACKAGE_NAME = 'com.example.triada';
const ACCESS_TOKEN = 'test-access-token';
const APPLICATION_PATH = '/androidpublisher/v3/applications/:packageName';
const PURCHASES_PATH = `${APPLICATION_PATH}/purchases`;
const PUSH_CLAIMS = {
  iss: 'https://accounts.google.com',
  aud: 'https://triada.example/v1/stores/google/notifications',
  email: 'push@triada.example',
  email_verified: true,
};

function getState(purchase) {
  if (purchase.billingGraceEnd) return 'IN_GRACE_PERIOD';
  if (purchase.mayResume) return 'ON_HOLD';
  if (Date.parse(purchase.periodEnd) <= Date.now()) return 'EXPIRED';
  return purchase.isRenewing ? 'ACTIVE' : 'CANCELED';
}

function getOrderId(purchase) {
  return `GPA.${purchase.id}.${Date.parse(purchase.periodEnd)}`;
}

function buildOrder({ plan, periodEnd, revokedAt }) {
  return {
    lineItems: [{ productId: plan, subscriptionDetails: { servicePeriodEndTime: periodEnd } }],
    orderHistory: revokedAt ? { refundEvent: { eventTime: revokedAt } } : {},
  };
}

function buildResource(purchase) {
  return {
    subscriptionState: `SUBSCRIPTION_STATE_${getState(purchase)}`,
    startTime: purchase.purchasedAt,
    linkedPurchaseToken: purchase.replacesId ?? undefined,
    externalAccountIdentifiers: { obfuscatedExternalAccountId: purchase.accountId ?? undefined },
    testPurchase: purchase.isSandbox ? {} : undefined,
    lineItems: [
      {
        productId: purchase.plan,
        expiryTime: purchase.billingGraceEnd ?? purchase.periodEnd,
        latestSuccessfulOrderId: getOrderId(purchase),
        autoRenewingPlan: { autoRenewEnabled: purchase.isRenewing || purchase.billingGraceEnd !== null },
        offerPhase: purchase.isTrial ? { freeTrial: {} } : { basePrice: {} },
      },
    ],
  };
}

/** Starts a loopback server for Google's API, and creates the real adapter with credentials for it. */
export async function startGooglePlaySimulator() {
  const pushKey = await generateKeyPair('RS256');
  const resourcesByToken = new Map();
  const ordersById = new Map();
  const acknowledgedTokens = new Set();

  const api = Fastify();
  api.addHook('onRequest', async (request, reply) => {
    if (simulator.isDown) return reply.status(503).send({});
    if (request.headers.authorization !== `Bearer ${ACCESS_TOKEN}`) return reply.status(401).send({});
  });
  api.get(`${PURCHASES_PATH}/subscriptionsv2/tokens/:token`, async ({ params }, reply) => {
    const { packageName, ...resource } = resourcesByToken.get(params.token) ?? {};
    if (packageName !== params.packageName)
      return reply.status(400).send({ error: { code: 400, message: 'Invalid Value' } });

    const state = acknowledgedTokens.has(params.token) ? 'ACKNOWLEDGED' : 'PENDING';
    return { ...resource, acknowledgementState: `ACKNOWLEDGEMENT_STATE_${state}` };
  });
  api.get(`${APPLICATION_PATH}/orders/:orderId`, async ({ params }) => ordersById.get(params.orderId));
  api.post(`${PURCHASES_PATH}/subscriptions/:productId/tokens/:action`, async ({ params }, reply) => {
    const token = params.action.replace(/:acknowledge$/, '');
    const isRepeated = acknowledgedTokens.has(token);
    acknowledgedTokens.add(token);
    return reply.status(isRepeated ? 409 : 204).send();
  });
  const rootUrl = await api.listen({ host: '127.0.0.1', port: 0 });
  afterAll(() => api.close());

  const authClient = new auth.OAuth2();
  authClient.setCredentials({ access_token: ACCESS_TOKEN });
  const getKey = createLocalJWKSet({ keys: [await exportJWK(pushKey.publicKey)] });

  async function buildPush(notification, { claims = {}, key = pushKey.privateKey } = {}) {
    const payload = { ...PUSH_CLAIMS, exp: Math.floor(Date.now() / 1000) + 3600, ...claims };
    const token = await new SignJWT(payload).setProtectedHeader({ alg: 'RS256' }).sign(key);
    const json = JSON.stringify({
      packageName: PACKAGE_NAME,
      eventTimeMillis: String(Date.now()),
      ...notification,
    });
    return { headers: { authorization: `Bearer ${token}` }, body: { message: { data: btoa(json) } } };
  }

  const simulator = {
    isDown: false,
    acknowledgedTokens,
    authClient,
    buildPush,
    store: createGooglePlay({
      packageName: PACKAGE_NAME,
      authClient,
      rootUrl,
      push: { audience: PUSH_CLAIMS.aud, email: PUSH_CLAIMS.email, getKey },
    }),
    setPurchase(purchase, overrides = {}) {
      ordersById.set(getOrderId(purchase), buildOrder(purchase));
      resourcesByToken.set(purchase.id, {
        packageName: PACKAGE_NAME,
        ...buildResource(purchase),
        ...overrides,
      });
    },
    buildReceipt: async (purchase) => purchase.id,
    buildNotification({ id, revokedAt }, pushOptions?) {
      const subscriptionNotification = { purchaseToken: id, notificationType: revokedAt ? 12 : 2 };
      const eventTime = revokedAt && { eventTimeMillis: String(Date.parse(revokedAt)) };
      return buildPush({ subscriptionNotification, ...eventTime }, pushOptions);
    },
    buildVoidedNotification: (purchase) =>
      buildPush({
        voidedPurchaseNotification: {
          purchaseToken: purchase.id,
          orderId: getOrderId(purchase),
          productType: 1,
        },
      }),
  };
  return simulator;
}
