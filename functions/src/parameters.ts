import { defineList, defineSecret, defineString, type SecretParam } from 'firebase-functions/params';
import * as z from 'zod';

import type { PayPalSettings } from '@/functions/src/services/paypal/types';
import { type BackendSettings, backendSettingsSchema } from '@/functions/src/settings';

const functionsUrl = defineString('FUNCTIONS_URL');
const appUrls = defineList('APP_URLS');
const operatorSettings = defineString('OPERATOR_SETTINGS');
const paypalUrl = defineString('PAYPAL_URL');
const paypalClientId = defineString('PAYPAL_CLIENT_ID');
const paypalWebhookId = defineString('PAYPAL_WEBHOOK_ID');
const paypalClientSecret = defineSecret('PAYPAL_CLIENT_SECRET');
const handoverCodeKey = defineSecret('HANDOVER_CODE_KEY');
const payoutKeys = defineSecret('PAYOUT_KEYS');

export const SECRETS: SecretParam[] = [paypalClientSecret, handoverCodeKey, payoutKeys];

const textSchema = z.string().trim().min(1, 'It is not set');

/** Throws an error that names the parameter and never quotes its value. */
function readParameter<Value>(
  parameter: { name: string; value(): unknown },
  schema: z.ZodType<Value>,
): Value {
  try {
    return schema.parse(parameter.value());
  } catch (error) {
    const problem = error instanceof z.ZodError ? z.prettifyError(error) : 'It is not set to valid JSON';
    throw new Error(`Parameter ${parameter.name} is missing or invalid: ${problem}`);
  }
}

/** Reads the deployed settings and secrets. Call it at run time: they have no values during a deploy. */
export function readParameters(): { paypal: PayPalSettings; settings: BackendSettings } {
  const { shape } = backendSettingsSchema;
  const keyListSchema = textSchema.transform((text) => text.split(/\s*,\s*/)).pipe(shape.payoutKeys);
  const operatorJsonSchema = textSchema.transform((text): unknown => JSON.parse(text)).pipe(shape.operator);
  return {
    paypal: {
      baseUrl: readParameter(paypalUrl, textSchema.pipe(z.url())),
      clientId: readParameter(paypalClientId, textSchema),
      clientSecret: readParameter(paypalClientSecret, textSchema),
      webhookId: readParameter(paypalWebhookId, textSchema),
      timeoutMs: 10_000,
    },
    settings: {
      functionsUrl: readParameter(functionsUrl, textSchema.pipe(shape.functionsUrl)),
      appUrls: readParameter(appUrls, shape.appUrls),
      handoverCodeKey: readParameter(handoverCodeKey, textSchema.pipe(shape.handoverCodeKey)),
      payoutKeys: readParameter(payoutKeys, keyListSchema),
      operator: readParameter(operatorSettings, operatorJsonSchema),
    },
  };
}
