import { Hono } from 'hono';
import { assert, describe, expect, onTestFinished, test } from 'vitest';

import type { SignedWebhook } from '@/dev/standIns/paypal/webhooks';
import { createPayPalClient } from '@/functions/src/services/paypal/client';
import { PayPalUnavailableError } from '@/functions/src/services/paypal/errors';
import { parseWebhookEvent } from '@/functions/src/services/paypal/webhookEvents';
import { setUpStandIn } from '@/test/paypal/fixtures';
import {
  createApprovedOrder,
  createTestCapture,
  createTestPayout,
  createTestRefund,
} from '@/test/paypal/scenarios';
import { startServer } from '@/test/paypal/startServer';
import type { RunningStandIn } from '@/test/paypal/startStandIn';

function takeLastWebhook({ controls }: RunningStandIn): SignedWebhook {
  const webhook = controls.takeWebhooks().at(-1);
  assert(webhook, 'The stand-in queued no webhook');
  return webhook;
}

async function setUpWebhook(): Promise<RunningStandIn & { webhook: SignedWebhook }> {
  const paypal = await setUpStandIn();
  await createTestCapture(paypal);
  return { ...paypal, webhook: takeLastWebhook(paypal) };
}

describe('verifyWebhook', () => {
  test('accepts an unchanged webhook', async () => {
    const { client, webhook } = await setUpWebhook();
    expect(await client.verifyWebhook(webhook)).toBe(true);
  });

  test.each<[string, (rawBody: string) => string]>([
    ['has another amount', (rawBody) => rawBody.replace('100.00', '900.00')],
    ['was serialized again', (rawBody) => JSON.stringify(JSON.parse(rawBody))],
    ['is empty', () => ''],
  ])('rejects a body that %s', async (_description, modifyBody) => {
    const { client, webhook } = await setUpWebhook();
    expect(await client.verifyWebhook({ ...webhook, rawBody: modifyBody(webhook.rawBody) })).toBe(false);
  });

  test('rejects a body that injects webhook_id without calling PayPal', async () => {
    const { client, controls, webhook } = await setUpWebhook();
    controls.injectFault('verifyWebhook', 'server_error');
    const rawBody = `${webhook.rawBody},"webhook_id":"OTHER"`;
    expect(await client.verifyWebhook({ ...webhook, rawBody })).toBe(false);
  });

  test('rejects a webhook without signature headers', async () => {
    const { client, webhook } = await setUpWebhook();
    expect(await client.verifyWebhook({ ...webhook, headers: {} })).toBe(false);
  });

  test('rejects a webhook signed for another webhook id', async () => {
    const { settings, webhook } = await setUpWebhook();
    expect(await createPayPalClient({ ...settings, webhookId: 'OTHER' }).verifyWebhook(webhook)).toBe(false);
  });

  test('throws when PayPal cannot give a verdict', async () => {
    const { client, controls, webhook } = await setUpWebhook();
    controls.injectFault('verifyWebhook', 'server_error');
    await expect(client.verifyWebhook(webhook)).rejects.toThrow(PayPalUnavailableError);
  });
});

describe('parseWebhookEvent', () => {
  test('identifies an approved order', async () => {
    const paypal = await setUpStandIn();
    const orderId = await createApprovedOrder(paypal);
    expect(parseWebhookEvent(takeLastWebhook(paypal).rawBody)).toEqual({ kind: 'order', orderId });
  });

  test.each(['completed', 'pending', 'declined'] as const)('identifies a %s capture', async (outcome) => {
    const paypal = await setUpStandIn();
    const { captureId } = await createTestCapture(paypal, outcome);
    expect(parseWebhookEvent(takeLastWebhook(paypal).rawBody)).toEqual({ kind: 'capture', captureId });
  });

  test.each(['COMPLETED', 'PENDING', 'FAILED'] as const)('identifies a %s refund', async (outcome) => {
    const paypal = await setUpStandIn();
    paypal.controls.queueRefundOutcome(outcome);
    const { refundId } = await createTestRefund(paypal);
    expect(parseWebhookEvent(takeLastWebhook(paypal).rawBody)).toEqual({ kind: 'refund', refundId });
  });

  test.each(['SUCCESS', 'PENDING', 'RETURNED'] as const)('identifies a %s payout', async (status) => {
    const paypal = await setUpStandIn();
    const batchId = await createTestPayout(paypal, status);
    expect(parseWebhookEvent(takeLastWebhook(paypal).rawBody)).toEqual({ kind: 'payout', batchId });
  });

  test('identifies a dispute', async () => {
    const paypal = await setUpStandIn();
    const disputeId = paypal.controls.openChargeback((await createTestCapture(paypal)).captureId);
    expect(parseWebhookEvent(takeLastWebhook(paypal).rawBody)).toEqual({ kind: 'dispute', disputeId });
  });

  test('takes the capture id of a reversal from its link', async () => {
    const paypal = await setUpStandIn();
    const { captureId } = await createTestCapture(paypal);
    paypal.controls.resolveChargeback(paypal.controls.openChargeback(captureId), 'lost');
    const subject = parseWebhookEvent(takeLastWebhook(paypal).rawBody);
    expect(subject).toMatchObject({ kind: 'reversal', captureId, amount: 10_000, currency: 'USD' });
  });

  test.each([
    'not json',
    'null',
    '{"event_type":"BILLING.PLAN.CREATED","resource":{"id":"P-1"}}',
    '{"event_type":"PAYMENT.CAPTURE.COMPLETED","resource":{"id":7}}',
  ])('returns null for %s', (rawBody) => {
    expect(parseWebhookEvent(rawBody)).toBeNull();
  });
});

test('the stand-in holds webhooks until delivery is resumed', async () => {
  const receivedBodies: string[] = [];
  const receiver = await startServer(
    new Hono().post('/', async (context) => {
      receivedBodies.push(await context.req.text());
      return context.body(null, 204);
    }),
  );
  onTestFinished(receiver.close);
  const paypal = await setUpStandIn({ webhookUrl: receiver.url });
  paypal.controls.holdWebhooks();
  await createApprovedOrder(paypal);
  expect(paypal.controls.takeWebhooks()).toHaveLength(1);

  const batchId = await createTestPayout(paypal);
  paypal.controls.resumeWebhooks();
  await expect
    .poll(() => receivedBodies.map(parseWebhookEvent), { timeout: 20_000 })
    .toEqual([{ kind: 'payout', batchId }]);
});
