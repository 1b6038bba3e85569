import { describePayment, getEntryId, postEntry } from '@/functions/src/services/money/ledger/postEntry';
import { failPayment } from '@/functions/src/services/money/payments/failPayment';
import {
  type PaymentSummary,
  setPaymentStatus,
  summarizePayment,
} from '@/functions/src/services/money/payments/paymentState';
import { startRefund } from '@/functions/src/services/money/refunds/settleRefund';
import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { Deal } from '@/shared/deals/documents';
import type { Payment } from '@/shared/money/documents';
import { PAYMENT_FAILURE_MESSAGES } from '@/shared/money/labels';
import { creditAccount, debitAccount } from '@/shared/money/ledger';
import { isAwaitingBuyer } from '@/shared/money/paymentProgress';
import { throwRefusal } from '@/shared/refusals';

async function requireHeldPayment(unit: UnitOfWork, deal: Deal): Promise<Payment> {
  if (!deal.paymentId) throw new Error(`Deal ${deal.id} has no paymentId`);
  // What `postEntry` reads is only preloaded here, so that all reads share a round trip.
  const [payment] = await Promise.all([
    unit.require('payments', deal.paymentId),
    unit.get('ledgerEntries', getEntryId('escrow_released', deal.paymentId)),
    ...deal.memberIds.map((memberId) => unit.get('wallets', memberId)),
  ]);
  if (payment.status !== 'held') throw new Error(`Payment ${payment.id} is ${payment.status}, expected held`);
  if (payment.openDisputeIds.length > 0) throwRefusal('dealLockedByChargeback');
  return payment;
}

/** Makes the deal's escrow the traveler's releasable money. Returns the fields to merge into the deal. */
export async function releaseEscrow(unit: UnitOfWork, deal: Deal): Promise<PaymentSummary> {
  const payment = await requireHeldPayment(unit, deal);
  await postEntry(unit, 'escrow_released', describePayment(payment), [
    debitAccount('escrow', deal.id, payment.amount),
    creditAccount('releasable', deal.travelerId, payment.amount),
  ]);
  return summarizePayment(setPaymentStatus(unit, payment, 'released'));
}

/** Returns the deal's escrow, without the fee, to the buyer. Returns the fields to merge into the deal. */
export async function refundEscrow(unit: UnitOfWork, deal: Deal): Promise<PaymentSummary> {
  const payment = await requireHeldPayment(unit, deal);
  await startRefund(unit, payment, {
    id: `${payment.id}_escrow`,
    cause: 'deal',
    source: { type: 'escrow', holderId: deal.id },
    amount: payment.amount,
  });
  return summarizePayment(setPaymentStatus(unit, payment, 'refunded'));
}

/**
 * Closes the attempt of an unfunded deal that ends, and returns the fields to merge into the deal.
 * An attempt that awaits PayPal or a moderator stays pending; if its money arrives, it is owed back.
 */
export async function closePendingPayments(unit: UnitOfWork, deal: Deal): Promise<Partial<PaymentSummary>> {
  if (!deal.paymentId || deal.paymentStatus !== 'pending') return {};
  const payment = await unit.require('payments', deal.paymentId);
  if (!isAwaitingBuyer(payment)) return {};
  return summarizePayment(await failPayment(unit, payment, PAYMENT_FAILURE_MESSAGES.closed));
}
