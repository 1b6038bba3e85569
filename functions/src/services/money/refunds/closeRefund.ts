import { notifyMember } from '@/functions/src/services/inbox/notifyMember';
import {
  describePayment,
  type EntrySubject,
  postEntry,
} from '@/functions/src/services/money/ledger/postEntry';
import { canHoldBalance } from '@/functions/src/services/money/memberAccount';
import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import { formatAmount } from '@/shared/money/amount';
import type { Refund } from '@/shared/money/documents';
import { creditAccount, debitAccount } from '@/shared/money/ledger';

async function describeRefund(
  unit: UnitOfWork,
  refund: Refund,
  reference: string | null,
): Promise<EntrySubject> {
  const payment = refund.paymentId ? await unit.require('payments', refund.paymentId) : null;
  const origin = payment
    ? describePayment(payment)
    : { dealId: null, paymentId: null, payoutId: null, description: 'Failed withdrawal' };
  return { ...origin, key: refund.id, memberIds: [refund.ownerId], currency: refund.currency, reference };
}

/** Records that the money has left the operator's account for its sender. */
export async function returnRefund(
  unit: UnitOfWork,
  refund: Refund,
  reference: string | null,
): Promise<void> {
  await postEntry(unit, 'refund_returned', await describeRefund(unit, refund, reference), [
    debitAccount('owedBack', refund.ownerId, refund.amount),
    creditAccount('cash', refund.accountId, refund.amount),
  ]);
  unit.update('refunds', refund.id, { status: 'returned', needsModerator: false, nextCheckAt: null });
}

/** Makes a refund that PayPal will never send the buyer's releasable money. */
export async function creditRefund(unit: UnitOfWork, refund: Refund): Promise<void> {
  if (!(await canHoldBalance(unit, refund.ownerId))) {
    unit.update('refunds', refund.id, {
      status: 'awaiting_moderator',
      needsModerator: true,
      nextCheckAt: null,
    });
    return;
  }
  await postEntry(unit, 'refund_credited', await describeRefund(unit, refund, null), [
    debitAccount('owedBack', refund.ownerId, refund.amount),
    creditAccount('releasable', refund.ownerId, refund.amount),
  ]);
  unit.update('refunds', refund.id, { status: 'credited', needsModerator: false, nextCheckAt: null });
  await notifyMember(unit, refund.ownerId, {
    topic: 'money',
    title: 'Your refund is in your wallet',
    body: `PayPal could not return ${formatAmount(refund.amount, refund.currency)}, so it is yours to withdraw.`,
    link: '/wallet',
  });
}
