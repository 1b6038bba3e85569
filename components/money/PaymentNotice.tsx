import type { ReactElement } from 'react';

import { type ButtonAction, type IconName, Notice, type StatusTone } from '@/components/ui';
import { useMemberId } from '@/contexts/MemberIdContext';
import { useLiveDocument } from '@/hooks/data/useLiveDocument';
import type { Payment, PaymentStatus } from '@/shared/money/documents';
import { getPaymentStatusText } from '@/shared/money/paymentStatusText';

export const PAYMENT_STATUS_STYLES: Record<PaymentStatus, { tone: StatusTone; icon: IconName }> = {
  pending: { tone: 'warning', icon: 'time-outline' },
  failed: { tone: 'danger', icon: 'alert-circle-outline' },
  held: { tone: 'success', icon: 'lock-closed-outline' },
  released: { tone: 'success', icon: 'checkmark-circle-outline' },
  refunded: { tone: 'info', icon: 'return-down-back-outline' },
};

/** Says where a payment's money is. The buyer also reads why a moderator refused their transfer. */
export function PaymentNotice({
  payment,
  action,
}: {
  payment: Payment;
  action?: ButtonAction;
}): ReactElement {
  const isBuyer = useMemberId() === payment.buyerId;
  const mayBeRejected =
    payment.method !== 'paypal' && (payment.status === 'failed' || payment.status === 'pending');
  const { data: transfer } = useLiveDocument('transfers', isBuyer && mayBeRejected ? payment.id : null);
  const { title, message } = getPaymentStatusText(payment, isBuyer);
  const reason = transfer?.rejectionReason ? ` The moderator wrote: ${transfer.rejectionReason}` : '';
  return (
    <Notice
      {...PAYMENT_STATUS_STYLES[payment.status]}
      title={title}
      message={message + reason}
      action={action}
    />
  );
}
