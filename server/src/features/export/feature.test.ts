import { randomUUID } from 'node:crypto';
import { mkdir, rm } from 'node:fs/promises';
import { sendStoreEvent } from '@triada/dev/store/plans';
import { readImageMetadata } from '@triada/dev/testing/images';
import { buildCaloriesItem } from '@triada/domain/meals/items';
import { buildCreate, buildDelete } from '@triada/domain/sync/changes';
import { RECORD_REGISTRY } from '@triada/domain/sync/record-registry';
import { buildLine, buildSale } from '@triada/domain/testing/business-fixtures';
import { buildCompleteDays, buildMealLog, buildProfile, buildWorkout } from '@triada/domain/testing/fixtures';
import ExcelJS from 'exceljs';
import { strFromU8, unzipSync } from 'fflate';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { addProgressPhoto, createPopulatedAccount } from '../deletion/testing/populate-account';
import { startRelationshipServer } from '../invites/testing/relationship-server';
import { extractText } from '../invites/testing/route-requests';
import { getPhotoPath } from '../photos/photo-files';
import { EXPORTED_TABLE_KEYS } from './read-account';

const server = await startRelationshipServer({ environment: { LOG_LEVEL: 'silent' } });

function requestExport(user, locale = 'en') {
  return fetch(`${server.url}/v1/users/${user.account.id}/export?locale=${locale}`, {
    headers: { authorization: `Bearer ${user.accessToken}` },
  });
}

async function downloadExport(user, locale?) {
  const bytes = new Uint8Array(await (await requestExport(user, locale)).arrayBuffer());
  const files = unzipSync(bytes);
  const workbook = await new ExcelJS.Workbook().xlsx.load(files['Triada.xlsx']);
  const readCell = (value) => value?.richText?.[0].text ?? value;
  return {
    bytes,
    files,
    readJson: (name) => JSON.parse(strFromU8(files[name])),
    readSheet: (name) =>
      workbook
        .getWorksheet(name)
        .getSheetValues()
        .slice(1)
        .map((row) => row.slice(1).map(readCell)),
  };
}

async function exportChanges(changes, locale?) {
  const user = await server.createUser();
  await server.pushChanges(user, changes);
  return downloadExport(user, locale);
}

describe('the workbook', () => {
  test('keeps quotes, commas and accents in a food name', async () => {
    const meal = buildMealLog({ items: [buildCaloriesItem(80, 'Piña, "dulce"')] });
    const { readSheet } = await exportChanges([buildCreate('mealLog', 'meal', meal)]);
    expect(readSheet('Meals')[1][2]).toBe('Piña, "dulce"');
  });

  test('keeps both lines of a journal entry', async () => {
    const entry = { date: '2027-03-09', programmeDay: 1, text: 'Hoy caminé temprano.\nMañana también.' };
    const { readSheet } = await exportChanges([buildCreate('journalEntry', 'entry', entry)]);
    expect(readSheet('Journal')[1][2]).toBe(entry.text);
  });

  test.each(['=1+1', '+52 55', '@SUM(A1)', '007', '<b>&amp;', '_x0041_', '\uFFFF🍍'])(
    'keeps the note %j as text',
    async (note) => {
      const entry = { date: '2027-03-09', kind: 'expense', amountCents: 116_050, currency: 'MXN', note };
      const { readSheet } = await exportChanges([buildCreate('moneyEntry', 'entry', entry)]);
      expect(readSheet('Money')[1]).toEqual([new Date('2027-03-09'), 'Expense', 'MXN', 1160.5, note]);
    },
  );

  test.each(['UTC', 'America/Tijuana', 'Asia/Tokyo'])(
    'dates a weight saved at 19:30 in Mexico City on its own day, with the server in %s',
    async (timeZone) => {
      vi.stubEnv('TZ', timeZone);
      onTestFinished(() => vi.unstubAllEnvs());
      const entry = { date: '2027-03-09', measuredAt: '2027-03-10T01:30:00Z', weightKg: 72.5 };
      const { readSheet } = await exportChanges([buildCreate('bodyEntry', 'entry', entry)]);
      expect(readSheet('Body')[1]).toEqual([new Date('2027-03-09T00:00:00Z'), 72.5]);
    },
  );

  test("uses the user's units", async () => {
    const sets = [{ reps: 8, loadKg: 135 * 0.45359237 }];
    const exercise = { exerciseId: 'press', name: { es: 'Press', en: 'Press' }, muscleGroup: 'chest', sets };
    const { readSheet } = await exportChanges([
      buildCreate('profile', 'profile', buildProfile({ units: 'us' })),
      buildCreate('workout', 'workout', buildWorkout({ activity: 'weights', exercises: [exercise] })),
    ]);
    expect(readSheet('Sets').map((row) => row.at(-1))).toEqual(['Load (lb)', 135]);
  });

  test('leaves out a soft-deleted import', async () => {
    const workout = buildWorkout({ source: 'healthKit' });
    const { readSheet } = await exportChanges([
      buildCreate('workout', 'a', { ...workout, softDeletedData: workout }),
    ]);
    expect(readSheet('Workouts').slice(1)).toEqual([]);
  });

  test('lists rows by date', async () => {
    const { readSheet } = await exportChanges([
      buildCreate('workout', 'a', buildWorkout({ date: '2027-03-10', activity: 'yoga' })),
      buildCreate('workout', 'b', buildWorkout({ date: '2027-03-09', activity: 'dance' })),
    ]);
    expect(readSheet('Workouts').map((row) => row[1])).toEqual(['Activity', 'Dance', 'Yoga']);
  });

  test('gives an expired ambassador her sales, in Spanish', async () => {
    const seller = await server.createCoach();
    const lines = [buildLine(), buildLine({ listPriceCents: 10_000, priceChargedCents: 10_400 })];
    await server.pushChanges(seller, [
      buildCreate('customer', 'ana', { name: 'Ana' }),
      buildCreate('sale', 'sale', buildSale({ lines, downPaymentCents: 50_000 })),
    ]);
    await sendStoreEvent(server, seller, 'expire');

    const date = new Date('2027-01-31');
    // prettier-ignore
    expect((await downloadExport(seller, 'es')).readSheet('Ventas')).toEqual([
      ['Fecha', 'Cliente', 'Producto', 'Cantidad', 'Moneda', 'Total', 'Impuesto', 'Costo', 'Ganancia', 'Pagado al vender'],
      [date, 'Ana', 'Vanilla shake', 1, 'MXN', 1160, 160, 650, 350, 500],
      [date, 'Ana', 'Vanilla shake', 1, 'MXN', 104, 14.34, 65, 24.66],
    ]);
  });
});

describe('the JSON', () => {
  test('has the records of every registered type', async () => {
    const user = await server.createUser();
    const types = Object.keys(RECORD_REGISTRY);
    const row = { user_id: user.account.id, id: 'id', field_times: {} };
    const rows = types.map((type, index) => ({
      ...row,
      type,
      version: index,
      data: { type, name: 'Ana', items: [], lines: [], units: 'metric' },
    }));
    await server.db.insertInto('records').values(rows).execute();

    const { readJson } = await downloadExport(user);
    for (const { type, data } of rows)
      expect(readJson(`records/${type}.json`)).toEqual([{ id: 'id', ...data }]);
  });

  test('has all of 400 complete days', async () => {
    const changes = buildCompleteDays('2027-01-01', 400);
    const { readJson } = await exportChanges(changes);
    expect(readJson('records/dayMarks.json')).toEqual(changes.map(({ id, fields }) => ({ id, ...fields })));
  });

  test('omits a deleted record', async () => {
    const user = await server.createUser();
    await server.pushChanges(
      user,
      ['a', 'b'].map((id) => buildCreate('workout', id, buildWorkout())),
    );
    await server.pushChanges(user, [buildDelete('workout', 'a')]);
    expect((await downloadExport(user)).readJson('records/workout.json')).toMatchObject([{ id: 'b' }]);
  });

  test('has the account and its community activity', async () => {
    const { user, post, uplinePost } = await createPopulatedAccount(server);
    const { readJson } = await downloadExport(user);
    expect(readJson('account/account.json')).toMatchObject({
      email: user.account.email,
      inviteCode: user.inviteCode,
      subscriptions: [{ plan: 'amb_basic' }],
    });
    expect(readJson('account/posts.json')).toMatchObject([{ id: post.postId, likeCount: 1 }]);
    expect(readJson('account/post_likes.json')).toMatchObject([{ postId: uplinePost.postId }]);
  });

  test('has every row of a table that spans several pages', async () => {
    const user = await server.createUser();
    const postIds = Array.from({ length: 1001 }, () => randomUUID());
    const posts = postIds.map((id) => ({
      id,
      author_id: user.account.id,
      text: 'Hola',
      created_at: new Date(),
    }));
    await server.db.insertInto('posts').values(posts).execute();
    expect((await downloadExport(user)).readJson('account/posts.json').map(({ id }) => id)).toEqual(postIds);
  });

  test('covers every table but those of sign-in, sync and deletion', async () => {
    const accountTables = ['users', 'purchases', 'invite_codes', 'moderation_log'];
    const exportedNames = [
      'records',
      'photo_references',
      ...accountTables,
      ...Object.keys(EXPORTED_TABLE_KEYS),
    ];
    const tables = await server.db.introspection.getTables();
    const omittedTables = tables.filter(({ name, isView }) => !isView && !exportedNames.includes(name));
    expect(omittedTables.map(({ name }) => name)).toEqual([
      'deleted_accounts',
      'email_codes',
      'rate_limits',
      'sessions',
      'sync_log',
    ]);
  });
});

describe('photos', () => {
  async function removePhotoFile(user) {
    const location = {
      userId: user.account.id,
      directory: 'progress',
      photoId: await addProgressPhoto(server, user),
    };
    const path = getPhotoPath(server.context.config, location, 'full');
    await rm(path);
    return path;
  }

  test('progress and post photos are included', async () => {
    const { user, progressPhotoId, post } = await createPopulatedAccount(server);
    const { files } = await downloadExport(user);
    for (const name of [`photos/progress/${progressPhotoId}.jpg`, `photos/posts/${post.photoId}.jpg`]) {
      expect(await readImageMetadata(files[name])).toMatchObject({ format: 'jpeg', width: 400 });
    }
  });

  test('a photo that has no file yet is skipped', async () => {
    const user = await server.createUser();
    await removePhotoFile(user);
    expect(Object.keys((await downloadExport(user)).files).filter((name) => name.endsWith('.jpg'))).toEqual(
      [],
    );
  });

  test('an unreadable photo fails the download', async () => {
    const user = await server.createUser();
    await mkdir(await removePhotoFile(user));
    await expect((await requestExport(user)).arrayBuffer()).rejects.toThrow('terminated');
  });
});

test('a failure before the first byte gets an error code and no internal detail', async () => {
  const user = await server.createUser();
  await sql`alter table moderation_log rename to renamed`.execute(server.db);
  onTestFinished(() => sql`alter table renamed rename to moderation_log`.execute(server.db));
  expect(await (await requestExport(user)).json()).toEqual({ code: 'internal' });
});

test("a coach's export holds nothing of her client", async () => {
  const coach = await server.createCoach();
  const { account } = await server.createClient(coach, { name: 'Linked Client' });
  const text = extractText((await downloadExport(coach)).bytes);
  const values = [coach.account.email, account.id, account.email, account.name];
  expect(values.filter((value) => text.includes(value))).toEqual([coach.account.email]);
});

test('the sixth export in 15 minutes is refused', async () => {
  const user = await server.createUser();
  for (let index = 0; index < 5; index++) await (await requestExport(user)).arrayBuffer();
  expect((await requestExport(user)).status).toBe(429);
});
