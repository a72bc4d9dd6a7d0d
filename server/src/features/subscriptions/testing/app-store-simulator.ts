import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { AppStoreServerAPIClient, Status } from '@apple/app-store-server-library';
import { jwtVerify } from 'jose';
import { createAppStore } from '../../../adapters/stores/app-store';
import { createCertificateAuthority } from './certificate-authority';

const BUNDLE_ID = 'com.example.triada';
const APP_APPLE_ID = 1234;

function parseEpochMs(instant) {
  return instant === null ? undefined : Date.parse(instant);
}

function getStatus(purchase) {
  if (purchase.revokedAt) return Status.REVOKED;
  if (purchase.billingGraceEnd) return Status.BILLING_GRACE_PERIOD;
  if (purchase.mayResume) return Status.BILLING_RETRY;
  return Date.parse(purchase.periodEnd) > Date.now() ? Status.ACTIVE : Status.EXPIRED;
}

export function buildTransaction(purchase) {
  return {
    bundleId: BUNDLE_ID,
    environment: purchase.isSandbox ? 'Sandbox' : 'Production',
    originalTransactionId: purchase.id,
    productId: purchase.plan,
    appAccountToken: purchase.accountId ?? undefined,
    purchaseDate: parseEpochMs(purchase.purchasedAt),
    expiresDate: parseEpochMs(purchase.periodEnd),
    revocationDate: parseEpochMs(purchase.revokedAt),
    offerDiscountType: purchase.isTrial ? 'FREE_TRIAL' : undefined,
  };
}

function buildRenewalInfo(purchase) {
  return {
    environment: buildTransaction(purchase).environment,
    autoRenewStatus: purchase.isRenewing || purchase.billingGraceEnd ? 1 : 0,
    autoRenewProductId: purchase.nextPlan ?? purchase.plan,
    gracePeriodExpiresDate: parseEpochMs(purchase.billingGraceEnd),
  };
}

/** Creates the real adapter, with a test certificate authority and an API transport that uses no network. */
export function createAppStoreSimulator() {
  const { rootCertificate, signPayload } = createCertificateAuthority();
  const apiKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const purchasesById = new Map();

  class SimulatedApiClient extends AppStoreServerAPIClient {
    async makeFetchRequest(path, _query, _method, _body, headers) {
      await jwtVerify(headers.Authorization.replace('Bearer ', ''), apiKey.publicKey);
      const purchase = purchasesById.get(path.replace('/inApps/v1/subscriptions/', ''));
      if (simulator.isDown) return Response.json({ errorCode: 5000001 }, { status: 500 });
      if (!purchase) return Response.json({ errorCode: 4040010 }, { status: 404 });

      const item = {
        originalTransactionId: purchase.id,
        status: getStatus(purchase),
        signedTransactionInfo: await signPayload(buildTransaction(purchase)),
        signedRenewalInfo: await signPayload(buildRenewalInfo(purchase)),
      };
      return Response.json({ data: [{ lastTransactions: [item] }] });
    }
  }

  const simulator = {
    isDown: false,
    signPayload,
    apiPublicKey: apiKey.publicKey,
    store: createAppStore({
      bundleId: BUNDLE_ID,
      appAppleId: APP_APPLE_ID,
      issuerId: randomUUID(),
      keyId: 'TESTKEY',
      signingKey: apiKey.privateKey.export({ type: 'pkcs8', format: 'pem' }),
      rootCertificates: [rootCertificate],
      enableOnlineChecks: false,
      ApiClient: SimulatedApiClient,
    }),
    setPurchase: (purchase) => purchasesById.set(purchase.id, purchase),
    buildReceipt: (purchase) => signPayload(buildTransaction(purchase)),
    async buildNotification(purchase, dataOverrides = {}) {
      const data = {
        bundleId: BUNDLE_ID,
        appAppleId: purchase.isSandbox ? undefined : APP_APPLE_ID,
        environment: buildTransaction(purchase).environment,
        status: getStatus(purchase),
        signedTransactionInfo: await simulator.buildReceipt(purchase),
        ...dataOverrides,
      };
      return { body: { signedPayload: await signPayload({ notificationUUID: randomUUID(), data }) } };
    },
  };
  return simulator;
}
