import { pipeline } from 'node:stream/promises';

import { type HttpsFunction, onRequest } from 'firebase-functions/https';
import * as z from 'zod';

import type { FunctionRuntime } from '@/functions/src/backend';
import { isModerator } from '@/functions/src/commands/access';
import { findDownloadGrant } from '@/functions/src/services/downloadLinks';
import { generateLedgerCsv, LEDGER_EXPORT_FUNCTION } from '@/functions/src/services/money/books/ledgerExport';
import { handleBuyerReturn } from '@/functions/src/services/money/payments/buyerReturn';
import { handleWebhook } from '@/functions/src/services/money/webhooks';
import { ignoreOutage } from '@/functions/src/services/paypal/errors';
import { readDocument } from '@/functions/src/store/read';
import { moneyCommands } from '@/shared/money/commands';
import { REFUSALS } from '@/shared/refusals';
import { idSchema } from '@/shared/store/id';

const returnQuerySchema = z.object({ token: idSchema, cancelled: z.stringbool().default(false) });

/** PayPal sends the buyer here, with the order id as `token`, because it cannot open an app's own scheme. */
function createReturnEndpoint({ secrets, getBackend }: FunctionRuntime): HttpsFunction {
  return onRequest({ secrets }, async (request, response) => {
    const { data: query } = returnQuerySchema.safeParse(request.query);
    const appUrl =
      query &&
      (await handleBuyerReturn(getBackend(), { orderId: query.token, isCancelled: query.cancelled }));
    response.set('Cache-Control', 'no-store');
    if (appUrl) response.redirect(303, appUrl);
    else response.status(404).type('text').send(REFUSALS.notFound);
  });
}

/** PayPal delivers an event again after any status but 2xx. */
function createWebhookEndpoint({ secrets, getBackend }: FunctionRuntime): HttpsFunction {
  return onRequest({ secrets }, async (request, response) => {
    // Despite its type, `rawBody` is undefined for a request without a body.
    const rawBody = (request.rawBody as Buffer | undefined)?.toString('utf8') ?? '';
    const isVerified = await handleWebhook(getBackend(), { headers: request.headers, rawBody }).catch(
      ignoreOutage,
    );
    if (isVerified === null) response.sendStatus(503);
    else response.sendStatus(isVerified ? 204 : 400);
  });
}

function createLedgerExportEndpoint({ secrets, getBackend }: FunctionRuntime): HttpsFunction {
  return onRequest({ secrets, timeoutSeconds: 540 }, async (request, response) => {
    const backend = getBackend();
    const grant = await findDownloadGrant(backend, LEDGER_EXPORT_FUNCTION, request.query.token);
    // The link outlives the command that made it, and its owner may since have lost the role.
    const owner = grant && (await readDocument(backend.firestore, 'users', grant.ownerId));
    response.set('Cache-Control', 'no-store');
    if (!grant || !isModerator({ hasModeratorClaim: true }, owner)) {
      response.status(404).type('text').send(REFUSALS.downloadLinkExpired);
      return;
    }
    const period = moneyCommands.createLedgerExport.input.parse(grant.parameters);
    response.attachment(`valisa-ledger-${period.firstDay}-to-${period.lastDay}.csv`);
    await pipeline(generateLedgerCsv(backend.firestore, period), response);
  });
}

export function createMoneyEndpoints(runtime: FunctionRuntime): Record<string, HttpsFunction> {
  return {
    paypalReturn: createReturnEndpoint(runtime),
    paypalWebhook: createWebhookEndpoint(runtime),
    [LEDGER_EXPORT_FUNCTION]: createLedgerExportEndpoint(runtime),
  };
}
