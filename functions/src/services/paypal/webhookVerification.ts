import * as z from 'zod';

import { parseJson, parseRefusal, parseSuccess } from '@/functions/src/services/paypal/responses';
import type { Transport } from '@/functions/src/services/paypal/transport';
import type { WebhookRequest } from '@/functions/src/services/paypal/types';

const signatureSchema = z.object({
  auth_algo: z.string().max(100),
  cert_url: z.string().max(500),
  transmission_id: z.string().max(50),
  transmission_sig: z.string().max(500),
  transmission_time: z.string().max(100),
});

const eventSchema = z.object({ id: z.string() });

const verificationSchema = z.object({ verification_status: z.enum(['SUCCESS', 'FAILURE']) });

export async function verifyWebhook(
  transport: Transport,
  webhookId: string,
  { headers, rawBody }: WebhookRequest,
): Promise<boolean> {
  const signature = signatureSchema.safeParse({
    auth_algo: headers['paypal-auth-algo'],
    cert_url: headers['paypal-cert-url'],
    transmission_id: headers['paypal-transmission-id'],
    transmission_sig: headers['paypal-transmission-sig'],
    transmission_time: headers['paypal-transmission-time'],
  });
  // `rawBody` must be exactly one JSON object, or it could inject its own `webhook_id` below.
  if (!signature.success || !eventSchema.safeParse(parseJson(rawBody)).success) return false;

  // The signature covers the bytes of the body, so it is spliced in without being serialized again.
  const fields = JSON.stringify({ ...signature.data, webhook_id: webhookId }).slice(1, -1);
  const json = `{${fields},"webhook_event":${rawBody}}`;
  const response = await transport.postJson('/v1/notifications/verify-webhook-signature', json);
  if (parseRefusal(response)) return false;
  return parseSuccess(response, verificationSchema).verification_status === 'SUCCESS';
}
