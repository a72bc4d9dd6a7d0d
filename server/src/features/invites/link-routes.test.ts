import { rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { startDevServer } from '@triada/dev/server/dev-server';
import { startPlan } from '@triada/dev/store/plans';
import {
  dismissRemovalNoticeEndpoint,
  getInviteEndpoint,
  getOwnStatusEndpoint,
  leaveCoachEndpoint,
} from '@triada/domain/invites/endpoints';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { startRelationshipServer } from './testing/relationship-server';

const server = await startRelationshipServer({ environment: { LOG_LEVEL: 'silent' } });
const dataDirectory = server.context.config.DATA_DIRECTORY;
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
])('a link ended by %s, and revived by a restore, ends again at start', async (_cause, endLink) => {
  const clientId = client.account.id;
  const backupRow = await server.db
    .selectFrom('coach_links')
    .selectAll()
    .where('client_id', '=', clientId)
    .executeTakeFirst();
  await endLink();
  await server.db.deleteFrom('coach_links').where('client_id', '=', clientId).execute();
  await server.db.insertInto('coach_links').values(backupRow).execute();
  expect(await server.listClients(coach)).toHaveLength(1);

  const restartedServer = await startDevServer({ databaseUrl: server.databaseUrl, dataDirectory });
  await restartedServer.close();
  expect(await server.listClients(coach)).toEqual([]);
});

test('a move that cannot write the ledger keeps the old link', async () => {
  const ledgersPath = join(dataDirectory, 'ledgers');
  await rename(ledgersPath, `${ledgersPath}.saved`);
  await writeFile(ledgersPath, 'not a directory');
  onTestFinished(() => rm(ledgersPath).then(() => rename(`${ledgersPath}.saved`, ledgersPath)));

  await expect(server.redeemCode(client, (await server.createCoach()).inviteCode)).rejects.toThrow(
    'status=5',
  );
  expect(await server.listClients(coach)).toHaveLength(1);
});
