import type { Backend } from '@/functions/src/backend';
import { creditRefund, returnRefund } from '@/functions/src/services/money/refunds/closeRefund';
import {
  getCoveredAmount,
  openRefund,
  type RefundRequest,
} from '@/functions/src/services/money/refunds/openRefund';
import {
  findExternalRefunds,
  getRecoveredAmount,
  recordReversals,
} from '@/functions/src/services/money/refunds/reversals';
import type { PayPalRefund, PayPalRefusal } from '@/functions/src/services/paypal/types';
import { readDocument } from '@/functions/src/store/read';
import { runWithLock } from '@/functions/src/store/runWithLock';
import { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { Payment, Refund } from '@/shared/money/documents';

/** Closes the part of `refund` that a reversal has covered, and opens a new refund for any remainder. */
async function offsetRefund(unit: UnitOfWork, payment: Payment, refund: Refund): Promise<void> {
  const amount = getCoveredAmount(payment, refund.amount);
  unit.update('refunds', refund.id, { amount, status: 'returned', needsModerator: false, nextCheckAt: null });
  await openRefund(unit, payment, {
    id: `${payment.id}_${unit.createId()}`,
    cause: refund.cause,
    source: { type: 'owedBack', holderId: refund.ownerId },
    amount: refund.amount,
    currency: refund.currency,
  });
}

/** PayPal may still count a reversed capture as refunded after an appeal has returned its money. */
function isFinalRefusal(payment: Payment, { kind }: PayPalRefusal): boolean {
  return kind === 'permanent' || (kind === 'already_refunded' && getRecoveredAmount(payment) > 0);
}

async function applyUnsentRefund(
  unit: UnitOfWork,
  payment: Payment,
  refund: Refund,
  outcome: PayPalRefund | PayPalRefusal,
): Promise<void> {
  const refusal = outcome.status === 'refused' ? outcome : null;
  if (refusal?.kind !== 'temporary' && getCoveredAmount(payment, refund.amount) > 0) {
    await offsetRefund(unit, payment, refund);
  } else if (refusal && !isFinalRefusal(payment, refusal)) {
    unit.update('refunds', refund.id, { providerIssue: refusal.issue, needsModerator: true });
  } else if (payment.openDisputeIds.length === 0) {
    // With a chargeback open, a credit could pay the buyer twice, so the refund stays owed until it closes.
    await creditRefund(unit, refund);
  }
}

async function sendRefund(backend: Backend, now: number, refundId: string): Promise<void> {
  const { firestore, paypal } = backend;
  const refund = await readDocument(firestore, 'refunds', refundId);
  if (refund?.status !== 'pending' || !refund.paymentId) return;
  const payment = await readDocument(firestore, 'payments', refund.paymentId);
  if (!payment?.captureId || !payment.providerRef)
    throw new Error(`Refund ${refundId} has no PayPal capture`);

  const request = {
    captureId: payment.captureId,
    requestId: refundId,
    amount: refund.amount,
    currency: refund.currency,
  };
  const outcome = (await paypal.findRefund(request)) ?? (await paypal.refundCapture(request));
  if (outcome.status === 'pending') return;
  const order = outcome.status === 'completed' ? null : await paypal.getOrder(payment.providerRef);

  await UnitOfWork.run(backend, now, async (unit) => {
    const currentRefund = await unit.require('refunds', refundId);
    if (currentRefund.status !== 'pending') return;
    if (outcome.status === 'completed') return returnRefund(unit, currentRefund, outcome.refundId);
    const externalRefunds = findExternalRefunds(payment.id, order);
    const currentPayment = await recordReversals(unit, payment.id, { externalRefunds });
    await applyUnsentRefund(unit, currentPayment, currentRefund, outcome);
  });
}

/** Sends a pending refund unless PayPal already has it, then books PayPal's outcome. Idempotent. */
export function settleRefund(backend: Backend, now: number, refundId: string): Promise<void> {
  return runWithLock(backend, refundId, () => sendRefund(backend, now, refundId));
}

/** Opens a refund and, for PayPal, sends it after the commit. The sweep retries one that is interrupted. */
export async function startRefund(unit: UnitOfWork, payment: Payment, request: RefundRequest): Promise<void> {
  const refund = await openRefund(unit, payment, request);
  if (refund?.status === 'pending') unit.afterCommit(() => settleRefund(unit.backend, unit.now, refund.id));
}
