import * as z from 'zod';

import { refundSchema } from '@/functions/src/services/paypal/paymentSchemas';
import { batchIdSchema } from '@/functions/src/services/paypal/payouts';
import { parseJson } from '@/functions/src/services/paypal/responses';
import type { PayPalAmount } from '@/functions/src/services/paypal/types';

/**
 * The resource that a webhook event is about. Events repeat and arrive in any order, so a subject has no
 * status: read the current one from PayPal. A reversal is final and carries its amount.
 */
export type WebhookSubject =
  | { kind: 'order'; orderId: string }
  | { kind: 'capture'; captureId: string }
  | { kind: 'refund'; refundId: string }
  | ({ kind: 'reversal'; refundId: string; captureId: string } & PayPalAmount)
  | { kind: 'payout'; batchId: string }
  | { kind: 'dispute'; disputeId: string };

const eventSchema = z.object({ event_type: z.string(), resource: z.unknown() });

const resourceIdSchema = z.object({ id: z.string() }).transform(({ id }) => id);

const SUBJECT_PARSERS: { eventType: RegExp; schema: z.ZodType<WebhookSubject | null> }[] = [
  {
    eventType: /^CHECKOUT\.ORDER\./,
    schema: resourceIdSchema.transform((orderId) => ({ kind: 'order' as const, orderId })),
  },
  {
    eventType: /^CHECKOUT\.PAYMENT-APPROVAL\.REVERSED$/,
    schema: z
      .object({ order_id: z.string() })
      .transform((approval) => ({ kind: 'order' as const, orderId: approval.order_id })),
  },
  {
    eventType: /^PAYMENT\.CAPTURE\.(COMPLETED|PENDING|DECLINED|DENIED)$/,
    schema: resourceIdSchema.transform((captureId) => ({ kind: 'capture' as const, captureId })),
  },
  // The resource of PAYMENT.CAPTURE.REFUNDED and PAYMENT.CAPTURE.REVERSED is a refund, not the capture.
  {
    eventType: /^PAYMENT\.(CAPTURE\.REFUNDED$|REFUND\.)/,
    schema: resourceIdSchema.transform((refundId) => ({ kind: 'refund' as const, refundId })),
  },
  {
    eventType: /^PAYMENT\.CAPTURE\.REVERSED$/,
    schema: refundSchema.transform(({ refundId, captureId, amount, currency }) =>
      captureId ? { kind: 'reversal' as const, refundId, captureId, amount, currency } : null,
    ),
  },
  {
    eventType: /^PAYMENT\.PAYOUTSBATCH\./,
    schema: batchIdSchema.transform((batchId) => ({ kind: 'payout' as const, batchId })),
  },
  {
    eventType: /^PAYMENT\.PAYOUTS-ITEM\./,
    schema: z
      .object({ payout_batch_id: z.string() })
      .transform((item) => ({ kind: 'payout' as const, batchId: item.payout_batch_id })),
  },
  {
    eventType: /^CUSTOMER\.DISPUTE\./,
    schema: z
      .object({ dispute_id: z.string() })
      .transform((dispute) => ({ kind: 'dispute' as const, disputeId: dispute.dispute_id })),
  },
];

/** Returns null for a malformed event or an irrelevant event type. Verify `rawBody` before acting on it. */
export function parseWebhookEvent(rawBody: string): WebhookSubject | null {
  const event = eventSchema.safeParse(parseJson(rawBody)).data;
  if (!event) return null;
  const parser = SUBJECT_PARSERS.find(({ eventType }) => eventType.test(event.event_type));
  return parser?.schema.safeParse(event.resource).data ?? null;
}
