import { setPaymentStatus } from '@/functions/src/services/money/payments/paymentState';
import { startRefund } from '@/functions/src/services/money/refunds/settleRefund';
import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { Payment } from '@/shared/money/documents';

/** Ends a pending attempt, and returns to the buyer whatever part of it has arrived. */
export async function failPayment(unit: UnitOfWork, payment: Payment, message: string): Promise<Payment> {
  if (payment.receivedAmount > 0) {
    await startRefund(unit, payment, {
      id: `${payment.id}_short`,
      cause: 'short',
      source: { type: 'partPayments', holderId: payment.buyerId },
      amount: payment.receivedAmount,
    });
  }
  // A capture request may still be in flight, so the sweep keeps reading that order until it expires.
  if (payment.stage !== 'capturing') unit.update('payments', payment.id, { nextCheckAt: null });
  return setPaymentStatus(unit, payment, 'failed', message);
}
