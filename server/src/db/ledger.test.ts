import { randomUUID } from 'node:crypto';
import { startTestServer } from '@triada/dev/testing/test-server';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { countLockWaiters } from '../testing/lock-waiters';
import { appendToLedger, removeFromLedger, replayLedger, sweepLedger } from './ledger';

const ENTRY = 'aaaaaaaa-0000-4000-8000-000000000000';
const APPENDED_AT = new Date('2027-03-01T23:59:00Z');

const server = await startTestServer();
const { config, runAsSystem } = server.context;

async function createLedgerWithEntry({ isPermanent = false } = {}) {
  const ledger = { name: randomUUID(), entrySchema: z.uuid(), isPermanent };
  await appendToLedger(config, ledger, ENTRY, APPENDED_AT);
  return ledger;
}

function replayWith(ledger, applyEntries) {
  return replayLedger(server.db, config, { ...ledger, applyEntries }, APPENDED_AT);
}

async function listReplayedEntries(ledger) {
  const replayedEntries = [];
  await replayWith(ledger, async (_tx, entries) => replayedEntries.push(...entries));
  return replayedEntries;
}

function removeEntry(ledger, entry) {
  return runAsSystem('test', (tx) => removeFromLedger(tx, config, ledger, [entry]));
}

test('the sweep keeps an entry for 30 days', async () => {
  const ledger = await createLedgerWithEntry();
  await sweepLedger(config, ledger, new Date('2027-03-31T23:59:00Z'));
  expect(await listReplayedEntries(ledger)).toEqual([ENTRY]);
});

test('the sweep deletes an entry on the next day', async () => {
  const ledger = await createLedgerWithEntry();
  await sweepLedger(config, ledger, new Date('2027-04-01T00:00:00Z'));
  expect(await listReplayedEntries(ledger)).toEqual([]);
});

test("the sweep keeps a permanent ledger's entries", async () => {
  const ledger = await createLedgerWithEntry({ isPermanent: true });
  await sweepLedger(config, ledger, new Date('2037-01-01T00:00:00Z'));
  expect(await listReplayedEntries(ledger)).toEqual([ENTRY]);
});

test('a removal deletes an entry that was appended on several dates', async () => {
  const ledger = await createLedgerWithEntry();
  await appendToLedger(config, ledger, ENTRY, new Date('2027-03-05T12:00:00Z'));
  await removeEntry(ledger, ENTRY);
  expect(await listReplayedEntries(ledger)).toEqual([]);
});

test('a removal ignores letter case', async () => {
  const ledger = await createLedgerWithEntry();
  await removeEntry(ledger, ENTRY.toUpperCase());
  expect(await listReplayedEntries(ledger)).toEqual([]);
});

test('a removal waits for a replay that has read the entry', async () => {
  const ledger = await createLedgerWithEntry();
  let removal;
  await replayWith(ledger, async () => {
    removal = removeEntry(ledger, ENTRY);
    await expect.poll(() => countLockWaiters(server.db), { timeout: 10_000 }).toBe(1);
  });
  await expect(removal).resolves.toBeUndefined();
});
