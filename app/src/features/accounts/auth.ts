import type { Account } from '@triada/domain/accounts/account';
import { signOutEndpoint, type Credentials } from '@triada/domain/accounts/endpoints';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { sendRequest } from '../../api/send-request';
import type { KeyValueStore } from '../../db/key-value-store';
import type { Ports } from '../../ports/ports';
import { openSession, type Session } from '../../sync/session';
import { RECORD_RULES } from '../record-rules';
import { cleanUpSession } from '../session-cleanup';

const REFRESH_TOKEN_KEY = 'refreshToken';
const ACCESS_TOKEN_KEY = 'accessToken';

export interface AuthState {
  session: Session | null;
  /** True from when the session closes until its data has left the device. */
  isSigningOut: boolean;
  /** The address of a session that the server ended, until the next sign-in. */
  expiredEmail?: string;
}

export interface Auth {
  state: StoreApi<AuthState>;
  signIn: (credentials: Credentials) => Promise<void>;
  /** With `shouldKeepData`, the account's database stays on the device for its next sign-in. */
  signOut: (options: { shouldKeepData: boolean }) => Promise<void>;
}

/** Keyed by e-mail address, so that the file is found again if a server restore loses the account's id. */
async function getDatabaseName(account: Account): Promise<string> {
  const emailHash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, account.email);
  return `account-${emailHash.slice(0, 24)}.db`;
}

/** Creates the owner of the current session, and reopens the stored session if there is one. */
export async function createAuth(ports: Ports, deviceStorage: KeyValueStore): Promise<Auth> {
  const { apiConnection, databases, secrets } = ports;
  const state = createStore<AuthState>(() => ({ session: null, isSigningOut: false }));
  const storedAccount = deviceStorage.getEntry<Account>('account');

  async function startSession(
    credentials: Omit<Credentials, 'accessToken'> & { accessToken?: string },
  ): Promise<void> {
    const session = await openSession({
      ...credentials,
      apiConnection,
      databases,
      databaseName: await getDatabaseName(credentials.account),
      recordRules: RECORD_RULES,
      generateId: randomUUID,
      onTokenRefreshed: (accessToken) => void secrets.setSecret(ACCESS_TOKEN_KEY, accessToken),
      onSessionEnded: () =>
        void endSession({ shouldKeepData: true, expiredEmail: credentials.account.email }),
    });
    session.state.subscribe(({ account }, previousState) => {
      if (account !== previousState.account) void storedAccount.set(account);
    });
    state.setState({ session, expiredEmail: undefined });
  }

  async function endSession(options: { shouldKeepData: boolean; expiredEmail?: string }): Promise<void> {
    const { session } = state.getState();
    if (!session) return;

    const { shouldKeepData, expiredEmail } = options;
    state.setState({ session: null, isSigningOut: true });
    try {
      await storedAccount.clear();
      await secrets.deleteSecret(REFRESH_TOKEN_KEY);
      await secrets.deleteSecret(ACCESS_TOKEN_KEY);
      await session.close();
      await cleanUpSession(ports, { databaseName: session.databaseName, shouldKeepData });
    } finally {
      state.setState({ isSigningOut: false, expiredEmail });
    }
  }

  // The iOS keychain outlives an uninstall and the account entry doesn't, so a session needs both.
  const account = storedAccount.get();
  const refreshToken = await secrets.getSecret(REFRESH_TOKEN_KEY);
  if (account && refreshToken !== null) {
    const accessToken = (await secrets.getSecret(ACCESS_TOKEN_KEY)) ?? undefined;
    await startSession({ account, refreshToken, accessToken });
  }

  return {
    state,
    async signIn(credentials) {
      await secrets.setSecret(REFRESH_TOKEN_KEY, credentials.refreshToken);
      await secrets.setSecret(ACCESS_TOKEN_KEY, credentials.accessToken);
      await storedAccount.set(credentials.account);
      await startSession(credentials);
    },
    async signOut(options) {
      const input = { refreshToken: (await secrets.getSecret(REFRESH_TOKEN_KEY)) ?? '' };
      await endSession(options);
      // Offline, the revocation fails. The device has deleted the token's only copy, so it expires unused.
      void sendRequest(apiConnection, signOutEndpoint, { input }).catch(() => undefined);
    },
  };
}
