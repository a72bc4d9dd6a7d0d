import { mkdir, opendir, readdir, rm, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { addDays, getLocalDate } from '@triada/domain/time/calendar';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Config } from '../config';
import type { Database, Transaction } from './database';
import { runAsSystem } from './transactions';

const REPLAY_BATCH_SIZE = 10_000;

/** The privacy notice promises that no backup is kept for longer. */
const BACKUP_RETENTION_DAYS = 30;

const UUID_PATTERN = /[\da-f-]{36}/gi;
const directoryNameSchema = z.iso.date();

/**
 * A set of entries kept outside PostgreSQL, for actions that a restore from backup must not undo.
 * Each entry is the name of an empty file, so that several processes can append to a shared volume without a lock.
 */
export interface Ledger {
  /** The directory's name under `DATA_DIRECTORY/ledgers`. */
  name: string;
  /** An entry holds only random ids and enum values, joined by underscores. */
  entrySchema: z.ZodType<string>;
  /** If false, each UTC date has a subdirectory, which the sweep deletes once every backup is newer. */
  isPermanent: boolean;
  /** Repeats the action for `entries`, in a system transaction, when the server starts. Must be idempotent. */
  applyEntries: (tx: Transaction, entries: string[], now: Date) => Promise<void>;
}

function getLedgerPath(config: Config, ledger: Ledger): string {
  return join(config.DATA_DIRECTORY, 'ledgers', ledger.name);
}

/** A request may spell a UUID in either letter case. */
function getFileName(ledger: Ledger, entry: string): string {
  return ledger.entrySchema.parse(entry).replace(UUID_PATTERN, (id) => id.toLowerCase());
}

async function listEntryDirectories(config: Config, ledger: Ledger): Promise<string[]> {
  const ledgerPath = getLedgerPath(config, ledger);
  await mkdir(ledgerPath, { recursive: true });
  if (ledger.isPermanent) return [ledgerPath];

  const dates = (await readdir(ledgerPath)).filter((name) => directoryNameSchema.safeParse(name).success);
  return dates.map((date) => join(ledgerPath, date));
}

/** Call it as the last step of the action's transaction, so that no committed action is missing. */
export async function appendToLedger(
  config: Config,
  ledger: Ledger,
  entry: string,
  now: Date,
): Promise<void> {
  const ledgerPath = getLedgerPath(config, ledger);
  const directory = ledger.isPermanent ? ledgerPath : join(ledgerPath, getLocalDate(now, 'UTC'));
  await mkdir(directory, { recursive: true });
  await writeFile(join(directory, getFileName(ledger, entry)), '', { flush: true });
}

/**
 * Call it in the transaction that reverses an action, before that writes any row. It waits for a replay in another
 * process, which may have read `entries` and would otherwise apply them after the reversal.
 */
export async function removeFromLedger(
  tx: Transaction,
  config: Config,
  ledger: Ledger,
  entries: string[],
): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext(${ledger.name}))`.execute(tx);
  for (const directory of await listEntryDirectories(config, ledger)) {
    await Promise.all(
      entries.map((entry) => rm(join(directory, getFileName(ledger, entry)), { force: true })),
    );
  }
}

async function* readEntryBatches(ledger: Ledger, directory: string): AsyncGenerator<string[]> {
  const entries: string[] = [];
  for await (const { name } of await opendir(directory, { bufferSize: 1024 })) {
    if (ledger.entrySchema.safeParse(name).success) entries.push(name);
    if (entries.length === REPLAY_BATCH_SIZE) yield entries.splice(0);
  }
  if (entries.length > 0) yield entries;
}

export async function replayLedger(db: Database, config: Config, ledger: Ledger, now: Date): Promise<void> {
  for (const directory of await listEntryDirectories(config, ledger)) {
    await runAsSystem(db, `replay-${ledger.name}`, async (tx) => {
      await sql`select pg_advisory_xact_lock_shared(hashtext(${ledger.name}))`.execute(tx);
      // Another process's sweep may have deleted the directory since it was listed.
      await mkdir(directory, { recursive: true });
      for await (const entries of readEntryBatches(ledger, directory)) {
        await ledger.applyEntries(tx, entries, now);
      }
    });
  }
}

/** Deletes the entries that are older than every backup. */
export async function sweepLedger(config: Config, ledger: Ledger, now: Date): Promise<void> {
  if (ledger.isPermanent) return;

  const oldestBackupDate = addDays(getLocalDate(now, 'UTC'), -BACKUP_RETENTION_DAYS);
  for (const directory of await listEntryDirectories(config, ledger)) {
    if (basename(directory) < oldestBackupDate) await rm(directory, { recursive: true, force: true });
  }
}
