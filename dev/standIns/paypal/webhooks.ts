import { createHmac, randomBytes, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import * as z from 'zod';

import { PAYPAL_STAND_IN_CREDENTIALS } from '@/dev/standIns/paypal/credentials';
import { parseRequestBody } from '@/dev/standIns/paypal/errors';
import { formatTimestamp } from '@/dev/standIns/paypal/resources';
import { createResourceId, type StandInState } from '@/dev/standIns/paypal/state';
import { parseJson } from '@/functions/src/services/paypal/responses';

export interface SignedWebhook {
  eventType: string;
  headers: Record<string, string>;
  rawBody: string;
}

export interface WebhookControls {
  /** Queues new webhooks instead of delivering them. */
  holdWebhooks: () => void;
  /** Removes and returns the queued webhooks, oldest first. */
  takeWebhooks: () => SignedWebhook[];
  /** Delivers the queued webhooks and stops queueing. */
  resumeWebhooks: () => void;
  /** Posts `webhook` once to `webhookUrl` and returns the HTTP status. */
  deliverWebhook: (webhook: SignedWebhook) => Promise<number>;
}

export interface WebhookDispatcher {
  controls: WebhookControls;
  publishEvent: StandInState['publishEvent'];
  verifySignature: (rawRequest: string) => boolean;
}

interface DispatcherOptions extends Pick<StandInState, 'publicUrl' | 'now'> {
  webhookUrl: string | undefined;
}

const DELIVERY_ATTEMPT_LIMIT = 25;
const DELIVERY_TIMEOUT_MS = 30_000;
const RETRY_DELAY_MS = 2_000;

const signedFieldsSchema = z.object({
  transmission_id: z.string(),
  transmission_time: z.string(),
  webhook_id: z.string(),
});

const verificationRequestSchema = signedFieldsSchema.extend({
  auth_algo: z.string(),
  cert_url: z.url(),
  transmission_sig: z.string(),
});

/** PayPal signs with RSA. An HMAC is equivalent here, because only the verification endpoint checks it. */
function computeSignature(key: Buffer, fields: z.infer<typeof signedFieldsSchema>, rawBody: string): string {
  const message = [fields.transmission_id, fields.transmission_time, fields.webhook_id, rawBody].join('|');
  return createHmac('sha256', key).update(message).digest('hex');
}

export function createWebhookDispatcher({
  publicUrl,
  webhookUrl,
  now,
}: DispatcherOptions): WebhookDispatcher {
  const signingKey = randomBytes(32);
  const queue: SignedWebhook[] = [];
  let isHolding = false;

  function createSignatureHeaders(rawBody: string): Record<string, string> {
    const fields = {
      transmission_id: randomUUID(),
      transmission_time: formatTimestamp(now()),
      webhook_id: PAYPAL_STAND_IN_CREDENTIALS.webhookId,
    };
    return {
      'content-type': 'application/json',
      'paypal-auth-algo': 'SHA256withRSA',
      'paypal-cert-url': `${publicUrl}/v1/notifications/certs/CERT-STAND-IN`,
      'paypal-transmission-id': fields.transmission_id,
      'paypal-transmission-time': fields.transmission_time,
      'paypal-transmission-sig': computeSignature(signingKey, fields, rawBody),
    };
  }

  async function deliverWebhook({ headers, rawBody }: SignedWebhook): Promise<number> {
    if (webhookUrl === undefined) throw new Error('deliverWebhook requires the webhookUrl option');
    const signal = AbortSignal.timeout(DELIVERY_TIMEOUT_MS);
    const response = await fetch(webhookUrl, { method: 'POST', headers, body: rawBody, signal });
    await response.body?.cancel();
    return response.status;
  }

  async function deliverWithRetries(webhook: SignedWebhook): Promise<void> {
    for (let attempt = 1; attempt <= DELIVERY_ATTEMPT_LIMIT; attempt++) {
      const status = await deliverWebhook(webhook).catch(() => null);
      if (status !== null && status < 300) return;
      await sleep(RETRY_DELAY_MS * attempt, undefined, { ref: false });
    }
  }

  function flushQueue(): void {
    if (isHolding || webhookUrl === undefined) return;
    for (const webhook of queue.splice(0)) void deliverWithRetries(webhook);
  }

  return {
    publishEvent(eventType, resourceType, resource) {
      const event = {
        id: `WH-${createResourceId()}`,
        event_version: '1.0',
        create_time: formatTimestamp(now()),
        event_type: eventType,
        resource_type: resourceType,
        resource,
      };
      // Indented, so that a receiver that parses and serializes the body again fails verification.
      const rawBody = JSON.stringify(event, null, 1);
      queue.push({ eventType, headers: createSignatureHeaders(rawBody), rawBody });
      flushQueue();
    },
    verifySignature(rawRequest) {
      const request = parseRequestBody(parseJson(rawRequest), verificationRequestSchema);
      // Extracts the event's exact bytes; requires `webhook_event` to be the last property.
      const rawBody = /"webhook_event":(.*)\}$/s.exec(rawRequest)?.[1] ?? '';
      return request.transmission_sig === computeSignature(signingKey, request, rawBody);
    },
    controls: {
      deliverWebhook,
      takeWebhooks: () => queue.splice(0),
      holdWebhooks() {
        isHolding = true;
      },
      resumeWebhooks() {
        isHolding = false;
        flushQueue();
      },
    },
  };
}
