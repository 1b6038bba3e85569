import '@/dev/stack/disableMetadataLookup';

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onRequest } from 'firebase-functions/https';

import { bareCallable } from '@/dev/bareCallable';
import { functionsUrl, host, origins, paypalUrl, ports } from '@/dev/stack/addresses';
import { readDevClock } from '@/dev/standIns/clock';
import { serverNotifier } from '@/dev/standIns/notifier/serverNotifier';
import { PAYPAL_STAND_IN_CREDENTIALS } from '@/dev/standIns/paypal/credentials';
import { createFunctions } from '@/functions/src/assemble';
import type { Backend } from '@/functions/src/backend';
import { createPayPalClient } from '@/functions/src/services/paypal/client';
import { runSweep } from '@/functions/src/services/sweep';
import { backendSettingsSchema } from '@/functions/src/settings';
import { SAMPLE_OPERATOR_SETTINGS } from '@/test/samples/operatorSettings';

/** Relative to the working directory of an emulated function. */
const STACK_DIRECTORY = '..';

function createBackend(): Backend {
  return {
    firestore: getFirestore(),
    auth: getAuth(),
    getTime: () => Promise.resolve(readDevClock(STACK_DIRECTORY)),
    notifier: serverNotifier,
    paypal: createPayPalClient({ ...PAYPAL_STAND_IN_CREDENTIALS, baseUrl: paypalUrl, timeoutMs: 10_000 }),
    settings: backendSettingsSchema.parse({
      functionsUrl,
      appUrls: [origins.app, `http://localhost:${ports.app}`, `exp://${host}:${ports.app}`, 'valisa://'],
      handoverCodeKey: Buffer.alloc(32, 'dev handover key').toString('base64'),
      payoutKeys: [Buffer.alloc(32, 'dev payout key').toString('base64')],
      operator: SAMPLE_OPERATOR_SETTINGS,
    }),
  };
}

initializeApp();

module.exports = {
  ...createFunctions({ secrets: [], createBackend }),
  bareCallable,
  // The emulator does not run scheduled functions, so `triggerSweep` calls this one.
  manualSweep: onRequest(async (_request, response) => {
    const backend = createBackend();
    response.json(await runSweep(backend, await backend.getTime()));
  }),
};
