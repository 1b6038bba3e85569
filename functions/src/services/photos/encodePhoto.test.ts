import { randomBytes } from 'node:crypto';

import sharp from 'sharp';
import { expect, test } from 'vitest';

import { encodePhoto } from '@/functions/src/services/photos/encodePhoto';
import { LIMITS } from '@/shared/limits';

function createImage(width: number, height: number, background = 'teal') {
  return sharp({ create: { width, height, channels: 4, background } });
}

/** Rewrites the dimensions in the start-of-frame segment, which is far quicker than encoding a huge image. */
async function createJpegWithDeclaredSize(width: number, height: number) {
  const bytes = await createImage(8, 8).jpeg().toBuffer();
  const frameOffset = bytes.indexOf('ffc0', 0, 'hex');
  bytes.writeUInt16BE(height, frameOffset + 5);
  bytes.writeUInt16BE(width, frameOffset + 7);
  return bytes;
}

test('a photo that is sideways by EXIF is stored upright', async () => {
  const { full } = await encodePhoto(
    await createImage(80, 40).withMetadata({ orientation: 6 }).jpeg().toBuffer(),
  );
  expect(await sharp(full).metadata()).toMatchObject({ width: 40, height: 80 });
});

test('GPS metadata is removed from both sizes', async () => {
  const upload = await createImage(80, 40)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '38/1 43/1 0/1' } })
    .jpeg()
    .toBuffer();
  expect((await sharp(upload).metadata()).exif).toBeDefined();

  for (const bytes of Object.values(await encodePhoto(upload))) {
    expect((await sharp(bytes).metadata()).exif).toBeUndefined();
  }
});

test('a transparent PNG becomes a JPEG on white', async () => {
  const { full } = await encodePhoto(await createImage(8, 8, 'transparent').png().toBuffer());
  expect((await sharp(full).metadata()).format).toBe('jpeg');
  expect([...(await sharp(full).raw().toBuffer()).subarray(0, 3)]).toEqual([255, 255, 255]);
});

test('a photo that compresses badly is stored under 900 KB', async () => {
  const noise = sharp(randomBytes(1600 * 1600 * 3), { raw: { width: 1600, height: 1600, channels: 3 } });
  const { full } = await encodePhoto(await noise.jpeg({ quality: 95 }).toBuffer());
  expect(full.length).toBeLessThan(900_000);
});

test.each([
  ['a text file', 'photoUnreadable', async () => Buffer.from('not a photo')],
  ['a WebP image', 'photoUnreadable', () => createImage(8, 8).webp().toBuffer()],
  [
    'a truncated JPEG',
    'photoUnreadable',
    async () => (await createImage(400, 400).jpeg().toBuffer()).subarray(0, 400),
  ],
  ['a file above 10 MB', 'photoTooLarge', async () => Buffer.alloc(LIMITS.photoBytes + 1)],
  ['an image above 100 megapixels', 'photoTooManyPixels', () => createJpegWithDeclaredSize(10_001, 10_000)],
])('%s is refused as %s', async (_description, code, createUpload) => {
  await expect(encodePhoto(await createUpload())).rejects.toMatchObject({ refusal: { code } });
});
