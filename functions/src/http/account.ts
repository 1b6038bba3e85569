import { pipeline } from 'node:stream/promises';

import { type HttpsFunction, onRequest } from 'firebase-functions/https';
import * as z from 'zod';

import type { FunctionRuntime } from '@/functions/src/backend';
import {
  DATA_EXPORT_FUNCTION,
  generateDataExport,
  readExportedPhoto,
} from '@/functions/src/services/account/dataExport';
import { findDownloadGrant } from '@/functions/src/services/downloadLinks';
import { REFUSALS } from '@/shared/refusals';
import { idSchema } from '@/shared/store/id';

const exportQuerySchema = z.object({ token: z.string(), photoId: idSchema.optional() });

/** Serves a member's export as JSON or, with `photoId`, one of their photos. */
function createDataExportEndpoint({ secrets, getBackend }: FunctionRuntime): HttpsFunction {
  return onRequest({ secrets, timeoutSeconds: 540 }, async (request, response) => {
    const backend = getBackend();
    const { data: query } = exportQuerySchema.safeParse(request.query);
    const grant = query && (await findDownloadGrant(backend, DATA_EXPORT_FUNCTION, query.token));
    response.set({
      'Cache-Control': 'no-store',
      'Referrer-Policy': 'no-referrer',
      'X-Content-Type-Options': 'nosniff',
    });
    if (!query || !grant) {
      response.status(404).type('text').send(REFUSALS.downloadLinkExpired);
      return;
    }

    if (query.photoId) {
      const bytes = await readExportedPhoto(backend, grant.ownerId, query.photoId);
      if (bytes) response.type('image/jpeg').send(Buffer.from(bytes));
      else response.status(404).type('text').send(REFUSALS.notFound);
      return;
    }

    const exportUrl = `${backend.settings.functionsUrl}/${DATA_EXPORT_FUNCTION}?token=${query.token}`;
    response.type('json').set('Content-Disposition', 'inline; filename="valisa-data.json"');
    await pipeline(generateDataExport(backend, grant.ownerId, exportUrl), response);
  });
}

export function createAccountEndpoints(runtime: FunctionRuntime): Record<string, HttpsFunction> {
  return { [DATA_EXPORT_FUNCTION]: createDataExportEndpoint(runtime) };
}
