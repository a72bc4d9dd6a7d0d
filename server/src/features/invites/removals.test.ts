import {
  answerRejoinEndpoint,
  getInviteEndpoint,
  leaveCoachEndpoint,
  previewInviteEndpoint,
  replaceInviteEndpoint,
} from '@triada/domain/invites/endpoints';
import { beforeEach, describe, expect, test } from 'vitest';
import { backUpDatabase, restartServer, restoreDatabase } from '../../testing/backups';
import { startRelationshipServer } from './testing/relationship-server';

const server = await startRelationshipServer();
let coach;
let client;

beforeEach(async () => {
  coach = await server.createCoach();
  client = await server.createClient(coach, { name: 'Rosa' });
});

function redeemCoachCode() {
  return server.redeemCode(client, coach.inviteCode);
}

function answerRequest(isAllowed, user = coach) {
  const params = { userId: client.account.id };
  return server.callEndpoint(answerRejoinEndpoint, { user, params, input: { isAllowed } });
}

async function listRequests() {
  return (await server.callEndpoint(getInviteEndpoint, { user: coach })).rejoinRequests;
}

test('a client who left links again without asking', async () => {
  await server.callEndpoint(leaveCoachEndpoint, { user: client });
  expect(await redeemCoachCode()).toBe('linked');
});

test('a removal stays in force after a restore from backup', async () => {
  const backup = await backUpDatabase(server);
  await server.removeClient(coach, client);
  await restoreDatabase(server, backup);
  expect(await redeemCoachCode()).toBe('rejoin_requested');
});

describe('a removed client', () => {
  beforeEach(async () => {
    await server.removeClient(coach, client);
  });

  test('is told beforehand that the code only sends a request', async () => {
    const request = { user: client, input: { code: coach.inviteCode } };
    expect(await server.callEndpoint(previewInviteEndpoint, request)).toMatchObject({
      effect: 'request_rejoin',
    });
  });

  test('takes no seat with the same code', async () => {
    await redeemCoachCode();
    expect(await server.listClients(coach)).toEqual([]);
  });

  test('takes no seat with a newer code', async () => {
    const { code } = await server.callEndpoint(replaceInviteEndpoint, { user: coach });
    expect(await server.redeemCode(client, code)).toBe('rejoin_requested');
  });

  test('can link to another coach', async () => {
    expect(await server.redeemCode(client, (await server.createCoach()).inviteCode)).toBe('linked');
  });

  test('is named to the coach only after asking to rejoin', async () => {
    expect(await listRequests()).toEqual([]);
    await redeemCoachCode();
    expect(await listRequests()).toEqual([{ id: client.account.id, name: 'Rosa' }]);
  });
});

describe('a request to rejoin', () => {
  beforeEach(async () => {
    await server.removeClient(coach, client);
    await redeemCoachCode();
  });

  test.each([true, false])('leaves the list when answered with isAllowed=%s', async (isAllowed) => {
    await answerRequest(isAllowed);
    expect(await listRequests()).toEqual([]);
  });

  test('that is allowed makes the same code work, also after a restart', async () => {
    await answerRequest(true);
    await restartServer(server);
    expect(await redeemCoachCode()).toBe('linked');
  });

  test('that is declined keeps the client out', async () => {
    await answerRequest(false);
    expect(await redeemCoachCode()).toBe('rejoin_requested');
  });

  test('cannot be answered by another coach', async () => {
    await expect(answerRequest(true, await server.createCoach())).rejects.toThrow('not_allowed');
  });
});
