import sharp from 'sharp';
import { expect, it } from 'vitest';
import { decodeSquare, isSupportedImage } from '../../src/services/food/photo/image.js';
import { PhotoTooLargeError } from '../../src/services/food/photo/photoErrors.js';
import { drawBlank } from './drawImage.js';

it('turns a photo upright by its EXIF orientation', async () => {
  const whiteAboveBlack = Buffer.concat([Buffer.alloc(128, 255), Buffer.alloc(128, 0)]);
  const upsideDownPhoto = await sharp(whiteAboveBlack, {
    raw: { width: 16, height: 16, channels: 1 },
  })
    .withMetadata({ orientation: 3 })
    .jpeg()
    .toBuffer();

  const pixels = await decodeSquare(upsideDownPhoto, 16);

  expect(pixels.at(0)).toBeLessThan(20);
  expect(pixels.at(-1)).toBeGreaterThan(235);
});

it.each([
  ['transparent PNG', () => drawBlank(30, 20, 4).png()],
  ['greyscale JPEG', () => drawBlank(30, 20).toColourspace('b-w').jpeg()],
  ['CMYK JPEG', () => drawBlank(30, 20).toColourspace('cmyk').jpeg()],
  ['16-bit PNG', () => drawBlank(30, 20).toColourspace('rgb16').png()],
  ['one-pixel WebP', () => drawBlank(1, 1).webp()],
])('decodes a %s to three bytes a pixel', async (_name, drawPhoto) => {
  const pixels = await decodeSquare(await drawPhoto().toBuffer(), 12, 4 / 3);

  expect(pixels).toHaveLength(12 * 12 * 3);
});

it('returns null for a truncated photo', async () => {
  const photo = await drawBlank(200, 200).png().toBuffer();

  expect(await decodeSquare(photo.subarray(0, 100), 16)).toBeNull();
});

it('does not pass SVG to a decoder', async () => {
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';

  expect(await isSupportedImage(Buffer.from(svg))).toBe(false);
});

it('accepts 25 megapixels and refuses more', async () => {
  const drawPhoto = (width) => drawBlank(width, 5000).jpeg({ quality: 1 }).toBuffer();

  expect(await isSupportedImage(await drawPhoto(5000))).toBe(true);
  await expect(isSupportedImage(await drawPhoto(5001))).rejects.toThrow(PhotoTooLargeError);
});
