import { MAX_OPEN_AGE_MS, type AppOpen } from '@triada/domain/sync/protocol';
import { clamp } from 'es-toolkit/math';
import type { KeyValueStore, StoredValue } from '../db/key-value-store';

interface StoredOpen {
  instant: string;
  timeZone: string;
}

/** Only the latest open matters, so the device keeps one, outside the outbox. */
function getUnsentOpen(keyValues: KeyValueStore): StoredValue<StoredOpen> {
  return keyValues.getEntry('unsentOpen');
}

/** Records that the app came to the foreground. The next sync request carries it. */
export function recordOpen(keyValues: KeyValueStore, { instant, timeZone }: StoredOpen): Promise<void> {
  return getUnsentOpen(keyValues).set({ instant, timeZone });
}

/** Passes the unsent open, if any, to `send`. Clears it on success, unless a newer one has replaced it. */
export async function sendWithLastOpen<Result>(
  keyValues: KeyValueStore,
  send: (lastOpen?: AppOpen) => Promise<Result>,
): Promise<Result> {
  const unsentOpen = getUnsentOpen(keyValues);
  const open = unsentOpen.get();
  if (!open) return send();

  const ageMs = clamp(Date.now() - Date.parse(open.instant), 0, MAX_OPEN_AGE_MS);
  const result = await send({ ageMs, timeZone: open.timeZone });
  if (unsentOpen.get()?.instant === open.instant) await unsentOpen.clear();
  return result;
}
