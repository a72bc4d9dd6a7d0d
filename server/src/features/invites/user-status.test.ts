import { buildMark } from '@triada/domain/habits/marks';
import { buildCompleteDays } from '@triada/domain/testing/fixtures';
import { addDays, getInstant, getLocalDate, MS_PER_DAY } from '@triada/domain/time/calendar';
import { beforeEach, describe, expect, test } from 'vitest';
import { startRelationshipServer } from './testing/relationship-server';
import { recordOpen } from './user-status';

const server = await startRelationshipServer();
const coach = await server.createCoach();
const today = getLocalDate(new Date(), 'UTC');
let client;

async function getStatus() {
  return (await server.listClients(coach)).find(({ id }) => id === client.account.id);
}

function sendOpen(daysAgo, timeZone = 'UTC') {
  return server.syncAccount(client, { ageMs: daysAgo * MS_PER_DAY, timeZone });
}

beforeEach(async () => {
  client = await server.createClient(coach);
});

describe('opens', () => {
  test.each([
    [2, 5],
    [5, 2],
  ])('opens from %i and then %i days ago give the latest', async (firstDaysAgo, secondDaysAgo) => {
    await sendOpen(firstDaysAgo);
    await sendOpen(secondDaysAgo);
    expect(await getStatus()).toMatchObject({ openedToday: false, daysSinceLastOpen: 2 });
  });

  test.each(['Pacific/Kiritimati', 'America/Tijuana'])(
    'the day turns at midnight in %s',
    async (timeZone) => {
      const midnight = getInstant({ date: getLocalDate(new Date(), timeZone), time: '00:00' }, timeZone);
      await server.syncAccount(client, { ageMs: Date.now() - midnight + 60_000, timeZone });
      expect(await getStatus()).toMatchObject({ openedToday: false, daysSinceLastOpen: 1 });
      await server.syncAccount(client, { ageMs: Date.now() - midnight, timeZone });
      expect(await getStatus()).toMatchObject({ openedToday: true, daysSinceLastOpen: 0 });
    },
  );

  test('a zone that Node does not know fails no sync', async () => {
    await sendOpen(3, 'Mars/Olympus');
    expect(await getStatus()).toMatchObject({ daysSinceLastOpen: 3 });
  });

  test("a zone that PostgreSQL does not know leaves the coach's list working", async () => {
    const open = { ageMs: 3 * MS_PER_DAY, timeZone: 'Mars/Olympus' };
    await server.runAsUser(client, (tx, actor) => recordOpen({ tx, actor, now: new Date() }, open));
    expect(await getStatus()).toMatchObject({ daysSinceLastOpen: 3 });
  });

  test('the list starts with the longest inactive', async () => {
    await sendOpen(30);
    expect((await server.listClients(coach))[0].id).toBe(client.account.id);
  });
});

describe('streak', () => {
  test.each([
    [0, 4],
    [-1, 4],
    [-2, 0],
  ])('four complete days that end on day %i show as %i', async (dayOffset, streak) => {
    await server.pushChanges(client, buildCompleteDays(addDays(today, dayOffset), 4));
    expect(await getStatus()).toMatchObject({ streak });
  });

  test('a day that syncs late joins the days around it', async () => {
    await server.pushChanges(client, buildCompleteDays(addDays(today, -3), 4));
    await server.pushChanges(client, buildCompleteDays(addDays(today, -1), 1));
    await server.pushChanges(client, buildCompleteDays(addDays(today, -2), 1));
    expect(await getStatus()).toMatchObject({ streak: 6 });
  });

  test('a day counts once its third mark arrives', async () => {
    const markTime = { date: today, instant: new Date().toISOString() };
    await server.pushChanges(client, [buildMark('physical', markTime), buildMark('mental', markTime)]);
    await server.pushChanges(client, buildCompleteDays(addDays(today, -1), 1));
    expect(await getStatus()).toMatchObject({ streak: 1 });
    await server.pushChanges(client, [buildMark('financial', markTime)]);
    expect(await getStatus()).toMatchObject({ streak: 2 });
  });

  test('a date from a wrong clock counts at the first open once it is near', async () => {
    await server.pushChanges(client, buildCompleteDays(addDays(today, 4), 5));
    const now = new Date(Date.now() + 2 * MS_PER_DAY);
    await server.runAsUser(client, (tx, actor) =>
      recordOpen({ tx, actor, now }, { ageMs: 0, timeZone: 'UTC' }),
    );
    expect(await getStatus()).toMatchObject({ streak: 5 });
  });

  test('a date from a wrong clock is ignored', async () => {
    await server.pushChanges(client, [
      ...buildCompleteDays(today, 3),
      ...buildCompleteDays(addDays(today, 30), 1),
    ]);
    expect(await getStatus()).toMatchObject({ streak: 3 });
  });
});
