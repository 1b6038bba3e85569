import { describePayment, postEntry } from '@/functions/src/services/money/ledger/postEntry';
import { canHoldBalance } from '@/functions/src/services/money/memberAccount';
import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { Payment, Refund } from '@/shared/money/documents';
import { creditAccount, debitAccount, type LedgerAccount } from '@/shared/money/ledger';

export interface RefundRequest extends Pick<Refund, 'id' | 'cause' | 'amount'> {
  /** The account that holds the money now. */
  source: LedgerAccount;
  /** Defaults to the Payment's currency. */
  currency?: string;
}

async function getInitialStatus(unit: UnitOfWork, payment: Payment): Promise<Refund['status']> {
  if (payment.method === 'paypal') return 'pending';
  return (await canHoldBalance(unit, payment.buyerId)) ? 'credited' : 'awaiting_moderator';
}

/** Returns how much of `amount` the buyer already has back through a chargeback or an external refund. */
export function getCoveredAmount(payment: Payment, amount: number): number {
  return Math.min(amount, payment.reversedAmount - payment.offsetAmount);
}

/** Books money as owed back to the buyer. Returns null when a reversal has already covered all of it. */
export async function openRefund(
  unit: UnitOfWork,
  payment: Payment,
  { id, cause, source, amount, currency = payment.currency }: RefundRequest,
): Promise<Refund | null> {
  const status = await getInitialStatus(unit, payment);
  const coveredAmount = getCoveredAmount(payment, amount);
  const owedAmount = amount - coveredAmount;
  await postEntry(unit, 'refund_opened', { ...describePayment(payment), key: id, currency }, [
    debitAccount(source.type, source.holderId, amount),
    creditAccount('losses', null, coveredAmount),
    creditAccount(status === 'credited' ? 'releasable' : 'owedBack', payment.buyerId, owedAmount),
  ]);
  unit.update('payments', payment.id, { offsetAmount: payment.offsetAmount + coveredAmount });
  if (owedAmount === 0) return null;

  const refund: Refund = {
    id,
    ownerId: payment.buyerId,
    cause,
    paymentId: payment.id,
    dealId: payment.dealId,
    method: payment.method,
    accountId: payment.accountId,
    reference: payment.captureId ?? payment.providerRef,
    amount: owedAmount,
    currency,
    status,
    providerIssue: null,
    needsModerator: status === 'awaiting_moderator',
    nextCheckAt: status === 'pending' ? unit.now : null,
    createdAt: unit.now,
  };
  unit.set('refunds', refund);
  return refund;
}
