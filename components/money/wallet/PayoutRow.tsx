import type { ReactElement } from 'react';

import { METHOD_ICONS } from '@/components/money/methodIcons';
import { ListRow, type StatusTone, Tag } from '@/components/ui';
import { formatDate } from '@/shared/calendar/format';
import { formatAmount } from '@/shared/money/amount';
import type { Payout } from '@/shared/money/documents';

const STATUS_TAGS: Record<Payout['status'], { label: string; tone: StatusTone }> = {
  pending: { label: 'On its way', tone: 'info' },
  unclaimed: { label: 'Waiting', tone: 'warning' },
  sent: { label: 'Sent', tone: 'success' },
  failed: { label: 'Failed', tone: 'danger' },
};

function describePayout({ status, message, isManual, providerRef, fee, currency }: Payout): string {
  if (status === 'failed') return `${message ?? ''}\nThe money and the fee are back in your wallet.`;
  if (status === 'unclaimed') return 'Accept it on PayPal within 30 days, or it comes back to your wallet.';
  const feeText = fee > 0 ? `Fee ${formatAmount(fee, currency)}` : 'No fee';
  return isManual && providerRef ? `${feeText} · Reference ${providerRef}` : feeText;
}

export function PayoutRow({ payout }: { payout: Payout }): ReactElement {
  return (
    <ListRow
      icon={METHOD_ICONS[payout.method]}
      title={formatAmount(payout.amount, payout.currency)}
      subtitle={`${formatDate(payout.createdAt)} · ${payout.maskedRef}\n${describePayout(payout)}`}
      trailing={<Tag {...STATUS_TAGS[payout.status]} />}
    />
  );
}
