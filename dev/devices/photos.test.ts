import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { listRefusedPhotoRecords } from '@triada/app/features/photos/photo-index';
import { PhotoStore } from '@triada/app/features/photos/photo-store';
import { countOutboxSaves } from '@triada/app/sync/outbox';
import { buildPhotoRemoval } from '@triada/domain/photos/photo-removal';
import { buildCreate, buildDelete, buildPatch } from '@triada/domain/sync/changes';
import { deleteUserPhotos, getPhotoPath } from '@triada/server/features/photos/photo-files';
import { beforeEach, expect, test } from 'vitest';
import { createImage } from '../testing/images';
import { startTestServer } from '../testing/test-server';
import { openHeadlessDevice } from './headless-device';
import { createMemoryDatabases } from './memory-databases';
import { createMemoryPhotoFiles, encodeDataUri } from './memory-photo-files';

const server = await startTestServer();
const JPEG = await createImage().jpeg().toBuffer();

let user;
beforeEach(async () => {
  user = await server.createUser();
});

async function openDevice(databases = createMemoryDatabases(), photoFiles = createMemoryPhotoFiles()) {
  const network = { isOnline: true };
  const fetchIfOnline = (url, init) =>
    network.isOnline ? fetch(url, init) : Promise.reject(new Error('offline'));
  const session = await openHeadlessDevice(server.url, user, { databases, fetch: fetchIfOnline });
  const photos = new PhotoStore(session, {
    photoFiles,
    apiConnection: { apiUrl: server.url, fetch: fetchIfOnline },
  });

  async function pickPhoto(jpeg = JPEG) {
    const photoId = randomUUID();
    await photos.addPhoto(photoId, { full: encodeDataUri(jpeg), thumbnail: encodeDataUri(jpeg) });
    return photoId;
  }

  return {
    ...session,
    network,
    photos,
    pickPhoto,
    /** Saves a body entry with a new photo. The two share the returned id. */
    async savePhotoEntry(jpeg = JPEG) {
      const photoId = await pickPhoto(jpeg);
      const entry = { date: '2027-03-09', measuredAt: '2027-03-09T15:00:00Z', photoId };
      await session.store.saveChanges([buildCreate('bodyEntry', photoId, entry)]);
      return photoId;
    },
    synchronizeRecords: session.synchronize,
    async synchronize() {
      await session.synchronize();
      await photos.synchronizePhotos();
    },
    countUnsentWork: async () => (await countOutboxSaves(session.database)).unsentCount,
    restart: () => session.close().then(() => openDevice(databases, photoFiles)),
  };
}

function isOnServer(photoId) {
  return existsSync(
    getPhotoPath(server.context.config, { userId: user.account.id, directory: 'progress', photoId }, 'full'),
  );
}

test('the upload queue survives a restart', async () => {
  const device = await openDevice();
  const photoId = await device.savePhotoEntry();
  const restartedDevice = await device.restart();
  await restartedDevice.photos.deletePhotos('abandoned');
  await restartedDevice.synchronize();
  expect(isOnServer(photoId)).toBe(true);
});

test('a second device shows a thumbnail offline after one sync', async () => {
  const [deviceA, deviceB] = [await openDevice(), await openDevice()];
  const photoId = await deviceA.savePhotoEntry();
  await deviceA.synchronize();
  await deviceB.synchronize();
  deviceB.network.isOnline = false;
  expect(await deviceB.photos.loadPhotoUri(photoId, 'thumbnail')).toMatch(/^data:image\/jpeg/);
});

test('a saved photo counts as unsent work until it is uploaded', async () => {
  const device = await openDevice();
  await device.savePhotoEntry();
  await device.synchronizeRecords();
  expect(await device.countUnsentWork()).toBe(1);
  await device.synchronize();
  expect(await device.countUnsentWork()).toBe(0);
});

test('a photo that was picked and not saved is not unsent work', async () => {
  const device = await openDevice();
  await device.pickPhoto();
  expect(await device.countUnsentWork()).toBe(0);
});

test('a refused photo does not block later ones', async () => {
  const device = await openDevice();
  await device.savePhotoEntry(Buffer.from('corrupt'));
  const photoId = await device.savePhotoEntry();
  await device.synchronize();
  expect(isOnServer(photoId)).toBe(true);
});

test('a refused photo counts as refused work', async () => {
  const device = await openDevice();
  await device.savePhotoEntry(Buffer.from('corrupt'));
  await device.synchronize();
  expect(await countOutboxSaves(device.database)).toEqual({ unsentCount: 1, refusedCount: 1 });
});

test("removing a refused photo keeps its entry's weight", async () => {
  const device = await openDevice();
  const entryId = await device.savePhotoEntry(Buffer.from('corrupt'));
  await device.store.saveChanges([buildPatch('bodyEntry', entryId, { weightKg: 80 })]);
  await device.synchronize();
  await device.store.saveChanges((await listRefusedPhotoRecords(device.database)).map(buildPhotoRemoval));

  const { weightKg, photoId } = await device.store.getRecord('bodyEntry', entryId);
  expect({ weightKg, photoId }).toEqual({ weightKg: 80, photoId: undefined });
});

test('a closed session downloads no photo', async () => {
  const [deviceA, deviceB] = [await openDevice(), await openDevice()];
  const photoId = await deviceA.savePhotoEntry();
  await deviceA.synchronize();
  await deviceB.close();
  await expect(deviceB.photos.loadPhotoUri(photoId, 'full')).rejects.toThrow('No API response');
});

test('a photo deleted offline is gone everywhere after a stale device syncs', async () => {
  const [deviceA, deviceB] = [await openDevice(), await openDevice()];
  const photoId = await deviceB.savePhotoEntry();
  await deviceB.synchronize();
  await deviceA.synchronize();

  await deviceA.store.saveChanges([buildDelete('bodyEntry', photoId)]);
  await deviceB.store.saveChanges([buildPatch('bodyEntry', photoId, { pose: 'side' })]);
  await deviceA.synchronize();
  await deviceB.synchronize();

  expect(await deviceA.photos.readPhoto(photoId, 'thumbnail')).toBeNull();
  expect(await deviceB.photos.readPhoto(photoId, 'full')).toBeNull();
  await expect.poll(() => isOnServer(photoId)).toBe(false);
});

test('undoing a deletion keeps the local file', async () => {
  const device = await openDevice();
  const photoId = await device.savePhotoEntry();
  await device.synchronize();
  const saveId = await device.store.saveUndoableChanges([buildDelete('bodyEntry', photoId)]);
  await device.synchronize();
  await device.store.discardSave(saveId);
  expect(await device.photos.readPhoto(photoId, 'full')).toEqual(JPEG);
});

test('cleanup at start deletes an unsaved photo unless a draft holds it', async () => {
  const device = await openDevice();
  const [draftPhotoId, abandonedPhotoId] = [await device.pickPhoto(), await device.pickPhoto()];
  await device.keyValues.getEntry('draft:bodyEntry').set({ photoId: draftPhotoId });
  await device.photos.deletePhotos('abandoned');
  expect(await device.photos.readPhoto(draftPhotoId, 'full')).toEqual(JPEG);
  expect(await device.photos.readPhoto(abandonedPhotoId, 'full')).toBeNull();
});

test('a device uploads its photo again after the server is restored from an older backup', async () => {
  const device = await openDevice();
  const photoId = await device.savePhotoEntry();
  await device.synchronize();

  for (const table of ['records', 'sync_log', 'photo_references']) {
    await server.db.deleteFrom(table).where('user_id', '=', user.account.id).execute();
  }
  await deleteUserPhotos(server.context.config, user.account.id);

  await device.synchronize();
  expect(isOnServer(photoId)).toBe(true);
});
