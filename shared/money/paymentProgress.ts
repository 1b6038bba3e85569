import type { Payment } from './documents';

/** True while only the buyer can move the attempt on, so that closing it cannot strand money. */
export function isAwaitingBuyer({ stage }: Payment): boolean {
  return stage === 'awaiting_approval' || stage === 'awaiting_transfer';
}

/** True when money has arrived or may be on its way, so that a second attempt would pay twice. */
export function isUnderWay(payment: Payment): boolean {
  return payment.status === 'pending' && (!isAwaitingBuyer(payment) || payment.receivedAmount > 0);
}

/** Returns what the buyer still has to send. A closed attempt has returned its part payments. */
export function getAmountDue({ status, amount, fee, receivedAmount }: Payment): number {
  return amount + fee - (status === 'pending' ? receivedAmount : 0);
}
