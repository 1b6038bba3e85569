import { type HttpsFunction, onRequest } from 'firebase-functions/https';
import * as z from 'zod';

import type { FunctionRuntime } from '@/functions/src/backend';
import { readPhoto } from '@/functions/src/services/photos/readPhoto';
import { PHOTO_SIZES } from '@/shared/photos/documents';
import { createRefusal } from '@/shared/refusals';
import { idSchema } from '@/shared/store/id';

const CACHE_SECONDS = 24 * 60 * 60;

const pathSchema = z.tuple([z.literal(''), idSchema, z.enum(PHOTO_SIZES)]);

/** Serves `GET /{photoId}/{size}`. A missing photo and a forbidden one get the same answer. */
export function createPhotoEndpoint({ secrets, getBackend }: FunctionRuntime): HttpsFunction {
  return onRequest({ secrets, cors: true }, async (request, response) => {
    const { data: segments } = pathSchema.safeParse(request.path.split('/'));
    const idToken = request.get('Authorization')?.replace(/^Bearer /, '') ?? null;
    const photo = segments && (await readPhoto(getBackend(), segments[1], segments[2], idToken));
    if (!photo) {
      response.set('Cache-Control', 'no-store').status(404).json(createRefusal('notFound'));
      return;
    }
    if (!photo.isPublic) response.vary('Authorization');
    response
      .set('Cache-Control', `${photo.isPublic ? 'public' : 'private'}, max-age=${CACHE_SECONDS}, immutable`)
      .set('X-Content-Type-Options', 'nosniff')
      .type('image/jpeg')
      .send(Buffer.from(photo.bytes));
  });
}
