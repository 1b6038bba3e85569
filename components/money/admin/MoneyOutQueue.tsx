import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { DelayedCard } from '@/components/money/admin/DelayedCard';
import { OrphanedRefundCard } from '@/components/money/admin/OrphanedRefundCard';
import { PayoutCard } from '@/components/money/admin/PayoutCard';
import { ViewChips } from '@/components/money/admin/ViewChips';
import { EmptyState, PagedList } from '@/components/ui';
import { useLiveList } from '@/hooks/data/useLiveList';
import type { Payout, Refund } from '@/shared/money/documents';
import {
  buildQueuedPayoutsQuery,
  buildQueuedRefundsQuery,
  buildSentManualPayoutsQuery,
} from '@/shared/money/queries';

type QueueView = 'payouts' | 'refunds' | 'sent';

const EMPTY_STATES: Record<QueueView, { title: string; message: string }> = {
  payouts: {
    title: 'No payouts to send',
    message: 'Bank and crypto withdrawals wait here. PayPal sends its own.',
  },
  refunds: {
    title: 'No refunds need you',
    message: 'Refunds that PayPal delays, and money of deleted accounts, appear here.',
  },
  sent: { title: 'Nothing sent yet', message: 'If a payout that you sent comes back, find it here.' },
};

function renderCase(item: Payout | Refund): ReactElement {
  if ('cause' in item)
    return item.status === 'pending' ? (
      <DelayedCard item={item} />
    ) : (
      <OrphanedRefundCard key={item.id} refund={item} />
    );
  return item.isManual ? <PayoutCard key={item.id} payout={item} /> : <DelayedCard item={item} />;
}

export function MoneyOutQueue(): ReactElement {
  const [view, setView] = useState<QueueView>('payouts');
  const lists = {
    payouts: useLiveList(buildQueuedPayoutsQuery()),
    refunds: useLiveList(buildQueuedRefundsQuery()),
    sent: useLiveList(view === 'sent' ? buildSentManualPayoutsQuery() : null),
  };
  const header = (
    <View className="px-4 pt-2">
      <ViewChips
        views={[
          { value: 'payouts', label: 'Payouts', count: lists.payouts.items.length },
          { value: 'refunds', label: 'Refunds', count: lists.refunds.items.length },
          { value: 'sent', label: 'Sent' },
        ]}
        value={view}
        onChange={setView}
      />
    </View>
  );
  return (
    <PagedList<Payout | Refund>
      list={lists[view]}
      header={header}
      getKey={({ id }) => id}
      renderItem={renderCase}
      empty={<EmptyState icon="paper-plane-outline" {...EMPTY_STATES[view]} />}
    />
  );
}
