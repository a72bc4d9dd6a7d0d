import { listOutboxSaves } from './outbox';
import type { Session } from './session';

/** Sends every save, including the undoable ones and those that record rules derive from this sync's pull. */
export async function flushOutbox({ store, database, synchronize }: Session): Promise<void> {
  await store.releaseAllSaves();
  await synchronize();
  const remainingSaves = await listOutboxSaves(database, 'all');
  if (remainingSaves.some((save) => save.status === 'pending')) await synchronize();
}
