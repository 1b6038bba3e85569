import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { defineList, defineSecret, defineString } from 'firebase-functions/params';

import { createFunctions } from '@/functions/src/assemble';
import type { Backend } from '@/functions/src/backend';
import { createPayPalClient } from '@/functions/src/services/paypal/client';
import { backendSettingsSchema } from '@/functions/src/settings';

const functionsUrl = defineString('FUNCTIONS_URL');
const appUrls = defineList('APP_URLS');
const operatorSettings = defineString('OPERATOR_SETTINGS');
const paypalUrl = defineString('PAYPAL_URL');
const paypalClientId = defineString('PAYPAL_CLIENT_ID');
const paypalWebhookId = defineString('PAYPAL_WEBHOOK_ID');
const paypalClientSecret = defineSecret('PAYPAL_CLIENT_SECRET');
const handoverCodeKey = defineSecret('HANDOVER_CODE_KEY');
const payoutKeys = defineSecret('PAYOUT_KEYS');

function requireParameter(parameter: { name: string; value(): string }): string {
  const value = parameter.value().trim();
  if (!value) throw new Error(`Required parameter ${parameter.name} is not set`);
  return value;
}

function createBackend(): Backend {
  return {
    firestore: getFirestore(),
    auth: getAuth(),
    getTime: () => Promise.resolve(Date.now()),
    paypal: createPayPalClient({
      baseUrl: requireParameter(paypalUrl),
      clientId: requireParameter(paypalClientId),
      clientSecret: requireParameter(paypalClientSecret),
      webhookId: requireParameter(paypalWebhookId),
      timeoutMs: 10_000,
    }),
    settings: backendSettingsSchema.parse({
      functionsUrl: requireParameter(functionsUrl),
      appUrls: appUrls.value(),
      handoverCodeKey: requireParameter(handoverCodeKey),
      payoutKeys: requireParameter(payoutKeys).split(','),
      operator: JSON.parse(requireParameter(operatorSettings)) as unknown,
    }),
  };
}

initializeApp();

module.exports = createFunctions({
  secrets: [paypalClientSecret, handoverCodeKey, payoutKeys],
  createBackend,
});
