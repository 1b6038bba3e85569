import type { Sharp } from 'sharp';

import type { PhotoFiles } from '@/functions/src/services/photos/photoFiles';
import { LIMITS } from '@/shared/limits';
import { FULL_PHOTO_EDGE } from '@/shared/photos/documents';
import { throwRefusal } from '@/shared/refusals';

const THUMBNAIL_EDGE = 560;
/** Leaves room for the other fields in Firestore's 1 MiB document. */
const MAX_FILE_BYTES = 900_000;
const FILE_SIGNATURES = { jpeg: 'ffd8ff', png: '89504e47' };

async function encodeJpeg(image: Sharp, maxEdge: number): Promise<Buffer> {
  const bytes = await image
    .clone()
    .resize(maxEdge, maxEdge, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 80 })
    .toBuffer();
  return bytes.length < MAX_FILE_BYTES ? bytes : encodeJpeg(image, Math.round(maxEdge * 0.75));
}

function throwUnreadable(): never {
  throwRefusal('photoUnreadable');
}

/** Validates an upload and returns it upright, on white and without metadata, as JPEG in both sizes. */
export async function encodePhoto(upload: Buffer): Promise<PhotoFiles> {
  if (upload.length > LIMITS.photoBytes) throwRefusal('photoTooLarge');
  // Checked first so that none of sharp's other decoders ever sees untrusted bytes.
  const header = upload.toString('hex', 0, 4);
  if (!Object.values(FILE_SIGNATURES).some((signature) => header.startsWith(signature))) throwUnreadable();

  // Imported here to keep the native library out of every other function's cold start.
  const { default: sharp } = await import('sharp');
  const image = sharp(upload, { autoOrient: true, limitInputPixels: false }).flatten({ background: 'white' });
  const { width, height } = await image.metadata().catch(throwUnreadable);
  if (width * height > LIMITS.photoPixels) throwRefusal('photoTooManyPixels');

  const full = await encodeJpeg(image, FULL_PHOTO_EDGE).catch(throwUnreadable);
  return { full, thumbnail: await encodeJpeg(sharp(full), THUMBNAIL_EDGE) };
}
