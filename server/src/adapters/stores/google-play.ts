import { androidpublisher, auth } from '@googleapis/androidpublisher';
import { z } from 'zod';
import { StoreVerificationError, type Store } from '../../ports/store';
import { verifyPlayNotification, type PushIdentity } from './google-play-notification';
import { convertPlayPurchase, type FetchOrder } from './google-play-purchase';

const REQUEST_TIMEOUT_MS = 10_000;
const API_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

/** Google's answers for a token that is malformed or another app's, unknown, or more than 60 days expired. */
const invalidTokenErrorSchema = z.object({ status: z.literal([400, 404, 410]) });

type AuthClient = InstanceType<typeof auth.OAuth2>;

interface GooglePlayOptions {
  packageName: string;
  /** Required, so that the client never looks for default credentials. */
  authClient: AuthClient;
  push: PushIdentity;
  rootUrl?: string;
}

export function createServiceAccountClient(email: string, key: string): AuthClient {
  return new auth.JWT({ email, key, scopes: [API_SCOPE] });
}

function throwStoreError(error: unknown): never {
  const status = invalidTokenErrorSchema.safeParse(error).data?.status;
  if (status === undefined) throw error;
  throw new StoreVerificationError(`Google Play refused the purchase token: status=${status}`);
}

export function createGooglePlay({ packageName, authClient, push, rootUrl }: GooglePlayOptions): Store {
  const { orders, purchases } = androidpublisher({
    version: 'v3',
    auth: authClient,
    rootUrl,
    timeout: REQUEST_TIMEOUT_MS,
    // The app, Pub/Sub and the reconciliation each retry on their own.
    retry: false,
  });

  const fetchOrder: FetchOrder = async (orderId) => (await orders.get({ packageName, orderId })).data;

  return {
    // A token is opaque. Fetching it under this app's package name is what verifies it.
    verifyReceipt: (receipt) => Promise.resolve({ id: receipt }),
    verifyNotification: (request) => verifyPlayNotification(request, packageName, push),
    async fetchPurchase(reference) {
      // A separate step, because bad credentials also get status 400 and must not read as a bad token.
      await authClient.getAccessToken();
      const { data } = await purchases.subscriptionsv2
        .get({ packageName, token: reference.id })
        .catch(throwStoreError);
      return convertPlayPurchase(reference, data, fetchOrder);
    },
    async acknowledgePurchase({ id, plan }) {
      try {
        await purchases.subscriptions.acknowledge({ packageName, subscriptionId: plan, token: id });
      } catch (error) {
        // A purchase's receipt and its notification arrive together, and either may acknowledge it first.
        const { data } = await purchases.subscriptionsv2.get({ packageName, token: id });
        if (data.acknowledgementState !== 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED') throw error;
      }
    },
  };
}
