import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { createFunctions } from '@/functions/src/assemble';
import type { Backend } from '@/functions/src/backend';
import { readParameters, SECRETS } from '@/functions/src/parameters';
import { createPayPalClient } from '@/functions/src/services/paypal/client';

function createBackend(): Backend {
  const { paypal, settings } = readParameters();
  return {
    firestore: getFirestore(),
    auth: getAuth(),
    getTime: () => Promise.resolve(Date.now()),
    paypal: createPayPalClient(paypal),
    settings,
  };
}

initializeApp();

module.exports = createFunctions({ secrets: SECRETS, createBackend });
