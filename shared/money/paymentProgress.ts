import type { Payment } from './documents';

/** True while only the buyer can move the attempt on, so that closing it cannot strand money. */
export function isAwaitingBuyer({ stage }: Pick<Payment, 'stage'>): boolean {
  return stage === 'awaiting_approval' || stage === 'awaiting_transfer';
}

/** True when money has arrived or may be on its way, so that a second attempt would pay twice. */
export function isUnderWay(payment: Payment): boolean {
  return payment.status === 'pending' && (!isAwaitingBuyer(payment) || payment.receivedAmount > 0);
}

/** Returns what has arrived and waits for a top-up. A closed attempt has returned its part payments. */
export function getPartPaidAmount({ status, receivedAmount }: Payment): number {
  return status === 'pending' ? receivedAmount : 0;
}

export function getAmountDue(payment: Payment): number {
  return payment.amount + payment.fee - getPartPaidAmount(payment);
}
