import type { Backend } from '@/functions/src/backend';
import { applyDispute, applyReversals } from '@/functions/src/services/money/chargebacks';
import {
  findPaymentByCapture,
  findPaymentByOrder,
} from '@/functions/src/services/money/payments/findPayment';
import { settleOrder } from '@/functions/src/services/money/payments/settleOrder';
import { settlePayoutBatch } from '@/functions/src/services/money/payouts/settlePayout';
import { isOwnRefund } from '@/functions/src/services/money/refunds/reversals';
import { settleRefund } from '@/functions/src/services/money/refunds/settleRefund';
import type { WebhookRequest } from '@/functions/src/services/paypal/types';
import { parseWebhookEvent, type WebhookSubject } from '@/functions/src/services/paypal/webhookEvents';
import { runWithLock } from '@/functions/src/store/runWithLock';
import { UnitOfWork } from '@/functions/src/store/unitOfWork';

interface ExternalRefund {
  captureId: string;
  refundId: string;
  amount: number;
}

async function handleOrderEvent(backend: Backend, now: number, orderId: string): Promise<void> {
  const payment = await findPaymentByOrder(backend, orderId);
  if (payment) await settleOrder(backend, now, payment.id);
}

/** Returns the id of the capture's Payment. Later events call it first, since they can overtake the capture's own. */
async function settleCapture(backend: Backend, now: number, captureId: string): Promise<string | null> {
  const payment = await findPaymentByCapture(backend, captureId);
  if (payment) await settleOrder(backend, now, payment.id);
  return payment?.id ?? null;
}

async function handleReversalEvent(
  backend: Backend,
  now: number,
  { captureId, refundId, amount }: ExternalRefund,
): Promise<void> {
  const paymentId = await settleCapture(backend, now, captureId);
  if (!paymentId) return;
  const reversals = { externalRefunds: { [refundId]: amount } };
  await runWithLock(backend, paymentId, () =>
    UnitOfWork.run(backend, now, (unit) => applyReversals(unit, paymentId, reversals)),
  );
}

async function handleRefundEvent(backend: Backend, now: number, refundId: string): Promise<void> {
  const refund = await backend.paypal.getRefund(refundId);
  if (!refund?.captureId) return;
  const { captureId, requestId, status, amount } = refund;
  const payment = await findPaymentByCapture(backend, captureId);
  if (payment && isOwnRefund(payment.id, requestId)) await settleRefund(backend, now, requestId);
  else if (status === 'completed') await handleReversalEvent(backend, now, { captureId, refundId, amount });
}

async function handleDisputeEvent(backend: Backend, now: number, disputeId: string): Promise<void> {
  const dispute = await backend.paypal.getDispute(disputeId);
  const paymentId = dispute && (await settleCapture(backend, now, dispute.captureId));
  if (paymentId) await runWithLock(backend, paymentId, () => applyDispute(backend, now, paymentId, dispute));
}

function dispatchEvent(backend: Backend, now: number, subject: WebhookSubject): Promise<unknown> {
  switch (subject.kind) {
    case 'order':
      return handleOrderEvent(backend, now, subject.orderId);
    case 'capture':
      return settleCapture(backend, now, subject.captureId);
    case 'refund':
      return handleRefundEvent(backend, now, subject.refundId);
    case 'reversal':
      return handleReversalEvent(backend, now, subject);
    case 'payout':
      return settlePayoutBatch(backend, now, subject.batchId);
    case 'dispute':
      return handleDisputeEvent(backend, now, subject.disputeId);
  }
}

/**
 * Verifies a webhook with PayPal and settles the record that it names. Resolves to false when it is not PayPal's.
 * Rejects when the work could not be finished, so that PayPal delivers it again.
 */
export async function handleWebhook(backend: Backend, request: WebhookRequest): Promise<boolean> {
  if (!(await backend.paypal.verifyWebhook(request))) return false;
  const subject = parseWebhookEvent(request.rawBody);
  if (subject) await dispatchEvent(backend, await backend.getTime(), subject);
  return true;
}
