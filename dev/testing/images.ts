import sharp from 'sharp';

/** Returns a sharp pipeline for an image of one colour. */
export function createImage(width = 400, height = 300, background = 'teal') {
  return sharp({ create: { width, height, channels: 3, background } });
}

/** A 400×300 JPEG whose metadata holds a location and rotates it to 300×400. */
export function createRotatedJpegWithLocation() {
  return createImage()
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '19/1 25/1 57/1' } })
    .jpeg()
    .toBuffer();
}

export function readImageMetadata(image: Uint8Array) {
  return sharp(image).metadata();
}
