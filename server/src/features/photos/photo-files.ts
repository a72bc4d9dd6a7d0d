// Call these outside transactions: a stalled volume would otherwise hold every database connection.
import { mkdir, readdir, readFile, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { createCommonError } from '@triada/domain/api/api-error';
import { getPhotoFileName, PHOTO_SIZES, type PhotoSize } from '@triada/domain/photos/photo';
import type { PhotoDirectory } from '@triada/domain/sync/record-definition';
import writeFileAtomic from 'write-file-atomic';
import type { Config } from '../../config';
import { encodePhoto } from './encode-photo';

export interface PhotoLocation {
  userId: string;
  /** `posts` holds the copies that other users may see. No record references them. */
  directory: PhotoDirectory | 'posts';
  photoId: string;
}

function getUserPath(config: Config, userId: string): string {
  return join(config.DATA_DIRECTORY, 'users', userId);
}

function getRelativePath({ directory, photoId }: PhotoLocation, size: PhotoSize): string {
  return join(directory, getPhotoFileName(photoId, size));
}

function ignoreMissingFile(error: unknown): null {
  if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
  throw error;
}

export function getPhotoPath(config: Config, location: PhotoLocation, size: PhotoSize): string {
  return join(getUserPath(config, location.userId), getRelativePath(location, size));
}

/** Throws `not_found` if the photo has no file. */
export async function readPhoto(config: Config, location: PhotoLocation, size: PhotoSize): Promise<Buffer> {
  const jpeg = await readFile(getPhotoPath(config, location, size)).catch(ignoreMissingFile);
  if (!jpeg) throw createCommonError('not_found');
  return jpeg;
}

/** Encodes and stores an untrusted image with its thumbnail. Does nothing if `location` already has a photo. */
export async function storePhoto(config: Config, location: PhotoLocation, image: Buffer): Promise<void> {
  const fullPath = getPhotoPath(config, location, 'full');
  if (await stat(fullPath).catch(ignoreMissingFile)) return;

  const fullJpeg = await encodePhoto(image, 'full');
  const thumbnailJpeg = await encodePhoto(fullJpeg, 'thumbnail');
  await mkdir(join(getUserPath(config, location.userId), location.directory), { recursive: true });
  // The full size goes last, so that its existence implies a complete photo.
  await writeFileAtomic(getPhotoPath(config, location, 'thumbnail'), thumbnailJpeg);
  await writeFileAtomic(fullPath, fullJpeg);
}

export async function deletePhoto(config: Config, location: PhotoLocation): Promise<void> {
  for (const size of PHOTO_SIZES) await rm(getPhotoPath(config, location, size), { force: true });
}

export function deleteUserPhotos(config: Config, userId: string): Promise<void> {
  return rm(getUserPath(config, userId), { recursive: true, force: true });
}

/** Returns those of one user's `locations` that have no file. */
export async function filterMissingPhotos(
  config: Config,
  userId: string,
  locations: PhotoLocation[],
): Promise<PhotoLocation[]> {
  const storedPaths = new Set(
    await readdir(getUserPath(config, userId), { recursive: true }).catch(ignoreMissingFile),
  );
  return locations.filter((location) => !storedPaths.has(getRelativePath(location, 'full')));
}
