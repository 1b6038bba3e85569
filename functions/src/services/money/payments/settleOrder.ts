import type { Backend } from '@/functions/src/backend';
import { notifyMember } from '@/functions/src/services/inbox/notifyMember';
import { applyReversals } from '@/functions/src/services/money/chargebacks';
import { failPayment } from '@/functions/src/services/money/payments/failPayment';
import { setPaymentStage } from '@/functions/src/services/money/payments/paymentState';
import { receivePayment } from '@/functions/src/services/money/payments/receivePayment';
import { isDealPayable, syncDeal } from '@/functions/src/services/money/payments/syncDeal';
import { findExternalRefunds } from '@/functions/src/services/money/refunds/reversals';
import type { PayPalCapture } from '@/functions/src/services/paypal/types';
import { readDocument } from '@/functions/src/store/read';
import { runWithLock } from '@/functions/src/store/runWithLock';
import { UnitOfWork } from '@/functions/src/store/unitOfWork';
import { HOUR_MS } from '@/shared/limits';
import type { Payment } from '@/shared/money/documents';
import { PAYMENT_FAILURE_MESSAGES } from '@/shared/money/labels';

/** Leaves the buyer at least an hour of the three for which PayPal keeps an uncaptured order. */
const ORDER_REUSE_PERIOD_MS = 2 * HOUR_MS;

export function isOrderReusable(payment: Payment, now: number): boolean {
  return now < payment.createdAt + ORDER_REUSE_PERIOD_MS;
}

/** Fails a PayPal attempt that is still pending. The deal stays `agreed` and shows `message`. */
export async function rejectOrder(unit: UnitOfWork, paymentId: string, message: string): Promise<void> {
  const payment = await unit.require('payments', paymentId);
  if (payment.status !== 'pending') return;
  await syncDeal(unit, await failPayment(unit, payment, message));
  if (payment.stage === 'awaiting_approval') return;
  await notifyMember(unit, payment.buyerId, {
    topic: 'money',
    title: 'Your PayPal payment did not go through',
    body: payment.dealTitle,
    link: `/deals/${payment.dealId}`,
  });
}

/** Like `rejectOrder`, for an order that PayPal can no longer capture, so that the sweep stops reading it. */
async function closeOrder(unit: UnitOfWork, paymentId: string, message: string): Promise<void> {
  await rejectOrder(unit, paymentId, message);
  unit.update('payments', paymentId, { nextCheckAt: null });
}

/** Records the intent to capture. Returns false when the money must not be taken. */
async function recordCaptureIntent(unit: UnitOfWork, paymentId: string): Promise<boolean> {
  const payment = await unit.require('payments', paymentId);
  if (payment.stage !== 'awaiting_approval' && payment.stage !== 'capturing') return false;
  if (!(await isDealPayable(unit, payment.dealId))) {
    await rejectOrder(unit, paymentId, PAYMENT_FAILURE_MESSAGES.closed);
    return false;
  }
  unit.update('payments', paymentId, { nextCheckAt: unit.now });
  await syncDeal(unit, setPaymentStage(unit, payment, 'capturing'));
  return true;
}

async function applyCapture(unit: UnitOfWork, paymentId: string, capture: PayPalCapture): Promise<void> {
  const payment = await unit.require('payments', paymentId);
  if (payment.captureId) return;
  const { status, captureId, amount, currency, fee } = capture;
  if (status === 'completed') {
    const capturedPayment = unit.update('payments', paymentId, { captureId, nextCheckAt: null });
    await receivePayment(unit, capturedPayment, { key: captureId, amount, currency, providerFee: fee ?? 0 });
  } else if (status === 'declined') {
    await closeOrder(unit, paymentId, PAYMENT_FAILURE_MESSAGES.declined);
  } else if (payment.status === 'pending') {
    await syncDeal(unit, setPaymentStage(unit, payment, 'capture_pending'));
  }
}

async function captureOrder(
  backend: Backend,
  now: number,
  paymentId: string,
  orderId: string,
): Promise<void> {
  const mayCapture = await UnitOfWork.run(backend, now, (unit) => recordCaptureIntent(unit, paymentId));
  if (!mayCapture) return;
  const outcome = await backend.paypal.captureOrder(orderId);
  await UnitOfWork.run(backend, now, async (unit) => {
    if (outcome.status !== 'refused') await applyCapture(unit, paymentId, outcome);
    else if (outcome.kind === 'permanent') await rejectOrder(unit, paymentId, outcome.message);
  });
}

async function syncOrder(
  backend: Backend,
  now: number,
  { id: paymentId, providerRef }: Payment,
): Promise<void> {
  const order = providerRef ? await backend.paypal.getOrder(providerRef) : null;
  const capture = order?.capture;
  if (capture) {
    await UnitOfWork.run(backend, now, async (unit) => {
      await applyCapture(unit, paymentId, capture);
      if (order.refunds.length === 0) return;
      await applyReversals(unit, paymentId, { externalRefunds: findExternalRefunds(paymentId, order) });
    });
  } else if (order?.status === 'approved') {
    await captureOrder(backend, now, paymentId, order.orderId);
  } else if (!order || order.status === 'voided') {
    await UnitOfWork.run(backend, now, (unit) =>
      closeOrder(unit, paymentId, PAYMENT_FAILURE_MESSAGES.expired),
    );
  }
}

/**
 * Brings a PayPal attempt in line with PayPal's current record of its order, capturing it if it is approved.
 * The buyer's return, the webhook and the sweep all end here, often at once. Idempotent.
 */
export async function settleOrder(backend: Backend, now: number, paymentId: string): Promise<void> {
  const payment = await readDocument(backend.firestore, 'payments', paymentId);
  if (payment?.method !== 'paypal' || payment.captureId) return;
  // Without an order id the buyer has no approval link, but may still retry this attempt.
  if (!payment.providerRef && isOrderReusable(payment, now)) return;
  await runWithLock(backend, paymentId, () => syncOrder(backend, now, payment));
}
