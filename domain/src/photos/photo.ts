import { z } from 'zod';

export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
export const MAX_PHOTO_PIXELS = 52_000_000;
export const JPEG_QUALITY_PERCENT = 82;

/** Random, and never reused: a replacement gets a new id, so a cached copy is never out of date. */
export const photoIdSchema = z.uuid().lowercase();

export const PHOTO_SIZES = ['thumbnail', 'full'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

export const MAX_EDGE_PIXELS: Record<PhotoSize, number> = { thumbnail: 480, full: 1600 };

export function getPhotoFileName(photoId: string, size: PhotoSize): string {
  return size === 'full' ? `${photoId}.jpg` : `${photoId}.${size}.jpg`;
}
