import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui';
import { formatDate } from '@/shared/calendar/format';
import { formatAmount } from '@/shared/money/amount';
import type { Refund } from '@/shared/money/documents';
import { REFUND_CAUSE_LABELS } from '@/shared/money/labels';

const REFUND_PROGRESS_LABELS: Record<Refund['status'], string> = {
  pending: 'On its way back through PayPal',
  returned: 'Returned the way it was paid',
  credited: 'Added to your wallet to withdraw',
  awaiting_moderator: 'With a moderator',
};

export function RefundRow({ refund, onPress }: { refund: Refund; onPress?: () => void }): ReactElement {
  return (
    <ListRow
      icon="return-down-back-outline"
      title={formatAmount(refund.amount, refund.currency)}
      value={formatDate(refund.createdAt)}
      subtitle={`${REFUND_CAUSE_LABELS[refund.cause]}. ${REFUND_PROGRESS_LABELS[refund.status]}.`}
      onPress={onPress}
    />
  );
}
