import { startPlan } from '@triada/dev/store/plans';
import {
  dismissRemovalNoticeEndpoint,
  getInviteEndpoint,
  getOwnStatusEndpoint,
  leaveCoachEndpoint,
} from '@triada/domain/invites/endpoints';
import { beforeEach, expect, test } from 'vitest';
import { backUpDatabase, breakLedgerDirectory, restoreDatabase } from '../../testing/backups';
import { startRelationshipServer } from './testing/relationship-server';

const server = await startRelationshipServer({ environment: { LOG_LEVEL: 'silent' } });
let coach;
let client;

beforeEach(async () => {
  coach = await server.createCoach();
  client = await server.createClient(coach);
});

test("a client's own row is the one that her coach sees", async () => {
  const { status } = await server.callEndpoint(getOwnStatusEndpoint, { user: client });
  expect(await server.listClients(coach)).toEqual([status]);
});

test('a client who leaves is a member with no coverage and no notice', async () => {
  await server.callEndpoint(leaveCoachEndpoint, { user: client });
  expect(await server.syncAccount(client)).toMatchObject({
    role: 'member',
    coachName: null,
    coverage: null,
    hasRemovalNotice: false,
  });
});

test('a removal frees the seat', async () => {
  await server.removeClient(coach, client);
  expect(await server.callEndpoint(getInviteEndpoint, { user: coach })).toMatchObject({ usedSeatCount: 0 });
});

test('a removed client has a notice until she dismisses it', async () => {
  await server.removeClient(coach, client);
  expect(await server.syncAccount(client)).toMatchObject({ role: 'member', hasRemovalNotice: true });
  await server.callEndpoint(dismissRemovalNoticeEndpoint, { user: client });
  expect(await server.syncAccount(client)).toMatchObject({ hasRemovalNotice: false });
});

test("an ambassador cannot remove another coach's client", async () => {
  await expect(server.removeClient(await server.createCoach(), client)).rejects.toThrow('not_allowed');
});

test("a former coach's removal leaves the new link alone", async () => {
  const newCoach = await server.createCoach();
  await server.redeemCode(client, newCoach.inviteCode);
  await server.removeClient(coach, client);
  expect(await server.listClients(newCoach)).toHaveLength(1);
});

test.each([
  ['leaving', () => server.callEndpoint(leaveCoachEndpoint, { user: client })],
  ['a removal', () => server.removeClient(coach, client)],
  ['a move', async () => server.redeemCode(client, (await server.createCoach()).inviteCode)],
  ['an ambassador plan', () => startPlan(server, client, 'amb_basic')],
])('a link ended by %s stays ended after a restore from backup', async (_cause, endLink) => {
  const backup = await backUpDatabase(server);
  await endLink();
  await restoreDatabase(server, backup);
  expect(await server.listClients(coach)).toEqual([]);
});

test('a move that cannot write the ledger keeps the old link', async () => {
  await breakLedgerDirectory(server);
  await expect(server.redeemCode(client, (await server.createCoach()).inviteCode)).rejects.toThrow(
    'status=5',
  );
  expect(await server.listClients(coach)).toHaveLength(1);
});
