import { sendStoreEvent, startPlan } from '@triada/dev/store/plans';
import { getTeamEndpoint } from '@triada/domain/team/endpoints';
import { getLocalDate, getMonthRange } from '@triada/domain/time/calendar';
import { beforeEach, expect, test } from 'vitest';
import { startRelationshipServer } from '../invites/testing/relationship-server';

const server = await startRelationshipServer();
let root;
let child;
let grandchild;

function getTeam(user) {
  return server.callEndpoint(getTeamEndpoint, { user });
}

beforeEach(async () => {
  [root, child, grandchild] = await Promise.all(
    ['Root', 'Child', 'Grandchild'].map((name) => server.createCoach({ name })),
  );
  await server.redeemCode(grandchild, child.inviteCode);
  await server.redeemCode(child, root.inviteCode);
});

test('an upline sees every level below her, with names and counts only', async () => {
  await server.fillSeats(grandchild, 2);
  expect((await getTeam(root)).members).toEqual([
    { id: grandchild.account.id, uplineId: child.account.id, name: 'Grandchild', activeClientCount: 2 },
    { id: child.account.id, uplineId: root.account.id, name: 'Child', activeClientCount: 0 },
  ]);
});

test('an ambassador sees nobody above her', async () => {
  expect(await getTeam(grandchild)).toEqual({ members: [], monthlyJoins: [] });
});

test('a client is active 7 days after her last open, and not after 8', async () => {
  await server.fillSeats(grandchild, 1, 7);
  await server.fillSeats(grandchild, 2, 8);
  expect((await getTeam(child)).members).toMatchObject([{ activeClientCount: 1 }]);
});

test("a client who starts an ambassador plan moves from her coach's clients to her team", async () => {
  await startPlan(server, await server.createClient(grandchild, { name: 'Ana' }), 'amb_basic');
  expect(await server.listClients(grandchild)).toEqual([]);
  expect((await getTeam(grandchild)).members).toMatchObject([{ name: 'Ana' }]);
});

test('an older branch counts as growth in the month in which it joined', async () => {
  const earlierDate = new Date('2020-01-15');
  await server.db
    .updateTable('users')
    .set({ ambassador_since: earlierDate, upline_since: earlierDate })
    .where('id', '=', grandchild.account.id)
    .execute();

  const currentMonth = getMonthRange(getLocalDate(new Date(), 'UTC')).from;
  expect((await getTeam(child)).monthlyJoins).toEqual([{ month: '2020-01-01', joinedCount: 1 }]);
  expect((await getTeam(root)).monthlyJoins).toEqual([{ month: currentMonth, joinedCount: 2 }]);
});

test('an expired ambassador still reads her team', async () => {
  await sendStoreEvent(server, root, 'expire');
  expect((await getTeam(root)).members).toHaveLength(2);
});

test('a member has no team', async () => {
  await expect(getTeam(await server.createUser())).rejects.toThrow('plan_required');
});
