import { describePayment, postEntry } from '@/functions/src/services/money/ledger/postEntry';
import type { PayPalOrder } from '@/functions/src/services/paypal/types';
import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { Payment } from '@/shared/money/documents';
import { creditAccount, debitAccount } from '@/shared/money/ledger';

export type Reversals = Partial<Pick<Payment, 'lostDisputes' | 'externalRefunds'>>;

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

/**
 * Books, as the operator's loss, money that PayPal has taken back. A later refund recovers the loss.
 * PayPal reports a lost chargeback both as a dispute and as a reversal, so the larger total counts, not the sum.
 */
export async function recordReversals(
  unit: UnitOfWork,
  paymentId: string,
  reversals: Reversals,
): Promise<Payment> {
  const payment = await unit.require('payments', paymentId);
  const lostDisputes = { ...payment.lostDisputes, ...reversals.lostDisputes };
  const externalRefunds = { ...payment.externalRefunds, ...reversals.externalRefunds };
  const reversedAmount = Math.max(
    sumValues(lostDisputes),
    sumValues(externalRefunds),
    payment.reversedAmount,
  );
  const unbookedAmount = reversedAmount - payment.reversedAmount;
  if (unbookedAmount > 0) {
    const subject = { ...describePayment(payment), key: `${paymentId}_${reversedAmount}` };
    await postEntry(unit, 'payment_reversed', subject, [
      debitAccount('losses', null, unbookedAmount),
      creditAccount('cash', payment.accountId, unbookedAmount),
    ]);
  }
  return unit.update('payments', paymentId, { lostDisputes, externalRefunds, reversedAmount });
}
