import assert from 'node:assert/strict';

import type { CaptureOutcome, PayoutStatus } from '@/dev/standIns/paypal/state';
import type {
  CreatedOrder,
  OrderRequest,
  PayoutRequest,
  PayPalCapture,
  PayPalRefund,
  RefundRequest,
} from '@/functions/src/services/paypal/types';
import type { RunningStandIn } from '@/test/paypal/startStandIn';

export const ORDER_REQUEST: OrderRequest = {
  paymentId: 'payment-1',
  amount: 10_000,
  currency: 'USD',
  description: 'Uji matcha set',
  returnUrl: 'https://valisa.example/return?payment=payment-1',
  cancelUrl: 'https://valisa.example/cancel',
};

export const PAYOUT_REQUEST: PayoutRequest = {
  payoutId: 'payout-1',
  receiverEmail: 'ana@example.com',
  amount: 5_000,
  currency: 'USD',
};

export async function createTestOrder(
  { client }: RunningStandIn,
  overrides?: Partial<OrderRequest>,
): Promise<CreatedOrder> {
  const order = await client.createOrder({ ...ORDER_REQUEST, ...overrides });
  assert(order.status === 'created', `createOrder returned ${JSON.stringify(order)}`);
  return order;
}

/** Returns the order id. */
export async function createApprovedOrder(paypal: RunningStandIn, outcome?: CaptureOutcome): Promise<string> {
  const { orderId } = await createTestOrder(paypal);
  paypal.controls.approveOrder(orderId, outcome);
  return orderId;
}

export async function createTestCapture(
  paypal: RunningStandIn,
  outcome?: CaptureOutcome,
): Promise<PayPalCapture> {
  const capture = await paypal.client.captureOrder(await createApprovedOrder(paypal, outcome));
  assert(capture.status !== 'refused', `captureOrder returned ${JSON.stringify(capture)}`);
  return capture;
}

/** Captures 100.00 USD and returns a request to refund 40.00 USD of it. */
export async function prepareRefundRequest(paypal: RunningStandIn): Promise<RefundRequest> {
  const { captureId } = await createTestCapture(paypal);
  return { captureId, requestId: 'refund-1', amount: 4_000, currency: 'USD' };
}

export async function createTestRefund(paypal: RunningStandIn): Promise<PayPalRefund> {
  const refund = await paypal.client.refundCapture(await prepareRefundRequest(paypal));
  assert(refund.status !== 'refused', `refundCapture returned ${JSON.stringify(refund)}`);
  return refund;
}

/** Returns the batch id. */
export async function createTestPayout(
  { client, controls }: RunningStandIn,
  status?: PayoutStatus,
): Promise<string> {
  if (status) controls.queuePayoutOutcome(status);
  const payout = await client.createPayout(PAYOUT_REQUEST);
  assert(payout.status === 'accepted', `createPayout returned ${JSON.stringify(payout)}`);
  return payout.batchId;
}
