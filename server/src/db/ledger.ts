import { mkdir, opendir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { z } from 'zod';
import type { Config } from '../config';
import type { Database, Transaction } from './database';
import { runAsSystem } from './transactions';

const REPLAY_BATCH_SIZE = 10_000;
const idSchema = z.uuid();

/**
 * A set of UUIDs kept outside PostgreSQL, for actions that a restore from backup must not undo.
 * Each id is an empty file, so that several processes can write to a shared volume without a lock.
 */
export interface Ledger {
  /** The directory's name under `DATA_DIRECTORY/ledgers`. */
  name: string;
  /** Repeats the action for `ids`, in a system transaction, when the server starts. Must be idempotent. */
  applyIds: (tx: Transaction, ids: string[], now: Date) => Promise<void>;
}

async function createLedgerDirectory(config: Config, ledger: Ledger): Promise<string> {
  const directory = join(config.DATA_DIRECTORY, 'ledgers', ledger.name);
  await mkdir(directory, { recursive: true });
  return directory;
}

/** Call it as the last step of the action's transaction, so that no committed action is missing. */
export async function appendToLedger(config: Config, ledger: Ledger, id: string): Promise<void> {
  const directory = await createLedgerDirectory(config, ledger);
  await writeFile(join(directory, idSchema.parse(id)), '', { flush: true });
}

async function* readIdBatches(directory: string): AsyncGenerator<string[]> {
  const ids: string[] = [];
  for await (const { name } of await opendir(directory, { bufferSize: 1024 })) {
    if (idSchema.safeParse(name).success) ids.push(name);
    if (ids.length === REPLAY_BATCH_SIZE) yield ids.splice(0);
  }
  if (ids.length > 0) yield ids;
}

export async function replayLedger(db: Database, config: Config, ledger: Ledger, now: Date): Promise<void> {
  for await (const ids of readIdBatches(await createLedgerDirectory(config, ledger))) {
    await runAsSystem(db, `replay-${ledger.name}`, (tx) => ledger.applyIds(tx, ids, now));
  }
}
