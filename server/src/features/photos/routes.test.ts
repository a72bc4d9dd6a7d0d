import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { createImage, createRotatedJpegWithLocation, readImageMetadata } from '@triada/dev/testing/images';
import { startTestServer } from '@triada/dev/testing/test-server';
import { MAX_PHOTO_BYTES } from '@triada/domain/photos/photo';
import { buildCreate, buildDelete, buildPatch } from '@triada/domain/sync/changes';
import { describe, expect, test } from 'vitest';
import { runSweep } from '../../sweep';
import { pushAndPull } from '../../sync/push-and-pull';
import { photosFeature } from './feature';
import { deleteUserPhotos } from './photo-files';
import { deleteReleasedPhotos } from './released-photos';

const server = await startTestServer({ environment: { LOG_LEVEL: 'silent' } });
const { config } = server.context;
const JPEG = await createImage().jpeg().toBuffer();
const ENTRY = { date: '2027-03-09', measuredAt: '2027-03-09T15:00:00Z' };

/** Creates a user whose body entry 'entry' references a photo that is not uploaded yet. */
async function createPhoto() {
  const user = await server.createUser();
  const photoId = randomUUID();
  await server.pushChanges(user, [buildCreate('bodyEntry', 'entry', { ...ENTRY, photoId })]);

  const url = `${server.url}/v1/users/${user.account.id}/photos/${photoId}`;
  const headers = { authorization: `Bearer ${user.accessToken}` };
  return {
    user,
    photoId,
    path: join(config.DATA_DIRECTORY, 'users', user.account.id, 'progress', `${photoId}.jpg`),
    upload: (body = JPEG, contentType = 'image/jpeg') =>
      server.fastify.inject({
        method: 'PUT',
        url,
        body,
        headers: { ...headers, 'content-type': contentType },
      }),
    download: (size = 'full') => server.fastify.inject({ url, query: { size }, headers }),
    requestAs: ({ accessToken }, method) =>
      server.fastify.inject({ method, url, headers: { authorization: `Bearer ${accessToken}` } }),
    deleteRecord: () => server.pushChanges(user, [buildDelete('bodyEntry', 'entry')]),
  };
}

async function createUploadedPhoto() {
  const photo = await createPhoto();
  expect((await photo.upload()).statusCode).toBe(200);
  return photo;
}

/** Makes every operation in `directory` fail, and returns a function that repairs it. */
async function breakDirectory(directory) {
  await rename(directory, `${directory}.moved`);
  await writeFile(directory, '');
  return async () => {
    await rm(directory);
    await rename(`${directory}.moved`, directory);
  };
}

describe('storing', () => {
  test('applies the orientation tag', async () => {
    const photo = await createPhoto();
    await photo.upload(await createRotatedJpegWithLocation());
    expect(await readImageMetadata(photo.path)).toMatchObject({ format: 'jpeg', width: 300, height: 400 });
  });

  test.each(['full', 'thumbnail'])('removes all metadata from the %s size', async (size) => {
    const photo = await createPhoto();
    await photo.upload(await createRotatedJpegWithLocation());
    const { exif, xmp, iptc, icc } = await readImageMetadata((await photo.download(size)).rawPayload);
    expect({ exif, xmp, iptc, icc }).toEqual({});
  });

  test.each([
    ['full', 1600, 1200],
    ['thumbnail', 480, 360],
  ])('serves the %s size of a large image at %i×%i', async (size, width, height) => {
    const photo = await createPhoto();
    await photo.upload(await createImage(2400, 1800).jpeg().toBuffer());
    expect(await readImageMetadata((await photo.download(size)).rawPayload)).toMatchObject({ width, height });
  });

  test.each([
    ['jpeg', 'image/heic'],
    ['png', 'image/png'],
    ['webp', 'application/octet-stream'],
  ])('stores a %s labelled %s as a JPEG', async (format, contentType) => {
    const photo = await createPhoto();
    await photo.upload(await createImage().toFormat(format).toBuffer(), contentType);
    expect(await readImageMetadata(photo.path)).toMatchObject({ format: 'jpeg' });
  });

  test('a repeated upload succeeds and changes nothing', async () => {
    const photo = await createUploadedPhoto();
    const firstFile = await readFile(photo.path);
    const response = await photo.upload(await createImage(10, 10).jpeg().toBuffer());
    expect(response.statusCode).toBe(200);
    expect(await readFile(photo.path)).toEqual(firstFile);
  });

  function createJpegWithHugeHeader() {
    const jpeg = Buffer.from(JPEG);
    const dimensionsOffset = jpeg.indexOf('ffc0', 0, 'hex') + 5;
    jpeg.writeUInt16BE(30_000, dimensionsOffset);
    jpeg.writeUInt16BE(30_000, dimensionsOffset + 2);
    return jpeg;
  }

  test.each([
    ['too many bytes', 'too_large', Buffer.alloc(MAX_PHOTO_BYTES + 1)],
    ['too many pixels', 'too_many_pixels', createJpegWithHugeHeader()],
    ['text', 'invalid_image', Buffer.from('not an image')],
    ['an empty file', 'invalid_image', Buffer.alloc(0)],
    ['a truncated JPEG', 'invalid_image', JPEG.subarray(0, JPEG.length - 200)],
    [
      'an SVG',
      'invalid_image',
      Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    ],
  ])('refuses %s with %s', async (_description, code, body) => {
    const photo = await createPhoto();
    expect((await photo.upload(body)).json()).toEqual({ code });
    expect(existsSync(photo.path)).toBe(false);
  });
});

describe('access', () => {
  test.each(['GET', 'PUT'])('%s by another user gets 403', async (method) => {
    const photo = await createUploadedPhoto();
    expect((await photo.requestAs(await server.createUser(), method)).statusCode).toBe(403);
  });

  test('a request with no token gets 401', async () => {
    const photo = await createUploadedPhoto();
    expect((await photo.requestAs({ accessToken: '' }, 'GET')).statusCode).toBe(401);
  });
});

describe('deleting', () => {
  test.each([
    ['deleting the record', buildDelete('bodyEntry', 'entry')],
    ['replacing the photo', buildPatch('bodyEntry', 'entry', { photoId: randomUUID() })],
    ['removing the photo', buildPatch('bodyEntry', 'entry', { photoId: null })],
  ])('%s deletes both sizes', async (_description, change) => {
    const photo = await createUploadedPhoto();
    await server.pushChanges(photo.user, [change]);
    await expect.poll(() => readdir(dirname(photo.path))).toEqual([]);
  });

  test('an upload for a deleted record stores nothing', async () => {
    const photo = await createPhoto();
    await photo.deleteRecord();
    expect((await photo.upload()).statusCode).toBe(404);
    expect(existsSync(photo.path)).toBe(false);
  });

  test('a deletion during an upload leaves no file', async () => {
    const photo = await createPhoto();
    const slowImage = await createImage(3000, 3000).png().toBuffer();
    await Promise.all([photo.upload(slowImage), photo.deleteRecord()]);
    await expect.poll(() => existsSync(photo.path)).toBe(false);
  });

  test('a photo stays while a second record references it', async () => {
    const photo = await createUploadedPhoto();
    await server.pushChanges(photo.user, [
      buildCreate('bodyEntry', 'copy', { ...ENTRY, photoId: photo.photoId }),
    ]);
    await photo.deleteRecord();
    await deleteReleasedPhotos(server.context, photo.user.account.id);
    expect(existsSync(photo.path)).toBe(true);
  });

  test('a deletion that rolls back keeps the photo', async () => {
    const photo = await createUploadedPhoto();
    const input = {
      cursor: null,
      saves: [{ id: randomUUID(), changes: [buildDelete('bodyEntry', 'entry')] }],
    };
    const failingSync = server.runAsUser(photo.user, async (tx, actor) => {
      await pushAndPull(
        { tx, actor, now: new Date() },
        input,
        photosFeature.createRecordListeners(server.context),
      );
      throw new Error('rollback');
    });
    await expect(failingSync).rejects.toThrow('rollback');
    await deleteReleasedPhotos(server.context, photo.user.account.id);
    expect((await photo.download()).statusCode).toBe(200);
  });

  test("deleteUserPhotos deletes only that user's files", async () => {
    const photos = [await createUploadedPhoto(), await createUploadedPhoto()];
    await deleteUserPhotos(config, photos[0].user.account.id);
    expect(photos.map((photo) => existsSync(photo.path))).toEqual([false, true]);
  });
});

describe('with a failing photo directory', () => {
  test('records still sync', async () => {
    const photo = await createUploadedPhoto();
    await breakDirectory(dirname(photo.path));
    expect((await photo.deleteRecord()).results).toMatchObject([{ status: 'accepted' }]);
  });

  test('a sweep after the repair deletes the file', async () => {
    const photo = await createUploadedPhoto();
    const repairDirectory = await breakDirectory(dirname(photo.path));
    await photo.deleteRecord();
    server.advanceClock(11 * 60_000);
    await runSweep(server.context);
    await repairDirectory();

    await runSweep(server.context);
    expect(existsSync(photo.path)).toBe(false);
  });
});
