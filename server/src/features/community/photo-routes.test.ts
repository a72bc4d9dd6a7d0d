import { createImage, createRotatedJpegWithLocation, readImageMetadata } from '@triada/dev/testing/images';
import { createPostEndpoint } from '@triada/domain/community/endpoints';
import { expect, test } from 'vitest';
import { runSweep } from '../../sweep';
import { startCommunityServer } from './testing/community-server';

const server = await startCommunityServer();
const author = await server.createAuthor();
const reader = await server.createAuthor();

async function readPhotoMetadata(post, photoIndex?) {
  return readImageMetadata((await server.requestPhoto(reader, post, photoIndex)).rawPayload);
}

test('a posted photo is upright and has no metadata', async () => {
  const post = await server.createPhotoPost(author, [await createRotatedJpegWithLocation()]);
  const { width, height, exif } = await readPhotoMetadata(post);
  expect({ width, height, exif }).toEqual({ width: 300, height: 400, exif: undefined });
});

test('a pair keeps its order', async () => {
  const images = await Promise.all([100, 200].map((width) => createImage(width).jpeg().toBuffer()));
  const post = await server.createPhotoPost(author, images);
  expect([await readPhotoMetadata(post, 0), await readPhotoMetadata(post, 1)]).toMatchObject([
    { width: 100 },
    { width: 200 },
  ]);
});

test("a post cannot use another author's photo", async () => {
  const { photoIds } = await server.createPhotoPost(author);
  const request = { user: reader, params: { postId: crypto.randomUUID() }, input: { text: '', photoIds } };
  await expect(server.callEndpoint(createPostEndpoint, request)).rejects.toMatchObject({
    code: 'photo_missing',
  });
});

test("a deleted post's photo is not served", async () => {
  const post = await server.createPhotoPost(author);
  await server.deletePost(author, post.id);
  expect((await server.requestPhoto(reader, post)).statusCode).toBe(404);
});

test('deleting a post deletes its files', async () => {
  const user = await server.createAuthor();
  await server.deletePost(user, (await server.createPhotoPost(user)).id);
  expect(await server.listPhotoFiles(user)).toEqual([]);
});

test('the sweep purges only the photos that no post uses', async () => {
  const user = await server.createAuthor();
  const [photoId] = (await server.createPhotoPost(user)).photoIds;
  const images = [await createImage().jpeg().toBuffer()];
  await expect(server.createPost(user, { text: 'idiota', images })).rejects.toThrow('abusive_text');

  server.advanceClock(61 * 60_000);
  await runSweep(server.context);
  expect(await server.listPhotoFiles(user)).toEqual([`${photoId}.jpg`, `${photoId}.thumbnail.jpg`]);
});
