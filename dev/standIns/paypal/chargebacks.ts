import { requireRecord } from '@/dev/standIns/paypal/errors';
import { serializeDispute, serializeRefund } from '@/dev/standIns/paypal/resources';
import {
  computeRefundableAmount,
  createResourceId,
  hasOpenDispute,
  type CaptureRecord,
  type DisputeRecord,
  type RefundRecord,
  type StandInState,
} from '@/dev/standIns/paypal/state';

export function canOpenChargeback(state: StandInState, capture: CaptureRecord): boolean {
  return (
    capture.status === 'COMPLETED' &&
    computeRefundableAmount(state, capture) > 0 &&
    !hasOpenDispute(state, capture.id)
  );
}

export function openChargeback(state: StandInState, captureId: string): string {
  const capture = requireRecord(state.captures.get(captureId));
  if (!canOpenChargeback(state, capture)) {
    throw new Error(`Capture ${captureId} is not completed, is fully refunded or has an open dispute`);
  }
  const dispute: DisputeRecord = {
    id: `PP-D-${createResourceId()}`,
    createdAt: state.now(),
    status: 'open',
    amount: computeRefundableAmount(state, capture),
    currency: capture.currency,
    captureId,
    isAppealed: false,
  };
  state.disputes.set(dispute.id, dispute);
  state.publishEvent('CUSTOMER.DISPUTE.CREATED', 'dispute', serializeDispute(state, dispute));
  return dispute.id;
}

export function resolveChargeback(state: StandInState, disputeId: string, status: 'won' | 'lost'): void {
  const dispute = requireRecord(state.disputes.get(disputeId));
  if (dispute.status !== 'open') throw new Error(`Dispute ${disputeId} is ${dispute.status}, expected open`);
  dispute.status = status;
  state.publishEvent('CUSTOMER.DISPUTE.RESOLVED', 'dispute', serializeDispute(state, dispute));
  if (status === 'won' || dispute.isAppealed) return;

  const reversal: RefundRecord = {
    id: createResourceId(),
    createdAt: state.now(),
    status: 'COMPLETED',
    amount: dispute.amount,
    currency: dispute.currency,
    captureId: dispute.captureId,
    invoiceId: null,
  };
  state.refunds.set(reversal.id, reversal);
  state.publishEvent('PAYMENT.CAPTURE.REVERSED', 'refund', serializeRefund(state, reversal));
}

/** Reopens a lost dispute. Winning it restores the operator's balance, and the capture stays reversed. */
export function appealChargeback(state: StandInState, disputeId: string): void {
  const dispute = requireRecord(state.disputes.get(disputeId));
  if (dispute.status !== 'lost') throw new Error(`Dispute ${disputeId} is ${dispute.status}, expected lost`);
  dispute.status = 'open';
  dispute.isAppealed = true;
  state.publishEvent('CUSTOMER.DISPUTE.UPDATED', 'dispute', serializeDispute(state, dispute));
}
