import * as z from 'zod';

import { moneyObjectSchema } from '@/functions/src/services/paypal/money';
import { createStatusSchema, findLinkedId, linksSchema } from '@/functions/src/services/paypal/responses';
import type { PayPalCapture, PayPalOrder, PayPalRefund } from '@/functions/src/services/paypal/types';

const captureStateSchema = createStatusSchema<Pick<PayPalCapture, 'status' | 'refundState'>>({
  COMPLETED: { status: 'completed', refundState: 'none' },
  PARTIALLY_REFUNDED: { status: 'completed', refundState: 'partial' },
  REFUNDED: { status: 'completed', refundState: 'full' },
  PENDING: { status: 'pending', refundState: 'none' },
  DECLINED: { status: 'declined', refundState: 'none' },
  FAILED: { status: 'declined', refundState: 'none' },
});

export const captureSchema = z
  .object({
    id: z.string(),
    status: captureStateSchema,
    amount: moneyObjectSchema,
    custom_id: z.string().optional(),
    seller_receivable_breakdown: z.object({ paypal_fee: moneyObjectSchema.optional() }).optional(),
    supplementary_data: z
      .object({ related_ids: z.object({ order_id: z.string().optional() }).optional() })
      .optional(),
  })
  .transform((capture): PayPalCapture => ({
    ...capture.status,
    ...capture.amount,
    captureId: capture.id,
    orderId: capture.supplementary_data?.related_ids?.order_id ?? null,
    paymentId: capture.custom_id ?? null,
    fee: capture.seller_receivable_breakdown?.paypal_fee?.amount ?? null,
  }));

export const refundSchema = z
  .object({
    id: z.string(),
    status: createStatusSchema<PayPalRefund['status']>({
      COMPLETED: 'completed',
      PENDING: 'pending',
      FAILED: 'failed',
      CANCELLED: 'failed',
    }),
    amount: moneyObjectSchema,
    invoice_id: z.string().optional(),
    links: linksSchema,
  })
  .transform((refund): PayPalRefund => ({
    // PayPal reports a reversal as a refund with either sign.
    amount: Math.abs(refund.amount.amount),
    currency: refund.amount.currency,
    status: refund.status,
    refundId: refund.id,
    captureId: findLinkedId(refund.links, 'captures'),
    requestId: refund.invoice_id ?? null,
  }));

const purchaseUnitSchema = z.object({
  amount: moneyObjectSchema,
  custom_id: z.string().optional(),
  payments: z
    .object({ captures: z.array(captureSchema).default([]), refunds: z.array(refundSchema).default([]) })
    .default({ captures: [], refunds: [] }),
});

/** An order can list declined attempts beside the one capture that moved money. */
export function selectCapture(captures: PayPalCapture[]): PayPalCapture | undefined {
  return captures.find(({ status }) => status !== 'declined') ?? captures[0];
}

export const orderSchema = z
  .object({
    id: z.string(),
    status: createStatusSchema<PayPalOrder['status']>({
      CREATED: 'awaiting_approval',
      SAVED: 'awaiting_approval',
      PAYER_ACTION_REQUIRED: 'awaiting_approval',
      APPROVED: 'approved',
      COMPLETED: 'captured',
      VOIDED: 'voided',
    }),
    purchase_units: z.tuple([purchaseUnitSchema], z.unknown()),
  })
  .transform(({ id: orderId, status, purchase_units: [unit] }): PayPalOrder => {
    const paymentId = unit.custom_id ?? null;
    const capture = selectCapture(unit.payments.captures);
    return {
      ...unit.amount,
      status,
      orderId,
      paymentId,
      capture: capture ? { ...capture, orderId, paymentId } : null,
      refunds: unit.payments.refunds,
    };
  });
