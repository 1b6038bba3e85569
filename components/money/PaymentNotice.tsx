import type { ReactElement } from 'react';

import { type ButtonAction, type IconName, Notice, type StatusTone } from '@/components/ui';
import { useMemberId } from '@/contexts/MemberIdContext';
import type { Payment, PaymentStatus } from '@/shared/money/documents';
import { getPaymentStatusText } from '@/shared/money/paymentStatusText';

const STATUS_STYLES: Record<PaymentStatus, { tone: StatusTone; icon: IconName }> = {
  pending: { tone: 'warning', icon: 'time-outline' },
  failed: { tone: 'danger', icon: 'alert-circle-outline' },
  held: { tone: 'success', icon: 'lock-closed-outline' },
  released: { tone: 'success', icon: 'checkmark-circle-outline' },
  refunded: { tone: 'info', icon: 'return-down-back-outline' },
};

export function PaymentNotice({
  payment,
  action,
}: {
  payment: Payment;
  action?: ButtonAction;
}): ReactElement {
  const isBuyer = useMemberId() === payment.buyerId;
  return (
    <Notice {...STATUS_STYLES[payment.status]} {...getPaymentStatusText(payment, isBuyer)} action={action} />
  );
}
