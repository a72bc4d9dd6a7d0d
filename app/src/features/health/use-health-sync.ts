import type { HealthPlatform } from '../../ports/health';
import { usePorts } from '../../ports/ports';
import type { Session } from '../../sync/session';
import { useSession } from '../../sync/session-context';
import { getDeviceTime } from '../../time/clock';
import { createHealthSync, type HealthSync } from './health-sync';

const healthSyncsBySession = new WeakMap<Session, HealthSync>();

function getHealthSync(session: Session, platform: HealthPlatform): HealthSync {
  const healthSync =
    healthSyncsBySession.get(session) ?? createHealthSync(session, platform, () => getDeviceTime().timeZone);
  healthSyncsBySession.set(session, healthSync);
  return healthSync;
}

/** Returns the one instance of the current session, so that passes never overlap. */
export function useHealthSync(): HealthSync {
  return getHealthSync(useSession(), usePorts().health);
}
