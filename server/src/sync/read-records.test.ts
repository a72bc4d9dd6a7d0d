import { startTestServer } from '@triada/dev/testing/test-server';
import { buildCreate } from '@triada/domain/sync/changes';
import { restoreEndpoint } from '@triada/domain/sync/protocol';
import { buildSoftDelete } from '@triada/domain/sync/soft-deletion';
import { buildProfile, buildWorkout } from '@triada/domain/testing/fixtures';
import { mapValues } from 'es-toolkit';
import { expect, test } from 'vitest';
import { listRecords } from './read-records';

const server = await startTestServer();

test.each([{ activityLevel: 99 }, { birthYear: 9e15, newerField: true }])(
  'a profile restored with %o never reaches a feature',
  async (overrides) => {
    const user = await server.createUser();
    const data = buildProfile(overrides);
    const records = [{ type: 'profile', id: 'profile', data, fieldTimes: mapValues(data, () => 1) }];
    await server.callEndpoint(restoreEndpoint, { user, input: { cursor: null, records } });
    await expect(listRecords(server.db, user.account.id, 'profile')).rejects.toMatchObject({
      code: 'not_allowed',
    });
  },
);

test('a soft-deleted record never reaches a feature', async () => {
  const user = await server.createUser();
  const workout = buildWorkout();
  await server.pushChanges(user, [
    buildCreate('workout', 'visible', workout),
    buildCreate('workout', 'hidden', workout),
    buildSoftDelete('workout', { ...workout, id: 'hidden' }),
  ]);
  expect(await listRecords(server.db, user.account.id, 'workout')).toMatchObject([{ id: 'visible' }]);
});
