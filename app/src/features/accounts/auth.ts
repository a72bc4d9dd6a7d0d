import type { Account } from '@triada/domain/accounts/account';
import { signOutEndpoint, type Credentials } from '@triada/domain/accounts/endpoints';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { sendRequest } from '../../api/send-request';
import type { KeyValueStore } from '../../db/key-value-store';
import type { Ports } from '../../ports/ports';
import { openSession, type Session } from '../../sync/session';
import { createAccountFiles, isAccountDeleted } from '../deletion/account-files';
import { RECORD_RULES } from '../record-rules';
import { cleanUpSession, deleteAccountStorage } from '../session-cleanup';
import { clearAccountDrafts } from './account-drafts';

const REFRESH_TOKEN_KEY = 'refreshToken';
const ACCESS_TOKEN_KEY = 'accessToken';

export interface AuthState {
  session: Session | null;
  /** True from when the session closes until its data has left the device. */
  isSigningOut: boolean;
  /** The address of a session that the server ended, until the next sign-in. */
  expiredEmail?: string;
  /** True from when a deleted account has left the device until the next sign-in. */
  wasAccountDeleted?: boolean;
}

type SessionEnding = Pick<AuthState, 'expiredEmail' | 'wasAccountDeleted'> & { shouldKeepData: boolean };

export interface Auth {
  state: StoreApi<AuthState>;
  signIn: (credentials: Credentials) => Promise<void>;
  /** With `shouldKeepData`, the account's database stays on the device for its next sign-in. */
  signOut: (options: { shouldKeepData: boolean }) => Promise<void>;
  /** Ends the session of an account that the server has deleted, and removes its data from the device. */
  clearDeletedAccount: () => Promise<void>;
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
  const accountFiles = createAccountFiles({
    apiConnection,
    deviceStorage,
    deleteFromDisk: (databaseName) => deleteAccountStorage(ports, databaseName),
  });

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
      onSessionEnded: () => void endRevokedSession(session),
    });
    session.state.subscribe(({ account }, previousState) => {
      if (account !== previousState.account) void storedAccount.set(account);
    });
    state.setState({ session, expiredEmail: undefined, wasAccountDeleted: false });
  }

  async function endSession({ shouldKeepData, ...outcome }: SessionEnding): Promise<void> {
    const { session } = state.getState();
    if (!session) return;

    const accountId = session.state.getState().account.id;
    state.setState({ session: null, isSigningOut: true });
    try {
      await storedAccount.clear();
      await secrets.deleteSecret(REFRESH_TOKEN_KEY);
      await secrets.deleteSecret(ACCESS_TOKEN_KEY);
      await session.close();
      await cleanUpSession(ports);
      if (!shouldKeepData) await accountFiles.deleteFiles(session.databaseName, accountId);
    } finally {
      state.setState({ isSigningOut: false, ...outcome });
    }
  }

  function clearDeletedAccount(): Promise<void> {
    return endSession({ shouldKeepData: false, wasAccountDeleted: true });
  }

  async function endRevokedSession(session: Session): Promise<void> {
    const { id, email } = session.state.getState().account;
    // If the request fails, the files stay, and the next start or sign-in asks again.
    const isDeleted = await isAccountDeleted(apiConnection, id).catch(() => false);
    if (state.getState().session !== session) return;
    await (isDeleted ? clearDeletedAccount() : endSession({ shouldKeepData: true, expiredEmail: email }));
  }

  // The iOS keychain outlives an uninstall and the account entry doesn't, so a session needs both.
  const account = storedAccount.get();
  const refreshToken = await secrets.getSecret(REFRESH_TOKEN_KEY);
  if (account && refreshToken !== null) {
    const accessToken = (await secrets.getSecret(ACCESS_TOKEN_KEY)) ?? undefined;
    await startSession({ account, refreshToken, accessToken });
  }
  // Offline, this fails, and the next start repeats it.
  void accountFiles.purgeDeletedAccounts(account?.id).catch(() => undefined);

  return {
    state,
    clearDeletedAccount,
    async signIn(credentials) {
      await accountFiles.claimFiles(await getDatabaseName(credentials.account), credentials.account.id);
      await secrets.setSecret(REFRESH_TOKEN_KEY, credentials.refreshToken);
      await secrets.setSecret(ACCESS_TOKEN_KEY, credentials.accessToken);
      await storedAccount.set(credentials.account);
      await clearAccountDrafts(deviceStorage);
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
