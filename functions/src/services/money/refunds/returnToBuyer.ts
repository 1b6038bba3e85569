import { notifyMember } from '@/functions/src/services/inbox/notifyMember';
import type { RefundRequest } from '@/functions/src/services/money/refunds/openRefund';
import { startRefund } from '@/functions/src/services/money/refunds/settleRefund';
import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import { formatAmount } from '@/shared/money/amount';
import type { Payment } from '@/shared/money/documents';
import { REFUND_CAUSE_LABELS } from '@/shared/money/labels';

/** Starts a refund that no deal event announces, and tells the buyer its cause. */
export async function returnToBuyer(
  unit: UnitOfWork,
  payment: Payment,
  request: RefundRequest,
): Promise<void> {
  const { cause, amount, currency = payment.currency } = request;
  await startRefund(unit, payment, request);
  await notifyMember(unit, payment.buyerId, {
    topic: 'money',
    title: `${formatAmount(amount, currency)} is coming back to you`,
    body: `${REFUND_CAUSE_LABELS[cause]}: ${payment.dealTitle}`,
    link: '/wallet',
  });
}
