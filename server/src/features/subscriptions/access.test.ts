import { sendStoreEvent, startPlan } from '@triada/dev/store/plans';
import { startTestServer } from '@triada/dev/testing/test-server';
import { getAccess } from '@triada/domain/subscriptions/access';
import { buildCreate } from '@triada/domain/sync/changes';
import { buildWorkout } from '@triada/domain/testing/fixtures';
import { MS_PER_DAY } from '@triada/domain/time/calendar';
import { describe, expect, test } from 'vitest';
import { loadAccount } from '../../db/load-account';
import { requireCapability } from './access';
import { reconcilePurchases } from './reconcile-purchases';
import { refreshPurchase } from './refresh-purchase';
import { assignUpline, releaseClients } from './relationships';

const server = await startTestServer();
const runAsSystem = (callback) => server.context.runAsSystem('test', callback);

function getTimeAfterDays(dayCount) {
  return new Date(Date.now() + dayCount * MS_PER_DAY);
}

function readAccount(user, now = new Date()) {
  return server.runAsUser(user, (tx) => loadAccount(tx, user.account.id, now));
}

async function canPost(user, now) {
  return getAccess(await readAccount(user, now), now).capabilities.posting;
}

function readUserRow(user) {
  return server.db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', user.account.id)
    .executeTakeFirstOrThrow();
}

function updateUserRow(user, values) {
  return server.db.updateTable('users').set(values).where('id', '=', user.account.id).execute();
}

async function createSubscriber(plan) {
  const user = await server.createUser({ name: 'Lupita' });
  await startPlan(server, user, plan);
  return user;
}

async function createCoachAndClient() {
  const [coach, client] = [await createSubscriber('amb_basic'), await server.createUser()];
  const link = { client_id: client.account.id, ambassador_id: coach.account.id, created_at: new Date() };
  await server.db.insertInto('coach_links').values(link).execute();
  await updateUserRow(client, { role: 'client' });
  return { coach, client };
}

async function expectSevenMoreDays(client) {
  expect(await canPost(client, getTimeAfterDays(6.9))).toBe(true);
  expect(await canPost(client, getTimeAfterDays(7.1))).toBe(false);
}

test('the guard follows the database, whatever the age of the access token', async () => {
  const user = await createSubscriber('member_monthly');
  const checkPosting = () =>
    server.runAsUser(user, (tx) => requireCapability(tx, user.account.id, 'posting', new Date()));
  await expect(checkPosting()).resolves.toBeUndefined();

  await sendStoreEvent(server, user, 'refund');
  await expect(checkPosting()).rejects.toMatchObject({ status: 403, code: 'plan_required' });
});

test.each(['renew', 'expire'])(
  'every role writes and reads its own records after the event %s',
  async (event) => {
    const member = await createSubscriber('member_monthly');
    const { coach, client } = await createCoachAndClient();
    for (const buyer of [member, coach]) await sendStoreEvent(server, buyer, event);

    for (const user of [member, coach, client]) {
      const { records } = await server.pushChanges(user, [buildCreate('workout', 'a', buildWorkout())]);
      expect(records).toMatchObject([{ type: 'workout', id: 'a' }]);
    }
  },
);

test('an account reads the same until a fact changes', async () => {
  const { coach, client } = await createCoachAndClient();
  for (const user of [coach, client])
    expect(await readAccount(user, getTimeAfterDays(20))).toEqual(await readAccount(user));
});

test('the server ends a plan whose renewal never came', async () => {
  const { coach, client } = await createCoachAndClient();
  expect(await canPost(coach, getTimeAfterDays(38))).toBe(false);
  expect(await canPost(client, getTimeAfterDays(38))).toBe(false);
});

test("the pretend store's plans are renewed in a database that is months old", async () => {
  const user = await createSubscriber('member_monthly');
  server.advanceClock(100 * MS_PER_DAY);
  await reconcilePurchases(server.context);
  server.advanceClock(-100 * MS_PER_DAY);
  expect(await canPost(user, getTimeAfterDays(100))).toBe(true);
});

describe('coverage', () => {
  test('paid time lost: paid to 03-31 and canceled earlier, coach and client keep 03-31 and then grace', async () => {
    const { coach, client } = await createCoachAndClient();
    const purchase = server.pretendStore.findLatestPurchase(coach.account.id);
    server.pretendStore.savePurchase({
      ...purchase,
      periodEnd: '2027-03-31T23:59:00.000Z',
      isRenewing: false,
    });
    await refreshPurchase(server.context, server.pretendStore, purchase);

    for (const user of [coach, client]) {
      expect(await canPost(user, new Date('2027-03-05T12:00:00Z'))).toBe(true);
      expect(await canPost(user, new Date('2027-03-31T23:58:00Z'))).toBe(true);
      expect(await canPost(user, new Date('2027-04-07T23:58:00Z'))).toBe(true);
      expect(await canPost(user, new Date('2027-04-08T00:00:00Z'))).toBe(false);
    }
  });

  test("a client reads her coach's name and none of the purchases", async () => {
    const { client } = await createCoachAndClient();
    expect(await readAccount(client)).toMatchObject({
      coachName: 'Lupita',
      coverage: { endsAt: null },
      subscriptions: [],
    });
    expect(await server.runAsUser(client, (tx) => tx.selectFrom('purchases').selectAll().execute())).toEqual(
      [],
    );
  });

  test.each(['own_coach', 'coach_links', 'purchases'])(
    'an unrelated user reads no row of %s',
    async (table) => {
      await createCoachAndClient();
      const selectRows = (tx) => tx.selectFrom(table).selectAll().execute();
      expect(await server.runAsUser(await server.createUser(), selectRows)).toEqual([]);
    },
  );

  test("a refund ends the coach's access at once, and her client's after 7 days", async () => {
    const { coach, client } = await createCoachAndClient();
    await sendStoreEvent(server, coach, 'refund');
    expect(await canPost(coach, new Date())).toBe(false);
    await expectSevenMoreDays(client);
  });

  test('a client gets 7 days when her coach changes to the member plan', async () => {
    const { coach, client } = await createCoachAndClient();
    await startPlan(server, coach, 'member_monthly');
    await sendStoreEvent(server, coach, 'renew');
    await expectSevenMoreDays(client);
  });

  test("a client gets 7 days when her coach's account is deleted", async () => {
    const { coach, client } = await createCoachAndClient();
    await runAsSystem((tx) => releaseClients(tx, coach.account.id, new Date()));
    await server.db.deleteFrom('users').where('id', '=', coach.account.id).execute();

    expect(await readAccount(client)).toMatchObject({ role: 'member', coachName: null });
    await expectSevenMoreDays(client);
  });
});

describe('starting an ambassador plan', () => {
  test('makes the coach the upline and ends the link', async () => {
    const { coach, client } = await createCoachAndClient();
    await startPlan(server, client, 'amb_basic');
    expect(client.account).toMatchObject({ role: 'ambassador', coachName: null, coverage: null });
    expect((await readUserRow(client)).upline_id).toBe(coach.account.id);
  });

  test('makes the remembered referrer the upline of a member', async () => {
    const [referrer, user] = [await createSubscriber('amb_basic'), await server.createUser()];
    await updateUserRow(user, { referrer_id: referrer.account.id });
    await startPlan(server, user, 'amb_basic');
    expect((await readUserRow(user)).upline_id).toBe(referrer.account.id);
  });

  test('the member plan leaves a client linked', async () => {
    const { client } = await createCoachAndClient();
    await startPlan(server, client, 'member_monthly');
    expect(client.account).toMatchObject({ role: 'client', coachName: 'Lupita' });
  });
});

describe('assignUpline', () => {
  const tryAssignUpline = (user, upline) =>
    runAsSystem((tx) => assignUpline(tx, user.account.id, upline.account.id));

  test('refuses a self-link', async () => {
    const user = await server.createUser();
    expect(await tryAssignUpline(user, user)).toBe(false);
  });

  test('refuses the one of three concurrent assignments that would close a cycle', async () => {
    const users = await Promise.all([1, 2, 3].map(() => server.createUser()));
    const results = await Promise.all(users.map((user, index) => tryAssignUpline(user, users.at(index - 1))));
    expect(results.toSorted()).toEqual([false, true, true]);
  });
});
