import { sendStoreEvent, startPlan } from '@triada/dev/store/plans';
import { signOutEndpoint } from '@triada/domain/accounts/endpoints';
import {
  getInviteEndpoint,
  lookUpInviteEndpoint,
  previewInviteEndpoint,
  replaceInviteEndpoint,
} from '@triada/domain/invites/endpoints';
import { PLAN_SEAT_COUNTS } from '@triada/domain/subscriptions/plans';
import { getTeamEndpoint } from '@triada/domain/team/endpoints';
import { MS_PER_DAY } from '@triada/domain/time/calendar';
import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { backUpDatabase, restoreDatabase } from '../../testing/backups';
import { grantModeratorRole } from '../accounts/grant-moderator';
import { refreshPurchase } from '../subscriptions/refresh-purchase';
import { startRelationshipServer } from './testing/relationship-server';

const server = await startRelationshipServer();
const SEAT_COUNT = PLAN_SEAT_COUNTS.amb_basic;

function lookUpCode(code) {
  return server.callEndpoint(lookUpInviteEndpoint, { input: { code } });
}

async function createFullCoach() {
  const coach = await server.createCoach();
  await server.fillSeats(coach, SEAT_COUNT);
  return coach;
}

async function listTeamIds(user) {
  const { members } = await server.callEndpoint(getTeamEndpoint, { user });
  return members.map((member) => member.id);
}

describe('codes', () => {
  test('an ambassador keeps the same code and link', async () => {
    const user = await server.createCoach();
    expect(await server.callEndpoint(getInviteEndpoint, { user })).toMatchObject({
      code: user.inviteCode,
      url: `https://triada.example/invite/${user.inviteCode}`,
    });
  });

  test('a member gets no code', async () => {
    const user = await server.createUser();
    await expect(server.callEndpoint(getInviteEndpoint, { user })).rejects.toThrow('plan_required');
  });

  test('a revoked session cannot replace the code', async () => {
    const user = await server.createCoach();
    await server.callEndpoint(signOutEndpoint, { input: { refreshToken: user.refreshToken } });
    await expect(server.callEndpoint(replaceInviteEndpoint, { user })).rejects.toThrow('unauthorized');
  });

  test('only the new code works after a replacement', async () => {
    const user = await server.createCoach({ name: 'Lupita' });
    const { code } = await server.callEndpoint(replaceInviteEndpoint, { user });
    await expect(lookUpCode(user.inviteCode)).rejects.toThrow('invalid_invite');
    expect(await lookUpCode(code.toLowerCase())).toEqual({ coachName: 'Lupita' });
  });

  test("a code works during its owner's grace and not after", async () => {
    const coach = await server.createCoach({ name: 'Lupita' });
    await sendStoreEvent(server, coach, 'endPeriod');
    expect(await lookUpCode(coach.inviteCode)).toEqual({ coachName: 'Lupita' });
    await sendStoreEvent(server, coach, 'expire');
    await expect(server.createClient(coach)).rejects.toThrow('invalid_invite');
  });

  test('a replaced code stays invalid after a restore from backup', async () => {
    const user = await server.createCoach();
    const backup = await backUpDatabase(server);
    await server.callEndpoint(replaceInviteEndpoint, { user });
    await restoreDatabase(server, backup);
    await expect(lookUpCode(user.inviteCode)).rejects.toThrow('invalid_invite');
  });

  test.each([
    ['expire', 'a new purchase', (coach) => startPlan(server, coach, 'amb_basic')],
    ['expire', 'a recovered payment', (coach) => sendStoreEvent(server, coach, 'renew')],
    ['refund', 'a new purchase', (coach) => startPlan(server, coach, 'amb_basic')],
  ])('after the event %s, %s does not revive the code', async (event, _name, resumePlan) => {
    const coach = await server.createCoach();
    await sendStoreEvent(server, coach, event);
    await resumePlan(coach);
    await expect(lookUpCode(coach.inviteCode)).rejects.toThrow('invalid_invite');
  });

  test('an ambassador who resubscribes gets a code that works', async () => {
    const user = await server.createCoach({ name: 'Lupita' });
    await sendStoreEvent(server, user, 'expire');
    await startPlan(server, user, 'amb_basic');
    const { code } = await server.callEndpoint(getInviteEndpoint, { user });
    expect(await lookUpCode(code)).toEqual({ coachName: 'Lupita' });
  });

  test('a code survives a resubscription within the grace period', async () => {
    const coach = await server.createCoach({ name: 'Lupita' });
    await sendStoreEvent(server, coach, 'endPeriod');
    await startPlan(server, coach, 'amb_basic');
    expect(await lookUpCode(coach.inviteCode)).toEqual({ coachName: 'Lupita' });
  });

  test('a code survives a plan change', async () => {
    const coach = await server.createCoach({ name: 'Lupita' });
    await startPlan(server, coach, 'amb_elite');
    expect(await lookUpCode(coach.inviteCode)).toEqual({ coachName: 'Lupita' });
  });

  test('a code survives a timely renewal that is recorded after the grace period', async () => {
    const coach = await server.createCoach({ name: 'Lupita' });
    server.advanceClock(30 * MS_PER_DAY);
    const { id } = server.pretendStore.applyEvent(coach.account.id, 'renew');
    server.advanceClock(10 * MS_PER_DAY);
    await refreshPurchase(server.context, server.pretendStore, { id });
    expect(await lookUpCode(coach.inviteCode)).toEqual({ coachName: 'Lupita' });
  });

  test('a user who keeps entering wrong codes is rate-limited', async () => {
    const user = await server.createUser();
    await Promise.allSettled(range(30).map(() => server.redeemCode(user, 'ABCD2345')));
    await expect(server.redeemCode(user, 'ABCD2345')).rejects.toThrow('rate_limited');
  });
});

describe('linking', () => {
  test('a valid code makes a covered client', async () => {
    const client = await server.createClient(await server.createCoach({ name: 'Lupita' }));
    expect(client.account).toMatchObject({ role: 'client', coachName: 'Lupita', coverage: { endsAt: null } });
  });

  test('redeeming again takes no second seat, also when the coach is full', async () => {
    const coach = await server.createCoach();
    const client = await server.createClient(coach);
    await server.fillSeats(coach, SEAT_COUNT - 1);
    expect(await server.redeemCode(client, coach.inviteCode)).toBe('linked');
    expect(await server.listClients(coach)).toHaveLength(SEAT_COUNT);
  });

  test("previewing another coach's code moves nobody", async () => {
    const user = await server.createClient(await server.createCoach({ name: 'Old' }));
    const input = { code: (await server.createCoach({ name: 'New' })).inviteCode };
    expect(await server.callEndpoint(previewInviteEndpoint, { user, input })).toEqual({
      coachName: 'New',
      effect: 'move',
    });
    expect(await server.syncAccount(user)).toMatchObject({ coachName: 'Old' });
  });

  test('a move takes the status from the old coach to the new one', async () => {
    const [oldCoach, newCoach] = [await server.createCoach(), await server.createCoach()];
    await server.redeemCode(await server.createClient(oldCoach), newCoach.inviteCode);
    expect(await server.listClients(oldCoach)).toEqual([]);
    expect(await server.listClients(newCoach)).toHaveLength(1);
  });

  test('a moderator cannot link', async () => {
    const moderator = await server.createUser();
    await grantModeratorRole(server.db, moderator.account.email);
    const { inviteCode } = await server.createCoach();
    await expect(server.redeemCode(moderator, inviteCode)).rejects.toThrow('not_allowed');
  });
});

describe('seats', () => {
  test('with no seat left, both the user and the coach are told', async () => {
    const coach = await createFullCoach();
    expect(await server.redeemCode(await server.createUser(), coach.inviteCode)).toBe('no_seat');
    expect(await server.callEndpoint(getInviteEndpoint, { user: coach })).toMatchObject({
      usedSeatCount: SEAT_COUNT,
      waitingCount: 1,
    });
  });

  test('a move that finds no seat keeps the old link', async () => {
    const client = await server.createClient(await server.createCoach({ name: 'Old' }));
    await server.redeemCode(client, (await createFullCoach()).inviteCode);
    expect(client.account).toMatchObject({ role: 'client', coachName: 'Old' });
  });

  test('concurrent requests for the last seat link one user', async () => {
    const coach = await server.createCoach();
    await server.fillSeats(coach, SEAT_COUNT - 1);
    const users = await Promise.all(range(6).map(() => server.createUser()));
    const outcomes = await Promise.all(users.map((user) => server.redeemCode(user, coach.inviteCode)));
    expect(outcomes.filter((outcome) => outcome === 'linked')).toHaveLength(1);
  });

  test('a coach with more clients than seats keeps them all and gets no new one', async () => {
    const coach = await server.createCoach();
    await server.fillSeats(coach, SEAT_COUNT + 10);
    expect(await server.redeemCode(await server.createUser(), coach.inviteCode)).toBe('no_seat');
    expect(await server.listClients(coach)).toHaveLength(SEAT_COUNT + 10);
  });
});

describe('uplines', () => {
  test('a code that found no seat still sets the upline later', async () => {
    const coach = await createFullCoach();
    const user = await server.createUser();
    await server.redeemCode(user, coach.inviteCode);
    await startPlan(server, user, 'amb_basic');
    expect(await listTeamIds(coach)).toEqual([user.account.id]);
  });

  test("an ambassador's code entry sets the upline and takes no seat", async () => {
    const [upline, ambassador] = [await createFullCoach(), await server.createCoach()];
    expect(await server.redeemCode(ambassador, upline.inviteCode)).toBe('upline_set');
    expect(ambassador.account).toMatchObject({ role: 'ambassador', coachName: null });
    expect(await listTeamIds(upline)).toEqual([ambassador.account.id]);
  });

  test('an upline cannot be changed', async () => {
    const [ambassador, firstUpline, secondUpline] = await Promise.all(
      range(3).map(() => server.createCoach()),
    );
    await server.redeemCode(ambassador, firstUpline.inviteCode);
    await expect(server.redeemCode(ambassador, secondUpline.inviteCode)).rejects.toThrow('has_upline');
  });

  test('an ambassador cannot redeem her own code', async () => {
    const ambassador = await server.createCoach();
    await expect(server.redeemCode(ambassador, ambassador.inviteCode)).rejects.toThrow('own_code');
  });

  test('an ambassador cannot join her own downline', async () => {
    const [root, child, grandchild] = await Promise.all(range(3).map(() => server.createCoach()));
    await server.redeemCode(child, root.inviteCode);
    await server.redeemCode(grandchild, child.inviteCode);
    await expect(server.redeemCode(root, grandchild.inviteCode)).rejects.toThrow('upline_cycle');
  });
});
