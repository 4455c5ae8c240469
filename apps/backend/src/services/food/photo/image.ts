import sharp from 'sharp';
import { PhotoTooLargeError } from './photoErrors.js';

const MAX_PIXEL_COUNT = 25_000_000;

// Uploads reach only the decoders of photo formats, and libvips keeps no copy of them.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp', 'Heif'].map((format) => `VipsForeignLoad${format}Buffer`),
});
sharp.cache(false);

async function readPixelCount(photo: Buffer): Promise<number | null> {
  try {
    const { width, height } = await sharp(photo, { limitInputPixels: false }).metadata();
    return width * height;
  } catch {
    return null;
  }
}

/** Reads only the header. Throws `PhotoTooLargeError` above 25 megapixels. */
export async function isSupportedImage(photo: Buffer): Promise<boolean> {
  const pixelCount = await readPixelCount(photo);
  if (pixelCount !== null && pixelCount > MAX_PIXEL_COUNT) {
    throw new PhotoTooLargeError(
      `photo must have at most ${MAX_PIXEL_COUNT} pixels, received ${pixelCount}`,
    );
  }
  return pixelCount !== null;
}

/**
 * Returns the centre of the upright photo as a square of RGB bytes, magnified by `zoom`, or null
 * if `photo` cannot be decoded.
 */
export async function decodeSquare(
  photo: Buffer,
  sideLength: number,
  zoom = 1,
): Promise<Uint8Array | null> {
  const margin = Math.round((sideLength * (zoom - 1)) / 2);
  try {
    return await sharp(photo, { autoOrient: true, failOn: 'error' })
      .resize(sideLength + 2 * margin, sideLength + 2 * margin, { fit: 'cover' })
      .extract({ left: margin, top: margin, width: sideLength, height: sideLength })
      .flatten({ background: 'white' })
      .toColourspace('srgb')
      .raw()
      .toBuffer();
  } catch {
    return null;
  }
}
