import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { DealPaymentSummary } from '@/shared/deals/documents';
import type { Payment, PaymentStage, PaymentStatus } from '@/shared/money/documents';

export type PaymentSummary = Omit<DealPaymentSummary, 'paymentStartedAt'>;

/** Returns the fields that the deal copies from its current Payment. */
export function summarizePayment(payment: Payment): PaymentSummary {
  return {
    paymentId: payment.id,
    paymentMethod: payment.method,
    paymentStatus: payment.status,
    paymentStage: payment.stage,
    paymentMessage: payment.message,
    isAwaitingModerator: payment.stage === 'awaiting_moderator',
    hasOpenChargeback: payment.status === 'held' && payment.openDisputeIds.length > 0,
  };
}

export function setPaymentStage(unit: UnitOfWork, payment: Payment, stage: PaymentStage): Payment {
  if (payment.stage === stage) return payment;
  return unit.update('payments', payment.id, {
    stage,
    events: [...payment.events, { at: unit.now, type: stage }],
  });
}

export function setPaymentStatus(
  unit: UnitOfWork,
  payment: Payment,
  status: Exclude<PaymentStatus, 'pending'>,
  message: string | null = null,
): Payment {
  const events = [...payment.events, { at: unit.now, type: status }];
  return unit.update('payments', payment.id, { status, stage: null, message, events });
}
