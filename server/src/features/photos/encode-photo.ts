import { ApiError } from '@triada/domain/api/api-error';
import { IMAGE_ERRORS } from '@triada/domain/photos/endpoints';
import {
  JPEG_QUALITY_PERCENT,
  MAX_EDGE_PIXELS,
  MAX_PHOTO_PIXELS,
  type PhotoSize,
} from '@triada/domain/photos/photo';
import sharp from 'sharp';

/** JPEG, PNG and WebP, in hexadecimal. Checked first, so that no upload reaches sharp's other decoders. */
const SIGNATURE_PATTERN = /^(ffd8ff|89504e47|52494646.{8}57454250)/;
const SIGNATURE_BYTE_COUNT = 12;

function createImageError(code: keyof typeof IMAGE_ERRORS): ApiError {
  return new ApiError(IMAGE_ERRORS[code], code);
}

function throwInvalidImage(): never {
  throw createImageError('invalid_image');
}

/**
 * Converts an untrusted image to an upright JPEG with no metadata, no larger than `size`.
 * Throws `invalid_image` or `too_many_pixels`, the latter after reading only the header.
 */
export async function encodePhoto(image: Buffer, size: PhotoSize): Promise<Buffer> {
  if (!SIGNATURE_PATTERN.test(image.toString('hex', 0, SIGNATURE_BYTE_COUNT))) throwInvalidImage();

  const header = await sharp(image, { limitInputPixels: false }).metadata().catch(throwInvalidImage);
  if (header.width * header.height > MAX_PHOTO_PIXELS) throw createImageError('too_many_pixels');

  // The default, 'warning', would also refuse intact JPEGs that deviate harmlessly from the standard.
  return sharp(image, { autoOrient: true, failOn: 'error' })
    .resize(MAX_EDGE_PIXELS[size], MAX_EDGE_PIXELS[size], { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY_PERCENT })
    .toBuffer()
    .catch(throwInvalidImage);
}
