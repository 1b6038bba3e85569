import { describePayment, postEntry } from '@/functions/src/services/money/ledger/postEntry';
import type { PayPalOrder } from '@/functions/src/services/paypal/types';
import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { Payment } from '@/shared/money/documents';
import { creditAccount, debitAccount } from '@/shared/money/ledger';

export type Reversals = Partial<Pick<Payment, 'lostDisputes' | 'externalRefunds' | 'overturnedDisputeIds'>>;

function sumValues(amounts: Record<string, number>): number {
  return Object.values(amounts).reduce((sum, amount) => sum + amount, 0);
}

/** The id of every refund that Valisa requests starts with its Payment's id. */
export function isOwnRefund(paymentId: string, requestId: string | null): requestId is string {
  return requestId?.startsWith(`${paymentId}_`) ?? false;
}

/** Returns the completed refunds of `order` that Valisa did not request. */
export function findExternalRefunds(
  paymentId: string,
  order: PayPalOrder | null,
): Payment['externalRefunds'] {
  const refunds = (order?.refunds ?? []).filter(
    ({ status, requestId }) => status === 'completed' && !isOwnRefund(paymentId, requestId),
  );
  return Object.fromEntries(refunds.map(({ refundId, amount }) => [refundId, amount]));
}

/** Returns what PayPal took for lost disputes and gave back on appeal. */
export function getRecoveredAmount({ lostDisputes, overturnedDisputeIds = [] }: Payment): number {
  return overturnedDisputeIds.reduce((sum, disputeId) => sum + (lostDisputes[disputeId] ?? 0), 0);
}

export function hasLostDispute(payment: Payment): boolean {
  return sumValues(payment.lostDisputes) > getRecoveredAmount(payment);
}

/** PayPal reports a lost chargeback both as a dispute and as a reversal, so the larger total counts, not the sum. */
function computeReversedAmount(payment: Payment): number {
  const takenAmount = Math.max(sumValues(payment.lostDisputes), sumValues(payment.externalRefunds));
  return takenAmount - getRecoveredAmount(payment);
}

/** Books, as the operator's loss, money that PayPal has taken back. A later refund or a won appeal recovers it. */
export async function recordReversals(
  unit: UnitOfWork,
  paymentId: string,
  reversals: Reversals,
): Promise<Payment> {
  const previous = await unit.require('payments', paymentId);
  const payment = unit.update('payments', paymentId, {
    lostDisputes: { ...previous.lostDisputes, ...reversals.lostDisputes },
    externalRefunds: { ...previous.externalRefunds, ...reversals.externalRefunds },
    overturnedDisputeIds: reversals.overturnedDisputeIds ?? previous.overturnedDisputeIds ?? [],
  });
  const reversedAmount = computeReversedAmount(payment);

  const unbookedAmount = reversedAmount - payment.reversedAmount;
  if (unbookedAmount !== 0) {
    const kind = unbookedAmount > 0 ? 'payment_reversed' : 'payment_reinstated';
    // After an appeal the same total can recur, so it cannot serve as the entry's key.
    await postEntry(unit, kind, { ...describePayment(payment), key: unit.createId() }, [
      debitAccount('losses', null, unbookedAmount),
      creditAccount('cash', payment.accountId, unbookedAmount),
    ]);
  }
  return unit.update('payments', paymentId, { reversedAmount });
}
