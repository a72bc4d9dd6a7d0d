import {
  APIException,
  AppStoreServerAPIClient,
  Environment,
  IntroductoryOfferEligibilitySignatureCreator,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { withTimeout } from 'es-toolkit';
import { z } from 'zod';
import {
  StoreVerificationError,
  type PurchaseReference,
  type Store,
  type StorePurchase,
} from '../../ports/store';
import { convertAppStorePurchase } from './app-store-purchase';

/** The library's HTTP client has no timeout of its own. */
const REQUEST_TIMEOUT_MS = 10_000;

const notificationSchema = z.object({ signedPayload: z.string() });

interface AppStoreOptions {
  bundleId: string;
  appAppleId: number;
  issuerId: string;
  keyId: string;
  signingKey: string;
  rootCertificates: Buffer[];
  /** Checks certificates for revocation over OCSP. */
  enableOnlineChecks: boolean;
  /** The library's way to change the transport is a subclass. */
  ApiClient?: typeof AppStoreServerAPIClient;
}

/** The production verifier reports a sandbox notification, which has no app id, as another app's. */
function isEnvironmentMismatch(error: unknown): boolean {
  const statuses = [VerificationStatus.INVALID_ENVIRONMENT, VerificationStatus.INVALID_APP_IDENTIFIER];
  return error instanceof VerificationException && statuses.includes(error.status);
}

function throwStoreError(error: unknown): never {
  if (error instanceof VerificationException) {
    const message = `App Store verification failed: status=${VerificationStatus[error.status]}`;
    const isOutage = error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE;
    throw isOutage ? new Error(message) : new StoreVerificationError(message);
  }
  // Every requested id comes from signed data, so even "not found" is a fault of the API and worth a retry.
  if (error instanceof APIException) {
    throw new Error(`App Store API error: status=${error.httpStatusCode} code=${String(error.apiError)}`);
  }
  throw error;
}

export function createAppStore(options: AppStoreOptions): Store {
  const { bundleId, appAppleId, issuerId, keyId, signingKey, rootCertificates, enableOnlineChecks } = options;
  const { ApiClient = AppStoreServerAPIClient } = options;

  // The library skips signature checks in its other environments, Xcode and LocalTesting.
  function createClients(environment: Environment.PRODUCTION | Environment.SANDBOX): {
    verifier: SignedDataVerifier;
    api: AppStoreServerAPIClient;
  } {
    return {
      verifier: new SignedDataVerifier(
        rootCertificates,
        enableOnlineChecks,
        environment,
        bundleId,
        appAppleId,
      ),
      api: new ApiClient(signingKey, keyId, issuerId, bundleId, environment),
    };
  }

  const production = createClients(Environment.PRODUCTION);
  const sandbox = createClients(Environment.SANDBOX);
  const signatureCreator = new IntroductoryOfferEligibilitySignatureCreator(
    signingKey,
    keyId,
    issuerId,
    bundleId,
  );

  /** App Review sends sandbox purchases to the production server. */
  function verifyInEitherEnvironment<Payload>(
    verify: (verifier: SignedDataVerifier) => Promise<Payload>,
  ): Promise<Payload> {
    return verify(production.verifier)
      .catch((error: unknown) => {
        if (isEnvironmentMismatch(error)) return verify(sandbox.verifier);
        throw error;
      })
      .catch(throwStoreError);
  }

  async function verifyReceipt(receipt: string): Promise<PurchaseReference> {
    const { originalTransactionId, environment } = await verifyInEitherEnvironment((verifier) =>
      verifier.verifyAndDecodeTransaction(receipt),
    );
    if (!originalTransactionId)
      throw new StoreVerificationError('The transaction has no originalTransactionId');
    return { id: originalTransactionId, isSandbox: environment === Environment.SANDBOX };
  }

  async function fetchPurchase({ id, isSandbox = false }: PurchaseReference): Promise<StorePurchase> {
    const { api, verifier } = isSandbox ? sandbox : production;
    const { data: groups = [] } = await withTimeout(
      () => api.getAllSubscriptionStatuses(id),
      REQUEST_TIMEOUT_MS,
    );
    const item = groups
      .flatMap((group) => group.lastTransactions ?? [])
      .find(({ originalTransactionId }) => originalTransactionId === id);
    if (!item?.signedTransactionInfo || !item.signedRenewalInfo) {
      throw new StoreVerificationError(`No subscription has originalTransactionId=${id}`);
    }

    return convertAppStorePurchase({
      status: z.enum(Status).safeParse(item.status).data,
      transaction: await verifier.verifyAndDecodeTransaction(item.signedTransactionInfo),
      renewal: await verifier.verifyAndDecodeRenewalInfo(item.signedRenewalInfo),
    });
  }

  return {
    verifyReceipt,
    async verifyNotification({ body }) {
      const signedPayload = notificationSchema.safeParse(body).data?.signedPayload;
      if (signedPayload === undefined)
        throw new StoreVerificationError('The notification has no signedPayload');

      const { data } = await verifyInEitherEnvironment((verifier) =>
        verifier.verifyAndDecodeNotification(signedPayload),
      );
      // Verifying a notification does not verify the transaction inside it.
      return data?.signedTransactionInfo ? verifyReceipt(data.signedTransactionInfo) : null;
    },
    fetchPurchase: (reference) => fetchPurchase(reference).catch(throwStoreError),
    signTrialRefusal: (plan, appTransactionId) =>
      signatureCreator.createSignature(plan, false, appTransactionId),
  };
}
