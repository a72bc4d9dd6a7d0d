import { SAMPLE_KINDS, type SampleKind } from '@triada/domain/health/measurements';
import { MS_PER_DAY } from '@triada/domain/time/calendar';
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { HealthPlatform } from '../../ports/health';
import type { Session } from '../../sync/session';
import { exportRecords } from './export-records';
import { importSamples } from './import-samples';
import { getCursorEntry } from './sync-context';

/** As far back as Health Connect reads without a further permission. */
const HISTORY_DAY_COUNT = 30;

interface HealthSyncState {
  /** The instant from which data is synced. Undefined while sync is off. */
  since?: string;
  /** `denied` and `unavailable` turn sync off. After `failed` it stays on, and the next pass tries again. */
  problem?: 'denied' | 'unavailable' | 'failed';
  grantedKinds?: SampleKind[];
  lastSyncedAt?: string;
}

/** Two-way sync between one account's records on this device and the phone's health platform. */
export interface HealthSync {
  state: StoreApi<HealthSyncState>;
  /** Asks for permission and runs the first pass. */
  turnOn: () => Promise<void>;
  turnOff: () => Promise<void>;
  /** Does nothing while sync is off. A platform error is reported in `state`. */
  synchronize: () => Promise<void>;
}

export function createHealthSync(
  { store, keyValues }: Session,
  platform: HealthPlatform,
  getTimeZone: () => string,
): HealthSync {
  const storedState = keyValues.getEntry<HealthSyncState>('health:state');
  const state = createStore<HealthSyncState>(() => storedState.get() ?? {});
  const mutex = new Mutex();

  async function replaceState(newState: HealthSyncState): Promise<void> {
    state.setState(newState, true);
    await storedState.set(newState);
  }

  function runExclusive(task: () => Promise<void>): Promise<void> {
    return mutex.runExclusive(task).catch(() => state.setState({ problem: 'failed' }));
  }

  async function runPass(): Promise<void> {
    const { since } = state.getState();
    if (since === undefined) return;
    if (!(await platform.isAvailable())) return replaceState({ problem: 'unavailable' });
    const grantedKinds = await platform.listGrantedKinds();
    if (grantedKinds.length === 0) return replaceState({ problem: 'denied' });

    const context = { platform, store, keyValues, since, timeZone: getTimeZone() };
    // Imports come first, so that a log that a watch also recorded is merged before it can be exported.
    for (const kind of grantedKinds) await importSamples(context, kind);
    const results = await Promise.allSettled(grantedKinds.map((kind) => exportRecords(context, kind)));
    const problem = results.some(({ status }) => status === 'rejected') ? 'failed' : undefined;
    await replaceState({ since, grantedKinds, problem, lastSyncedAt: new Date().toISOString() });
  }

  async function startSync(): Promise<void> {
    if (!(await platform.isAvailable())) return replaceState({ problem: 'unavailable' });
    await platform.requestAccess();

    // An old cursor may have passed samples that the app had no permission to read.
    for (const kind of SAMPLE_KINDS) await getCursorEntry(keyValues, kind).clear();
    await replaceState({ since: new Date(Date.now() - HISTORY_DAY_COUNT * MS_PER_DAY).toISOString() });
    await runPass();
  }

  return {
    state,
    turnOn: () => runExclusive(startSync),
    turnOff: () => runExclusive(() => replaceState({})),
    synchronize: () => runExclusive(runPass),
  };
}
